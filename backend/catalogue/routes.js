import * as z from 'zod';
import { id } from '#rules/schemas/fields';
import {
  cents,
  idInPath,
  idListParam,
  listOf,
  optionalParam,
  pageParam,
  paging,
  PUBLIC,
  searchText,
} from '../core/http/fields.js';
import { JSON_TYPE } from '../core/http/json.js';
import { productJson } from './detail.js';
import { productListJson } from './listing.js';
import { listCategories } from './tree.js';
import { listVariants } from './variants.js';

const imageUrl = z.string().nullable();
const textMap = z.record(z.string(), z.string());

const categoryReply = z.object({
  id,
  parentId: id.nullable(),
  name: z.string(),
  sortOrder: z.int(),
  imageUrl,
});

const productQuery = z.object({
  categoryId: optionalParam(id).describe('Includes the categories below it.'),
  q: searchText.describe('Words of the name, brand, SKU, category, options or standards.'),
  brand: searchText,
  inStock: optionalParam(z.stringbool('Use true or false')),
  sort: optionalParam(z.enum(['relevance', 'price', 'name'], 'Sort by relevance, price or name')),
  centreId: optionalParam(id).describe("Count this centre's stock instead of the warehouse's."),
  page: pageParam,
});

const rowReply = z.object({
  id,
  name: z.string(),
  brand: z.string(),
  imageUrl,
  fromPriceCents: cents,
  qty: z.int().describe('Available, summed over the active variants.'),
  matchedVariantId: id
    .optional()
    .describe(
      "Present when the search names one variant. The price, picture and quantity are then this variant's.",
    ),
  matchedOptions: textMap.optional().describe("The matched variant's options."),
  variant: z
    .object({ id, sku: z.string(), options: textMap })
    .optional()
    .describe('Present when the row is one variant, which can be added as it is.'),
});

const listReply = listOf(rowReply, {
  ...paging,
  brands: z.array(z.string()),
  closest: z
    .array(rowReply)
    .describe('`items` match every word. On page 1, the best of those that match some fill the page.'),
  searchedFor: z.string().nullable().describe('The search text as corrected, if it was.'),
});

const variantReply = z.object({
  id,
  productId: id,
  sku: z.string(),
  options: textMap,
  priceCents: cents,
  imageUrl,
  warehouseQty: z.int(),
  active: z.boolean(),
});

const productReply = z.object({
  id,
  categoryId: id,
  name: z.string(),
  brand: z.string(),
  description: z.string(),
  specs: textMap,
  standards: z.array(z.string()),
  imageUrl,
  imageUrls: z.array(z.string()),
  imageColours: z
    .array(z.string().nullable())
    .describe('For each of imageUrls, the option value that it shows, or null.'),
  optionNames: z.array(z.string()),
  optionValues: z
    .record(z.string(), z.array(z.string()))
    .describe("Each option's values in the order to show them, which `variants` follow."),
  active: z.boolean(),
  variants: z.array(variantReply),
});

export default async function catalogueRoutes(app, { store }) {
  app.get('/categories', {
    config: PUBLIC,
    schema: { summary: 'Every category, flat and in order', response: { 200: listOf(categoryReply) } },
    handler: async () => ({ items: await listCategories(store) }),
  });

  app.get('/products', {
    config: PUBLIC,
    schema: {
      summary: 'A page of products',
      querystring: productQuery,
      response: { 200: listReply },
    },
    handler({ query }, reply) {
      reply.type(JSON_TYPE);
      return productListJson(store, query);
    },
  });

  app.get('/products/:id', {
    config: PUBLIC,
    schema: {
      summary: 'A product with its active variants',
      params: idInPath,
      response: { 200: productReply },
    },
    handler({ params }, reply) {
      reply.type(JSON_TYPE);
      return productJson(store, params.id);
    },
  });

  app.get('/variants', {
    config: PUBLIC,
    schema: {
      summary: 'Variants by id, inactive ones included',
      querystring: z.object({ ids: idListParam }),
      response: { 200: listOf(variantReply.extend({ name: z.string() })) },
    },
    handler: async ({ query }) => ({ items: await listVariants(store, query.ids) }),
  });
}
