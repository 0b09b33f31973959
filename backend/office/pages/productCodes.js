// Keeps a form from adding a SKU or product code that a file would take for another.
import { sql } from 'kysely';
import { prepared } from '../../core/database/prepared.js';
import { SkuMatcher } from '../../files/skus.js';

const selectAlike = (table, column) =>
  prepared((db, _slot, oneOf) => {
    const stem = sql`lower(ltrim(${sql.ref(column)}, '0'))`.as('stem');
    const codes = db.selectFrom(table).select(['id', `${column} as code`, stem]);
    return db.selectFrom(codes.as('codes')).select(['id', 'code']).where(oneOf('stem', 'stems'));
  });

const PRODUCT_CODES = { select: selectAlike('products', 'code'), taken: 'Another product has this code.' };
const SKUS = { select: selectAlike('variants', 'sku'), taken: 'Another variant has this SKU.' };

// SQLite lowers only the letters A to Z, and PostgreSQL all of them.
const stemsOf = (code) =>
  [code.toLowerCase(), code.replace(/[A-Z]/g, (letter) => letter.toLowerCase())].map((stem) =>
    stem.replace(/^0+/, ''),
  );

/** Marks each of `entries`, as `{ id?, code?, name }`, whose code is another record's or could be taken for it. */
async function markTaken(store, form, { select, taken }, entries) {
  const typed = entries.filter(({ code }) => code);
  if (typed.length === 0) return;
  const rows = await select(store, { stems: typed.flatMap(({ code }) => stemsOf(code)) });
  const codesById = new Map(rows.map(({ id, code }) => [id, code]));
  const matcher = new SkuMatcher(new Set(codesById.values()));
  const holders = new Map();
  const hold = (code, holder) =>
    holders.set(code.toLowerCase(), holders.has(code.toLowerCase()) ? null : holder);
  for (const { id, code } of rows) hold(code, id);

  for (const { id, code, name } of typed) {
    const isTaken = holders.has(code.toLowerCase()) && holders.get(code.toLowerCase()) !== id;
    const fault = isTaken ? taken : matcher.lostZerosFault(code, new Set([codesById.get(id)]));
    if (fault) form.errors[name] = fault;
    hold(code, name);
  }
}

export async function markTakenCodes(store, form, { id, fields, variants }) {
  await markTaken(store, form, PRODUCT_CODES, [{ id, code: fields.code, name: 'code' }]);
  const skus = variants.map(({ id, fields, prefix }) => ({ id, code: fields.sku, name: `${prefix}sku` }));
  await markTaken(store, form, SKUS, skus);
}
