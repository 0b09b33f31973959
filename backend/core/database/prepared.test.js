import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { openTestStore } from '../../testing/store.js';
import { preparedInsert, preparedValue } from './prepared.js';

test('a prepared insert keeps a column that its first row lacked, and refuses an undeclared one', async (t) => {
  const store = await openTestStore(t);
  const insert = preparedInsert('categories', ['name', 'pictureId'], { returning: ['pictureId'] });
  assert.equal((await insert(store, { name: 'Safety' })).pictureId, null);
  assert.equal((await insert(store, { name: 'Workwear', pictureId: 'shirt' })).pictureId, 'shirt');
  await assert.rejects(insert(store, { name: 'Uniforms', sortOrder: 2 }), /does not declare sortOrder/);
});

test('a prepared insert takes any number of rows, and keeps their values apart', async (t) => {
  const store = await openTestStore(t);
  const insert = preparedInsert('categories', ['name', 'sortOrder']);
  const rows = [...'ABCDEF'].map((name, sortOrder) => ({ name, sortOrder }));
  for (const part of [rows.slice(0, 3), rows.slice(3, 4), rows.slice(4)]) await insert(store, ...part);
  const stored = store.db.selectFrom('categories').select(['name', 'sortOrder']).orderBy('id');
  assert.deepEqual(await stored.execute(), rows);
});

test('callers that ask for a value together share statements, and each gets its own answer', async (t) => {
  const store = await openTestStore(t);
  const { mock } = t.mock.method(store.db, 'executeQuery');
  const sumOver = preparedValue((db, slot, _oneOf, eachId) =>
    db.selectFrom(eachId('ids')).select(db.fn.sum('value').as('sum')).where('value', '>', slot('over')),
  );
  const ask = fc.record({ ids: fc.array(fc.nat(99)), over: fc.nat(99) });
  const answered = fc.asyncProperty(fc.array(ask), async (asks) => {
    mock.resetCalls();
    assert.deepEqual(
      await Promise.all(asks.map((values) => sumOver(store, values))),
      asks.map(({ ids, over }) => sum(ids.filter((id) => id > over)) || null),
    );
    assert.equal(mock.callCount(), Math.ceil(asks.length / 4));
  });
  await fc.assert(answered, { numRuns: 50, seed: 18 });
});
