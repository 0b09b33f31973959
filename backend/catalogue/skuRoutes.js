import * as z from 'zod';
import { LIMITS } from '#rules/limits';
import { atMost, id } from '#rules/schemas/fields';
import { listOf, PUBLIC } from '../core/http/fields.js';
import { findSkus } from './skus.js';

const skus = z
  .array(z.string('Send each SKU as text').max(LIMITS.text, atMost(LIMITS.text)), 'Send the SKUs as a list')
  .max(LIMITS.lookupIds, `Ask for at most ${LIMITS.lookupIds} SKUs at a time`);

export default async function skuRoutes(app, { store }) {
  app.post('/variants/find', {
    config: PUBLIC,
    schema: {
      summary: 'The variant for each SKU, in the order asked',
      body: z.object({ skus }),
      response: { 200: listOf(z.object({ sku: z.string(), variantId: id.nullable() })) },
    },
    handler: async ({ body }) => ({ items: await findSkus(store, body.skus) }),
  });
}
