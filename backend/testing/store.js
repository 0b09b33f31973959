import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readSettings } from '../core/settings.js';
import { assembleStore } from '../server/store.js';

export const TEST_SETTINGS = {
  DATABASE_URL: '',
  PORT: '0',
  CARD_PROCESSOR: 'test',
  RATE_LIMITS: 'off',
  LOG_LEVEL: 'error',
  STORE_NAME: 'Test Supplies',
  STORE_PHONE: '0800 000 000',
  STORE_GST_NUMBER: '000-000-000',
};

/** A clock that moves only when told to. It starts on a Wednesday, at 10am in New Zealand. */
export function testClock(start = '2027-03-10T10:00:00+13:00') {
  let time = Date.parse(start);
  return {
    now: () => time,
    advance: (milliseconds) => (time += milliseconds),
    set: (iso) => (time = Date.parse(iso)),
  };
}

async function administer(postgresUrl, statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The environment of a new, empty store (on PostgreSQL with TEST_DATABASE_URL), and its removal. */
export async function freshEnvironment(overrides = {}, postgresUrl = process.env.TEST_DATABASE_URL) {
  const env = {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'supplies-test-')),
    ...TEST_SETTINGS,
  };
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    await administer(postgresUrl, `create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: database }).href;
  }
  async function remove() {
    await rm(env.DATA_DIR, { recursive: true, force: true });
    if (postgresUrl) await administer(postgresUrl, `drop database ${database} with (force)`);
  }
  return { env: { ...env, ...overrides }, remove };
}

/** An empty store that is closed and removed when the test `t` ends. */
export async function openTestStore(t, { env: overrides, clock = testClock(), processor } = {}) {
  const { env, remove } = await freshEnvironment(overrides);
  const store = await assembleStore(readSettings(env), { clock, processor });
  t.after(() => store.close().then(remove));
  return Object.assign(store, { env });
}
