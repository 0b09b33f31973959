/** Tells every process that what it remembers under this name is out of date. */
export async function bumpVersion(store, name) {
  const { version } = await store.db
    .updateTable('versions')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('name', '=', name)
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

export async function readVersion(store, name) {
  const { version } = await store.db
    .selectFrom('versions')
    .select('version')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return version;
}
