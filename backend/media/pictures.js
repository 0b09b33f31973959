import { hash } from 'node:crypto';
import { refused } from '../core/errors.js';

const MOST_BYTES = 10 * 1024 * 1024;
const MOST_PIXELS = 40_000_000;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
/** A phone's full width. */
const DETAIL = { side: 1080 };
/** Three device pixels for each point of a list row's picture. */
const LIST = { side: 288 };
/** A page of 24 rows, with its headers and text, then comes to less than 150 kB. */
const MOST_LIST_BYTES = 5600;
/** Tried in turn on a busy photograph. Even noise fits as the last. */
const LIGHTER = [288, 240, 192, 160, 128, 96, 64].map((side) => ({ side, quality: 50, alphaQuality: 50 }));

const badPicture = (message) => refused('bad_picture', message);

async function resize(bytes, { side, ...encoding }) {
  const { default: sharp } = await import('sharp');
  return sharp(bytes)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp(encoding)
    .toBuffer();
}

async function fitForList(best) {
  let bytes = best;
  for (const step of LIGHTER) if (bytes.length > MOST_LIST_BYTES) bytes = await resize(best, step);
  return bytes;
}

/** The id that these bytes have, or will have, as a picture. */
export const pictureIdOf = (bytes) => hash('sha256', bytes).slice(0, 32);

/** Checks and resizes a picture without storing it. Slow, so keep it out of transactions. */
export async function preparePicture(bytes) {
  if (bytes.length > MOST_BYTES) throw badPicture('A picture can be at most 10 MB.');
  const { default: sharp } = await import('sharp');
  const unreadable = () => {
    throw badPicture('That file is not a picture we can read. Use a JPEG, PNG or WebP.');
  };
  if (bytes.length === 0) unreadable();

  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MOST_PIXELS) throw badPicture('A picture can be at most 40 megapixels.');

  const [best, detail] = await Promise.all([resize(bytes, LIST), resize(bytes, DETAIL)]).catch(unreadable);
  return { id: pictureIdOf(bytes), list: await fitForList(best), detail };
}

export async function storePicture(store, picture) {
  await store.db
    .insertInto('pictures')
    .values(picture)
    .onConflict((clash) => clash.column('id').doNothing())
    .execute();
}

/** Stores a picture in both sizes, unless it is already there, and returns its id. */
export async function savePicture(store, bytes) {
  const id = pictureIdOf(bytes);
  const known = await store.db.selectFrom('pictures').select('id').where('id', '=', id).executeTakeFirst();
  if (!known) await storePicture(store, await preparePicture(bytes));
  return id;
}

export async function readPicture(store, id, size) {
  const row = await store.db.selectFrom('pictures').select(size).where('id', '=', id).executeTakeFirst();
  if (!row?.list || row.list.length <= MOST_LIST_BYTES) return row?.[size];
  // One stored by an earlier version is made lighter when first asked for: doing them all would hold up a start.
  const list = await fitForList(row.list);
  await store.db.updateTable('pictures').set({ list }).where('id', '=', id).execute();
  return list;
}
