import { sql } from 'kysely';

/** The columns that the `orderSearch` index covers. Adding one takes a migration. */
export const SEARCHED = {
  number: 'number',
  words: ['reference', 'contactName', 'contactCompany', 'contactEmail', 'tradingAccountNo'],
  numbers: ['contactPhone', 'accountKey'],
};

/**
 * Narrows a query of orders, through the index, to those that could hold all of `words`, which have no macrons.
 * The caller still tests each one. A search with no three letters or digits in a row narrows nothing.
 */
export function likelyMatches({ engine }, orders, words) {
  // The engines differ over other letters' case and accents, so those are left to the caller's test.
  const runs = words
    .join(' ')
    .toLowerCase()
    .matchAll(/(?=([a-z\d]{3}))/g);
  const trigrams = [...new Set(Array.from(runs, ([, trigram]) => trigram))];
  if (trigrams.length === 0) return orders;
  const hasAll =
    engine === 'sqlite'
      ? sql`"orderSearch" match ${trigrams.map((trigram) => `"${trigram}"`).join(' ')}`
      : sql`trigrams @> ${sql.val(trigrams)}`;
  return orders.where('id', 'in', (eb) => eb.selectFrom('orderSearch').select('rowid').where(hasAll));
}
