import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import pg from 'pg';
import { withDatabase } from '../backup/storeFile.js';
import { sqliteFile } from '../core/database/index.js';
import { fails, succeeds } from '../testing/commands.js';
import { emptyTarget, filesIn, MOVE, releasedSource } from '../testing/moving.js';
import { serveWith, startCommand } from '../testing/processes.js';

async function query({ DATABASE_URL }, text) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

const assertEmpty = async (env) =>
  assert.deepEqual(await query(env, `select tablename from pg_tables where schemaname = 'public'`), []);

async function aboutToMove(t) {
  const source = await releasedSource(t);
  return { source, env: await emptyTarget(t, source) };
}

/** Has the target run `statement` as a move puts back its foreign keys, which is after the last row. */
const afterCopying = (env, statement) =>
  query(
    env,
    `create function meddle() returns event_trigger language plpgsql as $$ begin
       if current_query() like '%add constraint%FOREIGN KEY%' then ${statement}; end if;
     end $$;
     create event trigger meddle on ddl_command_end execute function meddle()`,
  );

test('a missing DATABASE_URL, a missing store and a file that is no store are refused', async (t) => {
  const { source, env } = await aboutToMove(t);
  const before = await filesIn(source);
  await fails(source, [MOVE], /Set DATABASE_URL/);
  await fails({ ...env, DATA_DIR: join(env.DATA_DIR, 'mistyped') }, [MOVE], /no store at .*mistyped/);
  assert.deepEqual(await filesIn(source), before);

  await writeFile(sqliteFile(source.DATA_DIR), 'sku,price\n'.repeat(100));
  await fails(env, [MOVE], /cannot be read: file is not a database/);
  await assertEmpty(env);
});

test('a target that is not empty is refused and left alone', async (t) => {
  const { env } = await aboutToMove(t);
  await query(env, `create table orders as select 'theirs' as owner`);
  await fails(env, [MOVE], /is not empty \(it has a table "orders"\)/);
  assert.deepEqual(await query(env, 'select * from orders'), [{ owner: 'theirs' }]);
});

test('a target that could not search for macrons is refused', async (t) => {
  const { env } = await aboutToMove(t);
  const url = new URL(env.DATABASE_URL);
  url.pathname += '_ascii';
  const name = url.pathname.slice(1);
  await query(env, `create database ${name} template template0 encoding 'SQL_ASCII' locale 'C'`);
  const refusal = fails({ ...env, DATABASE_URL: url.href }, [MOVE], /its encoding is SQL_ASCII/);
  await refusal.finally(() => query(env, `drop database ${name} with (force)`));
});

test('a served store is refused, and once its server is killed, moves with what is in its log', async (t) => {
  const { source, env } = await aboutToMove(t);
  const server = await serveWith(source);
  t.after(() => server.signal('SIGKILL'));
  await fails(env, [MOVE], /is in use\. Stop the server/);
  await assertEmpty(env);

  withDatabase(sqliteFile(source.DATA_DIR), (database) => database.exec(`update staff set email = 'late'`));
  await server.signal('SIGKILL');
  // That file only indexes the log, and whoever opens the store next rebuilds it.
  const data = async () => omit(await filesIn(source), ['store.sqlite-shm']);
  const before = await data();
  await succeeds(env, MOVE);
  assert.deepEqual(await data(), before);
  assert.deepEqual(await query(env, 'select email from staff'), [{ email: 'late' }]);
});

test('a copy that differs by one value is not kept', async (t) => {
  const { env } = await aboutToMove(t);
  await afterCopying(env, `update "orderLines" set qty = 99 where "orderId" = 3`);
  await fails(env, [MOVE], /the copy of orderLines differs from the source/);
  await assertEmpty(env);
});

test('a value that PostgreSQL refuses is named, and nothing is kept', async (t) => {
  const { source, env } = await aboutToMove(t);
  withDatabase(sqliteFile(source.DATA_DIR), (database) => database.exec('update stock set onHand = 3e9'));
  await fails(env, [MOVE], /copying stock failed: value "3000000000" is out of range/);
  await assertEmpty(env);
});

test('neither store can be served while a move runs', async (t) => {
  const { source, env } = await aboutToMove(t);
  await afterCopying(env, 'perform pg_sleep(600)');
  const move = startCommand(env, [MOVE]);
  t.after(() => move.signal('SIGKILL'));
  await move.prints(/Copying/);
  await Promise.all([
    fails(source, ['serve'], /database is locked/),
    fails(env, ['serve'], /a store is being moved into it/),
    fails(env, [MOVE], /is in use/),
  ]);
  await assertEmpty(env);
});

test('a move that is killed can be run again', async (t) => {
  const { source, env } = await aboutToMove(t);
  const before = await filesIn(source);
  // The released store has no such table, so a move that outruns its signal stalls in its last step.
  await query(
    env,
    `create function stall() returns event_trigger language plpgsql as $$ begin
       if to_regclass('refunds') is not null then perform pg_sleep(600); end if;
     end $$;
     create event trigger stall on ddl_command_end execute function stall()`,
  );
  const noticesDeath = { ...env, PGOPTIONS: '-c client_connection_check_interval=50' };
  for (const stage of [/Copying orders/, /Checking/, /matches the source/]) {
    const move = startCommand(noticesDeath, [MOVE]);
    await move.prints(stage);
    assert.equal((await move.signal('SIGKILL')).signal, 'SIGKILL');
    await assertEmpty(env);
  }

  await query(env, 'drop event trigger stall');
  assert.match(await succeeds(env, MOVE), /2 buyers, 11 orders/);
  assert.deepEqual(await filesIn(source), before);
  await fails(env, [MOVE], /is not empty/);
  assert.deepEqual(await query(env, 'select max(number) from orders'), [{ max: 'W1000011' }]);
});
