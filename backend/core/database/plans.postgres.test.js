import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openTestStore } from '../../testing/store.js';
import { isOutage } from './failures.js';
import { prepared } from './prepared.js';

const selectCategories = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('categories')
    .selectAll()
    .where(oneOf('id', 'ids', { fewIds: true })),
);

test('PostgreSQL settles on one plan for a prepared query about a few ids', async (t) => {
  const store = await openTestStore(t);
  const { rows } = await store.transact(async (tx) => {
    for (let id = 1; id <= 20; id++) await selectCategories(tx, { ids: [id] });
    return sql`select custom_plans, generic_plans from pg_prepared_statements`.execute(tx.db);
  });
  assert.deepEqual(rows, [{ custom_plans: 5, generic_plans: 15 }]);
});

test('a column added under a running process is a passing outage, and its queries then recover', async (t) => {
  const store = await openTestStore(t);
  await store.db.insertInto('categories').values({ name: 'Safety' }).execute();
  await selectCategories(store, { ids: [1] });
  await sql`alter table categories add column aisle integer default 7`.execute(store.db);
  await assert.rejects(selectCategories(store, { ids: [1] }), isOutage);
  assert.equal((await selectCategories(store, { ids: [1] }))[0].aisle, 7);
});
