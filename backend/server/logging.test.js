import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueResetCode } from '../accounts/resetCodes.js';
import { TEST_CARDS } from '../payments/testProcessor.js';
import { PASSWORD, submitCard } from '../testing/buyers.js';
import { serveWith } from '../testing/processes.js';
import { openShop, rowsOf } from '../testing/shop.js';
import { freshEnvironment } from '../testing/store.js';

async function openLoggedShop(t) {
  const lines = [];
  const shop = await openShop(t, {
    env: { LOG_LEVEL: 'debug' },
    logStream: { write: (line) => lines.push(line) },
  });
  return { ...shop, log: () => lines.join('') };
}

test('no password, token, code, payment URL or card number reaches the log or the database', async (t) => {
  const { url, api, store, buyer, place, log } = await openLoggedShop(t);
  const { paymentSession } = await place(1, { paymentMethod: 'card' });
  await fetch(url + paymentSession.url);
  await fetch(`${url + paymentSession.url}/extra`);
  await fetch(`${url + paymentSession.url}%zz`);
  await fetch(`${url}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password":"${PASSWORD}`,
  });
  // A careless processor puts the card in its error.
  const { simulate } = store.processor;
  store.processor.simulate = async (request) => {
    await simulate(request);
    throw Object.assign(new Error(`Could not send ${TEST_CARDS.pays}`), { card: TEST_CARDS.pays });
  };
  await submitCard(url, paymentSession);
  const code = await issueResetCode(store, buyer.id);
  const { body } = await api.post('/auth/reset', { email: buyer.email, code, newPassword: PASSWORD });

  assert.match(log(), /"route":"\/pay\/:token"/);
  assert.match(log(), /Could not send/);
  const tables = await store.db.introspection.getTables();
  const stored = JSON.stringify(await Promise.all(tables.map(({ name }) => rowsOf(store, name))));
  for (const secret of [
    PASSWORD,
    buyer.token,
    body.token,
    `"${code}"`,
    paymentSession.url.slice(5),
    TEST_CARDS.pays,
  ]) {
    assert.ok(!log().includes(secret) && !stored.includes(secret), secret);
  }
});

test("a fault's details go to the log and not to the caller", async (t) => {
  const { store, buyer, log } = await openLoggedShop(t);
  await store.db.schema.dropTable('carts').execute();
  const { status, body } = await buyer.get('/cart');
  assert.deepEqual([status, Object.keys(body), body.code], [500, ['code', 'message'], 'server_error']);
  assert.doesNotMatch(body.message, /carts/);
  assert.match(log(), /carts/);
});

test("a lone request's line is written without waiting for more, and none is lost when the server stops", async (t) => {
  const { env, remove } = await freshEnvironment({ LOG_LEVEL: 'info' });
  const server = await serveWith(env);
  t.after(() => server.signal('SIGKILL').then(remove));
  const ask = async (path) => (await fetch(`${server.url}/api${path}`)).json();

  await ask('/categories');
  await server.prints(/"route":"\/api\/categories"/);
  for (let count = 0; count < 30; count++) await ask('/store');
  const { output } = await server.signal('SIGTERM');
  assert.equal(output.match(/^\{.*"route":"\/api\/store".*\}$/gm).length, 30);
});
