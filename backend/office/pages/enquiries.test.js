import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, PASSWORD } from '../../testing/buyers.js';
import { everything } from '../../testing/files.js';
import { startOffice } from '../../testing/office.js';
import { atOnce } from '../../testing/waiting.js';

async function withEnquiry(t) {
  const shop = await startOffice(t);
  await shop.buyer.post('/enquiries', { topic: 'other', message: 'Do you open on Saturdays?' });
  const page = await shop.office.get('/enquiries/1');
  return {
    ...shop,
    send: (message, from = page) => shop.office.press(from, 'Send reply', { message }),
    read: async () => (await shop.buyer.get('/enquiries')).body.items[0],
  };
}

test('a reply reaches its buyer alone, closes the enquiry, and can be added to', async (t) => {
  const shop = await withEnquiry(t);
  for (const message of [' ', 'x'.repeat(1001)]) assert.equal((await shop.send(message)).status, 422);
  assert.equal((await shop.read()).status, 'open');

  assert.match((await shop.send('Āe.\r\nUntil noon.')).text, /Reply sent/);
  const { status, replies } = await shop.read();
  const createdAt = new Date(shop.clock.now()).toISOString();
  assert.deepEqual([status, replies], ['closed', [{ id: '1', message: 'Āe.\nUntil noon.', createdAt }]]);
  await shop.send('Sorry, until 1pm.', await shop.office.get('/enquiries/1'));
  assert.equal((await shop.read()).replies[1].message, 'Sorry, until 1pm.');
  assert.deepEqual((await (await addBuyer(shop)).get('/enquiries')).body.items, []);
});

test('of two replies from the same page, one is sent and the other keeps its words', async (t) => {
  const shop = await withEnquiry(t);
  const pages = await atOnce(2, (at) => shop.send(`Answer ${at}`));
  const late = pages.find(({ status }) => status === 409);
  for (const words of [/Answer 0/, /Answer 1/]) assert.match(late.text, words);
  assert.equal((await shop.read()).replies.length, 1);
});

test("a reply goes when its buyer's account does", async (t) => {
  const { store, buyer, send } = await withEnquiry(t);
  const isKept = async () => JSON.stringify(await everything(store)).includes('Hinewai');
  await send('Kia ora Hinewai, we do.');
  assert.ok(await isKept());
  await buyer.delete('/me', { password: PASSWORD });
  assert.equal((await send('Hinewai?')).status, 404);
  assert.ok(!(await isKept()));
});
