import { hash } from 'node:crypto';
import { refused } from '../core/errors.js';

const MOST_BYTES = 10 * 1024 * 1024;
const MOST_PIXELS = 40_000_000;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
// Three device pixels for each point of a list row's picture, and a phone's full width.
const WIDTHS = { list: 288, detail: 1080 };

const badPicture = (message) => refused('bad_picture', message);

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

  const resize = (side) =>
    sharp(bytes)
      .autoOrient()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer()
      .catch(unreadable);
  const [list, detail] = await Promise.all([resize(WIDTHS.list), resize(WIDTHS.detail)]);
  return { id: pictureIdOf(bytes), list, detail };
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
  return row?.[size];
}
