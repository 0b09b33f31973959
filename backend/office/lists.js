// Searching and paging, the same on every list and on both database engines.
import { sql } from 'kysely';
import { LIMITS } from '#rules/limits';
import { normalisePhone } from '#rules/phone';
import { fold } from '#rules/text';

const PAGE_SIZE = 50;
const MOST_WORDS = 8;
const MACRONS = 'āēīōūĀĒĪŌŪ';
const SPACING = ' -()';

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

const joined = (columns, between) =>
  sql.join(
    columns.map((column) => sql`coalesce(${sql.ref(column)}, '')`),
    sql` || ${sql.lit(between)} || `,
  );

const replacing = (text, characters, replacementOf) =>
  [...characters].reduce(
    (inner, character) => sql`replace(${inner}, ${sql.lit(character)}, ${sql.lit(replacementOf(character))})`,
    text,
  );

/** The words that a search looks for. A phone number with our country code is stored with a 0. */
export const wordsOf = (search) =>
  ((/^(\+|00)64/.test(search) && normalisePhone(search)) || search)
    .normalize('NFC')
    .replace(new RegExp(`[${MACRONS}]`, 'g'), fold)
    .split(/\s+/, MOST_WORDS);

/**
 * A condition: each word of `search` is in one of `columns`, whatever its case or macrons, or in one of
 * `numbers`, which hold phone and account numbers, however either side spaces them.
 */
export function matching(search, columns, numbers = []) {
  const text = joined([...columns, ...numbers], ' ');
  const plain = replacing(text, MACRONS, fold);
  const tests = wordsOf(search).map((typed) => {
    const word = typed.replace(/[!%_]/g, '!$&');
    // Taking off macrons is slow, so a first test, with any letter for each vowel, rules out most rows.
    const inText = sql`(${likeAnywhere(text, word.replace(/[aeiou]/gi, '_'))} and ${likeAnywhere(plain, word)})`;
    if (numbers.length === 0 || !/\d/.test(word)) return inText;
    const closedUp = [...word].filter((character) => !SPACING.includes(character)).join('');
    const stored = replacing(joined(numbers, '|'), SPACING, () => '');
    return sql`(${inText} or ${likeAnywhere(stored, closedUp)})`;
  });
  return sql`(${sql.join(tests, sql` and `)})`;
}

/** A query narrowed by the address's `q`, if it has one. */
export function searched(query, request, columns, numbers) {
  const search = asked(request, 'q');
  return search ? query.where(matching(search, columns, numbers)) : query;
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
