import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { readSettings } from '../../backend/core/settings.js';
import { DEMO_PASSWORD, DEMO_SUPPLIER } from '../../backend/demo/people.js';
import { importBytes } from '../../backend/files/importer.js';
import { startServer } from '../../backend/server/start.js';
import { apiClient } from '../../backend/testing/client.js';
import { TEST_SETTINGS } from '../../backend/testing/store.js';

export const settingsFor = (folder, env) =>
  readSettings({ ...TEST_SETTINGS, ...DEMO_SUPPLIER, DATA_DIR: folder, WEB_APP: 'on', ...env });

/** A real server on its own copy of the demo store, with the supplier's side of things as helpers. */
export async function openDemoShop(env) {
  const folder = await mkdtemp(join(tmpdir(), 'supplies-e2e-'));
  await cp(process.env.SEEDED_STORE, folder, { recursive: true });
  let ahead = 0;
  const clock = { now: () => Date.now() + ahead };
  const server = await startServer(settingsFor(folder, env), { clock });
  const api = apiClient(server.url);
  const load = (kind, rows) =>
    importBytes(server.store, kind, Buffer.from(stringify(rows, { header: true })), {
      countedAt: clock.now(),
    });

  return {
    url: server.url,
    store: server.store,
    api,
    load,
    advanceClock: (ms) => (ahead += ms),
    setClock: (iso) => (ahead = Date.parse(iso) - Date.now()),

    /** An API client signed in as a buyer: their other phone. */
    async as(email, password = DEMO_PASSWORD) {
      return api.as((await api.post('/auth/login', { email, password })).body.token);
    },

    /** `{ productId, variantId }` of a SKU. */
    async find(sku) {
      const row = await server.store.db
        .selectFrom('variants')
        .select(['id', 'productId'])
        .where('sku', '=', sku)
        .executeTakeFirstOrThrow();
      return { productId: String(row.productId), variantId: String(row.id) };
    },

    /** Stock on hand by location: `{ warehouse: 3, HBY: 40 }`. */
    setStock: (sku, levels) =>
      load(
        'stock',
        Object.entries(levels).map(([location, qty]) => ({ sku, location, qty })),
      ),

    /** A product without options, named after its SKU unless it has a `name`. `price` is in dollars. */
    async addProduct(sku, { name = `Test ${sku}`, price = '10.00', stock = { warehouse: 500 } } = {}) {
      await load('catalogue', [
        { sku, product_code: sku, name, brand: 'Testbrand', category: 'Safety > Test Range', price },
      ]);
      await this.setStock(sku, stock);
    },

    async close() {
      await server.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
