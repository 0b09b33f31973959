import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readProduct } from '../catalogue/editing.js';
import { picture } from '../testing/files.js';
import { officeClient, startOffice } from '../testing/office.js';
import { addStaff, SESSION_MS } from './staff.js';

async function lateShift(t) {
  const shop = await startOffice(t);
  const email = 'late@example.com';
  const [office, password] = [officeClient(shop.url), await addStaff(shop.store, email)];
  await office.signIn(email, password);
  const signIn = (page, fields) => office.press(page, 'Sign in', { email, password, ...fields });
  return { ...shop, office, signIn };
}

test('typing sent after the session ended is saved after signing in, even at the second try', async (t) => {
  const { office, clock, store, signIn } = await lateShift(t);
  const description = 'Fits "most" hands & <b>grips</b>.\nMade in Taupō.';
  const form = await office.get('/products/1');
  clock.advance(SESSION_MS);

  const asked = await office.press(form, 'Save details', { description });
  assert.match(asked.text, /not saved yet. It is kept/);
  assert.doesNotMatch(asked.html, /<b>/);
  const kept = await signIn(await signIn(asked, { password: 'a slip' }));
  assert.notEqual((await readProduct(store, 1)).description, description);

  assert.match((await office.press(kept, 'Save it now')).text, /Saved\./);
  assert.equal((await readProduct(store, 1)).description, description);
});

test('a button pressed after the session ended is kept too', async (t) => {
  const { office, clock, buyer, signIn } = await lateShift(t);
  await buyer.post('/enquiries', { topic: 'other', message: 'Do you open on Saturdays?' });
  const page = await office.get('/enquiries/1');
  clock.advance(SESSION_MS);
  const kept = await signIn(await office.press(page, 'Close enquiry'));
  assert.match((await office.press(kept, 'Save it now')).text, /Enquiry closed/);
  assert.equal((await office.press(kept, 'Save it now')).status, 409);
});

test('signing out after the session ended keeps nothing', async (t) => {
  const { office, clock, signIn } = await lateShift(t);
  clock.advance(SESSION_MS);
  assert.equal((await signIn(await office.post('/sign-out'))).path, '/orders');
});

test('an upload sent after the session ended leads back to its page, and says why', async (t) => {
  const { office, clock, signIn } = await lateShift(t);
  clock.advance(SESSION_MS);
  const asked = await office.upload('/products/1/pictures', {}, [['pictures', 'a.png', await picture()]]);
  assert.match(asked.text, /choose the file again/);
  assert.equal((await signIn(asked)).path, '/products/1');
});

test("a form as large as 1,000 variants' is kept whole", async (t) => {
  const { office, clock, signIn } = await lateShift(t);
  const fields = Array.from({ length: 8000 }, (_, at) => [`v${at}.options`, 'Size: XL | Colour: Navy']);
  clock.advance(SESSION_MS);
  const kept = await signIn(await office.post('/products/1/variants', Object.fromEntries(fields)));
  assert.equal(kept.html.match(/Colour: Navy/g).length, 8000);
});
