// Uploaded files, kept in the database from their preview until they are applied or discarded.
import { setImmediate as nextTurn } from 'node:timers/promises';

// Written a part at a time, so that a large file never holds the database for long.
const PART_BYTES = 512 * 1024;

/** `files` are `{ name, bytes }`: the sheet first, then its pictures. */
export async function keepUpload(store, runId, files) {
  for (const [file, { name, bytes }] of files.entries()) {
    for (let part = 0; part === 0 || part * PART_BYTES < bytes.length; part++) {
      const piece = bytes.subarray(part * PART_BYTES, (part + 1) * PART_BYTES);
      await store.db.insertInto('importUploads').values({ runId, file, part, name, bytes: piece }).execute();
      await nextTurn();
    }
  }
}

const partsOf = (store, runId) => store.db.selectFrom('importUploads').where('runId', '=', runId);

export const hasUpload = async (store, runId) =>
  Boolean(await partsOf(store, runId).select('file').limit(1).executeTakeFirst());

export async function readUpload(store, runId, file) {
  const parts = await partsOf(store, runId)
    .select('bytes')
    .where('file', '=', file)
    .orderBy('part')
    .execute();
  return Buffer.concat(parts.map(({ bytes }) => bytes));
}

/** Each uploaded picture's file number, by its name in lower case. */
export async function uploadedPictures(store, runId) {
  const files = await partsOf(store, runId)
    .select(['name', 'file'])
    .where('file', '>', 0)
    .where('part', '=', 0)
    .execute();
  return new Map(files.map(({ name, file }) => [name.toLowerCase(), file]));
}

export async function dropUpload(store, runId) {
  for (const key of await partsOf(store, runId).select(['runId', 'file', 'part']).execute()) {
    await store.db
      .deleteFrom('importUploads')
      .where((eb) => eb.and(key))
      .execute();
    await nextTurn();
  }
}
