import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTestStore } from '../../testing/store.js';
import { preparedInsert } from './prepared.js';

test('a prepared insert keeps a column that its first row lacked, and refuses an undeclared one', async (t) => {
  const store = await openTestStore(t);
  const insert = preparedInsert('categories', ['name', 'pictureId'], { returning: true });
  assert.equal((await insert(store, { name: 'Safety' })).pictureId, null);
  assert.equal((await insert(store, { name: 'Workwear', pictureId: 'shirt' })).pictureId, 'shirt');
  await assert.rejects(insert(store, { name: 'Uniforms', sortOrder: 2 }), /does not declare sortOrder/);
});
