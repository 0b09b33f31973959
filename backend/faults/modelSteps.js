// The things that can happen in model.test.js.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { ORDER_STATUSES } from '#rules/orderStatus';
import { MINUTE } from '../core/time.js';
import { expireUnpaidOrders } from '../orders/expiry.js';
import { settleOrder } from '../orders/settlement.js';
import { declineCancelRequest, moveOrder } from '../orders/status.js';
import { supplyFewer } from '../orders/supply.js';
import { TEST_CARDS } from '../payments/testProcessor.js';
import { orderRequest, submitCard } from '../testing/buyers.js';
import { csv, load } from '../testing/files.js';
import { atOnce } from '../testing/waiting.js';
import { isUnpaid } from './model.js';

export const PRICES = [1290, 10, 6665];
// Buyers 0 and 1 are colleagues on one account.
export const ACCOUNT_OF = [0, 0, 1];

const allowed = (action) =>
  action.then(
    () => true,
    (error) => (error.status === 409 || error.details?.fields?.qty ? false : Promise.reject(error)),
  );

/** Two people press at once. Says whether the change was made, which must not be twice. */
async function pressedByTwo(press) {
  const made = (await atOnce(2, () => allowed(press()))).filter(Boolean);
  assert.ok(made.length < 2, 'only one of the two made the change');
  return made.length === 1;
}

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
export const STEPS = {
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
    { card: fc.constantFrom('pays', 'pays', 'pays', 'declined') },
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
      const moved = await pressedByTwo(() => moveOrder(store, order.id, status, 'staff'));
      assert.equal(moved, model.move(order, status));
      return moved && status;
    },
    (order) => !['cancelled', 'delivered', 'collected'].includes(order.status),
  ),
  setAnyStatus: onOrder(
    3,
    { status: fc.constantFrom('cancelled', 'cancelled', 'cancelled', ...ORDER_STATUSES) },
    async ({ model, store }, order, { status }) => {
      const moved = await pressedByTwo(() => moveOrder(store, order.id, status, 'staff'));
      assert.equal(moved, model.move(order, status));
      return moved && (order.refunded ? 'refunded' : status);
    },
  ),
  supply: onOrder(
    5,
    { which: fc.nat(2), qty: fc.nat(2), restock: fc.boolean() },
    async ({ model, store, variants }, order, { which, qty, restock }) => {
      const line = order.lines[which % order.lines.length];
      const supply = { variantId: variants[line.variant].id, qty, restock };
      const made = await pressedByTwo(() => supplyFewer(store, order.id, supply, 'staff'));
      assert.equal(made, model.supply(order, line, qty, restock));
      return (
        made && `${order.settled ? 'settled' : order.paymentStatus}, ${restock ? 'restocked' : 'counted'}`
      );
    },
    (order) => order.status === 'processing',
  ),
  unpack: onOrder(
    2,
    {},
    async ({ model, store }, order) => {
      const from = order.status;
      const moved = await pressedByTwo(() => moveOrder(store, order.id, 'processing', 'staff'));
      assert.equal(moved, model.move(order, 'processing'));
      return moved && from;
    },
    (order) => order.status === 'ready_for_pickup',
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
