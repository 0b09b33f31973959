import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shownValues, signedInStaff, startOffice } from '../testing/office.js';

/** Holds back the next transaction until another is asked for, so that two saves start together. */
function startTogether(t, store) {
  const { transact } = store;
  const waiting = [];
  const held = t.mock.method(store, 'transact', async function (work) {
    await new Promise((start) => {
      if (waiting.push(start) < 2) return;
      held.mock.restore();
      for (const each of waiting) each();
    });
    return transact.call(this, work);
  });
}

const EDITS = [
  ['/products/1', 'name', ['One', 'Two']],
  ['/products/1', 'v1.price', ['1.00', '2.00']],
  ['/categories/1', 'name', ['One', 'Two']],
  ['/centres/1', 'address', ['One', 'Two']],
  ['/stock/1', 'at0', ['1', '2']],
  // No row of stock is there to be locked.
  ['/stock/1', 'at2', ['1', '2']],
  ['/accounts/edit?number=TA-100', 'credit_limit', ['1.00', '2.00']],
  ['/accounts/edit', 'credit_limit', ['1.00', '2.00'], { trading_account_no: 'TA-NEW' }],
];

test('of two saves of one field at the same instant, one is kept and the other is refused', async (t) => {
  const shop = await startOffice(t);
  const offices = [shop.office, await signedInStaff(shop, 'colleague@example.com')];

  for (const [path, field, values, more] of EDITS) {
    const shown = { ...shownValues(await shop.office.get(path)), ...more };
    startTogether(t, shop.store);
    const pages = await Promise.all(
      offices.map((office, at) => office.post(path, { ...shown, [field]: values[at] })),
    );
    const winner = pages.findIndex(({ status }) => status === 200);
    assert.match(pages[1 - winner].text, /has since been changed|already exists/, `${path} ${field}`);
    assert.equal(shownValues(await shop.office.get(pages[winner].path))[field], values[winner]);
  }
});
