import assert from 'node:assert/strict';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sqliteFile } from '../core/database/index.js';
import { Crew } from '../faults/crew.js';
import { shopOnDisk, wellStocked } from '../faults/shop.js';
import { savePicture } from '../media/pictures.js';
import { pictureUrl } from '../media/urls.js';
import { orderRequest, PASSWORD } from '../testing/buyers.js';
import { fails, succeeds } from '../testing/commands.js';
import { everything, picture } from '../testing/files.js';
import { eventually } from '../testing/waiting.js';

async function embeddedShop(t) {
  const fill = async (server) => ({
    ...(await wellStocked(server)),
    pictureId: await savePicture(server.store, await picture()),
  });
  const shop = await shopOnDisk(t, { fill, env: { DATABASE_URL: '' } });
  const folder = join(shop.env.DATA_DIR, 'backups');
  await mkdir(folder);
  return { ...shop, folder, file: join(folder, 'monday'), live: sqliteFile(shop.env.DATA_DIR) };
}

async function placeOneOrder(shop, signal) {
  const server = await shop.serve();
  assert.equal((await server.order(shop.onAccount[0], orderRequest([[shop.variants[0], 1]]))).status, 201);
  await server.signal(signal);
}

test('a backup taken under load restores to a working, whole store', async (t) => {
  const shop = await embeddedShop(t);
  const crew = new Crew(shop);
  let ordering = true;
  const working = crew.work(await shop.serve(), () => ordering);
  await eventually('orders are flowing', () => crew.acknowledged.length >= 30);
  const promised = crew.acknowledged.map((attempt) => ({ ...attempt }));
  await succeeds(shop.env, 'backup', shop.file).finally(() => (ordering = false));
  await working;
  assert.ok(
    crew.attempts.every((attempt) => attempt.finished),
    'the backup cost no buyer an answer',
  );
  assert.ok(crew.acknowledged.length > promised.length);
  assert.equal((await stat(shop.file)).mode & 0o777, 0o600);
  assert.deepEqual(await readdir(shop.folder), ['monday']);

  const elsewhere = { DATA_DIR: join(shop.env.DATA_DIR, 'another machine') };
  await succeeds({ ...shop.env, ...elsewhere }, 'restore', shop.file);
  await shop.look((store) => crew.check(store, { promised, money: false }), elsewhere);

  const restored = await shop.serve(elsewhere);
  assert.equal((await fetch(restored.url + pictureUrl(shop.pictureId, 'detail'))).status, 200);
  const request = orderRequest([[shop.variants[0], 1]], { reference: 'after the restore' });
  const signedIn = await restored.api.post('/auth/login', {
    email: shop.onAccount[0].email,
    password: PASSWORD,
  });
  assert.equal((await restored.order(signedIn.body, request)).status, 201);
  await restored.signal('SIGTERM');
  await shop.look((store) => crew.check(store, { promised }), elsewhere);
});

test('restoring over a crashed store gives exactly the backup, and keeps the store it replaces', async (t) => {
  const shop = await embeddedShop(t);
  await succeeds(shop.env, 'backup', shop.file);
  const backedUp = await shop.look(everything);
  await placeOneOrder(shop, 'SIGKILL');

  const [, keptAs] = (await succeeds(shop.env, 'restore', shop.file)).match(/kept as (.+)\.\n/);
  assert.deepEqual(await shop.look(everything), { ...backedUp, sessions: [] });
  assert.match(await succeeds(shop.env, 'restore', keptAs), /1 order\./);
});

test('a store that is damaged beyond opening can be restored', async (t) => {
  const shop = await embeddedShop(t);
  await succeeds(shop.env, 'backup', shop.file);
  const backedUp = await shop.look(everything);
  await writeFile(shop.live, 'not a database any more'.repeat(500));
  await fails(shop.env, ['backup', shop.file], /Cannot open the database/);
  await succeeds(shop.env, 'restore', shop.file);
  assert.deepEqual(await shop.look(everything), { ...backedUp, sessions: [] });
});

test('restore refuses a bad file, or a store in use, and changes nothing', async (t) => {
  const shop = await embeddedShop(t);
  await succeeds(shop.env, 'backup', shop.file);
  const whole = await readFile(shop.file);
  await placeOneOrder(shop, 'SIGTERM');
  const before = await shop.look(everything);

  const bad = join(shop.folder, 'bad');
  await fails(shop.env, ['restore', bad], /no such file/);
  for (const bytes of [
    '',
    'sku,qty\n',
    whole.subarray(0, whole.length / 2),
    Buffer.from(whole).fill(255, 40_000, 60_000),
  ]) {
    await writeFile(bad, bytes);
    await fails(shop.env, ['restore', bad], /Nothing was changed/);
  }
  await shop.serve();
  await fails(shop.env, ['restore', shop.file], /in use/);
  assert.deepEqual(await shop.look(everything), before);
});

test('backup replaces an earlier backup, and nothing else', async (t) => {
  const shop = await embeddedShop(t);
  await succeeds(shop.env, 'backup', shop.file);
  await placeOneOrder(shop, 'SIGTERM');
  assert.match(await succeeds(shop.env, 'backup', shop.file), /1 order to/);

  const kept = await readFile(shop.file);
  const another = { ...shop.env, DATA_DIR: join(shop.folder, 'another store') };
  await succeeds(another, 'staff', 'add', 'staff@example.com');
  await fails(another, ['backup', shop.file], /holds more/);
  assert.deepEqual(await readFile(shop.file), kept);

  const letter = join(shop.folder, 'letter.txt');
  await writeFile(letter, 'Dear supplier');
  await fails(shop.env, ['backup', letter], /not a backup/);
  await fails(shop.env, ['backup', shop.live], /the store itself/);
  await fails(shop.env, ['backup', `${shop.live}-wal`], /the store itself/);
  await fails(shop.env, ['backup', shop.folder], /not a file/);
  await fails(shop.env, ['backup', join(shop.folder, 'missing', 'monday')], /no such folder/);
});

test('both point a PostgreSQL store to its own tools', async () => {
  const env = { DATABASE_URL: 'postgres://127.0.0.1:0/unused' };
  await fails(env, ['backup', 'unused'], /pg_dump/);
  await fails(env, ['restore', 'unused'], /pg_restore/);
});
