import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, PASSWORD } from '../testing/buyers.js';
import { startTestServer } from '../testing/server.js';

const EMAIL = 'leaving@example.com';

async function withPage(t, env) {
  const server = await startTestServer(t, { env });
  async function open(options) {
    const response = await fetch(`${server.url}/delete-account`, options);
    assert.match(response.headers.get('content-type'), /^text\/html/);
    return { status: response.status, headers: response.headers, html: await response.text() };
  }
  return {
    open,
    submit: (fields) => open({ method: 'POST', body: new URLSearchParams(fields) }),
    signIn: (password) => server.api.post('/auth/login', { email: EMAIL, password }),
    buyer: await addBuyer(server, { email: EMAIL }),
    other: await addBuyer(server),
  };
}

test('the page names the supplier, says what goes and stays, and links the privacy policy', async (t) => {
  const { open } = await withPage(t, {
    STORE_NAME: 'Nuts & Bolts',
    STORE_PRIVACY_URL: 'https://example.com/privacy',
  });
  const { status, html, headers } = await open();
  assert.equal(status, 200);
  for (const text of ['Nuts &amp; Bolts', 'What goes', 'What stays', 'href="https://example.com/privacy"'])
    assert.ok(html.includes(text), text);
  assert.match(headers.get('content-security-policy'), /frame-ancestors 'none'/);
});

test('the email and password delete that account alone, and its phones are told', async (t) => {
  const { submit, signIn, buyer, other } = await withPage(t);
  const { status, html } = await submit({ email: ' Leaving@Example.com ', password: PASSWORD });
  assert.equal(status, 200);
  assert.match(html, /Your account is deleted/);
  const me = await buyer.get('/me');
  assert.deepEqual([me.status, me.body.accountDeleted], [401, true]);
  assert.equal((await signIn(PASSWORD)).status, 422);
  assert.equal((await other.get('/me')).status, 200);
});

test('a wrong password keeps the email, and reads the same as an unknown email', async (t) => {
  const { submit, buyer } = await withPage(t);
  const wrong = await submit({ email: EMAIL, password: 'not-the-password' });
  const unknown = await submit({ email: 'nobody@example.com', password: PASSWORD });
  assert.deepEqual([wrong.status, unknown.status], [422, 422]);
  assert.match(wrong.html, /That email and password do not match/);
  assert.equal(unknown.html.replace('nobody@example.com', EMAIL), wrong.html);
  assert.equal((await buyer.get('/me')).status, 200);
});

test('bad input gets the form back, with what was typed as text', async (t) => {
  const { submit, buyer } = await withPage(t);
  for (const fields of [
    {},
    { email: EMAIL },
    { email: '"><script>', password: PASSWORD },
    `email=${EMAIL}&email=${EMAIL}&password=${PASSWORD}`,
  ]) {
    const { status, html } = await submit(fields);
    assert.equal(status, 422);
    assert.match(html, /role="alert"/);
    assert.doesNotMatch(html, /<script>/);
  }
  assert.equal((await buyer.get('/me')).status, 200);
});

test('wrong passwords here and at sign-in count towards one limit', async (t) => {
  const { submit, signIn, buyer } = await withPage(t, { RATE_LIMITS: 'on' });
  for (let guess = 0; guess < 5; guess++) {
    assert.equal((await submit({ email: EMAIL, password: 'a guess' })).status, 422);
    assert.equal((await signIn('a guess')).status, 422);
  }
  const { status, headers, html } = await submit({ email: EMAIL, password: PASSWORD });
  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 0);
  assert.match(html, /Too many attempts/);
  assert.equal((await signIn(PASSWORD)).status, 429);
  assert.equal((await buyer.get('/me')).status, 200);
});
