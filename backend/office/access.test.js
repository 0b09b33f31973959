import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { PASSWORD } from '../testing/buyers.js';
import { everything, picture } from '../testing/files.js';
import { officeClient, signedInStaff } from '../testing/office.js';
import { fullOffice, isPublic, withIds } from '../testing/officeRoutes.js';
import { startTestServer } from '../testing/server.js';
import { addStaff, SESSION_MS } from './staff.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

test('every route but sign-in and the assets needs a staff session', async (t) => {
  const { url, store, routes, buyer } = await fullOffice(t);
  const stranger = officeClient(url);
  await stranger.get('/sign-in');
  stranger.cookies.set('office_session', buyer.token);
  const before = await everything(store);

  for (const { method, path } of routes.filter(({ path }) => !isPublic(path))) {
    const options = {
      ...(method === 'POST' && stranger.formOptions({ status: 'cancelled' })),
      headers: { authorization: `Bearer ${buyer.token}` },
    };
    const { status, headers, text } = await stranger.send(withIds(path), options);
    // A form is answered with the sign-in page itself, which keeps it.
    if (status === 401) assert.match(text, /Staff sign-in/, path);
    else
      assert.deepEqual(
        [status, headers.get('location')?.split('?')[0]],
        [303, '/office/sign-in'],
        `${method} ${path}`,
      );
  }
  assert.deepEqual(await everything(store), before);
  assert.equal((await stranger.signIn(buyer.email, PASSWORD)).status, 422);
  for (const path of [
    '/static/office.css',
    '/fonts/wght.css',
    '/fonts/files/montserrat-latin-ext-wght-normal.woff2',
  ]) {
    assert.equal((await stranger.send(path)).status, 200, path);
  }
});

test('every form needs its own CSRF token, sent from the back office', async (t) => {
  const shop = await fullOffice(t);
  const { office, store, routes } = shop;
  const colleague = await signedInStaff(shop, 'colleague@example.com');
  const before = await everything(store);
  const forgeries = [
    office.formOptions({ _csrf: '' }),
    colleague.formOptions({}),
    { ...office.formOptions({}), headers: { 'sec-fetch-site': 'same-site' } },
    { method: 'POST' },
  ];

  for (const { path } of routes.filter(({ method }) => method === 'POST')) {
    for (const options of forgeries)
      assert.equal((await office.send(withIds(path), options)).status, 403, path);
  }
  const upload = await office.upload('/products/1/pictures', { _csrf: 'wrong' }, [
    ['pictures', 'a.png', await picture()],
  ]);
  assert.equal(upload.status, 403);
  assert.deepEqual(await everything(store), before);
});

test('cookies are HttpOnly and SameSite, and pages have a strict policy and are not cached', async (t) => {
  const { url, store } = await startTestServer(t, { env: { TRUST_PROXY: 'on' } });
  const password = await addStaff(store, 'Staff@Example.com');
  const office = officeClient(url);
  const page = await office.get('/customers?q=a');
  assert.match(page.headers.get('content-security-policy'), /^default-src 'none'.*frame-ancestors 'none'$/);
  assert.doesNotMatch(page.headers.get('content-security-policy'), /unsafe|\*/);
  assert.equal(page.headers.get('cache-control'), 'no-store');

  const signIn = (next, headers) =>
    office.send('/sign-in', {
      ...office.formOptions({ email: ' staff@example.COM', password, next }),
      headers,
    });
  const { headers } = await signIn(/name="next" value="([^"]*)"/.exec(page.html)[1], {
    'x-forwarded-proto': 'https',
  });
  assert.equal(headers.get('location'), '/office/customers?q=a');
  for (const flag of ['HttpOnly', 'SameSite=Strict', 'Secure', 'Path=/office'])
    assert.ok(headers.get('set-cookie').includes(flag), flag);
  assert.ok(!JSON.stringify(await everything(store)).includes(office.cookies.get('office_session')));

  for (const next of [
    'https://example.com/office/orders',
    '//example.com',
    '/office//example.com',
    '/office/a\r\nx: y',
  ]) {
    assert.equal((await signIn(next)).headers.get('location'), '/office/orders');
  }
});

test('failed sign-ins are limited, and successful ones are not', async (t) => {
  const { url, store } = await startTestServer(t, { env: { RATE_LIMITS: 'on' } });
  const [office, password] = [officeClient(url), await addStaff(store, 'staff@example.com')];
  for (let time = 0; time < 12; time++)
    assert.equal((await officeClient(url).signIn('staff@example.com', password)).path, '/orders');

  const statuses = [];
  for (let time = 0; time < 11; time++)
    statuses.push((await office.signIn('staff@example.com', 'a guess')).status);
  assert.deepEqual(statuses, [...Array(10).fill(422), 429]);
  assert.equal((await office.signIn('STAFF@example.com', password)).status, 429);
  assert.equal(
    (await office.signIn('other@example.com', await addStaff(store, 'other@example.com'))).path,
    '/orders',
  );
});

test('a session ends on sign-out, with time, and by the staff commands', async (t) => {
  const { url, env, clock } = await startTestServer(t);
  const staff = async (command, email = 'staff@example.com') =>
    (
      await promisify(execFile)(process.execPath, [CLI, 'staff', command, email], {
        env: { ...process.env, ...env },
      })
    ).stdout.trim();
  const office = officeClient(url);
  const signsIn = async (password) => (await office.signIn('staff@example.com', password)).path === '/orders';
  const isIn = async () => (await office.send('/orders')).status === 200;

  const first = await staff('add');
  await assert.rejects(staff('add'), /already has a sign-in/);
  await assert.rejects(staff('add', 'nobody'), /not an email/);
  assert.ok(await signsIn(first));
  const token = office.cookies.get('office_session');
  await office.post('/sign-out');
  office.cookies.set('office_session', token);
  assert.ok(!(await isIn()) && (await signsIn(first)));
  clock.advance(SESSION_MS);
  assert.ok(!(await isIn()) && (await signsIn(first)));

  const second = await staff('reset');
  assert.ok(!(await isIn()) && !(await signsIn(first)) && (await signsIn(second)));
  await staff('remove');
  assert.ok(!(await isIn()) && !(await signsIn(second)));
  await assert.rejects(staff('reset'), /has no back-office sign-in/);
});
