// Random trading against the real server and against model.js. After every step the two must agree, and
// the books must balance. MODEL_SEED and MODEL_RUNS explore further than the fixed seed does.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ORDER_STATUSES } from '#rules/orderStatus';
import { MINUTE } from '../core/time.js';
import { expireUnpaidOrders } from '../orders/expiry.js';
import { settleOrder } from '../orders/settlement.js';
import { declineCancelRequest, moveOrder } from '../orders/status.js';
import { TEST_CARDS } from '../payments/testProcessor.js';
import { addBuyer, orderRequest, submitCard } from '../testing/buyers.js';
import { csv, load } from '../testing/files.js';
import { addCentre, addProduct } from '../testing/fixtures.js';
import { startTestServer } from '../testing/server.js';
import { atOnce } from '../testing/waiting.js';
import { checkBooks } from './books.js';
import { isUnpaid, ShopModel } from './model.js';

const PRICES = [1290, 10, 6665];
const LIMITS = [60_000, 150_000];
const OPENING_STOCK = 14;
// Buyers 0 and 1 are colleagues on one account.
const ACCOUNT_OF = [0, 0, 1];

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

const allowed = (action) =>
  action.then(
    () => true,
    (error) => (error.status === 409 ? false : Promise.reject(error)),
  );

const variant = fc.nat(PRICES.length - 1);
const place = fc.nat(1);
/** A step done to one of the last few orders, by preference one that `suits`. */
const onOrder = (weight, inputs, act, suits = () => true) => ({
  weight,
  inputs: { back: fc.nat(4), ...inputs },
  run(world, input) {
    const { orders } = world.model;
    const choices = orders.some(suits) ? orders.filter(suits) : orders;
    const order = choices.at(-1 - (input.back % choices.length));
    return order ? act(world, order, input) : 'no order';
  },
});

/** Each step acts on both, checks that they answered alike, and returns a word for what happened. */
const STEPS = {
  order: {
    weight: 9,
    inputs: {
      buyer: fc.nat(ACCOUNT_OF.length - 1),
      byCard: fc.boolean(),
      place,
      lines: fc.array(fc.record({ variant, qty: fc.integer({ min: 1, max: 4 }) }), {
        minLength: 1,
        maxLength: 3,
      }),
      stalePrice: fc.nat(9).map((roll) => roll === 5),
    },
    async run({ model, buyers, variants, centre }, { buyer, byCard, place, lines, stalePrice }) {
      const priced = lines.map((line) => ({
        ...line,
        unitCents: model.prices[line.variant] + Number(stalePrice),
      }));
      const request = orderRequest(
        priced.map((line) => [{ id: variants[line.variant].id, priceCents: line.unitCents }, line.qty]),
        { centre: place ? centre : undefined, paymentMethod: byCard ? 'card' : 'account' },
      );
      // A refused attempt does not use up its key.
      const key = `order-${model.orders.length}`;
      const refusals = model.place({
        buyer,
        account: byCard ? null : ACCOUNT_OF[buyer],
        place,
        lines: priced,
      });
      const { status, body } = await buyers[buyer].order(request, key);
      assert.ok(
        refusals.length ? refusals.includes(body.code) : status === 201,
        `expected [${refusals}], got ${JSON.stringify(body)}`,
      );
      if (status === 201)
        Object.assign(model.orders.at(-1), {
          id: Number(body.order.id),
          request,
          key,
          session: body.paymentSession,
        });
      return body.code ?? 'placed';
    },
  },
  resend: onOrder(1, {}, async ({ buyers }, order) => {
    assert.equal((await buyers[order.buyer].order(order.request, order.key)).body.order.id, String(order.id));
    return 'same order';
  }),
  pay: onOrder(
    3,
    { card: fc.constantFrom('pays', 'declined') },
    async ({ model, url }, order, { card }) => {
      if (!order.session) return 'no order';
      const wasUnpaid = isUnpaid(order);
      if (card === 'pays') model.pay(order);
      assert.ok((await submitCard(url, order.session, { cardNumber: TEST_CARDS[card] })).status < 500);
      return wasUnpaid ? card : 'too late';
    },
    (order) => order.session,
  ),
  advance: onOrder(
    8,
    {},
    async ({ model, store }, order) => {
      const status = model.stepAfter(order) ?? 'delivered';
      const moved = await allowed(moveOrder(store, order.id, status, 'staff'));
      assert.equal(moved, model.move(order, status));
      return moved && status;
    },
    (order) => !['cancelled', 'delivered', 'collected'].includes(order.status),
  ),
  setAnyStatus: onOrder(
    3,
    { status: fc.constantFrom('cancelled', 'cancelled', 'cancelled', ...ORDER_STATUSES) },
    async ({ model, store }, order, { status }) => {
      const moved = await allowed(moveOrder(store, order.id, status, 'staff'));
      assert.equal(moved, model.move(order, status));
      return moved && (order.refunded ? 'refunded' : status);
    },
  ),
  askToCancel: onOrder(2, {}, async ({ model, buyers }, order) => {
    const { status } = await buyers[order.buyer].post(`/orders/${order.id}/cancel-request`, {});
    assert.equal(status, model.askToCancel(order) ? 200 : 409);
    return status;
  }),
  declineCancelling: onOrder(
    1,
    {},
    async ({ model, store }, order) => {
      assert.equal(
        await allowed(declineCancelRequest(store, order.id, 'staff')),
        model.declineCancelling(order),
      );
    },
    (order) => order.askedToCancel,
  ),
  settle: onOrder(2, {}, async ({ model, store }, order) => {
    const settled = await allowed(settleOrder(store, order.id, 'staff'));
    assert.equal(settled, model.settle(order));
    return settled;
  }),
  passTime: {
    weight: 2,
    inputs: { minutes: fc.constantFrom(1, 10, 29, 30, 31, 600) },
    async run({ model, clock, store }, { minutes }) {
      const unpaid = model.orders.filter(isUnpaid);
      model.passTime(minutes);
      clock.advance(minutes * MINUTE);
      await expireUnpaidOrders(store);
      return unpaid.some((order) => order.expiredAt) && 'expired';
    },
  },
  importStock: {
    weight: 4,
    inputs: { variant, place, qty: fc.nat(30), minutesAgo: fc.constantFrom(0, 5, 45, 700) },
    async run({ model, store, variants, centre }, { variant, place, qty, minutesAgo }) {
      const countedAt = model.now - minutesAgo * MINUTE;
      const stood = model.count(variant, place, qty, countedAt);
      const row = [variants[variant].sku, place ? centre.code : 'warehouse', qty];
      await load(store, 'stock', csv('sku,location,qty', row), { countedAt });
      if (!stood) return 'older than the last count';
      return model.onHand[variant][place] < qty && 'less goods that left';
    },
  },
  importCatalogue: {
    weight: 1,
    inputs: {
      variant,
      cents: fc.integer({ min: 1, max: 9000 }),
      active: fc.constantFrom(true, true, true, false),
    },
    async run({ model, store, variants }, { variant, cents, active }) {
      model.prices[variant] = cents;
      model.active[variant] = active;
      await load(
        store,
        'catalogue',
        csv('sku,price,active', [variants[variant].sku, (cents / 100).toFixed(2), active]),
      );
    },
  },
  importAccounts: {
    weight: 1,
    inputs: { account: fc.nat(1), dollars: fc.nat(2000) },
    async run({ model, store }, { account, dollars }) {
      model.limits[account] = dollars * 100;
      await load(store, 'accounts', csv('trading_account_no,credit_limit', [`A${account}`, dollars]));
    },
  },
};

async function assertAgreement({ model, store, api, buyers, variants, centre }) {
  const orders = (await checkBooks(store)).sort((a, b) => a.id - b.id);
  const summary = ({
    id,
    status,
    paymentStatus,
    totalCents,
    refundedAt,
    refunded = refundedAt !== null,
  }) => ({ id, status, paymentStatus, totalCents, refunded });
  assert.deepEqual(orders.map(summary), model.orders.map(summary));

  const { warehouse, items } = (await api.get(`/centres?variantIds=${variants.map(({ id }) => id)}`)).body;
  assert.deepEqual(
    variants.map(({ id }) => [warehouse[id], items.find(({ code }) => code === centre.code).stock[id]]),
    variants.map((_, index) => [model.available(index, 0), model.available(index, 1)]),
  );
  for (const account of LIMITS.keys()) {
    const { availableCreditCents } = (await buyers[ACCOUNT_OF.lastIndexOf(account)].get('/me')).body;
    assert.equal(availableCreditCents, Math.max(0, model.limits[account] - model.owing(account)));
  }
}

test('random orders, payments, expiries, cancellations, status changes and imports keep the books true', async () => {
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
  ];
  assert.deepEqual(
    wanted.filter((outcome) => !seen.has(outcome)),
    [],
  );
});
