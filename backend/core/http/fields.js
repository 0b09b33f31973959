// Pieces of the routes' schemas. Request bodies are declared in rules/, because the app checks them too.
import * as z from 'zod';
import { LIMITS } from '#rules/limits';
import { text } from '#rules/schemas/fields';
import { parseId, parseIds } from '../ids.js';

export const PUBLIC = { public: true };

/** A query parameter that may be left out, or left blank. */
export const optionalParam = (schema) => z.preprocess((value) => value || undefined, schema.optional());

export const searchText = optionalParam(text());

const PAGE_RANGE = 'Pages are whole numbers from 1';
export const pageParam = optionalParam(
  z.coerce.number(PAGE_RANGE).int(PAGE_RANGE).min(1, PAGE_RANGE).max(1_000_000, PAGE_RANGE),
);

export const idListParam = z
  .string('List the ids once, with commas between them')
  .transform((list) => list.split(',').map((id) => id.trim()))
  .refine((ids) => ids.length <= LIMITS.lookupIds, `Ask for at most ${LIMITS.lookupIds} ids at a time`)
  .transform(parseIds);

/** An id that could name no record becomes 0, which finds none, so it is a 404 like any other. */
export const idInPath = z.object({ id: z.string().transform((id) => parseId(id) ?? 0) });

const KEY_HELP = 'Send an Idempotency-Key header of 1 to 255 characters';
const idempotencyKey = z.string(KEY_HELP).min(1, KEY_HELP).max(255, KEY_HELP);
export const keyHeader = z.looseObject({ 'idempotency-key': idempotencyKey });
export const optionalKeyHeader = z.looseObject({ 'idempotency-key': idempotencyKey.optional() });

export const time = z.iso.datetime();
export const cents = z.int();
export const noContent = { 204: z.undefined() };
export const listOf = (item, more) => z.object({ items: z.array(item), ...more });
export const paging = { total: z.int(), page: z.int(), pageSize: z.int() };
