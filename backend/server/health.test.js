import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { addBuyer } from '../testing/buyers.js';
import { startTestServer } from '../testing/server.js';
import { assertRefused, rowsOf } from '../testing/shop.js';

// SQLite gets a real limit on its size. PostgreSQL has none to set, so it is made to raise a full disk's error.
const DISK = {
  sqlite: { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' },
  postgres: {
    fill: `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger no_room before insert on enquiries execute function no_room();
      create trigger no_room before insert on "trialWrites" execute function no_room()`,
    free: 'drop function no_room cascade',
  },
};

test('once the database cannot grow, /health says 503 until it can', async (t) => {
  const server = await startTestServer(t, { env: { LOG_LEVEL: 'silent' } });
  const { api, store } = server;
  const buyer = await addBuyer(server);
  const disk = (action) => store.transact((tx) => sql.raw(DISK[store.engine][action]).execute(tx.db));
  const write = () => buyer.post('/enquiries', { topic: 'other', message: 'Is there room? '.repeat(60) });

  await disk('fill');
  let reply;
  do reply = await write();
  while (reply.status === 201);
  assertRefused(reply, 503, 'unavailable');
  for (let time = 0; time < 2; time++) assertRefused(await api.get('/health'), 503, 'unavailable');
  assert.equal((await api.get('/products')).status, 200);

  await disk('free');
  assert.equal((await api.get('/health')).status, 200);
  assert.equal((await write()).status, 201);
  assert.deepEqual(await rowsOf(store, 'trialWrites'), []);
});

test("/health says 503 for a full disk before any buyer's write has failed", async (t) => {
  const { api } = await startTestServer(t, { env: { DATABASE_URL: '', LOG_LEVEL: 'silent' } });
  const { mock } = t.mock.method(fs, 'statfs', async () => ({ bavail: 3, bsize: 4096 }));
  assertRefused(await api.get('/health'), 503, 'unavailable');
  mock.restore();
  assert.equal((await api.get('/health')).status, 200);
});
