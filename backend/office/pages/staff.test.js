import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everything } from '../../testing/files.js';
import { officeClient, signedInStaff, startOffice } from '../../testing/office.js';
import { rowsOf } from '../../testing/shop.js';

const passwordOn = ({ text }) => /New password (\S+)/.exec(text)?.[1];
const isIn = async (office) => (await office.send('/orders')).status === 200;

test('an administrator adds a person, changes their role, resets them and removes them', async (t) => {
  const { url, store, office, centres } = await startOffice(t);
  const add = (fields) =>
    office.post('/staff', { email: 'Kiri@example.com', role: centres.HBY.id, ...fields });
  for (const fields of [{ role: '' }, { role: '99' }, { email: 'kiri' }])
    assert.equal((await add(fields)).status, 422);

  const added = await add();
  assert.match(added.text, /Added the sign-in kiri@example.com \(Branch: Hornby\) [^·]+· staff@example.com/);
  assert.equal(passwordOn(await office.get(added.path)), undefined);
  assert.ok(!JSON.stringify(await everything(store)).includes(passwordOn(added)));
  assert.match((await add()).text, /already has a sign-in/);
  const kiri = officeClient(url);
  await kiri.signIn('kiri@example.com', passwordOn(added));
  assert.equal((await kiri.get('/staff')).status, 403);

  const promoted = await office.press(added, 'Save', { role: 'administrator' });
  assert.equal((await kiri.get('/staff')).status, 200);
  const reset = await office.press(promoted, 'Yes, reset it');
  assert.equal((await office.press(promoted, 'Yes, reset it')).status, 409);
  assert.ok(!(await isIn(kiri)));
  await kiri.signIn('kiri@example.com', passwordOn(reset));
  assert.ok(await isIn(kiri));

  assert.match((await office.press(reset, 'Yes, remove it')).text, /Removed kiri@example.com/);
  assert.ok(!(await isIn(kiri)));
});

test('somebody who resets their own password stays signed in to read it', async (t) => {
  const { url, office } = await startOffice(t);
  const elsewhere = officeClient(url);
  await elsewhere.signIn('staff@example.com', passwordOn(await office.post('/staff/1/reset')));
  assert.ok(passwordOn(await elsewhere.post('/staff/1/reset')));
  assert.deepEqual([await isIn(elsewhere), await isIn(office)], [true, false]);
});

test('the last administrator can be neither removed nor moved to a branch', async (t) => {
  const shop = await startOffice(t);
  await signedInStaff(shop, 'hornby@example.com', shop.centres.HBY);
  const before = await everything(shop.store);
  for (const path of ['/staff/1/remove', '/staff/1/role'])
    assert.match((await shop.office.post(path, { role: '0' })).text, /last administrator/);
  assert.deepEqual(await everything(shop.store), before);
});

test('when two administrators remove each other at once, one is left', async (t) => {
  const shop = await startOffice(t);
  const other = await signedInStaff(shop, 'other@example.com');
  await Promise.all([shop.office.post('/staff/2/remove'), other.post('/staff/1/remove')]);
  assert.equal((await rowsOf(shop.store, 'staff')).length, 1);
});
