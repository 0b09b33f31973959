import * as z from 'zod';
import { id } from '#rules/schemas/fields';
import { centreListReply } from '../centres/replies.js';
import { centreStockJson } from '../centres/stockList.js';
import { idListParam, optionalParam, PUBLIC } from '../core/http/fields.js';
import { JSON_TYPE } from '../core/http/json.js';
import { parseId } from '../core/ids.js';
import { activeVariantIds } from './variants.js';

export default async function centreRoutes(app, { store }) {
  app.get('/centres', {
    config: PUBLIC,
    schema: {
      summary: 'Every trade centre, with its stock of the variants asked for',
      querystring: z.object({
        variantIds: idListParam.optional(),
        productId: optionalParam(id).describe('Stands for every active variant of the product.'),
      }),
      response: { 200: centreListReply },
    },
    async handler({ query: { variantIds = [], productId } }, reply) {
      const ofProduct = productId ? await activeVariantIds(store, parseId(productId) ?? 0) : [];
      reply.type(JSON_TYPE);
      return centreStockJson(store, [...new Set([...variantIds, ...ofProduct])]);
    },
  });
}
