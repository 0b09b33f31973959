// The real server in a child process, for apiCases.test.js. Each message names one of the stand-in's
// staff actions, which is done here through the real services.
import { addAddress } from '../../backend/accounts/addresses.js';
import { issueResetCode } from '../../backend/accounts/resetCodes.js';
import { register } from '../../backend/accounts/signIn.js';
import { rejectTradingAccount, verifyTradingAccount } from '../../backend/accounts/trading.js';
import { catalogueChanged } from '../../backend/catalogue/changes.js';
import { saveCentres } from '../../backend/centres/editing.js';
import { replyToEnquiry } from '../../backend/enquiries/enquiries.js';
import { importBytes } from '../../backend/files/importer.js';
import { placeOrder } from '../../backend/orders/place.js';
import { declineCancelRequest, moveOrder } from '../../backend/orders/status.js';
import { supplyFewer } from '../../backend/orders/supply.js';
import { TEST_CARDS } from '../../backend/payments/testProcessor.js';
import { recordCounts } from '../../backend/stock/counts.js';
import { WAREHOUSE } from '../../backend/stock/locations.js';
import { submitCard } from '../../backend/testing/buyers.js';
import { addCategory, addCentre, addProduct } from '../../backend/testing/fixtures.js';
import { startTestServer } from '../../backend/testing/server.js';
import { testClock } from '../../backend/testing/store.js';
import { ORDER_PATHS } from '../../rules/orderStatus.js';
import { orderSchema } from '../../rules/schemas/order.js';

const STAFF = 'staff@example.com';

let server;
let stop;

const rowOf = (table, column, value) =>
  server.store.db.selectFrom(table).selectAll().where(column, '=', value).executeTakeFirstOrThrow();

async function addCatalogue(store, { centres, categories, products, variants }) {
  // An empty store numbers its records from 1, as the fixtures do.
  for (const { id, ...centre } of centres) await addCentre(store, centre);
  for (const { id, ...category } of categories)
    await addCategory(store, { ...category, sortOrder: Number(id) });
  for (const { id, specs, standards, pictureIds, optionNames, ...product } of products) {
    await addProduct(store, {
      ...product,
      specs: JSON.stringify(specs),
      standards: JSON.stringify(standards),
      pictureIds: JSON.stringify(pictureIds),
      variants: variants
        .filter(({ productId }) => productId === id)
        .map(({ sku, options, priceCents, stock: { warehouse, ...atCentres } }) => ({
          sku,
          options,
          priceCents,
          warehouse,
          centres: atCentres,
        })),
    });
  }
}

async function addUser(store, { addresses, orders, tradingStatus, ...details }) {
  const userId = Number((await register(store, details)).user.id);
  const decide = { verified: verifyTradingAccount, rejected: rejectTradingAccount }[tradingStatus];
  await decide?.(store, userId, details.tradingAccountNo);
  for (const address of addresses) await addAddress(store, userId, address);
  for (const [index, { status, ...request }] of orders.entries()) {
    const { order } = await placeOrder(store, userId, orderSchema.parse(request), `fixture-${index}`);
    const path = ORDER_PATHS[order.deliveryType];
    await staff.moveOrder(order.id, ...path.slice(1, path.indexOf(status) + 1));
  }
}

const staff = {
  async reset({ now, cardPayments = true }, fixtures) {
    await stop?.();
    server = await startTestServer(
      { after: (cleanUp) => (stop = cleanUp) },
      { clock: testClock(new Date(now).toISOString()) },
    );
    await addCatalogue(server.store, fixtures);
    for (const [number, cents] of Object.entries(fixtures.creditLimits))
      await staff.setCreditLimit(number, cents);
    for (const user of fixtures.users) await addUser(server.store, user);
    await staff.setVariant(fixtures.discontinued, { active: false });
    if (!cardPayments) server.store.processor = null;
    return server.url;
  },

  async setStock(variantId, location, qty) {
    const { id, productId } = await rowOf('variants', 'id', variantId);
    const locationId = location === 'warehouse' ? WAREHOUSE : Number(location);
    await recordCounts(server.store, [{ variantId: id, productId, locationId, qty }]);
  },

  async setVariant(variantId, { active, priceCents }) {
    const { id, productId } = await rowOf('variants', 'id', variantId);
    await server.store.transact(async (tx) => {
      const changes = { priceCents, active: active === undefined ? undefined : Number(active) };
      await tx.db.updateTable('variants').set(changes).where('id', '=', id).execute();
      await catalogueChanged(tx, [productId]);
    });
  },

  async closeCentreForGood(id) {
    await saveCentres(server.store, [{ id: Number(id), fields: { active: false } }]);
  },

  async setCreditLimit(number, cents) {
    await importBytes(
      server.store,
      'accounts',
      Buffer.from(`trading_account_no,credit_limit\n${number},${cents / 100}\n`),
    );
  },

  async verifyAccount(email) {
    const user = await rowOf('users', 'email', email);
    await verifyTradingAccount(server.store, user.id, user.tradingAccountNo);
  },

  issueResetCode: async (email) => issueResetCode(server.store, (await rowOf('users', 'email', email)).id),

  async moveOrder(orderId, ...steps) {
    for (const step of steps)
      await moveOrder(server.store, Number(orderId), step.status ?? step, STAFF, step.status && step);
  },
  supplyFewer: (orderId, line) => supplyFewer(server.store, Number(orderId), line, STAFF),
  declineCancelRequest: (orderId, note) => declineCancelRequest(server.store, Number(orderId), STAFF, note),
  replyToEnquiry: (id, message) => replyToEnquiry(server.store, Number(id), message, STAFF),

  payCard: (url) => submitCard(server.url, { url }),
  declineCard: (url) => submitCard(server.url, { url }, { cardNumber: TEST_CARDS.declined }),
  passTime: (ms) => server.clock.advance(ms),
  expireSessions: async () => void (await server.store.db.deleteFrom('sessions').execute()),
};

process.on('message', async ({ action, args }) => {
  try {
    process.send({ result: await staff[action](...args) });
  } catch (error) {
    process.send({ failure: error.stack });
  }
});
process.on('disconnect', () => stop?.());
