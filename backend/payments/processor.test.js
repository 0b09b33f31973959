import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { readSettings } from '../core/settings.js';
import { startServer } from '../server/start.js';
import { freshEnvironment } from '../testing/store.js';

async function serveWithModule(t, members) {
  const { env, remove } = await freshEnvironment();
  t.after(remove);
  const file = join(env.DATA_DIR, 'processor.mjs');
  await writeFile(file, `export default () => ({ name: 'bank', ${members.map((name) => `${name}() {}`)} });`);
  return startServer(readSettings({ ...env, CARD_PROCESSOR: file }));
}

test('a module that takes card numbers is refused', (t) =>
  assert.rejects(
    serveWithModule(t, ['charge', 'outcome', 'refund']),
    /must provide name, open, outcome, refund/,
  ));

test('serving with a module needs PUBLIC_URL', (t) =>
  assert.rejects(serveWithModule(t, ['open', 'outcome', 'refund']), /Set PUBLIC_URL/));

test('PUBLIC_URL is a plain web address', () => {
  const read = (PUBLIC_URL) => readSettings({ PUBLIC_URL }).publicUrl;
  assert.equal(read('https://Shop.example.com/'), 'https://shop.example.com');
  for (const bad of [
    'shop.example.com',
    'ftp://example.com',
    'https://a:b@example.com',
    'https://example.com?a',
  ]) {
    assert.throws(() => read(bad), /PUBLIC_URL/);
  }
});
