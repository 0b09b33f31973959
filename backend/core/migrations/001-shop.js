import { sql } from 'kysely';
import { defaulting, index, isSet, partOf, primary, required, unique } from '../database/columns.js';

// Times are milliseconds since 1970, flags are 0 or 1, and lists and maps are JSON text.

export async function up(db, kit) {
  const statements = [catalogue, stock, accounts, orders, payments].flatMap((part) => part(db, kit));
  for (const statement of statements) await statement.execute();
}

const catalogue = (db, { tableWithId, bytes }) => [
  db.schema
    .createTable('versions')
    .addColumn('name', 'text', primary)
    .addColumn('version', 'integer', defaulting(0)),
  db.insertInto('versions').values([{ name: 'catalogue' }, { name: 'centres' }]),
  db.schema
    .createTable('pictures')
    .addColumn('id', 'text', primary)
    .addColumn('list', bytes, required)
    .addColumn('detail', bytes, required),
  tableWithId(db, 'categories')
    .addColumn('parentId', 'integer', (column) => column.references('categories.id'))
    .addColumn('name', 'text', required)
    .addColumn('sortOrder', 'integer', defaulting(0))
    .addColumn('pictureId', 'text'),
  tableWithId(db, 'products')
    .addColumn('code', 'text', unique)
    .addColumn('categoryId', 'integer', (column) => column.notNull().references('categories.id'))
    .addColumn('name', 'text', required)
    .addColumn('brand', 'text', required)
    .addColumn('description', 'text', defaulting(''))
    .addColumn('specs', 'text', defaulting('{}'))
    .addColumn('standards', 'text', defaulting('[]'))
    .addColumn('optionNames', 'text', defaulting('[]'))
    .addColumn('pictureIds', 'text', defaulting('[]'))
    .addColumn('active', 'integer', defaulting(1))
    .addColumn('version', 'integer', defaulting(0)),
  index(db, 'products', 'version'),
  tableWithId(db, 'variants')
    .addColumn('productId', 'integer', (column) => column.notNull().references('products.id'))
    .addColumn('sku', 'text', unique)
    .addColumn('options', 'text', defaulting('{}'))
    .addColumn('priceCents', 'integer', required)
    .addColumn('active', 'integer', defaulting(1)),
  index(db, 'variants', 'productId', 'id').unique(),
  tableWithId(db, 'centres')
    .addColumn('code', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('region', 'text', required)
    .addColumn('island', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('address', 'text', defaulting(''))
    .addColumn('phone', 'text', defaulting(''))
    .addColumn('weekdays', 'text', defaulting('closed'))
    .addColumn('saturday', 'text', defaulting('closed'))
    .addColumn('sunday', 'text', defaulting('closed'))
    .addColumn('closedDates', 'text', defaulting('[]')),
];

// A location is a centre's id, or 0 for the warehouse. No row means no stock.
const stock = (db, { clustered }) => [
  db.schema
    .createTable('stock')
    .addColumn('variantId', 'integer', required)
    .addColumn('locationId', 'integer', required)
    .addColumn('productId', 'integer', required)
    .addColumn('onHand', 'integer', defaulting(0))
    .addColumn('held', 'integer', defaulting(0))
    .addPrimaryKeyConstraint('stock_key', ['variantId', 'locationId'])
    .addCheckConstraint('stock_not_negative', sql`"onHand" >= 0 and held >= 0`)
    .addForeignKeyConstraint(
      'stock_variant',
      ['productId', 'variantId'],
      'variants',
      ['productId', 'id'],
      (key) => key.onUpdate('cascade'),
    )
    .$call(clustered),
  // Answers a product list's quantities without visiting the table.
  index(db, 'stock', 'locationId', 'productId', 'variantId', 'onHand', 'held'),
  db.schema
    .createTable('stockDepartures')
    .addColumn('variantId', 'integer', required)
    .addColumn('locationId', 'integer', required)
    .addColumn('qty', 'integer', required)
    .addColumn('leftAt', 'bigint', required),
  index(db, 'stockDepartures', 'leftAt'),
];

const accounts = (db, { tableWithId }) => [
  db.schema
    .createTable('tradingAccounts')
    .addColumn('accountKey', 'text', primary)
    .addColumn('number', 'text', required)
    .addColumn('name', 'text')
    .addColumn('phone', 'text')
    .addColumn('creditLimitCents', 'bigint', defaulting(0))
    .addColumn('otherBalanceCents', 'bigint', defaulting(0))
    // The total of the account's orders that are neither cancelled nor settled.
    .addColumn('openOrderCents', 'bigint', defaulting(0))
    .addColumn('settledThrough', 'text'),
  tableWithId(db, 'users')
    .addColumn('email', 'text', required)
    .addColumn('emailKey', 'text', unique)
    .addColumn('passwordHash', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('phone', 'text', required)
    .addColumn('company', 'text')
    .addColumn('tradingAccountNo', 'text')
    .addColumn('accountKey', 'text')
    .addColumn('tradingStatus', 'text', defaulting('none'))
    .addColumn('revision', 'integer', defaulting(1))
    .addColumn('createdAt', 'bigint', required),
  index(db, 'users', 'accountKey'),
  db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'integer', partOf('users.id'))
    .addColumn('lastUsedAt', 'bigint', required),
  index(db, 'sessions', 'userId'),
  db.schema
    .createTable('resetCodes')
    .addColumn('userId', 'integer', (column) => partOf('users.id')(column).primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('tries', 'integer', defaulting(0)),
  tableWithId(db, 'addresses')
    .addColumn('userId', 'integer', partOf('users.id'))
    .addColumn('label', 'text')
    .addColumn('line1', 'text', required)
    .addColumn('line2', 'text')
    .addColumn('suburb', 'text', required)
    .addColumn('city', 'text', required)
    .addColumn('postcode', 'text', required)
    .addColumn('isDefault', 'integer', defaulting(0))
    .addColumn('revision', 'integer', defaulting(1))
    .addColumn('idempotencyKey', 'text')
    .addColumn('requestHash', 'text'),
  index(db, 'addresses', 'userId', 'idempotencyKey').unique(),
  db.schema
    .createTable('carts')
    .addColumn('userId', 'integer', (column) => partOf('users.id')(column).primaryKey())
    .addColumn('lines', 'text', required)
    .addColumn('deliveryType', 'text', required)
    .addColumn('centreId', 'text')
    .addColumn('addressId', 'text')
    .addColumn('revision', 'integer', required),
  tableWithId(db, 'enquiries')
    .addColumn('userId', 'integer', partOf('users.id'))
    .addColumn('topic', 'text', required)
    .addColumn('orderNumber', 'text')
    .addColumn('message', 'text', required)
    .addColumn('status', 'text', defaulting('open'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('closedAt', 'bigint')
    .addColumn('closedBy', 'text')
    .addColumn('idempotencyKey', 'text'),
  index(db, 'enquiries', 'userId', 'idempotencyKey').unique(),
];

const orders = (db, { tableWithId, clustered }) => [
  tableWithId(db, 'orders')
    .addColumn('number', 'text', (column) =>
      column.generatedAlwaysAs(sql`'W' || cast(id + 1000000 as text)`).stored(),
    )
    .addColumn('userId', 'integer', (column) => column.references('users.id'))
    .addColumn('idempotencyKey', 'text')
    .addColumn('requestHash', 'text')
    .addColumn('status', 'text', required)
    .addColumn('deliveryType', 'text', required)
    .addColumn('locationId', 'integer', required)
    .addColumn('centre', 'text')
    .addColumn('contactName', 'text')
    .addColumn('contactPhone', 'text')
    .addColumn('contactEmail', 'text')
    .addColumn('address', 'text')
    .addColumn('reference', 'text')
    // The reference without case or macrons: the engines do not agree on how to ignore them.
    .addColumn('referenceKey', 'text')
    .addColumn('instructions', 'text')
    .addColumn('subtotalCents', 'bigint', required)
    .addColumn('freightCents', 'bigint', required)
    .addColumn('gstCents', 'bigint', required)
    .addColumn('totalCents', 'bigint', required)
    .addColumn('paymentMethod', 'text', required)
    .addColumn('paymentStatus', 'text', required)
    .addColumn('tradingAccountNo', 'text')
    .addColumn('accountKey', 'text')
    .addColumn('testPayment', 'integer', defaulting(0))
    .addColumn('declinedAttempts', 'integer', defaulting(0))
    // Set only while a card order is awaiting payment.
    .addColumn('paymentExpiresAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('statusAt', 'bigint', required)
    .addColumn('fulfilledAt', 'bigint')
    .addColumn('expiredAt', 'bigint')
    .addColumn('cancelRequestedAt', 'bigint')
    .addColumn('cancelDeclinedAt', 'bigint')
    .addColumn('cancelDeclinedBy', 'text')
    .addColumn('refundedAt', 'bigint')
    .addColumn('settledAt', 'bigint')
    .addColumn('settledBy', 'text'),
  index(db, 'orders', 'userId', 'idempotencyKey').unique(),
  index(db, 'orders', 'userId', 'id'),
  index(db, 'orders', 'status', 'id'),
  index(db, 'orders', 'accountKey', 'settledAt').where(isSet('accountKey')),
  index(db, 'orders', 'paymentExpiresAt').where(isSet('paymentExpiresAt')),
  db.schema
    .createTable('orderLines')
    .addColumn('orderId', 'integer', partOf('orders.id'))
    .addColumn('position', 'integer', required)
    .addColumn('variantId', 'integer', required)
    .addColumn('productId', 'integer', required)
    .addColumn('sku', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('options', 'text', required)
    .addColumn('pictureId', 'text')
    .addColumn('qty', 'integer', required)
    .addColumn('unitCents', 'integer', required)
    .addPrimaryKeyConstraint('orderLines_key', ['orderId', 'position'])
    .$call(clustered),
  db.schema
    .createTable('orderEvents')
    .addColumn('orderId', 'integer', partOf('orders.id'))
    .addColumn('status', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('by', 'text', required)
    .addPrimaryKeyConstraint('orderEvents_key', ['orderId', 'status'])
    .$call(clustered),
];

const payments = (db) => [
  db.schema
    .createTable('paymentSessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('orderId', 'integer', partOf('orders.id'))
    .addColumn('createdAt', 'bigint', required),
  db.schema
    .createTable('charges')
    .addColumn('reference', 'text', primary)
    .addColumn('orderId', 'integer', partOf('orders.id'))
    .addColumn('processor', 'text', required)
    .addColumn('amountCents', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('startedAt', 'bigint', required),
  index(db, 'charges', 'orderId'),
  index(db, 'charges', 'state'),
  // The test processor's own books, which stand in for a bank's.
  db.schema
    .createTable('testProcessorLedger')
    .addColumn('reference', 'text', primary)
    .addColumn('amountCents', 'bigint', required)
    .addColumn('outcome', 'text', required),
];
