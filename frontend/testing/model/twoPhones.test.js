// One buyer's two phones against the real server, on a network that drops and delays at random.
import * as fc from 'fast-check';
import { qtyInCart } from '#rules/cart';
import { isAwaitingPayment } from '#rules/orderStatus';
import { splitLines } from '#rules/partOfCart';
import { setUpRealServer } from '../realStaff';
import { FIXTURES, PASSWORD, VARIANT, WAREHOUSE, YARD } from '../standIn/fixtures';
import { startPhone } from './handset';

const staff = setUpRealServer();

const CREDENTIALS = { email: 'verified@example.com', password: PASSWORD };
/** Both phones add these, so every unit must end up in the cart or in one order. */
const ADDED = [VARIANT['BOLT-M10'], VARIANT['BOLT-M12']];
/** Each phone sets the quantity of one of these. */
const STEPPED = [VARIANT['GLOVE-M'], VARIANT['GLOVE-L']];
const A_DAY = 25 * 3_600_000;

const variantOf = (id) => FIXTURES.variants.find((variant) => variant.id === id);
const quantitiesOf = (cart) => [...ADDED, ...STEPPED].map((id) => qtyInCart(cart, id));

async function openWorld() {
  const url = await staff.reset({ now: Date.parse('2027-03-10T06:30:00+13:00') }, FIXTURES);
  await staff.setCreditLimit('TA-1001', 900_000_000);
  for (const id of [...ADDED, ...STEPPED]) await staff.setStock(id, WAREHOUSE, 900_000);
  // `orders` and `addresses` are what the server really made, whether or not a phone heard.
  const world = {
    added: [0, 0],
    stepped: [],
    orders: new Map(),
    returned: new Set(),
    addresses: new Set(),
    delayed: [],
    serial: 0,
  };

  function witness(name, reply) {
    if (name === 'addAddress') world.addresses.add(reply.label);
    if (name === 'placeOrder') world.orders.set(reply.order.id, reply.order);
    if (name === 'returnToCart') world.returned.add(reply.order.id);
    if (reply?.order) world.stepped = [];
    return reply;
  }
  world.phones = [0, 1].map((at) => ({
    at,
    url,
    disk: new Map(),
    fates: [],
    async network(name, send) {
      const fate = name === 'logout' ? 'fine' : (world.phones[at].fates.shift() ?? 'fine');
      const deliver = async () => witness(name, await send());
      if (fate === 'fine') return deliver();
      if (fate === 'reply lost') await deliver().catch(() => {});
      if (fate === 'delayed') world.delayed.push(deliver);
      throw new Error(fate);
    },
  }));
  for (const phone of world.phones) phone.app = await startPhone(phone);
  return world;
}

async function signIn({ app }) {
  if (!app.session.getState().signedIn) await app.startSession(await app.direct.login(CREDENTIALS));
}

/** With a low `number`, only a few of the first bolt are ordered, and the rest stay in the cart. */
function checkOut({ app }, paymentMethod, number) {
  if (app.unansweredAttempt('order')) return app.resendOrder();
  const lines = app
    .currentCart()
    .lines.map(({ variantId, qty }) => ({ variantId, qty, unitCents: variantOf(variantId).priceCents }));
  const { now, rest } = splitLines(lines, number < 3 ? { [ADDED[0]]: number } : {});
  const order = { lines: now, deliveryType: 'courier', address: YARD, paymentMethod };
  return now.length > 0 && app.placeOrder(order, rest);
}

const MOVES = {
  add({ app }, world, number) {
    world.added[number % 2] += number;
    app.addToCart({ name: 'Bolt' }, variantOf(ADDED[number % 2]), number);
  },
  addAndSend: (phone, ...rest) => (MOVES.add(phone, ...rest), phone.app.mirrorCart()),
  step({ app, at }, world) {
    world.stepped[at] = qtyInCart(app.currentCart(), STEPPED[at]) + ++world.serial;
    app.setQty(STEPPED[at], world.stepped[at]);
  },
  lookAtCart: ({ app }) => app.mirrorCart({ pull: true }),
  orderOnAccount: (phone, _world, number) => checkOut(phone, 'account', number),
  orderByCard: (phone, _world, number) => checkOut(phone, 'card', number),
  withdraw: ({ app }) => app.unansweredAttempt('order') && app.withdrawOrder(),
  async cancelUnpaid({ app }) {
    const unpaid = (await app.direct.getOrders()).items.find(isAwaitingPayment);
    if (unpaid) await app.cancelIntoCart(unpaid);
  },
  saveAddress({ app }, world, number) {
    const retry = number % 2 && app.unansweredAttempt('address')?.body;
    return app.addAddress(
      'address',
      retry || { ...YARD, label: `Job ${++world.serial}`, line1: `${world.serial} Job Road` },
    );
  },
  // A buyer who is warned that something would be lost stays signed in.
  signOut: ({ app }) => app.hasUnsentEdits() || app.unansweredAttempt('order') || app.signOut(),
  restart: async (phone) => void (phone.app = await startPhone(phone)),
  waitADay: (_phone, _world, number) => (number === 1 ? staff.expireSessions() : staff.passTime(A_DAY)),
  async deliverDelayed(_phone, world) {
    for (const deliver of world.delayed.splice(0)) await deliver().catch(() => {});
  },
};

async function play(world, { at, move, number, fates = [] }) {
  const phone = world.phones[at];
  await signIn(phone);
  phone.fates = [...fates];
  try {
    await MOVES[move](phone, world, number);
  } catch (error) {
    if (error.status === undefined || error.status >= 500) throw error;
  }
  // An order is followed by a read of the cart, which must not run on into the next step.
  if (/order|withdraw|cancel/.test(move)) await phone.app.mirrorCart();
}

const anyStep = fc.record({
  at: fc.constantFrom(0, 1),
  move: fc.constantFrom(...Object.keys(MOVES), 'addAndSend', 'addAndSend', 'orderByCard'),
  number: fc.integer({ min: 1, max: 6 }),
  fates: fc.array(
    fc.constantFrom('fine', 'fine', 'fine', 'request lost', 'reply lost', 'reply lost', 'delayed'),
    { maxLength: 5 },
  ),
});

test.each([1, 2, 3, 4, 5, 6])(
  'seed %i: nothing is ordered twice, and no cart edit or address is lost',
  async (seed) => {
    const world = await openWorld();
    for (const step of fc.sample(anyStep, { seed, numRuns: 200, unbiased: true })) await play(world, step);
    for (const move of ['deliverDelayed', 'withdraw', 'withdraw', 'lookAtCart', 'lookAtCart', 'lookAtCart'])
      for (const at of [0, 1]) await play(world, { at, move });

    const { direct } = world.phones[0].app;
    const cart = await direct.getCart();
    for (const { app } of world.phones) expect(quantitiesOf(app.currentCart())).toEqual(quantitiesOf(cart));

    const standing = [...world.orders.values()].filter(({ id }) => !world.returned.has(id));
    expect(standing.length).toBeGreaterThan(2);
    const accountedFor = (id) => [cart, ...standing].reduce((sum, goods) => sum + qtyInCart(goods, id), 0);
    expect(ADDED.map(accountedFor)).toEqual(world.added);
    world.stepped.forEach((qty, at) => expect(qtyInCart(cart, STEPPED[at])).toBe(qty));

    const labels = (await direct.getMe()).addresses.map(({ label }) => label);
    expect(labels.filter((label) => label.startsWith('Job ')).sort()).toEqual([...world.addresses].sort());
  },
);
