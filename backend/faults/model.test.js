// Random trading against the real server and against model.js. After every step the two must agree, and
// the books must balance. MODEL_SEED and MODEL_RUNS explore further than the fixed seed does.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { readLevels } from '../stock/counts.js';
import { addBuyer } from '../testing/buyers.js';
import { addCentre, addProduct } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';
import { atOnce } from '../testing/waiting.js';
import { checkBooks } from './books.js';
import { ShopModel } from './model.js';
import { ACCOUNT_OF, PRICES, STEPS } from './modelSteps.js';

const LIMITS = [60_000, 150_000];
const OPENING_STOCK = 14;

async function openWorld(cleanUps) {
  const server = await startTestServer({ after: (cleanUp) => cleanUps.push(cleanUp) });
  const centre = await addCentre(server.store);
  const { variants } = await addProduct(server.store, {
    variants: PRICES.map((priceCents, index) => ({
      priceCents,
      options: { Size: `${index}` },
      warehouse: OPENING_STOCK,
      centres: { [centre.id]: OPENING_STOCK },
    })),
  });
  const buyers = await atOnce(ACCOUNT_OF.length, (n) =>
    addBuyer(server, { tradingAccountNo: `A${ACCOUNT_OF[n]}`, creditLimitCents: LIMITS[ACCOUNT_OF[n]] }),
  );
  const model = new ShopModel({
    onHand: PRICES.map(() => [OPENING_STOCK, OPENING_STOCK]),
    prices: [...PRICES],
    limits: [...LIMITS],
    now: server.clock.now(),
  });
  return { ...server, centre, variants, buyers, model };
}

async function assertAgreement({ model, store, api, buyers, variants, centre }) {
  const orders = (await checkBooks(store)).sort((a, b) => a.id - b.id);
  const summary = (order) => ({
    ...pick(order, ['id', 'status', 'paymentStatus', 'totalCents', 'refundedCents', 'creditCents']),
    refunded: order.refunded ?? order.refundedAt !== null,
  });
  assert.deepEqual(orders.map(summary), model.orders.map(summary));

  const { warehouse, items } = (await api.get(`/centres?variantIds=${variants.map(({ id }) => id)}`)).body;
  assert.deepEqual(
    variants.map(({ id }) => [warehouse[id], items.find(({ code }) => code === centre.code).stock[id]]),
    variants.map((_, index) => [model.available(index, 0), model.available(index, 1)]),
  );
  assert.deepEqual(
    (await readLevels(store, variants[0].id, variants.at(-1).id)).map(({ onHand }) => onHand),
    model.onHand.flat(),
  );
  for (const account of LIMITS.keys()) {
    const { availableCreditCents } = (await buyers[ACCOUNT_OF.lastIndexOf(account)].get('/me')).body;
    assert.equal(availableCreditCents, Math.max(0, model.limits[account] - model.owing(account)));
  }
}

test('random orders, payments, expiries, status changes, short supplies and imports keep the books true', async () => {
  const step = fc.oneof(
    ...Object.entries(STEPS).map(([name, { weight, inputs }]) => ({
      weight,
      arbitrary: fc.record({ name: fc.constant(name), ...inputs }),
    })),
  );
  const seen = new Set();

  async function trade(steps) {
    const cleanUps = [];
    try {
      const world = await openWorld(cleanUps);
      for (const { name, ...input } of steps) {
        seen.add(`${name}: ${await STEPS[name].run(world, input)}`);
        await assertAgreement(world);
      }
    } finally {
      for (const cleanUp of cleanUps) await cleanUp();
    }
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 120, maxLength: 120 }), trade), {
    seed: Number(process.env.MODEL_SEED ?? 32),
    numRuns: Number(process.env.MODEL_RUNS ?? 10),
    unbiased: true,
    endOnFailure: true,
  });

  // A run that never reached these would prove little.
  const wanted = [
    ...['placed', 'lines_changed', 'credit_exceeded', 'payment_pending'].map(
      (outcome) => `order: ${outcome}`,
    ),
    ...[
      'pay: pays',
      'pay: declined',
      'pay: too late',
      'passTime: expired',
      'setAnyStatus: refunded',
      'settle: true',
    ],
    ...['advance: collected', 'advance: delivered', 'askToCancel: 200', 'importStock: less goods that left'],
    'importStock: older than the last count',
    ...['paid', 'on_account', 'settled'].flatMap((paid) => [
      `supply: ${paid}, counted`,
      `supply: ${paid}, restocked`,
    ]),
    'unpack: ready_for_pickup',
  ];
  assert.deepEqual(
    wanted.filter((outcome) => !seen.has(outcome)),
    [],
  );
});
