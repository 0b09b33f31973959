import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { csv, load } from '../testing/files.js';
import { startOffice } from '../testing/office.js';
import { fullOffice, isPublic, withIds } from '../testing/officeRoutes.js';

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
          ['q', 'page', 'status', 'centre', 'category', 'number', 'from', 'to'].map((name) => [
            name,
            text.slice(0, 200),
          ]),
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
  await office.post('/enquiries/1/reply', { message: html });
  await office.post('/products/1', { description: `${html}!` });
  const pages = [
    await office.post('/customers/1/verify', { number: html }),
    await office.post('/products/1', { name: html, code: '', brand: html }),
  ];

  const paths = new Set(['/orders', '/enquiries?status=all', `/products?q=${encodeURIComponent(html)}`]);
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
    '/enquiries?status=all',
    '/staff',
    '/enquiries/1',
    '/files',
    '/activity',
  ]) {
    assert.ok(pages.findLast((page) => page.path === path).text.includes(html), path);
  }
});
