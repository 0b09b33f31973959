import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCentres } from '../../centres/editing.js';
import { assertFileRefused, csv, load, withSamples } from '../../testing/files.js';
import { openTestStore } from '../../testing/store.js';

test('a day never given is closed, and closed dates are replaced, cleared or left', async (t) => {
  const store = await withSamples(await openTestStore(t), ['centres']);
  const hornby = async () => (await readCentres(store))[0];
  assert.deepEqual([(await hornby()).sunday, (await hornby()).closedDates], ['closed', ['2027-02-01']]);

  await load(store, 'centres', csv('code,saturday,closed_dates', 'hby,closed,'));
  assert.deepEqual([(await hornby()).saturday, (await hornby()).closedDates], ['closed', ['2027-02-01']]);
  await load(store, 'centres', csv('code,closed_dates', 'HBY,12/11/2027 | 3/4/2027'));
  assert.deepEqual((await hornby()).closedDates, ['2027-04-03', '2027-11-12']);
  await load(store, 'centres', csv('code,closed_dates', 'HBY,None'));
  assert.deepEqual((await hornby()).closedDates, []);
});

test('a name written without its macron keeps it', async (t) => {
  const store = await withSamples(await openTestStore(t), ['centres']);
  assert.equal((await load(store, 'centres', csv('code,name', 'TUO,Taupo'))).unchanged, 1);
  assert.equal((await readCentres(store))[1].name, 'Taupō');
});

test('a centre that is incomplete, misplaced or named like another is refused', async (t) => {
  const store = await withSamples(await openTestStore(t), ['centres']);
  const refuses = (rows, messages) =>
    assertFileRefused(store, 'centres', csv('code,name,region,island,lat,lng,phone', ...rows), messages);

  await refuses(['NEW,Napier,,,,,'], [/Row 2, region/, /Row 2, island/, /Row 2, lat/, /Row 2, lng/]);
  await refuses(
    ['HBY,,,Stewart,43.5,200,30000001'],
    [/island/, /lat.*minus sign/, /lng/, /phone.*leading 0/],
  );
  await refuses(['HBY,Taupo,,,,,'], /Row 2, name: "Taupo" already means Taupō \(TUO\)/);
  await refuses(['HBY,Warehouse,,,,,'], /already means Warehouse/);
  await refuses(['HBY,One,,,,,', 'HBY,Other,,,,,'], /Rows 2 and 3/);
  await refuses(['NEW,Taup?,Waikato,North,-38,176,'], /lost a macron/);
});
