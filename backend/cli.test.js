import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { storePlace } from './core/settings.js';
import { addBuyer } from './testing/buyers.js';
import { apiClient } from './testing/client.js';
import { fails, succeeds } from './testing/commands.js';
import { runCommand, serveWith } from './testing/processes.js';
import { startTestServer } from './testing/server.js';
import { freshEnvironment } from './testing/store.js';

test('serve starts empty, with no card payment or web build, and asks for the missing details', async (t) => {
  const { env, remove } = await freshEnvironment({ CARD_PROCESSOR: '', STORE_PHONE: '', WEB_APP: '' });
  const server = await serveWith(env);
  t.after(() => server.signal('SIGTERM').then(remove));
  const api = apiClient(server.url);

  assert.equal((await api.get('/products')).body.total, 0);
  assert.equal((await api.get('/store')).body.cardPayments, false);
  assert.equal((await fetch(server.url)).status, 404);
  assert.match(server.output(), /Please set STORE_PHONE/);
});

test('a bad setting stops a command and is named', async (t) => {
  const { env, url } = await startTestServer(t);
  for (const [change, cause] of [
    [{ PORT: 'eighty' }, /PORT must be/],
    [{ PORT: new URL(url).port }, /is in use/],
    [{ RATE_LIMITS: 'no' }, /RATE_LIMITS must be/],
    [{ TRUST_PROXY: 'everyone' }, /TRUST_PROXY must be/],
    [{ DATABASE_URL: 'mysql://' }, /DATABASE_URL must/],
    [{ CARD_PROCESSOR: join(env.DATA_DIR, 'missing.js') }, /CARD_PROCESSOR: cannot load/],
  ]) {
    await fails({ ...env, ...change }, ['serve'], cause);
  }
});

test('customer verify needs the number that the buyer entered, and reset-code prints a code that works', async (t) => {
  const server = await startTestServer(t, { clock: Date });
  const buyer = await addBuyer(server, { tradingAccountNo: 'AB-100' });
  const customer = (...args) => runCommand(server.env, 'customer', ...args);

  await fails(server.env, ['customer', 'verify', buyer.email, 'AB-101'], /entered trading account AB-100/);
  await fails(
    server.env,
    ['customer', 'verify', 'nobody@example.com', 'AB-100'],
    /No customer has the email/,
  );
  assert.equal((await customer('verify', buyer.email.toUpperCase(), 'ab 100')).code, 0);
  assert.equal((await buyer.get('/me')).body.tradingStatus, 'verified');

  const code = (await customer('reset-code', buyer.email)).output.trim();
  const reset = await server.api.post('/auth/reset', {
    email: buyer.email,
    code,
    newPassword: 'a new password',
  });
  assert.equal(reset.status, 200);
});

test('where there is no store, a command says where it looked and creates nothing', async (t) => {
  const { env: fresh, remove } = await freshEnvironment();
  t.after(remove);
  const env = { ...fresh, DATA_DIR: join(fresh.DATA_DIR, 'mistyped') };
  const place = env.DATABASE_URL ? new URL(env.DATABASE_URL).pathname : 'mistyped';
  const file = join(fresh.DATA_DIR, 'file');

  for (const args of [
    ['export', 'orders'],
    ['import', 'stock', file],
    ['import', 'accounts', file],
    ['customer', 'verify', 'a@example.com', 'TA-1'],
    ['customer', 'reset-code', 'a@example.com'],
    ['staff', 'reset', 'a@example.com'],
    ['staff', 'remove', 'a@example.com'],
  ]) {
    await fails(env, args, new RegExp(`There is no store at .*${place}\\. `));
  }
  await fails({ ...env, DATABASE_URL: '' }, ['backup', file], /There is no store at .*mistyped/);
  assert.deepEqual(await readdir(fresh.DATA_DIR), []);
});

test('a store begins with its centres, its catalogue or a staff sign-in', async (t) => {
  for (const [args, text] of [
    [['import', 'centres'], 'code,name,region,island,lat,lng\nHBY,Hornby,Canterbury,South,-43.54,172.52'],
    [['import', 'catalogue'], 'product_code,sku,name,brand,category,price\nT,TAPE,Tape,Acme,Tools,5'],
    [['staff', 'add', 'a@example.com']],
  ]) {
    const { env, remove } = await freshEnvironment();
    t.after(remove);
    if (text) {
      args.push(join(env.DATA_DIR, 'file.csv'));
      await writeFile(args.at(-1), text);
    }
    await succeeds(env, ...args);
    await succeeds(env, 'export', 'orders');
  }
});

test('a message names a database without its password', () => {
  for (const [databaseUrl, place] of [
    ['postgres://shop:s3@cret@db.example.com:5433/shop', 'postgres://db.example.com:5433/shop'],
    ['postgresql://db.example.com/shop?password=s3@cret', 'postgresql://db.example.com/shop'],
    ['postgres://shop:s3cret@/shop?host=/run/postgresql', 'DATABASE_URL'],
    ['postgres://shop:123/s3cret@db.example.com/shop', 'DATABASE_URL'],
  ]) {
    assert.equal(storePlace({ databaseUrl }), place);
  }
});
