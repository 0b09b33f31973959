import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../core/time.js';
import { addBuyer, PASSWORD } from '../testing/buyers.js';
import { startTestServer } from '../testing/server.js';
import { assertInvalid, assertRefused, rowsOf } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';
import { issueResetCode } from './resetCodes.js';

const NEW_PASSWORD = ' another pāssword ';
const DETAILS = {
  name: 'Test Buyer',
  email: 'Foreman@Example.com',
  phone: '021 123 4567',
  password: PASSWORD,
};

async function withBuyer(t) {
  const server = await startTestServer(t);
  const buyer = await addBuyer(server);
  const logIn = (password, email = buyer.email) => server.api.post('/auth/login', { email, password });
  const secondPhone = server.api.as((await logIn(PASSWORD)).body.token);
  const reset = (code, email = buyer.email) =>
    server.api.post('/auth/reset', { email, code, newPassword: NEW_PASSWORD });
  return { ...server, buyer, logIn, secondPhone, reset };
}

const statusOf = async (client) => (await client.get('/me')).status;

test('an email is trimmed and unique without regard to case, even in a race', async (t) => {
  const { api } = await startTestServer(t);
  const emails = [' Foreman@Example.com ', 'foreman@example.com', 'FOREMAN@EXAMPLE.COM'];
  const replies = await atOnce(3, (at) => api.post('/auth/register', { ...DETAILS, email: emails[at] }));
  const refusals = replies.filter(({ status }) => status !== 201);
  assert.equal(refusals.length, 2);
  for (const refusal of refusals) assertInvalid(refusal, 'email');
  assert.equal((await api.post('/auth/login', { email: emails[0], password: PASSWORD })).status, 200);
});

test('a bad registration names each field and stores nothing', async (t) => {
  const { api, store } = await startTestServer(t);
  for (const change of [
    { name: ' ' },
    { name: 'x'.repeat(101) },
    { name: 'a\u0000b' },
    { email: 'nobody' },
    { phone: '+61 412 345 678' },
    { password: 'x'.repeat(7) },
    { password: 'x'.repeat(129) },
  ]) {
    assertInvalid(await api.post('/auth/register', { ...DETAILS, ...change }), Object.keys(change)[0]);
  }
  assert.deepEqual(await rowsOf(store, 'users'), []);
});

test('passwords are kept as argon2id, and tokens and codes only as hashes', async (t) => {
  const { store, buyer } = await withBuyer(t);
  const code = await issueResetCode(store, buyer.id);
  assert.match(code, /^\d{8}$/);
  assert.match((await rowsOf(store, 'users'))[0].passwordHash, /^\$argon2id\$/);
  assert.ok(!JSON.stringify(await rowsOf(store, 'sessions')).includes(buyer.token));
  assert.match((await rowsOf(store, 'resetCodes'))[0].codeHash, /^\$argon2id\$/);
});

test('a wrong password and an unknown email read the same, and neither is a 401', async (t) => {
  const { logIn } = await withBuyer(t);
  const wrong = await logIn('not the password');
  assertRefused(wrong, 422, 'bad_credentials');
  assert.deepEqual((await logIn(PASSWORD, 'nobody@example.com')).body, wrong.body);
});

test('a session ends on signing out, or after 90 days unused', async (t) => {
  const { clock, buyer, secondPhone } = await withBuyer(t);
  clock.advance(89 * DAY);
  assert.equal(await statusOf(buyer), 200);
  clock.advance(DAY);
  assert.deepEqual([await statusOf(buyer), await statusOf(secondPhone)], [200, 401]);
  assert.equal(
    (await buyer.post('/auth/logout', undefined, { 'content-type': 'application/json' })).status,
    204,
  );
  assert.equal(await statusOf(buyer), 401);
});

test('changing the password takes the current one and ends the other sessions', async (t) => {
  const { buyer, secondPhone, logIn } = await withBuyer(t);
  const change = (currentPassword) =>
    buyer.put('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
  assertInvalid(await change('wrong'), 'currentPassword');
  assert.equal((await change(PASSWORD)).status, 204);

  assert.deepEqual([await statusOf(buyer), await statusOf(secondPhone)], [200, 401]);
  assert.equal((await logIn(PASSWORD)).status, 422);
  assert.equal((await logIn(NEW_PASSWORD.trim())).status, 422);
  assert.equal((await logIn(NEW_PASSWORD.normalize('NFD'))).status, 200);
});

test('changing the email takes the password and a free address', async (t) => {
  const server = await withBuyer(t);
  const change = (email, password = PASSWORD) => server.buyer.put('/me/email', { email, password });
  assertInvalid(await change('new@example.com', 'wrong'), 'password');
  assertInvalid(await change((await addBuyer(server)).email.toUpperCase()), 'email');
  assert.equal((await change('New@example.com')).body.email, 'New@example.com');
  assert.equal((await server.logIn(PASSWORD, 'new@example.com')).status, 200);
  assert.equal((await server.logIn(PASSWORD)).status, 422);
});

test('a reset code works once and ends every session', async (t) => {
  const { api, store, buyer, secondPhone, logIn, reset } = await withBuyer(t);
  const code = await issueResetCode(store, buyer.id);
  const replies = await atOnce(3, () => reset(code));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422, 422]);
  const fresh = api.as(replies.find(({ status }) => status === 200).body.token);
  assert.deepEqual(await Promise.all([buyer, secondPhone, fresh].map(statusOf)), [401, 401, 200]);
  assert.equal((await logIn(NEW_PASSWORD)).status, 200);
});

test('a reset code lasts an hour and five tries, and every failure reads the same', async (t) => {
  const { store, clock, buyer, reset } = await withBuyer(t);
  const issue = () => issueResetCode(store, buyer.id);
  const near = (code) => `${code.slice(0, 7)}${(Number(code[7]) + 1) % 10}`;
  const failures = [await reset('12345678'), await reset('12345678', 'nobody@example.com')];

  const old = await issue();
  clock.advance(HOUR);
  failures.push(await reset(old));
  const guessed = await issue();
  failures.push(...(await atOnce(5, () => reset(near(guessed)))), await reset(guessed));
  assertInvalid(failures[0], 'code');
  for (const failure of failures) assert.deepEqual(failure.body, failures[0].body);

  const last = await issue();
  await atOnce(4, () => reset(near(last)));
  assert.equal((await reset(last)).status, 200);
});
