import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand, serveWith } from './faults/processes.js';
import { addBuyer } from './testing/buyers.js';
import { apiClient } from './testing/client.js';
import { startTestServer } from './testing/server.js';
import { freshEnvironment } from './testing/store.js';

async function assertFails(running, cause) {
  const { code, output } = await running;
  assert.equal(code, 1, output);
  assert.match(output, cause);
}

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
    await assertFails(runCommand({ ...env, ...change }, 'serve'), cause);
  }
});

test('customer verify needs the number that the buyer entered, and reset-code prints a code that works', async (t) => {
  const server = await startTestServer(t, { clock: Date });
  const buyer = await addBuyer(server, { tradingAccountNo: 'AB-100' });
  const customer = (...args) => runCommand(server.env, 'customer', ...args);

  await assertFails(customer('verify', buyer.email, 'AB-101'), /entered trading account AB-100/);
  await assertFails(customer('verify', 'nobody@example.com', 'AB-100'), /No customer has the email/);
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
