import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../core/time.js';
import { moveOrder } from '../../orders/status.js';
import { addBuyer, orderRequest } from '../../testing/buyers.js';
import {
  assertFileRefused,
  csv,
  exportedRows,
  load,
  startSampleShop,
  withSamples,
} from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';
import { newNumberFault } from './accounts.js';

test('an accounts file sets limits and balances by number, and verifies nobody', async (t) => {
  const shop = await startSampleShop(t);
  const verified = await addBuyer(shop, { tradingAccountNo: 'TA-100', creditLimitCents: 0 });
  const pending = await addBuyer(shop, { tradingAccountNo: 'TA-100' });
  await load(
    shop.store,
    'accounts',
    csv('trading_account_no,credit_limit,other_balance', 'ta 100,"$5,000",1299.50'),
  );

  assert.equal((await verified.get('/me')).body.availableCreditCents, 370_050);
  assert.equal((await pending.get('/me')).body.tradingStatus, 'pending');
  assert.deepEqual(
    (await exportedRows(shop.store, 'accounts')).map((row) => row.trading_account_no),
    ['TA-100'],
  );
});

test('orders fulfilled by the settled-through date are not counted twice', async (t) => {
  const shop = await startSampleShop(t);
  const buyer = await addBuyer(shop, { tradingAccountNo: 'TA-100', creditLimitCents: 100_000 });
  const place = async () => (await buyer.order(orderRequest([[shop.variants['GLV-M'], 1]]))).body.order;
  const [invoiced, later] = [await place(), await place(), await place()];
  for (const { id } of [invoiced, later]) {
    for (const status of ['processing', 'dispatched'])
      await moveOrder(shop.store, Number(id), status, 'test');
    shop.clock.advance(DAY);
  }

  await load(
    shop.store,
    'accounts',
    csv('trading_account_no,other_balance,settled_through', `TA-100,${invoiced.totalCents / 100},10/3/2027`),
  );
  assert.equal((await buyer.get('/me')).body.owingCents, 3 * invoiced.totalCents);
  assert.deepEqual(
    (await exportedRows(shop.store, 'orders')).map((row) => row.settled_at !== ''),
    [true, false, false],
  );
});

test('a faulty accounts file is refused whole', async (t) => {
  const store = await withSamples(await openTestStore(t), ['accounts']);
  const refuses = (row, message) =>
    assertFileRefused(
      store,
      'accounts',
      csv('trading_account_no,credit_limit,settled_through', 'TA-100,1,', row),
      message,
    );
  await refuses('ta100,2,', /Rows 2 and 3 give different values/);
  await refuses('TA-300,-5,', /Row 3, credit_limit.*negative/);
  await refuses('TA-300,5,3/10/2027', /Row 3, settled_through: 2027-10-03 has not come yet/);
  await refuses('Total,6,', /a total, not an account/);
  await refuses('--,6,', /letter or digit/);
});

test('a number that has lost its leading zeros is refused, unless the file has both', async (t) => {
  const store = await openTestStore(t);
  const file = (...rows) => csv('trading_account_no,credit_limit', ...rows);
  await load(store, 'accounts', file('00417,100'));
  const cause = /"417" is "00417" without its leading zeros, which Excel drops/;
  await assertFileRefused(store, 'accounts', file('417,900'), [/Row 2, trading_account_no/, cause]);
  assert.match(await newNumberFault(store, '4-17'), cause);
  assert.equal(await newNumberFault(store, '4170'), undefined);

  await load(store, 'accounts', file('417,900', '00417,100'));
  assert.equal((await load(store, 'accounts', file('417,800'))).updated, 1);
  assert.deepEqual(
    (await exportedRows(store, 'accounts')).map((row) => row.credit_limit),
    ['100.00', '800.00'],
  );
});
