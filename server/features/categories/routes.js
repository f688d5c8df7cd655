import {pageQuery, wholeList} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {sharedReply} from '../../platform/sharedReply.js';
import {memberFields} from '../members/index.js';
import {productSchema} from '../products/index.js';
import {readCategory} from './detail.js';
import {categoryFields, categorySchema, listCategories} from './list.js';
import {listCategoryProducts, PERIODS, SORTS} from './products.js';

const params = schema.object({id: {...schema.id, description: 'Id or slug'}});

const detailSchema = schema.object({
  ...categoryFields,
  topMakers: schema.arrayOf(
    schema.object({
      ...memberFields,
      upvoteCount: schema.integer,
      launchCount: schema.integer,
    }),
  ),
  related: schema.arrayOf(
    schema.object({...categoryFields, sharedCount: schema.integer}),
  ),
});

export const routes = async (app, {context}) => {
  app.get(
    '/categories',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'Every category from A to Z',
        response: {200: schema.listOf(categorySchema)},
      },
    },
    sharedReply(context, async () => wholeList(await listCategories(context))),
  );

  app.get(
    '/categories/:id',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'A category with its top makers and related categories',
        params,
        response: {200: detailSchema},
      },
    },
    sharedReply(context, ({params}) => readCategory(context, params.id)),
  );

  app.get(
    '/categories/:id/products',
    {
      config: {access: 'anyone'},
      schema: {
        summary: "A category's products, newest or most voted first",
        params,
        querystring: schema.object(
          {},
          {
            ...pageQuery,
            sort: {...schema.oneOf(Object.keys(SORTS)), default: 'newest'},
            period: {...schema.oneOf(PERIODS), default: 'all'},
          },
        ),
        response: {200: schema.listOf(productSchema)},
      },
    },
    sharedReply(context, ({params, query}) =>
      listCategoryProducts(context, params.id, query),
    ),
  );
};
