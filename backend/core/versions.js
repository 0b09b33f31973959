import { prepared } from './database/prepared.js';
import { together } from './database/together.js';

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

const selectVersions = prepared((db) => db.selectFrom('versions').selectAll());

/** `{ catalogue, centres }`. */
export const readVersions = together(async (store, asks) => {
  const versions = {};
  for (const { name, version } of await selectVersions(store)) versions[name] = version;
  return asks.map(() => versions);
});
