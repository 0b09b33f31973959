import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { startTestServer } from '../testing/server.js';

test("the web build answers the app's own links, and only hashed files are cached for good", async (t) => {
  const webRoot = await mkdtemp(join(tmpdir(), 'supplies-web-'));
  t.after(() => rm(webRoot, { recursive: true }));
  const script = `index-${'0'.repeat(32)}.js`;
  await writeFile(join(webRoot, 'index.html'), 'the app');
  await writeFile(join(webRoot, 'favicon.ico'), 'icon');
  await writeFile(join(webRoot, script), 'plain');
  await writeFile(join(webRoot, `${script}.br`), brotliCompressSync('packed'));
  const { url } = await startTestServer(t, { env: { WEB_APP: 'on' }, webRoot });

  async function get(path, accept = 'text/html') {
    const response = await fetch(url + path, { headers: { accept, 'accept-encoding': 'br' } });
    return [response.status, await response.text(), response.headers.get('cache-control')];
  }
  for (const path of ['/', '/product/12']) assert.deepEqual(await get(path), [200, 'the app', 'no-cache']);
  assert.deepEqual(await get(`/${script}`), [200, 'packed', 'public, max-age=31536000, immutable']);
  assert.deepEqual(await get('/favicon.ico'), [200, 'icon', 'public, max-age=86400']);
  assert.equal((await get('/missing.js', '*/*'))[0], 404);
  assert.equal((await get('/api/missing'))[0], 404);
});
