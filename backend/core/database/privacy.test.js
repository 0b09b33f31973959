import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { chmod, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { startChores } from '../../server/chores.js';
import { addBuyer, ADDRESS, PASSWORD } from '../../testing/buyers.js';
import { succeeds } from '../../testing/commands.js';
import { startTestServer } from '../../testing/server.js';
import { openShop } from '../../testing/shop.js';
import { atOnce } from '../../testing/waiting.js';
import { sqliteFile } from './index.js';

const EMBEDDED = { env: { DATABASE_URL: '' } };
const PERSON = { name: 'Quillon Tester', email: 'quillon@example.com', creditLimitCents: 100_000 };

/** Another process does the reading, since closing a file here would drop the server's locks on it. */
async function isOnDisk({ env }, word) {
  const files = (await readdir(env.DATA_DIR)).map((name) => join(env.DATA_DIR, name));
  const { stdout } = await promisify(execFile)('cat', files, { encoding: 'latin1', maxBuffer: Infinity });
  return stdout.toLowerCase().includes(word);
}

test("a store's files are its owner's alone, and an older store's become so", async (t) => {
  const { env } = await startTestServer(t, EMBEDDED);
  const files = ['', '-wal', '-shm'].map((suffix) => sqliteFile(env.DATA_DIR) + suffix);
  const modes = () => Promise.all(files.map(async (file) => (await stat(file)).mode & 0o777));
  assert.deepEqual(await modes(), [0o600, 0o600, 0o600]);

  for (const file of [`${files[0]}.before-restore-1`, join(env.DATA_DIR, 'not ours.txt')]) {
    await writeFile(file, 'kept');
    files.push(file);
  }
  for (const file of files) await chmod(file, 0o644);
  await succeeds(env, 'export', 'centres');
  assert.deepEqual(await modes(), [0o600, 0o600, 0o600, 0o600, 0o644]);
});

test('a deleted account is in no file by the time of the reply, even while others order', async (t) => {
  const shop = await openShop(t, EMBEDDED);
  const leaver = await addBuyer(shop, PERSON);
  await leaver.post('/me/addresses', { ...ADDRESS, line1: '1 Quillon Road' });
  await shop.move((await shop.place(1, {}, leaver)).order, 'cancelled');
  assert.equal(await isOnDisk(shop, 'quillon'), true);

  await Promise.all([leaver.delete('/me', { password: PASSWORD }), atOnce(8, () => shop.place())]);
  assert.equal(await isOnDisk(shop, 'quillon'), false);
});

test('a chore erases what a reader was holding on to, and what is anonymised later', async (t) => {
  const shop = await openShop(t, EMBEDDED);
  const leaver = await addBuyer(shop, PERSON);
  const { order } = await shop.place(1, {}, leaver);

  const reader = new Database(sqliteFile(shop.env.DATA_DIR));
  reader.exec('begin; select count(*) from users');
  assert.equal((await leaver.delete('/me', { password: PASSWORD })).status, 204);
  await shop.move(order, 'cancelled');
  assert.equal(await isOnDisk(shop, 'quillon'), true);
  reader.close();

  const stopChores = startChores(shop.store);
  await stopChores();
  assert.equal(await isOnDisk(shop, 'quillon'), false);
});
