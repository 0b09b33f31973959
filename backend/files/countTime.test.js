import assert from 'node:assert/strict';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, HOUR } from '../core/time.js';
import { moveOrder } from '../orders/status.js';
import { forgetOldDepartures } from '../stock/departures.js';
import { assertFileRefused, csv, load, onHand } from '../testing/files.js';
import { shownValues, startOffice } from '../testing/office.js';
import { runCommand } from '../testing/processes.js';
import { startReleasedServer } from '../testing/released.js';
import { testClock } from '../testing/store.js';
import { planImport } from './importer.js';

const countOf = (qty) => csv('sku,location,qty', `GLV-M,warehouse,${qty}`);

/** The sample shop, whose warehouse opens with 10 medium gloves. Each step is an hour after the last. */
async function countingShop(t, options) {
  const shop = await startOffice(t, options);
  const { store, clock, office } = shop;
  const later =
    (step) =>
    (...args) => {
      clock.advance(HOUR);
      return step(...args);
    };
  return {
    ...shop,
    gloves: async () => (await onHand(store))['GLV-M@warehouse'],
    count: later((qty, times) => load(store, 'stock', countOf(qty), times)),
    correct: later(async (qty) =>
      office.post('/stock/1', { ...shownValues(await office.get('/stock/1')), at0: qty }),
    ),
    dispatchThree: later(async () => {
      const { id } = await shop.order();
      for (const status of ['processing', 'dispatched']) await moveOrder(store, Number(id), status, 'test');
    }),
    preview: later(async (qty, fields) =>
      office.settled(
        await office.upload('/files', { kind: 'stock', ...fields }, [['file', 'stock.csv', countOf(qty)]]),
      ),
    ),
    apply: later(async (page) => office.settled(await office.post(`${page.path}/apply`))),
  };
}

test('importing one file twice changes nothing, even if it has been saved again', async (t) => {
  const { clock, count, dispatchThree, gloves } = await countingShop(t);
  await count(10);
  await dispatchThree();
  const report = await count(10, { savedAt: clock.now() + HOUR });
  assert.deepEqual([await gloves(), report.updated], [7, 0]);
  assert.match(report.countTime, /11:00.*same file was imported before/);

  await count(10, { countedAt: clock.now() });
  assert.equal(await gloves(), 10);
  await count(10);
  assert.equal(await gloves(), 10);
});

test('the command dates a file by when it was saved, and says what it left', async (t) => {
  const clock = testClock(new Date(Date.now() - 3 * HOUR).toISOString());
  const { env, correct, gloves } = await countingShop(t, { clock });
  const file = join(env.DATA_DIR, 'stock.csv');
  await writeFile(file, countOf(10));
  await utimes(file, new Date(), new Date(clock.now()));
  await correct(2);

  const { output } = await runCommand(env, 'import', 'stock', file);
  assert.match(
    output,
    /1 left\.\n.*last saved\.\n.* 1 figure.*--counted-at now[^]*at Warehouse stays 2, not 10/,
  );
  assert.equal(await gloves(), 2);
  await runCommand(env, 'import', 'stock', file, '--counted-at', 'now');
  assert.equal(await gloves(), 10);
});

test('an upload is dated by its lastModified, never later than now, unless staff give a time', async (t) => {
  const { clock, correct, dispatchThree, preview, apply, gloves } = await countingShop(t);
  const lastModified = clock.now();
  await correct(5);
  assert.match((await apply(await preview(10, { lastModified }))).text, /1 left.*stays 5, not 10/);
  assert.equal(await gloves(), 5);
  assert.match((await preview(10, { lastModified, countedAt: 'now' })).text, /5 to 10/);
  assert.match((await preview(10, { lastModified: 'soon' })).text, /time of this file cannot be read/);

  const fromAFastClock = await preview(20, { lastModified: clock.now() + DAY });
  await dispatchThree();
  await apply(fromAFastClock);
  assert.equal(await gloves(), 17);
});

test('an old preview does not undo a later correction', async (t) => {
  const { correct, preview, apply, gloves } = await countingShop(t);
  const page = await preview(10);
  await correct(2);
  assert.match((await apply(page)).text, /Imported.*1 left/);
  assert.equal(await gloves(), 2);
});

test('a file that was previewed twice keeps the time of the one applied first', async (t) => {
  const { dispatchThree, preview, apply, gloves } = await countingShop(t);
  const first = await preview(20);
  await dispatchThree();
  const second = await preview(20);
  for (const page of [first, second]) await apply(page);
  assert.equal(await gloves(), 17);
});

test('an unchanged figure takes the new time, and so does a zero that was never stocked', async (t) => {
  const { store, clock } = await countingShop(t);
  await load(store, 'stock', csv('sku,warehouse,HBY', 'GLV-M,10,0'));
  const older = await load(store, 'stock', csv('sku,warehouse,HBY,TUO', 'GLV-M,50,50,50'), {
    savedAt: clock.now() - HOUR,
  });
  const levels = await onHand(store);
  assert.deepEqual(
    [older.left, levels['GLV-M@warehouse'], levels['GLV-M@HBY'] ?? 0, levels['GLV-M@TUO']],
    [2, 10, 0, 50],
  );
});

test('the newer count wins when another comes between the check and the write', async (t) => {
  const { store, clock, count, correct, gloves } = await countingShop(t);
  const agreeing = await planImport(store, 'stock', Buffer.from(countOf(10)));
  await count(50, { savedAt: clock.now() - HOUR });
  await agreeing.write();
  assert.equal(await gloves(), 10);

  const overtaken = await planImport(store, 'stock', Buffer.from(countOf(30)));
  await correct(2);
  await overtaken.write();
  assert.equal(await gloves(), 2);
  assert.match(overtaken.report.notes.items[0].message, /newer count.* 1 figure/);
});

test('a count over 31 days old replaces opening stock, but is refused once goods have ever left', async (t) => {
  const { store, clock, count, dispatchThree, gloves } = await countingShop(t);
  await count(8, { savedAt: clock.now() - 400 * DAY });
  assert.equal(await gloves(), 8);

  await dispatchThree();
  clock.advance(100 * DAY);
  await forgetOldDepartures(store);
  const limit = clock.now() - 31 * DAY;
  for (const times of [{ savedAt: limit - 1 }, { countedAt: limit - 1 }])
    await assertFileRefused(store, 'stock', countOf(9), /over 31 days ago.*--counted-at now/, times);
  await load(store, 'stock', countOf(9), { savedAt: limit });
  assert.equal(await gloves(), 9);
});

test("a released store's figures have no time, so any count replaces them", async (t) => {
  const { store, clock } = await startReleasedServer(t);
  assert.equal((await onHand(store))['GLV-L@TUO'], 7);
  await load(store, 'stock', csv('sku,TUO,HBY', 'GLV-L,3,', 'GLV-M,,100'), {
    savedAt: clock.now() - 30 * DAY,
  });
  const levels = await onHand(store);
  assert.deepEqual([levels['GLV-L@TUO'], levels['GLV-M@HBY']], [3, 97]);
});
