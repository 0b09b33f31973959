import * as z from 'zod';
import { id } from '#rules/schemas/fields';
import { activeVariantIds } from '../catalogue/variants.js';
import { idListParam, listOf, optionalParam, PUBLIC, time } from '../core/http/fields.js';
import { parseId } from '../core/ids.js';
import { centreStockJson } from './stockList.js';

const stock = z.record(z.string(), z.int()).describe('What is available, by variant id.');
const dayHours = z.string().describe('"07:30-17:00" or "closed".');

export const centreDetailsReply = z.object({
  id,
  code: z.string(),
  name: z.string(),
  address: z.string(),
  phone: z.string(),
});

const centreReply = centreDetailsReply.extend({
  region: z.string(),
  island: z.enum(['North', 'South']),
  lat: z.number(),
  lng: z.number(),
  hours: z.string(),
  weekdays: dayHours,
  saturday: dayHours,
  sunday: dayHours,
  openPeriods: z
    .array(z.object({ opensAt: time, closesAt: time }))
    .describe('14 days from the start of today in NZ.'),
  stock,
});

const closedForGood = z
  .array(centreDetailsReply.pick({ id: true, name: true }))
  .describe('Centres left out of `items`, which a saved cart may still name. They take no orders.');

export default async function centreRoutes(app, { store }) {
  app.get('/centres', {
    config: PUBLIC,
    schema: {
      summary: 'Every trade centre, with its stock of the variants asked for',
      querystring: z.object({
        variantIds: idListParam.optional(),
        productId: optionalParam(id).describe('Stands for every active variant of the product.'),
      }),
      response: { 200: listOf(centreReply, { warehouse: stock, asOf: time, closedForGood }) },
    },
    async handler({ query: { variantIds = [], productId } }, reply) {
      const ofProduct = productId ? await activeVariantIds(store, parseId(productId) ?? 0) : [];
      reply.type('application/json; charset=utf-8');
      return centreStockJson(store, [...new Set([...variantIds, ...ofProduct])]);
    },
  });
}
