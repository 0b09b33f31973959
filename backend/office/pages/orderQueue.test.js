import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../core/time.js';
import { submitCard } from '../../testing/buyers.js';
import { load, SAMPLES } from '../../testing/files.js';
import { listed, refreshOf, signedInStaff, startOffice } from '../../testing/office.js';
import { SESSION_MS } from '../staff.js';

const titleOf = ({ html }) => /<title>(.*) · Back office/.exec(html)[1];

async function stockedOffice(t) {
  const shop = await startOffice(t);
  await load(shop.store, 'stock', SAMPLES.stock);
  return { ...shop, pickup: (fields) => shop.order({ centre: shop.centres.HBY, ...fields }) };
}

test("the queue opens on a branch's own location, or the last that an administrator chose", async (t) => {
  const shop = await stockedOffice(t);
  const [courier, pickup] = [(await shop.order()).number, (await shop.pickup()).number];
  const shown = async (query = '', office = shop.office) => listed(await office.get(`/orders${query}`));
  assert.deepEqual(await shown('', await signedInStaff(shop, 'hby@example.com', shop.centres.HBY)), [pickup]);
  assert.deepEqual(await shown(), [courier, pickup]);

  const otherTab = await shop.office.get('/orders');
  await shown('?centre=0');
  await shop.office.get(refreshOf(otherTab));
  assert.deepEqual(await shown('?q=buyer'), [pickup, courier]);
  assert.deepEqual(await shown(), [courier]);
  assert.deepEqual(await shown(`?centre=0&q=${pickup}`), [pickup]);
  assert.deepEqual(await shown('', await signedInStaff(shop, 'other@example.com')), [courier, pickup]);
  await shown('?centre=all');
  assert.deepEqual(await shown(), [courier, pickup]);
});

test('a refresh is empty until an order there changes, and the title counts those to start', async (t) => {
  const shop = await stockedOffice(t);
  const branch = await signedInStaff(shop, 'hby@example.com', shop.centres.HBY);
  let page = await branch.get('/orders');
  async function newTitle() {
    const reply = await branch.get(refreshOf(page));
    return reply.status === 204 ? null : titleOf((page = reply));
  }

  await shop.order();
  assert.equal(await newTitle(), null);
  const first = await shop.pickup();
  assert.deepEqual([await newTitle(), listed(page), await newTitle()], ['(1) Orders', [first.number], null]);
  const byCard = await shop.pickup({ paymentMethod: 'card' });
  assert.equal(await newTitle(), '(1) Orders');
  await submitCard(shop.url, byCard.session);
  assert.equal(await newTitle(), '(2) Orders');
  await shop.buyer.post(`/orders/${first.id}/cancel-request`);
  assert.equal(await newTitle(), '(2) 1 cancel request · Orders');
  await shop.office.post(`${first.path}/status`, { status: 'cancelled', note: 'As asked' });
  await shop.office.post(`${byCard.path}/status`, { status: 'processing' });
  assert.equal(await newTitle(), 'Orders');

  await shop.office.post('/stock/1', { [`at${shop.centres.HBY.id}`]: '1' });
  shop.clock.advance(MINUTE);
  await newTitle();
  assert.match(page.text, /Short of stock/);
});

test("refreshing neither takes another tab's message nor keeps the session alive", async (t) => {
  const { office, clock } = await startOffice(t);
  await office.send('/stock/1', office.formOptions({ at0: '5' }));
  await office.send('/orders/refresh');
  assert.match((await office.get('/stock/1')).text, /Stock saved/);

  for (let waited = 0; waited < SESSION_MS; waited += HOUR) {
    const { status, headers } = await office.send('/orders/refresh');
    assert.deepEqual([status, headers.getSetCookie()], [200, []]);
    clock.advance(HOUR);
  }
  assert.equal((await office.send('/orders/refresh')).status, 303);
});
