import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff } from '../office/staff.js';
import { startServer } from '../server/start.js';
import { addBuyer, PASSWORD } from '../testing/buyers.js';
import { apiClient } from '../testing/client.js';
import { officeClient } from '../testing/office.js';
import { runCommand } from '../testing/processes.js';
import { startTestServer } from '../testing/server.js';
import { rowsOf } from '../testing/shop.js';
import { testClock } from '../testing/store.js';
import { atOnce } from '../testing/waiting.js';
import { forgetOldAttempts } from './attempts.js';
import { HOUR, MINUTE } from './time.js';

// The clock starts at the real time, which is the time of the commands that these tests run.
const limitedServer = (t) =>
  startTestServer(t, {
    env: { RATE_LIMITS: 'on', LOG_LEVEL: 'silent' },
    clock: testClock(new Date().toISOString()),
  });

const logIn = ({ api }, { email }, password, address = '192.0.2.1') =>
  api.post('/auth/login', { email, password }, { 'x-forwarded-for': address });

/** Makes the calls at once, and gives how many got each status. */
async function statusesOf(count, call) {
  const statuses = {};
  for (const { status } of await atOnce(count, call)) statuses[status] = (statuses[status] ?? 0) + 1;
  return statuses;
}

test("behind a local proxy, one caller's 100 wrong passwords lock out that caller alone", async (t) => {
  const server = await limitedServer(t);
  const buyer = await addBuyer(server);
  const guess = (at) => logIn(server, { email: `guess${at}@example.com` }, 'wrong');
  assert.deepEqual(await statusesOf(102, guess), { 422: 100, 429: 2 });
  assert.equal((await logIn(server, buyer, PASSWORD, '192.0.2.2')).status, 200);
});

test('the limit on an email holds whatever the address, until staff issue a password code', async (t) => {
  const server = await limitedServer(t);
  const [buyer, other] = await atOnce(2, () => addBuyer(server));
  await atOnce(10, () => logIn(server, other, 'wrong'));
  await atOnce(10, () => logIn(server, buyer, 'wrong'));
  const guess = (at) => logIn(server, buyer, 'wrong', `198.51.100.${at}`);
  assert.deepEqual(await statusesOf(92, guess), { 422: 90, 429: 2 });

  await runCommand(server.env, 'customer', 'reset-code', buyer.email.toUpperCase());
  assert.equal((await logIn(server, buyer, PASSWORD)).status, 200);
  assert.equal((await logIn(server, other, PASSWORD)).status, 429);
});

test('using a password code ends the lockouts that began after it was issued', async (t) => {
  const server = await limitedServer(t);
  const buyer = await addBuyer(server);
  const code = (await runCommand(server.env, 'customer', 'reset-code', buyer.email)).output.trim();
  for (const guess of [
    () => logIn(server, buyer, 'wrong'),
    () => buyer.delete('/me', { password: 'wrong' }),
  ]) {
    assert.deepEqual(await statusesOf(11, guess), { 422: 10, 429: 1 });
  }

  const password = 'a new password';
  await server.api.post('/auth/reset', { email: buyer.email, code, newPassword: password });
  const { status, body } = await logIn(server, buyer, password);
  assert.equal(status, 200);
  assert.equal((await server.api.as(body.token).delete('/me', { password })).status, 204);
});

test('a staff email is limited whatever the address, and `staff reset` ends the lockout', async (t) => {
  const { url, store, env } = await limitedServer(t);
  const email = 'staff@example.com';
  const password = await addStaff(store, email);
  const send = fetch;
  let address;
  t.mock.method(globalThis, 'fetch', (to, { headers, ...request } = {}) =>
    send(to, { ...request, headers: { ...headers, 'x-forwarded-for': `192.0.2.${address}` } }),
  );
  const signIn = (typed) => officeClient(url).signIn(email, typed);

  for (address = 1; address <= 10; address++) {
    assert.deepEqual(await statusesOf(11, () => signIn('a guess')), { 422: 10, 429: 1 });
  }
  assert.equal((await signIn(password)).status, 429);

  const [renewed] = (await runCommand(env, 'staff', 'reset', email)).output.match(/^[\da-f-]{23}$/m);
  address = 1;
  assert.equal((await signIn(renewed)).path, '/orders');
});

test('servers share the counts, which name nobody and go when their time is up', async (t) => {
  const server = await limitedServer(t);
  const { store, clock } = server;
  const buyer = await addBuyer(server);

  const second = await startServer(store.settings, { clock });
  const servers = [server, { api: apiClient(second.url) }];
  const guessing = statusesOf(14, (at) => logIn(servers[at % 2], buyer, 'wrong'));
  assert.deepEqual(await guessing.finally(second.close), { 422: 10, 429: 4 });
  assert.doesNotMatch(JSON.stringify(await rowsOf(store, 'attempts')), /example|192\.0/);

  clock.advance(14 * MINUTE);
  assert.equal((await logIn(server, buyer, PASSWORD)).headers.get('retry-after'), '60');
  clock.advance(MINUTE);
  assert.deepEqual(await statusesOf(11, () => logIn(server, buyer, 'wrong')), { 422: 10, 429: 1 });
  clock.advance(HOUR);
  await forgetOldAttempts(store);
  assert.deepEqual(await rowsOf(store, 'attempts'), []);
});

test('a 503 is not a wrong password, even when the outage outlasts the request', async (t) => {
  const server = await limitedServer(t);
  const { store } = server;
  const buyer = await addBuyer(server);
  const before = await rowsOf(store, 'attempts');
  const outage = () => Promise.reject(Object.assign(new Error('Gone away'), { code: 'ECONNRESET' }));

  // A sign-in's transactions count the attempt, start the session, and take the attempt back.
  for (const failing of [[1], [1, 2]]) {
    for (let time = 0; time < 11; time++) {
      const { mock } = t.mock.method(store, 'transact');
      for (const call of failing) mock.mockImplementationOnce(outage, call);
      assert.equal((await logIn(server, buyer, PASSWORD)).status, 503);
      mock.restore();
      assert.equal((await logIn(server, buyer, PASSWORD)).status, 200);
    }
  }
  assert.deepEqual(await rowsOf(store, 'attempts'), before);
});

test('only the enquiries that are made count, so a refused or resent one is free', async (t) => {
  const server = await limitedServer(t);
  const buyer = await addBuyer(server);
  const ask = (at, fields) =>
    buyer.post(
      '/enquiries',
      { topic: 'other', message: 'Is anybody there?', ...fields },
      { 'idempotency-key': `an-enquiry-key-${at}` },
    );

  assert.deepEqual(await statusesOf(12, (at) => ask(at, { orderNumber: 'W1999999' })), { 422: 12 });
  assert.deepEqual(await statusesOf(12, () => ask(0)), { 201: 12 });
  assert.deepEqual(await statusesOf(12, ask), { 201: 10, 429: 2 });
  assert.equal((await ask(0)).status, 201);
  assert.equal((await ask(12)).headers.get('retry-after'), '3600');
  assert.equal((await rowsOf(server.store, 'enquiries')).length, 10);
  server.clock.advance(HOUR);
  assert.equal((await ask(12)).status, 201);
});
