import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Kysely } from 'kysely';
import { sqliteFile } from '../core/database/index.js';
import { postgresDialect } from '../core/database/postgres.js';
import { sqliteDialect } from '../core/database/sqlite.js';
import { listed, signedInStaff } from '../testing/office.js';
import { releasedEnvironment } from '../testing/released.js';
import { startTestServer } from '../testing/server.js';

test('a settled order that was cancelled before the upgrade is listed as a credit to raise', async (t) => {
  const { env, remove } = await releasedEnvironment();
  const dialect = env.DATABASE_URL
    ? postgresDialect(env.DATABASE_URL)
    : sqliteDialect(sqliteFile(env.DATA_DIR));
  const released = new Kysely({ dialect });
  await released
    .updateTable('orders')
    .set({ status: 'cancelled' })
    .where('number', '=', 'W1000001')
    .execute();
  await released.destroy();

  const server = await startTestServer(t, { env }).finally(() => t.after(remove));
  const page = await (await signedInStaff(server, 'new@example.com')).get('/orders?status=credits');
  assert.deepEqual(listed(page), ['W1000001']);
  assert.match(page.text, /Credit to raise: \$68.97/);
});
