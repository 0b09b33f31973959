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
  // SQLite indexes orders in batches, so there the newest few are always candidates.
  const candidates =
    engine === 'sqlite'
      ? sql`(select rowid from "orderSearch"(${trigrams.map((trigram) => `"${trigram}"`).join(' ')})
          union all select id from orders
          where id > coalesce((select rowid from "orderSearch" order by rowid desc limit 1), 0))`
      : sql`(select rowid from "orderSearch" where trigrams @> ${sql.val(trigrams)})`;
  return orders.where('id', 'in', candidates);
}
