// The API client's functions over in-memory fixtures, for tests only:
//   jest.mock('../src/services/api', () => require('../testing/standIn'));
// apiCases.test.js holds it to the real server's behaviour.
import { ORDER_PATHS } from '#rules/orderStatus';
import { ApiError } from '../../src/services/network/ApiError';
import { buyerRead, buyerWrite, publicRead, publicWrite } from '../../src/services/network/callKinds';
import * as accounts from './accounts';
import * as cart from './cart';
import * as catalogue from './catalogue';
import * as enquiries from './enquiries';
import { FIXTURES } from './fixtures';
import * as orderLists from './orderLists';
import * as orders from './orders';
import { expireUnpaidOrders } from './orderSteps';
import { locationOf } from './shelves';
import * as skus from './skus';
import * as staff from './staff';
import { copy, state } from './state';
import * as usual from './usual';

function answer(handler, token, args, isPublic) {
  expireUnpaidOrders();
  const user = state.sessions.get(token);
  if (!user && !isPublic) throw accounts.refusalOfToken(token);
  return copy(handler({ user, token }, ...args.map(copy)));
}

function endpoint(kind, handler) {
  const call = kind(async (...args) => {
    const { token, faults, offline } = state;
    state.calls.push({ name: handler.name, args: args.map(copy) });
    if (offline) throw new ApiError(0);
    const respond = () => answer(handler, token, args, call.isPublic);
    const at = faults.findIndex(({ name }) => name === handler.name);
    return at < 0 ? respond() : faults.splice(at, 1)[0].instead(respond, ...args);
  });
  return call;
}

export function setToken(token) {
  state.token = token;
}

export const getHealth = endpoint(publicRead, catalogue.getHealth);
export const getStore = endpoint(publicRead, catalogue.getStore);
export const register = endpoint(publicWrite, accounts.register);
export const login = endpoint(publicWrite, accounts.login);
export const logout = endpoint(buyerWrite, accounts.logout);
export const resetPassword = endpoint(publicWrite, accounts.resetPassword);
export const getMe = endpoint(buyerRead, accounts.getMe);
export const updateMe = endpoint(buyerWrite, accounts.updateMe);
export const changePassword = endpoint(buyerWrite, accounts.changePassword);
export const changeEmail = endpoint(buyerWrite, accounts.changeEmail);
export const deleteMe = endpoint(buyerWrite, accounts.deleteMe);
export const addAddress = endpoint(buyerWrite, accounts.addAddress);
export const updateAddress = endpoint(buyerWrite, accounts.updateAddress);
export const deleteAddress = endpoint(buyerWrite, accounts.deleteAddress);
export const getCategories = endpoint(publicRead, catalogue.getCategories);
export const getProducts = endpoint(publicRead, catalogue.getProducts);
export const getProduct = endpoint(publicRead, catalogue.getProduct);
export const getVariants = endpoint(publicRead, catalogue.getVariants);
export const findVariants = endpoint(publicRead, skus.findVariants);
export const getCentres = endpoint(publicRead, catalogue.getCentres);
export const getCart = endpoint(buyerRead, cart.getCart);
export const putCart = endpoint(buyerWrite, cart.putCart);
export const placeOrder = endpoint(buyerWrite, orders.placeOrder);
export const withdrawOrder = endpoint(buyerWrite, orders.withdrawOrder);
export const returnToCart = endpoint(buyerWrite, orders.returnToCart);
export const getOrders = endpoint(buyerRead, orderLists.getOrders);
export const getOrderChanges = endpoint(buyerRead, orderLists.getOrderChanges);
export const getJobs = endpoint(buyerRead, orderLists.getJobs);
export const getUnsettledOrders = endpoint(buyerRead, orderLists.getUnsettledOrders);
export const getUsual = endpoint(buyerRead, usual.getUsual);
export const getOrder = endpoint(buyerRead, orders.getOrder);
export const openPaymentSession = endpoint(buyerWrite, orders.openPaymentSession);
export const requestCancellation = endpoint(buyerWrite, orders.requestCancellation);
export const sendEnquiry = endpoint(buyerWrite, enquiries.sendEnquiry);
export const getEnquiries = endpoint(buyerRead, enquiries.getEnquiries);

function addUser({ addresses, orders: pastOrders, tradingStatus, ...details }) {
  accounts.register({}, details);
  const user = Object.assign(accounts.userByEmail(details.email), { tradingStatus });
  for (const address of addresses) accounts.addAddress({ user }, address);
  for (const [index, { status, ...request }] of pastOrders.entries()) {
    const { order } = orders.placeOrder({ user }, request, `fixture-${index}`);
    const path = ORDER_PATHS[order.deliveryType];
    staff.moveOrder(order.id, ...path.slice(1, path.indexOf(status) + 1));
  }
}

/** Back to the fixtures, with every switch off. `now` stops the clock at that time. */
function reset({ now, cardPayments = true } = {}) {
  const { users, creditLimits, discontinued, store, variants, ...records } = copy(FIXTURES);
  Object.assign(state, records, {
    store: { ...store, cardPayments },
    variants: variants.map((variant) => ({ ...variant, active: true })),
    users: [],
    orders: [],
    enquiries: [],
    creditLimits: {},
    lastIds: {},
    sessions: new Map(),
    paymentSessions: new Map(),
    cartSaves: new Map(),
    withdrawnKeys: new Set(),
    frozenAt: now,
    elapsed: 0,
    token: null,
    offline: false,
    faults: [],
    calls: [],
  });
  for (const [number, cents] of Object.entries(creditLimits)) staff.setCreditLimit(number, cents);
  users.forEach(addUser);
  staff.setVariant(discontinued, { active: false });
}

/** Has `instead(respond, ...args)` answer the next call of the function with this name. */
const onNext = (name, instead) => void state.faults.push({ name, instead });
const attempt = async (respond) => respond();
const failNext = (name, status, body) => onNext(name, () => Promise.reject(new ApiError(status, body)));

export const standIn = {
  ...staff,
  reset,
  /** The arguments of each call of one function so far. */
  callsOf: (name) => state.calls.filter((call) => call.name === name).map(({ args }) => args),
  /** The address of the card page that was opened last. */
  lastPaymentUrl: () => [...state.paymentSessions.keys()].at(-1),
  /** Opens a session without a call, and gives `{ token, user }`. */
  sessionFor: (email) => copy(accounts.startSession(accounts.userByEmail(email))),
  /** Makes a call as the same buyer on another phone, past every switch: `('updateMe', { name })`. */
  onAnotherPhone: (email, name, ...args) =>
    answer(
      { ...accounts, ...cart, ...enquiries, ...orderLists, ...orders }[name],
      standIn.sessionFor(email).token,
      args,
    ),

  setOffline: (offline) => void (state.offline = offline),
  failNext,
  /** The next call never arrives. */
  timeOut: (name) => failNext(name, 0),
  /** The next call does its work, but its reply never arrives. */
  loseReply: (name) =>
    onNext(name, (respond) => attempt(respond).finally(() => Promise.reject(new ApiError(0)))),
  /** The next call's reply waits until the function that this returns is called. */
  holdReply(name) {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    onNext(name, (respond) => attempt(respond).finally(() => released));
    return release;
  },
  /** Just before the next order arrives, somebody buys all but `left` of its first line: a 409. */
  changeStockAtCheckout: (left = 0) =>
    onNext('placeOrder', (respond, order) => {
      staff.setStock(order.lines[0].variantId, locationOf(order), left);
      return respond();
    }),
  /** Just before the next order arrives, every account's credit runs out: a 422. */
  refuseCreditAtCheckout: () =>
    onNext('placeOrder', (respond) => {
      state.creditLimits = {};
      return respond();
    }),
};

reset();
