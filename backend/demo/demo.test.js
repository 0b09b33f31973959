import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { ORDER_STATUSES } from '#rules/orderStatus';
import { stockBadge } from '#rules/stock';
import { readSettings } from '../core/settings.js';
import { checkBooks } from '../faults/books.js';
import { assembleStore } from '../server/store.js';
import { apiClient } from '../testing/client.js';
import { serveWith, startCommand } from '../testing/processes.js';
import { startTestServer } from '../testing/server.js';
import { freshEnvironment, testClock } from '../testing/store.js';
import { eventually } from '../testing/waiting.js';
import { BUYERS, DEMO_PASSWORD } from './people.js';
import { drawProduct } from './pictures/index.js';
import { demoProducts } from './products.js';
import { seedDemoStore } from './seed.js';

const signIn = async (api, email) => (await api.post('/auth/login', { email, password: DEMO_PASSWORD })).body;

test('every product has a drawing of its own, with every colour and measure filled in', () => {
  const pictures = demoProducts().flatMap((product) =>
    drawProduct(product).map(({ svg }) => [product.code, svg]),
  );
  assert.deepEqual(
    pictures.filter(([, svg]) => /undefined|NaN/.test(svg)).map(([code]) => code),
    [],
  );
  assert.ok(pictures.length > demoProducts().length * 1.5);
});

test('the seeded store has what a visitor is promised', async (t) => {
  // Seeded before it is served, or the server could expire a back-dated card order before it is paid.
  const { env, remove } = await freshEnvironment();
  const seeding = await assembleStore(readSettings(env), { clock: testClock() });
  await seedDemoStore(seeding, { pictures: false }).finally(() => seeding.close());
  const { store, api } = await startTestServer(t, { env }).finally(() => t.after(remove));
  const get = async (path) => (await api.get(path)).body;

  const departments = (await get('/categories')).items.filter(({ parentId }) => !parentId);
  assert.deepEqual(
    departments.map(({ name }) => name),
    ['Safety', 'Engineering', 'Workwear', 'Uniforms', 'Packaging'],
  );
  assert.ok((await get('/products')).total >= 150);

  const [shirt] = (await get('/products?q=WOR-10010-S-NVY')).items;
  assert.equal((await get(`/products/${shirt.id}`)).variants.length, 7 * 3 - 3, 'its grid has gaps');
  const { items: centres } = await get(`/centres?productId=${shirt.id}`);
  assert.equal(centres.length, 32);
  const levels = centres.flatMap(({ stock }) => Object.values(stock)).map((qty) => stockBadge(qty).level);
  assert.deepEqual(new Set(levels), new Set(['in', 'low', 'out']));

  for (const { profile, tradingStatus } of BUYERS) {
    assert.equal((await signIn(api, profile.email)).user.tradingStatus, tradingStatus);
  }
  assert.deepEqual(new Set((await checkBooks(store)).map(({ status }) => status)), new Set(ORDER_STATUSES));
});

test('the demo command survives an interrupted first start, keeps its data, and stays out of the real store', async (t) => {
  const { env, remove } = await freshEnvironment({ WEB_APP: 'off' });
  const started = [];
  t.after(() => Promise.all(started.map((command) => command.signal('SIGKILL'))).then(remove));
  async function start(options) {
    started.push(await serveWith(env, options));
    return { ...started.at(-1), api: apiClient(started.at(-1).url) };
  }
  const DEMO = { command: 'demo', ready: /Ctrl\+C/ };
  const staffPassword = (demo) => demo.output().match(/staff@example.com +password (\S+)/)[1];

  const interrupted = startCommand(env, ['demo']);
  const files = () => readdir(env.DATA_DIR, { recursive: true });
  await eventually('seeding has begun', async () =>
    (await files()).some((name) => name.endsWith('-wal')),
  ).finally(() => interrupted.signal('SIGKILL'));

  const first = await start(DEMO);
  assert.match(first.output(), /invented[^]*GeoNames/);
  assert.deepEqual(await readdir(env.DATA_DIR), ['demo']);
  const [product] = (await first.api.get('/products?q=rigger')).body.items;
  assert.equal((await fetch(first.url + product.imageUrl)).headers.get('content-type'), 'image/webp');
  const { token } = await signIn(first.api, 'card@example.com');
  await first.api.as(token).put('/me', { company: 'Changed in the first run' });
  assert.equal((await first.signal('SIGTERM')).code, 0);

  const second = await start(DEMO);
  assert.equal((await second.api.as(token).get('/me')).body.company, 'Changed in the first run');
  assert.notEqual(staffPassword(second), staffPassword(first));

  const real = await start();
  assert.equal((await real.api.get('/products')).body.total, 0);
  assert.equal((await signIn(real.api, 'card@example.com')).code, 'bad_credentials');
});
