import { prepared } from './database/prepared.js';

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

const selectVersion = prepared((db, slot) =>
  db.selectFrom('versions').select('version').where('name', '=', slot('name')),
);

export const readVersion = async (store, name) => (await selectVersion(store, { name }))[0].version;
