import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import * as client from '../../src/services/api';
import { CENTRE, lineOf, VARIANT, YARD } from './fixtures';
import * as api from './index';

const { standIn } = api;
const ORDER = {
  lines: [lineOf('GLOVE-L', 2)],
  deliveryType: 'pickup',
  centreId: CENTRE.HBY,
  paymentMethod: 'account',
};
const orderCount = async () => (await api.getOrders()).total;

beforeEach(() => {
  standIn.reset();
  api.setToken(standIn.sessionFor('verified@example.com').token);
});

test('has exactly the functions of the API client, each of the same kind', () => {
  const kindsOf = (calls) => mapValues(calls, ({ isPublic, isRead }) => ({ isPublic, isRead }));
  expect(kindsOf(omit(api, ['standIn']))).toEqual(kindsOf(client));
});

test('a timeout writes nothing, and affects one call', async () => {
  standIn.timeOut('placeOrder');
  await expect(api.placeOrder(ORDER, 'key')).rejects.toMatchObject({ status: 0 });
  expect(await orderCount()).toBe(3);
  await api.placeOrder(ORDER, 'key');
  expect(await orderCount()).toBe(4);
  expect(standIn.callsOf('placeOrder')).toEqual([
    [ORDER, 'key'],
    [ORDER, 'key'],
  ]);
});

test('a lost reply leaves the write in place', async () => {
  standIn.loseReply('placeOrder');
  await expect(api.placeOrder(ORDER, 'key')).rejects.toMatchObject({ status: 0 });
  expect(await orderCount()).toBe(4);
});

test('offline fails every call until it is switched back', async () => {
  standIn.setOffline(true);
  await expect(api.getCategories()).rejects.toMatchObject({ status: 0 });
  await expect(api.getMe()).rejects.toMatchObject({ status: 0 });
  standIn.setOffline(false);
  await expect(api.getMe()).resolves.toMatchObject({ name: 'Test Foreman' });
});

test('a held reply arrives after a later one, with what was true when it was sent', async () => {
  const release = standIn.holdReply('getMe');
  const arrived = [];
  const slow = api.getMe().then(({ name }) => arrived.push(name));
  standIn.onAnotherPhone('verified@example.com', 'updateMe', { name: 'Renamed' });
  arrived.push((await api.getMe()).name);
  release();
  await slow;
  expect(arrived).toEqual(['Renamed', 'Test Foreman']);
});

test('stock can change at checkout', async () => {
  standIn.changeStockAtCheckout(1);
  await expect(api.placeOrder(ORDER, 'key')).rejects.toMatchObject({
    status: 409,
    body: { changedLines: [{ variantId: VARIANT['GLOVE-L'], reason: 'stock', availableQty: 1 }] },
  });
});

test('credit can be refused at checkout', async () => {
  standIn.refuseCreditAtCheckout();
  await expect(api.placeOrder(ORDER, 'key')).rejects.toMatchObject({ status: 422, code: 'credit_exceeded' });
});

test('a card can be declined on the page that was opened last', async () => {
  const { order } = await api.placeOrder(
    { ...ORDER, deliveryType: 'courier', address: YARD, paymentMethod: 'card' },
    'key',
  );
  standIn.declineCard(standIn.lastPaymentUrl());
  await expect(api.getOrder(order.id)).resolves.toMatchObject({
    paymentStatus: 'pending',
    declinedAttempts: 1,
  });
});
