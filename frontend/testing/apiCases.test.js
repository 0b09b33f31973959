// Each case runs against the real server and against the stand-in. Both must pass it, and every reply
// must be the same from both, wording included. They can differ only where there is no case.
import { CREDIT_REFUSAL } from '#rules/credit';
import { PAYMENT_WINDOW_MS } from '#rules/orderStatus';
import * as client from '../src/services/api';
import { http } from '../src/services/network/http';
import { setUpRealServer } from './realStaff';
import * as standInApi from './standIn';
import {
  CATEGORY,
  CENTRE,
  FIXTURES,
  lineOf,
  PASSWORD,
  PRODUCT,
  VARIANT,
  WAREHOUSE,
  YARD,
} from './standIn/fixtures';

// A fortnight with no public holiday in it.
const NOW = Date.parse('2027-08-04T10:00:00+12:00');

const realStaff = setUpRealServer();

// An order's revision need only change, so the two may count differently.
function withoutSecrets(key, value) {
  const isOpaque = key === 'token' || key === 'url' || (key === 'revision' && 'statusHistory' in this);
  return isOpaque ? typeof value : value;
}

/** Runs a case and returns every reply that it got. */
async function repliesFrom(functions, staff, run) {
  const replies = [];
  const keep = (name, reply) => replies.push(JSON.parse(JSON.stringify({ name, reply }, withoutSecrets)));
  const api = { setToken: functions.setToken };
  for (const name of Object.keys(client)) {
    api[name] ??= (...args) => {
      const call = functions[name](...args);
      call.then(
        (reply) => keep(name, reply),
        ({ status, body }) => keep(name, { status, body }),
      );
      return call;
    };
  }
  async function signIn(mailbox, password = PASSWORD) {
    const session = await api.login({ email: `${mailbox}@example.com`, password });
    api.setToken(session.token);
    return session;
  }
  api.setToken(null);
  await run({ api, staff, signIn });
  return replies;
}

function onBoth(title, run, options) {
  test(title, async () => {
    const setUp = { now: NOW, ...options };
    http.defaults.baseURL = `${await realStaff.reset(setUp, FIXTURES)}/api`;
    standInApi.standIn.reset(setUp);
    const real = await repliesFrom(client, realStaff, run);
    expect(await repliesFrom(standInApi, standInApi.standIn, run)).toEqual(real);
  });
}

const refused = (call, status, details) => expect(call).rejects.toMatchObject({ status, ...details });
const fieldError = (call, field) => refused(call, 422, { fields: { [field]: expect.any(String) } });
const names = ({ items }) => items.map(({ name }) => name);

const pickup = (lines, details) => ({
  lines,
  deliveryType: 'pickup',
  centreId: CENTRE.HBY,
  paymentMethod: 'account',
  ...details,
});
const byCard = (lines) => ({ lines, deliveryType: 'courier', address: YARD, paymentMethod: 'card' });

describe('browsing', () => {
  onBoth('the store and its categories', async ({ api }) => {
    await api.getHealth();
    expect(await api.getStore()).toMatchObject({ name: 'Test Supplies', cardPayments: true });
    const { items } = await api.getCategories();
    expect(names({ items: items.filter(({ parentId }) => !parentId) })).toEqual([
      'Safety',
      'Engineering',
      'Workwear',
      'Uniforms',
      'Packaging',
    ]);
  });

  onBoth('lists are filtered, sorted and paged', async ({ api }) => {
    const categoryId = CATEGORY.Safety;
    expect(names(await api.getProducts({ categoryId, sort: 'price' }))).toEqual([
      'Rigger Glove',
      'Welding Gauntlet',
      'Half Face Respirator',
    ]);
    expect(await api.getProducts({ categoryId, brand: 'Palmward' })).toMatchObject({
      total: 1,
      brands: ['Clearvane', 'Palmward', 'Sparkedge'],
    });
    expect(names(await api.getProducts({ categoryId, inStock: true, sort: 'name' }))).toEqual([
      'Half Face Respirator',
      'Rigger Glove',
    ]);
    expect((await api.getProducts({ categoryId, inStock: true, centreId: CENTRE.CHC })).items).toMatchObject([
      { qty: 16 },
    ]);
    expect((await api.getProducts({ categoryId })).total).toBe(3);
    expect(
      (await api.getProducts({ categoryId: CATEGORY.Cartons, sort: 'price', page: 2 })).items,
    ).toHaveLength(6);
    expect((await api.getProducts({ categoryId: CATEGORY.Uniforms })).total).toBe(0);
  });

  onBoth('search matches name, brand and SKU', async ({ api }) => {
    expect(names(await api.getProducts({ q: 'hivis' }))).toEqual(['Hi-Vis Vest']);
    expect(names(await api.getProducts({ q: 'boltwright m10' }))).toEqual(['M10 Hex Bolt']);
    expect((await api.getProducts({ q: 'glove-xl' })).items).toMatchObject([
      { matchedVariantId: VARIANT['GLOVE-XL'] },
    ]);
    expect((await api.getProducts({ q: 'trombone' })).total).toBe(0);
  });

  onBoth('a product has its active variants, and a look-up has the inactive ones too', async ({ api }) => {
    expect((await api.getProduct(PRODUCT['Hi-Vis Vest'])).variants).toHaveLength(3);
    expect((await api.getProduct(PRODUCT['Rigger Glove'])).imageUrls).toHaveLength(2);
    await refused(api.getProduct('9999'), 404);
    const { items } = await api.getVariants([VARIANT['GLOVE-S'], VARIANT['VEST-L-YEL'], '9999']);
    expect(items).toMatchObject([{ warehouseQty: 3, active: true }, { active: false }]);
  });

  onBoth('SKUs are found in any case, in the order asked', async ({ api }) => {
    expect((await api.findVariants([' glove-l', 'GLOVE', 'VEST-L-YEL'])).items).toEqual([
      { sku: ' glove-l', variantId: VARIANT['GLOVE-L'] },
      { sku: 'GLOVE', variantId: null },
      { sku: 'VEST-L-YEL', variantId: VARIANT['VEST-L-YEL'] },
    ]);
    await fieldError(api.findVariants(Array(101).fill('GLOVE-L')), 'skus');
  });

  onBoth('a centre that has closed for good has no stock or orders', async ({ api, staff, signIn }) => {
    await staff.closeCentreForGood(CENTRE.HBY);
    const { items, closedForGood } = await api.getCentres();
    expect([items.length, closedForGood]).toEqual([31, [{ id: CENTRE.HBY, name: 'Hornby' }]]);
    expect((await api.getProducts({ inStock: true, centreId: CENTRE.HBY })).total).toBe(0);
    await signIn('verified');
    await fieldError(api.placeOrder(pickup([lineOf('GLOVE-L', 1)]), 'closed-centre'), 'centreId');
  });

  onBoth('all 32 centres come with hours and the stock asked for', async ({ api }) => {
    const large = VARIANT['GLOVE-L'];
    const { items, warehouse } = await api.getCentres({ variantIds: [large] });
    expect(items).toHaveLength(32);
    expect(warehouse).toEqual({ [large]: 120 });
    expect(items.find(({ code }) => code === 'HBY').stock).toEqual({ [large]: 40 });
    expect(items[0].openPeriods[0]).toEqual({
      opensAt: '2027-08-03T19:30:00.000Z',
      closesAt: '2027-08-04T05:00:00.000Z',
    });
    expect(Object.keys((await api.getCentres({ productId: PRODUCT['Hi-Vis Vest'] })).warehouse)).toHaveLength(
      3,
    );
    expect((await api.getCentres()).items[0].stock).toEqual({});
  });
});

describe('accounts', () => {
  const NEWCOMER = {
    name: ' New Buyer ',
    email: 'new@example.com',
    phone: '+64 21 0234 5678',
    password: PASSWORD,
  };

  onBoth('registering', async ({ api }) => {
    await fieldError(api.register({ ...NEWCOMER, phone: '+61 412 345 678' }), 'phone');
    await fieldError(api.register({ ...NEWCOMER, email: 'CARD@example.com' }), 'email');
    const { user } = await api.register({ ...NEWCOMER, tradingAccountNo: 'ta 1001' });
    expect(user).toMatchObject({
      name: 'New Buyer',
      phone: '02102345678',
      tradingStatus: 'pending',
      creditLimit: null,
    });
  });

  onBoth('signing in and out, as each trading status', async ({ api, staff, signIn }) => {
    await refused(api.getMe(), 401);
    await refused(signIn('card', 'wrong password'), 422, { code: 'bad_credentials' });
    for (const [mailbox, tradingStatus] of Object.entries({
      pending: 'pending',
      rejected: 'rejected',
      card: 'none',
      verified: 'verified',
    })) {
      expect((await signIn(mailbox)).user.tradingStatus).toBe(tradingStatus);
    }
    expect(await api.getMe()).toMatchObject({
      creditLimit: 100_000,
      owingCents: 24_840,
      availableCreditCents: 75_160,
    });
    await api.logout();
    await refused(api.getOrders(), 401);
    await signIn('card');
    await staff.expireSessions();
    await refused(api.getCart(), 401);
  });

  onBoth('editing the profile, from two phones', async ({ api, signIn }) => {
    const { revision } = (await signIn('verified')).user;
    expect(await api.updateMe({ name: 'Māia O’Example', company: '', revision })).toMatchObject({
      company: null,
    });
    await refused(api.updateMe({ phone: '09 379 1234', revision }), 409, {
      body: { current: { name: 'Māia O’Example' } },
    });
    await fieldError(api.updateMe({ name: ' ' }), 'name');
  });

  onBoth('changing the trading account number', async ({ api, staff, signIn }) => {
    await signIn('verified');
    expect((await api.updateMe({ tradingAccountNo: 'ta1001' })).tradingStatus).toBe('verified');
    expect((await api.updateMe({ tradingAccountNo: 'TA-2000' })).tradingStatus).toBe('pending');
    await staff.verifyAccount('verified@example.com');
    expect(await api.getMe()).toMatchObject({ creditLimit: 0, owingCents: 0 });
    expect((await api.updateMe({ tradingAccountNo: null })).tradingStatus).toBe('none');
    await signIn('rejected');
    expect((await api.updateMe({ tradingAccountNo: 'TA-9999' })).tradingStatus).toBe('pending');
  });

  onBoth('changing the email and the password', async ({ api, signIn }) => {
    const otherPhone = await signIn('card');
    await signIn('card');
    await fieldError(api.changeEmail({ email: 'moved@example.com', password: 'wrong' }), 'password');
    await fieldError(api.changeEmail({ email: 'pending@example.com', password: PASSWORD }), 'email');
    await api.changeEmail({ email: 'moved@example.com', password: PASSWORD });
    await fieldError(
      api.changePassword({ currentPassword: 'wrong', newPassword: 'a new password' }),
      'currentPassword',
    );
    await api.changePassword({ currentPassword: PASSWORD, newPassword: 'a new password' });
    expect((await api.getMe()).email).toBe('moved@example.com');
    api.setToken(otherPhone.token);
    await refused(api.getMe(), 401);
    await signIn('moved', 'a new password');
  });

  onBoth('a reset code works once', async ({ api, staff }) => {
    const email = 'card@example.com';
    const reset = { email, code: await staff.issueResetCode(email), newPassword: 'a new password' };
    expect((await api.resetPassword(reset)).user.email).toBe(email);
    await refused(api.resetPassword(reset), 422);
  });

  onBoth('the address book keeps exactly one default', async ({ api, signIn }) => {
    await signIn('card');
    const defaults = async () =>
      (await api.getMe()).addresses.filter(({ isDefault }) => isDefault).map(({ label }) => label);
    await fieldError(api.addAddress({ ...YARD, postcode: '60A' }, 'key-0'), 'postcode');
    const yard = await api.addAddress(YARD, 'key-1');
    expect(await api.addAddress(YARD, 'key-1')).toEqual(yard);
    await refused(api.addAddress({ ...YARD, label: 'Shed' }, 'key-1'), 422, { code: 'key_reused' });
    const shed = await api.addAddress({ ...YARD, label: 'Shed' }, 'key-2');
    expect(await defaults()).toEqual(['Yard']);
    await api.updateAddress(shed.id, { isDefault: true });
    expect(await defaults()).toEqual(['Shed']);
    await api.updateAddress(yard.id, { line2: 'Gate 2', revision: yard.revision });
    await refused(api.updateAddress(yard.id, { city: 'Timaru', revision: yard.revision }), 409, {
      code: 'stale',
    });
    await api.deleteAddress(shed.id);
    expect(await defaults()).toEqual(['Yard']);
    await refused(api.deleteAddress('1'), 404);
  });

  onBoth('deleting the account frees its email and its unpaid order’s stock', async ({ api, signIn }) => {
    await signIn('card');
    await api.placeOrder(byCard([lineOf('GLOVE-S', 3)]), 'key-1');
    await fieldError(api.deleteMe({ password: 'wrong' }), 'password');
    await api.deleteMe({ password: PASSWORD });
    await refused(api.getMe(), 401, { body: { accountDeleted: true } });
    expect((await api.getVariants([VARIANT['GLOVE-S']])).items[0].warehouseQty).toBe(3);
    await api.register({ ...NEWCOMER, email: 'card@example.com' });
  });
});

describe('ordering', () => {
  onBoth(
    'the mirrored cart refuses a stale save, and loses the lines that are ordered',
    async ({ api, signIn }) => {
      await signIn('verified');
      const addedAt = new Date(NOW).toISOString();
      const lines = ['GLOVE-L', 'BOLT-M10'].map((sku) => ({ variantId: VARIANT[sku], qty: 2, addedAt }));
      const cart = { ...(await api.getCart()), lines };
      expect((await api.putCart(cart)).revision).toBe(1);
      await refused(api.putCart(cart), 409, { body: { current: { lines } } });
      await api.placeOrder(pickup([lineOf('GLOVE-L', 2)]), 'key-1');
      expect(await api.getCart()).toMatchObject({ lines: [lines[1]], revision: 2 });
    },
  );

  onBoth(
    'an order on account is made once, holds its stock, and is collected',
    async ({ api, staff, signIn }) => {
      await signIn('verified');
      const request = pickup([lineOf('GLOVE-L', 1), lineOf('GLOVE-L', 2)], { reference: 'Taupō job' });
      const { order } = await api.placeOrder(request, 'key-1');
      expect(order).toMatchObject({ gstCents: 581, totalCents: 4451, paymentStatus: 'on_account' });
      expect((await api.placeOrder(request, 'key-1')).order.id).toBe(order.id);
      await refused(api.placeOrder({ ...request, reference: 'Other' }, 'key-1'), 422, { code: 'key_reused' });
      const atHornby = async () =>
        (await api.getProducts({ q: 'rigger', centreId: CENTRE.HBY })).items[0].qty;
      expect(await atHornby()).toBe(97);
      await staff.moveOrder(order.id, 'processing', 'ready_for_pickup', 'collected');
      expect(await atHornby()).toBe(97);
      expect((await api.getOrder(order.id)).statusHistory).toHaveLength(4);
      expect((await api.getOrders({ q: 'taupo' })).total).toBe(1);
    },
  );

  onBoth('changed lines are a 409', async ({ api, staff, signIn }) => {
    await signIn('verified');
    await staff.setStock(VARIANT['GLOVE-L'], WAREHOUSE, 1);
    await staff.setVariant(VARIANT['GLOVE-M'], { priceCents: 1400 });
    const lines = ['GLOVE-L', 'GLOVE-M', 'VEST-L-YEL', 'BOLT-M10'].map((sku) => lineOf(sku, 2));
    const changedLines = [
      { reason: 'stock', availableQty: 1 },
      { reason: 'price', unitCents: 1400 },
      { reason: 'inactive' },
    ];
    await refused(api.placeOrder(byCard(lines), 'key-1'), 409, { body: { changedLines } });
    await fieldError(
      api.placeOrder({ ...byCard(lines), address: { ...YARD, postcode: '626' } }, 'key-1'),
      'address.postcode',
    );
    await fieldError(api.placeOrder(pickup(lines, { centreId: '999' }), 'key-1'), 'centreId');
  });

  onBoth(
    'credit can be reached but not passed, and only by a verified buyer',
    async ({ api, staff, signIn }) => {
      const request = pickup([lineOf('GLOVE-L', 3)]);
      await signIn('pending');
      await refused(api.placeOrder(request, 'key-1'), 422, { code: 'account_not_verified' });
      const { owingCents } = (await signIn('verified')).user;
      await staff.setCreditLimit('TA-1001', owingCents + 4450);
      await refused(api.placeOrder(request, 'key-1'), 422, { message: CREDIT_REFUSAL });
      await staff.setCreditLimit('TA-1001', owingCents + 4451);
      await api.placeOrder(request, 'key-1');
      expect((await api.getMe()).availableCreditCents).toBe(0);
    },
  );

  onBoth('a card is declined, retried, paid and refunded', async ({ api, staff, signIn }) => {
    await signIn('card');
    const request = byCard([lineOf('RESP-HALF', 1)]);
    const { order, paymentSession } = await api.placeOrder(request, 'key-1');
    await staff.declineCard(paymentSession.url);
    expect(await api.getOrder(order.id)).toMatchObject({
      totalCents: 23_230,
      paymentStatus: 'pending',
      declinedAttempts: 1,
    });
    await refused(api.placeOrder(request, 'key-2'), 422, {
      body: { code: 'payment_pending', orderId: order.id },
    });
    await staff.payCard((await api.openPaymentSession(order.id)).url);
    expect((await api.getOrder(order.id)).paymentStatus).toBe('paid');
    await refused(api.openPaymentSession(order.id), 409);
    await staff.moveOrder(order.id, 'cancelled');
    expect((await api.getOrder(order.id)).refundedAt).not.toBeNull();
  });

  onBoth('an unpaid order expires after 30 minutes', async ({ api, staff, signIn }) => {
    await signIn('card');
    const { order, paymentSession } = await api.placeOrder(byCard([lineOf('GLOVE-S', 3)]), 'key-1');
    await staff.passTime(PAYMENT_WINDOW_MS - 60_000);
    expect((await api.getOrder(order.id)).paymentSecondsLeft).toBe(60);
    await staff.passTime(120_000);
    await staff.payCard(paymentSession.url);
    expect(await api.getOrder(order.id)).toMatchObject({ status: 'cancelled', paymentStatus: 'failed' });
    expect((await api.getVariants([VARIANT['GLOVE-S']])).items[0].warehouseQty).toBe(3);
  });

  onBoth(
    'a store with no processor takes no cards',
    async ({ api, signIn }) => {
      await signIn('card');
      expect((await api.getStore()).cardPayments).toBe(false);
      await refused(api.placeOrder(byCard([lineOf('GLOVE-S', 1)]), 'key-1'), 422, {
        code: 'card_unavailable',
      });
    },
    { cardPayments: false },
  );

  onBoth('order history and cancellation', async ({ api, signIn }) => {
    await signIn('verified');
    const [placed, ready] = (await api.getOrders()).items;
    expect((await api.getOrders({ status: 'delivered' })).items).toMatchObject([{ reference: 'Job 17' }]);
    expect((await api.getOrders({ q: ready.number })).total).toBe(1);
    expect(await api.requestCancellation(placed.id)).toMatchObject({
      status: 'placed',
      cancelRequestedAt: expect.any(String),
    });
    await refused(api.requestCancellation(ready.id), 409);
    await signIn('card');
    await refused(api.getOrder(placed.id), 404);
    const { order } = await api.placeOrder(byCard([lineOf('GLOVE-S', 1)]), 'key-1');
    expect((await api.requestCancellation(order.id)).status).toBe('cancelled');
  });

  onBoth(
    'a phone hears of a declined request, a short line and a dispatch',
    async ({ api, staff, signIn }) => {
      await signIn('verified');
      const known = (await api.getOrderChanges([])).items;
      expect(await api.getOrderChanges(known)).toEqual({ items: [] });
      const [{ id }] = known;
      await api.requestCancellation(id);
      await staff.declineCancelRequest(id, 'Already cut');
      await staff.moveOrder(id, 'processing');
      await staff.supplyFewer(id, { variantId: VARIANT['BOLT-M10'], qty: 5, note: 'More on Friday' });
      await staff.moveOrder(id, {
        status: 'dispatched',
        note: 'Two boxes',
        carrier: 'NZ Post',
        trackingNumber: 'AB1',
      });
      expect((await api.getOrderChanges(known)).items).toMatchObject([
        { id, lines: [{ qty: 5, orderedQty: 8 }] },
      ]);
      await api.getCentres({ variantIds: [VARIANT['BOLT-M10']] });
    },
  );

  onBoth('orders by item and by job, and the account’s unsettled ones', async ({ api, signIn }) => {
    await signIn('verified');
    expect((await api.getOrders({ q: 'vests' })).total).toBe(1);
    expect((await api.getJobs({ from: '2027-08-04' })).items).toHaveLength(3);
    expect((await api.getJobs({ to: '2027-08-03' })).items).toEqual([]);
    for (const job of ['JOB 18', '']) expect((await api.getOrders({ job })).total).toBe(1);
    expect((await api.getUnsettledOrders()).total).toBe(3);
    await signIn('pending');
    await refused(api.getUnsettledOrders(), 422);
  });

  onBoth('usual items', async ({ api, signIn }) => {
    await signIn('verified');
    expect((await api.getUsual()).items).toEqual([
      { variantId: VARIANT['BOLT-M10'], qty: 8, orders: 2 },
      { variantId: VARIANT['BOLT-M12'], qty: 20, orders: 1 },
    ]);
  });

  onBoth('an enquiry may name only the buyer’s own order', async ({ api, staff, signIn }) => {
    const enquiry = { topic: 'order', orderNumber: 'W1000001', message: 'Where should we sign for it?' };
    await signIn('card');
    await fieldError(api.sendEnquiry(enquiry, 'key-1'), 'orderNumber');
    await signIn('verified');
    await fieldError(api.sendEnquiry({ ...enquiry, message: 'Hello' }, 'key-1'), 'message');
    const sent = await api.sendEnquiry(enquiry, 'key-1');
    expect(await api.sendEnquiry(enquiry, 'key-1')).toEqual(sent);
    await staff.replyToEnquiry(sent.id, 'At the front counter.');
    expect((await api.getEnquiries()).items).toMatchObject([
      { status: 'closed', replies: [{ message: 'At the front counter.' }] },
    ]);
    await signIn('card');
    expect((await api.getEnquiries()).items).toEqual([]);
  });
});

describe('two phones and lost replies', () => {
  const cartOf = (qty, revision, writerId) => ({
    lines: [{ variantId: VARIANT['GLOVE-L'], qty }],
    deliveryType: 'courier',
    revision,
    writerId,
  });

  onBoth(
    'a repeated save, a stale order, and an order that goes back to the cart',
    async ({ api, signIn }) => {
      await signIn('verified');
      await api.putCart(cartOf(2, 0, 'first'));
      await api.putCart(cartOf(5, 1, 'second'));
      expect(await api.putCart(cartOf(2, 0, 'first'))).toMatchObject({ revision: 1 });
      const request = byCard([lineOf('GLOVE-L', 2)]);
      await refused(api.placeOrder({ ...request, cartRevision: 1 }, 'stale-key'), 409, { code: 'stale' });
      const { order } = await api.placeOrder({ ...request, cartRevision: 2 }, 'fresh-key');
      expect(order.contact.company).toBe('Example Builders');
      expect(await api.getCart()).toMatchObject({ lines: [{ qty: 3 }] });
      await api.returnToCart(order.id);
      expect((await api.returnToCart(order.id)).cart).toMatchObject({ lines: [{ qty: 5 }] });
      await refused(api.returnToCart('1'), 409, { code: 'wrong_status' });
    },
  );

  onBoth('withdrawing a key', async ({ api, signIn }) => {
    await signIn('verified');
    const request = pickup([lineOf('GLOVE-L', 1)]);
    expect(await api.withdrawOrder('never-arrived')).toEqual({ order: null });
    await refused(api.placeOrder(request, 'never-arrived'), 422, { code: 'key_reused' });
    const { order } = await api.placeOrder(request, 'did-arrive');
    expect(await api.withdrawOrder('did-arrive')).toEqual({ order });
  });
});
