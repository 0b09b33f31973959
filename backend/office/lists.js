// Searching and paging, the same on every list and on both database engines.
import { sql } from 'kysely';
import { LIMITS } from '#rules/limits';
import { fold } from '#rules/text';

const PAGE_SIZE = 50;
const MOST_WORDS = 8;
const MACRONS = 'āēīōūĀĒĪŌŪ';

/** A value from the address's query, as plain text. */
export function asked(request, name) {
  const value = request.query[name];
  return typeof value === 'string'
    ? value
        .replace(/\p{Cc}/gu, ' ')
        .slice(0, LIMITS.text)
        .toWellFormed()
        .trim()
    : '';
}

/** The entry of `choices` that the query names, or else `fallback`. */
export function chosen(request, name, choices, fallback) {
  const value = asked(request, name);
  return Object.hasOwn(choices, value) ? value : fallback;
}

const likeAnywhere = (text, word) => sql`lower(${text}) like lower(${`%${word}%`}) escape '!'`;

/** A condition: each word of `search` is in one of `columns`, whatever its case or macrons. */
export function matching(search, columns) {
  const text = sql.join(
    columns.map((column) => sql`coalesce(${sql.ref(column)}, '')`),
    sql` || ' ' || `,
  );
  const plain = [...MACRONS].reduce(
    (inner, vowel) => sql`replace(${inner}, ${sql.lit(vowel)}, ${sql.lit(fold(vowel))})`,
    text,
  );
  const words = search
    .normalize('NFC')
    .replace(new RegExp(`[${MACRONS}]`, 'g'), fold)
    .replace(/[!%_]/g, '!$&')
    .split(/\s+/, MOST_WORDS);
  // Taking off macrons is slow, so a first test, with any letter for each vowel, rules out most rows.
  const tests = words.flatMap((word) => [
    likeAnywhere(text, word.replace(/[aeiou]/gi, '_')),
    likeAnywhere(plain, word),
  ]);
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** A query narrowed by the address's `q`, if it has one. */
export function searched(query, request, columns) {
  const search = asked(request, 'q');
  return search ? query.where(matching(search, columns)) : query;
}

/** One page of a query or an array, with links that keep the list's filters. */
export async function paged(request, source, filters = []) {
  const page = /^[1-9]\d{0,5}$/.test(asked(request, 'page')) ? Number(asked(request, 'page')) : 1;
  const from = (page - 1) * PAGE_SIZE;
  const rows = Array.isArray(source)
    ? source.slice(from, from + PAGE_SIZE + 1)
    : await source
        .limit(PAGE_SIZE + 1)
        .offset(from)
        .execute();
  const kept = Object.fromEntries(['q', ...filters].map((name) => [name, asked(request, name)]));
  const link = (changes) =>
    `?${new URLSearchParams(Object.entries({ ...kept, ...changes }).filter(([, value]) => value))}`;
  return {
    ...kept,
    rows: rows.slice(0, PAGE_SIZE),
    page,
    link,
    previous: page > 1 && link({ page: page - 1 }),
    next: rows.length > PAGE_SIZE && link({ page: page + 1 }),
  };
}

/** For lists that are small enough to search in memory. */
export function filtered(items, request, textOf) {
  const words = fold(asked(request, 'q')).split(/\s+/);
  return items.filter((item) => words.every((word) => fold(textOf(item)).includes(word)));
}

export const countOf = async (query) =>
  (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;
