import { sql } from 'kysely';
import { index, partOf, required } from '../database/columns.js';

export async function up(db, { tableWithId, engine }) {
  const statements = [
    db.schema.alterTable('users').addColumn('blockedAt', 'bigint'),
    tableWithId(db, 'profileChanges')
      .addColumn('userId', 'integer', partOf('users.id'))
      .addColumn('at', 'bigint', required)
      .addColumn('field', 'text', required)
      .addColumn('was', 'text')
      .addColumn('became', 'text'),
    index(db, 'profileChanges', 'userId', 'field', 'id'),

    tableWithId(db, 'credits')
      .addColumn('orderId', 'integer', partOf('orders.id'))
      .addColumn('amountCents', 'bigint', required)
      .addColumn('owedAt', 'bigint', required)
      .addColumn('raisedAt', 'bigint')
      .addColumn('raisedBy', 'text'),
    index(db, 'credits', 'orderId'),
    index(db, 'credits', 'raisedAt', 'orderId'),
    db
      .insertInto('credits')
      .columns(['orderId', 'amountCents', 'owedAt'])
      .expression(
        db
          .selectFrom('orders')
          .select(['id', 'totalCents', 'statusAt'])
          .where('status', '=', 'cancelled')
          .where('settledAt', 'is not', null),
      ),

    index(db, 'orders', 'userId', 'status', 'id'),
  ];
  for (const statement of statements) await statement.execute();
  for (const statement of ORDER_SEARCH[engine]) await sql.raw(statement).execute(db);
}

const SEARCHED = [
  'number',
  'reference',
  'contactName',
  'contactCompany',
  'contactEmail',
  'contactPhone',
  'tradingAccountNo',
  'accountKey',
].map((column) => `"${column}"`);

const EDITABLE = SEARCHED.slice(1).join(', ');
const textOf = (row) => `concat_ws(' ', ${SEARCHED.map((column) => `${row}.${column}`).join(', ')})`;
const LAST_INDEXED = 'coalesce((select rowid from "orderSearch" order by rowid desc limit 1), 0)';

// `orderSearch` indexes every run of three characters in an order's text. Triggers keep it, so an order that
// is anonymised leaves it too.
const ORDER_SEARCH = {
  sqlite: [
    `create virtual table "orderSearch" using fts5(
       text, content = '', detail = none, tokenize = 'trigram remove_diacritics 1')`,
    `insert into "orderSearch" ("orderSearch", rank) values ('secure-delete', 1)`,
    `insert into "orderSearch" (rowid, text) select id, ${textOf('orders')} from orders`,
    // Indexed one at a time, an order would cost a sixth more. A search reads those that are still waiting.
    `create trigger "orderSearch_add" after insert on orders when new.id % 64 = 0 begin
       insert into "orderSearch" (rowid, text) select id, ${textOf('orders')} from orders where id > ${LAST_INDEXED};
     end`,
    `create trigger "orderSearch_change" after update of ${EDITABLE} on orders when old.id <= ${LAST_INDEXED} begin
       insert into "orderSearch" ("orderSearch", rowid, text) values ('delete', old.id, ${textOf('old')});
       insert into "orderSearch" (rowid, text) values (new.id, ${textOf('new')});
     end`,
  ],
  // pg_trgm would do this, but not every host lets a database's owner add an extension.
  postgres: [
    `create function "trigramsOf"(text) returns text[] language sql immutable as $$
       select array(
         select distinct substr(plain, start, 3)
         from lower(translate($1, 'āēīōūĀĒĪŌŪ', 'aeiouaeiou')) plain, generate_series(1, length($1) - 2) start)
     $$`,
    `create table "orderSearch" (rowid integer primary key references orders on delete cascade, trigrams text[])`,
    `insert into "orderSearch" select id, "trigramsOf"(${textOf('orders')}) from orders`,
    `create index "orderSearch_trigrams" on "orderSearch" using gin (trigrams)`,
    `create function "indexOrder"() returns trigger language plpgsql as $$ begin
       insert into "orderSearch" values (new.id, "trigramsOf"(${textOf('new')}))
       on conflict (rowid) do update set trigrams = excluded.trigrams;
       return null;
     end $$`,
    `create trigger "orderSearch_change" after insert or update of ${EDITABLE} on orders
     for each row execute function "indexOrder"()`,
  ],
};
