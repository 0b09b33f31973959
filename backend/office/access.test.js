import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { PASSWORD } from '../testing/buyers.js';
import { csv, everything, load, picture } from '../testing/files.js';
import { officeClient, signedInStaff, startOffice } from '../testing/office.js';
import { startTestServer } from '../testing/server.js';
import { addStaff, SESSION_MS } from './staff.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const isPublic = (path) => /^\/(sign-in$|static\/|fonts\/)/.test(path);

/** A shop with one of everything, so that id 1 is a record on every page, and the office's routes. */
async function fullOffice(t) {
  const shop = await startOffice(t);
  const routes = shop.routes
    .filter(({ url }) => url.startsWith('/office'))
    .flatMap(({ method, url }) =>
      [method].flat().map((one) => ({ method: one, path: url.slice('/office'.length) })),
    )
    .filter(({ method }) => method !== 'HEAD');
  await shop.order();
  await shop.buyer.post('/enquiries', { topic: 'other', message: 'Do you open on Saturdays?' });
  assert.ok(routes.filter(({ path }) => !isPublic(path)).length > 40);
  return { ...shop, routes };
}

const withIds = (path, id = '1') => path.replace(':id', id).replace(':kind', id === '1' ? 'stock' : id);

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

const NASTY = [
  '',
  ' ',
  '0',
  '1',
  '2',
  '-1',
  '1.5',
  'no',
  '99999999999',
  '1e400',
  '\0',
  'a\0b',
  '%',
  '\\',
  "'",
  '__proto__',
  'constructor',
  'a: b',
  '__proto__: 1',
  'ō'.repeat(5000),
  '1/2/2027',
  '07:00-08:00',
  'cancelled',
  'TA-100',
];

test('no bad input to any route gives a server error', async (t) => {
  const { office, routes, url } = await fullOffice(t);
  const check = ({ status, text }, what) => assert.ok(status < 500, `${what}: ${text}`);
  const usable = routes
    .filter(({ path }) => !isPublic(path) && path !== '/sign-out')
    .concat({ method: 'POST', path: '/sign-in' });
  const seeded = (arbitrary, numRuns, seed) => fc.sample(arbitrary, { numRuns, seed });
  const value = fc.oneof(fc.constantFrom(...NASTY), fc.string({ unit: 'binary' }));

  for (const [seed, { method, path }] of usable.entries()) {
    const target = withIds(path);
    for (const id of path.includes(':') ? ['0', '999', '2147483648', 'x', '%00', '__proto__'] : []) {
      check(
        await office.send(withIds(path, id), method === 'POST' ? office.formOptions({}) : {}),
        `${path} ${id}`,
      );
    }
    if (method === 'GET') {
      for (const text of NASTY) {
        const query = new URLSearchParams(
          ['q', 'page', 'status', 'centre', 'category', 'number'].map((name) => [name, text.slice(0, 200)]),
        );
        check(await office.send(`${target}?${query}`), `${path}?${query}`);
      }
      check(await office.send(`${target}?q=a&q=b&page[]=1&status=%E0%A4`), path);
      continue;
    }

    // The fields are those of the page that has the form.
    const { html } = await office.get(target.replace(/(\/\d+)\/.*/, '$1'));
    const names = [
      ...new Set([...html.matchAll(/name="([^"]+)"/g)].map(([, name]) => name)),
      'email',
      'password',
      'next',
      'picture',
    ];
    const fields = fc.dictionary(fc.constantFrom(...names.filter((name) => name !== '_csrf')), value, {
      maxKeys: 3,
    });
    const everyField = NASTY.map((text) =>
      Object.fromEntries(names.filter((name) => !/^(_csrf|was\.)/.test(name)).map((name) => [name, text])),
    );
    for (const body of [...seeded(fields, 10, seed), ...everyField]) {
      check(
        await office.send(target, office.formOptions(body)),
        `${path} ${JSON.stringify(body).slice(0, 500)}`,
      );
    }
    for (const type of [
      'application/json',
      'text/plain',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
    ]) {
      const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut off';
      check(
        await office.send(target, { method, body, headers: { 'content-type': type } }),
        `${path} ${type}`,
      );
    }
    check(
      await office.upload(target, { kind: 'x' }, [
        ['pictures', 'a\0.png', 'junk'],
        ['picture', 'a.png', ''],
      ]),
      path,
    );
  }
  assert.equal((await office.get('/no-such-page')).status, 404);
  assert.equal(
    (await fetch(`${url}/office/orders`, { headers: { cookie: 'office_session=%E0%A4; office_csrf=%00' } }))
      .status,
    200,
  );
});

test('HTML in names, references and enquiries is text on every page', async (t) => {
  const html = '"><i x="1">&amp;';
  const shop = await startOffice(t);
  const { store, office, buyer } = shop;
  const cell = `"${html.replaceAll('"', '""')}"`;
  await load(store, 'centres', csv('code,name,region,address', `HBY,${cell},${cell},${cell}`));
  await load(
    store,
    'catalogue',
    csv(
      'sku,name,brand,description,standards,category,options',
      `GLV-M,${cell},${cell},${cell},${cell},<i x=1,"Size: ${cell.slice(1)}`,
    ),
  );
  await load(store, 'stock', csv('sku,HBY', 'GLV-M,9', `${cell},1`), { fileName: html });
  await load(store, 'accounts', csv('trading_account_no,name,phone', `TA-100,${cell},${cell}`, `${cell},,`));
  await buyer.put('/me', { name: html, company: html });
  await shop.order({ centre: shop.centres.HBY, reference: html, instructions: html });
  await shop.order({ address: { line1: html, suburb: html, city: html, postcode: '0626' } });
  await buyer.post('/enquiries', { topic: 'other', message: html });
  await office.post('/products/1', { description: `${html}!` });
  const pages = [
    await office.post('/customers/1/verify', { number: html }),
    await office.post('/products/1', { name: html, code: '', brand: html }),
  ];

  const paths = new Set(['/orders', `/products?q=${encodeURIComponent(html)}`]);
  for (const path of paths) {
    const page = await office.get(path);
    pages.push(page);
    assert.equal(page.status, 200, path);
    for (const [, link] of page.html.matchAll(/<a [^>]*href="\/office(\/(?!export)[^"]*)"/g)) paths.add(link);
  }
  for (const page of pages) assert.doesNotMatch(page.html, /<i x/, page.path);
  for (const path of [
    '/orders',
    '/orders/1',
    '/products',
    '/products/1',
    '/stock',
    '/centres',
    '/customers/1',
    '/accounts',
    '/enquiries',
    '/enquiries/1',
    '/files',
    '/activity',
  ]) {
    assert.ok(pages.findLast((page) => page.path === path).text.includes(html), path);
  }
});
