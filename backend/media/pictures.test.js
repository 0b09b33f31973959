import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { startTestServer } from '../testing/server.js';
import { preparePicture, savePicture } from './pictures.js';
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
