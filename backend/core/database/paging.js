import { LIMITS } from '#rules/limits';

/** A query's rows a page at a time, in the order of the unique column `key`. */
export async function* inPages(query, key, size = 1000) {
  const first = query.orderBy(key).limit(size);
  for (let page = await first.execute(); page.length > 0;) {
    yield page;
    page = await first.where(key, '>', page.at(-1)[key]).execute();
  }
}

export const countOf = async (query) =>
  (
    await query
      .clearSelect()
      .select((eb) => eb.fn.countAll().as('count'))
      .executeTakeFirstOrThrow()
  ).count;

/** One of the API's pages of a query's `rows`, newest first, with the figures that go in its reply. */
export async function newestPage(query, page) {
  const { pageSize } = LIMITS;
  const total = await countOf(query);
  const rows = await query
    .selectAll()
    .orderBy('id', 'desc')
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();
  return { rows, total, page, pageSize };
}
