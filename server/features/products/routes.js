import * as schema from '../../platform/schemas.js';
import {sharedReply} from '../../platform/sharedReply.js';
import {memberSchema} from '../members/index.js';
import {readProduct} from './read.js';
import {productFields} from './shape.js';

export const productDetailSchema = schema.object({
  ...productFields,
  description: schema.text,
  websiteUrl: schema.text,
  makers: schema.arrayOf(memberSchema),
});

export const routes = async (app, {context}) => {
  app.get(
    '/products/:id',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'A product with its description, website and makers',
        params: schema.object({id: schema.id}),
        response: {200: productDetailSchema},
      },
    },
    sharedReply(context, ({params}) => readProduct(context, params.id)),
  );
};
