import * as z from 'zod';
import { id } from '#rules/schemas/fields';
import { skuListSchema } from '#rules/schemas/skus';
import { listOf, PUBLIC } from '../core/http/fields.js';
import { findSkus } from './skus.js';

export default async function skuRoutes(app, { store }) {
  app.post('/variants/find', {
    config: PUBLIC,
    schema: {
      summary: 'The variant for each SKU, in the order asked',
      body: skuListSchema,
      response: { 200: listOf(z.object({ sku: z.string(), variantId: id.nullable() })) },
    },
    handler: async ({ body }) => ({ items: await findSkus(store, body.skus) }),
  });
}
