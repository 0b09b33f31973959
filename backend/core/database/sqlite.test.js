import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { Kysely, sql } from 'kysely';
import { openTestStore } from '../../testing/store.js';
import { isOutage } from './failures.js';
import { sqliteDialect } from './sqlite.js';

test('when the disk fills in the middle of a shared commit, exactly the writes that returned are kept', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'supplies-sqlite-'));
  const db = new Kysely({ dialect: sqliteDialect(join(folder, 'full.sqlite')) });
  t.after(() => db.destroy().then(() => rm(folder, { recursive: true })));
  await sql`create table notes (id integer primary key, body text)`.execute(db);
  await db.transaction().execute((trx) => sql`pragma max_page_count = 20`.execute(trx));

  const write = (into, id, size) =>
    into
      .insertInto('notes')
      .values({ id, body: 'x'.repeat(size) })
      .execute();
  const inTransaction = (id, size) => db.transaction().execute((trx) => write(trx, id, size));
  const results = await Promise.allSettled([
    inTransaction(0, 10),
    write(db, 1, 10),
    inTransaction(2, 1e6),
    inTransaction(3, 10),
  ]);

  const returned = [0, 1, 2, 3].filter((id) => results[id].status === 'fulfilled');
  const kept = await db.selectFrom('notes').select('id').orderBy('id').execute();
  assert.deepEqual(
    kept.map(({ id }) => id),
    returned,
  );
  assert.ok(returned.includes(3) && !returned.includes(0) && !returned.includes(2));
  for (const { reason } of results) assert.ok(!reason || isOutage(reason), String(reason));
});

// No test can cut the power, and killing the process loses nothing even without this.
test('a commit is flushed to disk before it returns', async (t) => {
  const store = await openTestStore(t, { env: { DATABASE_URL: '' } });
  const FULL = 2;
  const { rows } = await store.transact((tx) => sql`pragma synchronous`.execute(tx.db));
  assert.deepEqual(rows, [{ synchronous: FULL }]);
});
