import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestStore } from '../../testing/store.js';
import { preparedInsert } from './prepared.js';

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
