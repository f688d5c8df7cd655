import {pageQuery} from '../../platform/paging.js';
import * as schema from '../../platform/schemas.js';
import {sharedReply} from '../../platform/sharedReply.js';
import {categoryFields} from '../categories/index.js';
import {memberSchema} from '../members/index.js';
import {productSchema} from '../products/index.js';
import {search, searchCategories, searchGroup} from './service.js';

const typed = {q: {...schema.text, description: '2 to 100 characters'}};

const foundCategory = schema.object(categoryFields, {
  matchedAlias: schema.text,
});

export const routes = async (app, {context}) => {
  const route = (path, {summary, query, reply}, load) =>
    app.get(
      path,
      {
        config: {access: 'anyone'},
        schema: {
          summary,
          querystring: schema.object(typed, query),
          response: {200: reply},
        },
      },
      sharedReply(context, request => load(request.query)),
    );

  route(
    '/search',
    {
      summary: 'The best matching products, makers and categories',
      reply: schema.object({
        products: schema.arrayOf(productSchema),
        makers: schema.arrayOf(memberSchema),
        categories: schema.arrayOf(foundCategory),
        corrected: {...schema.boolean, description: 'A typo was forgiven'},
      }),
    },
    ({q}) => search(context, q),
  );

  for (const [group, item] of [
    ['products', productSchema],
    ['makers', memberSchema],
  ]) {
    route(
      `/search/${group}`,
      {
        summary: `All matching ${group}`,
        query: pageQuery,
        reply: schema.listOf(item),
      },
      query => searchGroup(context, group, query),
    );
  }

  route(
    '/search/categories',
    {summary: 'All matching categories', reply: schema.listOf(foundCategory)},
    ({q}) => searchCategories(context, q),
  );
};
