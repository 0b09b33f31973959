import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { startTestServer } from '../testing/server.js';
import { preparePicture, savePicture, storePicture } from './pictures.js';
import { pictureUrl } from './urls.js';

const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('a picture is served upright in two sizes, cached for good', async (t) => {
  const { url, store } = await startTestServer(t);
  const sideways = await blank(2400, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const id = await savePicture(store, sideways);
  assert.equal(await savePicture(store, sideways), id);

  for (const [size, expected] of Object.entries({ list: [144, 288], detail: [540, 1080] })) {
    const response = await fetch(url + pictureUrl(id, size));
    const { format, width, height } = await sharp(await response.arrayBuffer()).metadata();
    assert.deepEqual([format, width, height], ['webp', ...expected]);
    assert.match(response.headers.get('cache-control'), /immutable/);
  }
  assert.equal((await fetch(url + pictureUrl('0'.repeat(32), 'list'))).status, 404);
});

/** Harder to compress than any photograph. */
function noise(side, channels) {
  const pixels = createHash('shake128', { outputLength: side * side * channels }).digest();
  return sharp(pixels, { raw: { width: side, height: side, channels } });
}

test('however busy a picture is, 24 of them fit a 150 kB page', async () => {
  for (const channels of [3, 4]) {
    const { list, detail } = await preparePicture(await noise(300, channels).png().toBuffer());
    assert.ok(list.length <= 5600, `${list.length} bytes`);
    assert.equal((await sharp(detail).metadata()).width, 300);
  }
});

test('a heavy list picture that is already stored is served light, and kept so', async (t) => {
  const { url, store } = await startTestServer(t);
  const [id, heavy] = ['a'.repeat(32), await noise(288, 3).webp().toBuffer()];
  await storePicture(store, { id, list: heavy, detail: heavy });
  const served = async (size) => Buffer.from(await (await fetch(url + pictureUrl(id, size))).arrayBuffer());

  const [first, second] = await Promise.all([served('list'), served('list')]);
  assert.ok(first.length <= 5600, `${first.length} bytes`);
  assert.equal((await sharp(first).metadata()).format, 'webp');
  const { list } = await store.db.selectFrom('pictures').select('list').executeTakeFirst();
  assert.deepEqual([second, list, await served('detail')], [first, first, heavy]);
});

test('a file that is too large, damaged or not a picture is refused with the reason', async () => {
  const jpeg = await blank(600, 600).jpeg().toBuffer();
  for (const [bytes, message] of [
    [Buffer.alloc(10 * 1024 * 1024 + 1), /10 MB/],
    [await blank(8000, 5001).png({ compressionLevel: 1 }).toBuffer(), /40 megapixels/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /not a picture/],
    [jpeg.subarray(0, jpeg.length / 2), /not a picture/],
    [Buffer.alloc(0), /not a picture/],
  ]) {
    await assert.rejects(preparePicture(bytes), { code: 'bad_picture', message });
  }
});
