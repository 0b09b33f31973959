import { prepared } from './database/prepared.js';
import { remembered } from './store.js';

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

async function readNow(store) {
  const versions = {};
  for (const { name, version } of await selectVersions(store)) versions[name] = version;
  return versions;
}

/**
 * `{ catalogue, centres }`. Callers that ask together share a read, which begins after the last of
 * them has asked, so none can miss a change made before it asked.
 */
export function readVersions(store) {
  if (store.db.isTransaction) return readNow(store);
  const shared = remembered(store, 'versions', () => ({ next: null }));
  return (shared.next ??= Promise.resolve().then(() => {
    shared.next = null;
    return readNow(store);
  }));
}
