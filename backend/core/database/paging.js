/** A query's rows a page at a time, in the order of the unique column `key`. */
export async function* inPages(query, key, size = 1000) {
  const first = query.orderBy(key).limit(size);
  for (let page = await first.execute(); page.length > 0;) {
    yield page;
    page = await first.where(key, '>', page.at(-1)[key]).execute();
  }
}
