// What a restore undoes. Each function takes the replaced store's connection, with the backup attached.
import { mapValues } from 'es-toolkit';

// A creation time is part of a row's identity, since two stores can use one id for different things.
const SAME_ROW = 'earlier.id = latest.id and earlier.createdAt = latest.createdAt';

const IDENTITIES = {
  orders: SAME_ROW,
  users: SAME_ROW,
  enquiries: SAME_ROW,
  enquiryReplies: SAME_ROW,
  products: 'earlier.code = latest.code',
  staff: 'earlier.email = latest.email',
};

/** Every row of the replaced store as `latest`, beside the backup's as `earlier` if it has one. */
const fromReplaced = (table) =>
  `from main.${table} latest left join backup.${table} earlier on ${IDENTITIES[table]}`;

/** The other way about, leaving out rows that the replaced store never had, as when it is a new, empty one. */
const fromBackup = (table) =>
  `from backup.${table} earlier left join main.${table} latest on ${IDENTITIES[table]}
    where earlier.id <= (select seq from main.sqlite_sequence where name = '${table}')`;

/** How many rows of each table the backup lacks. */
export const countDropped = (database) =>
  mapValues(IDENTITIES, (_identity, table) =>
    database
      .prepare(`select count(*) ${fromReplaced(table)} where earlier.id is null`)
      .pluck()
      .get(),
  );

const REVIVALS = {
  removedStaff: ['staff', 'latest.id is null'],
  staffPasswords: ['staff', 'latest.passwordHash != earlier.passwordHash'],
  staffRoles: ['staff', 'latest.locationId is not null and latest.locationId is not earlier.locationId'],
  buyerSignIns: [
    'users',
    'latest.passwordHash != earlier.passwordHash or latest.emailKey != earlier.emailKey',
  ],
  verifications: [
    'users',
    `earlier.tradingStatus = 'verified'
      and (latest.tradingStatus is not 'verified' or latest.accountKey is not earlier.accountKey)`,
    `earlier.email || ' for ' || earlier.tradingAccountNo`,
  ],
  blockedBuyers: ['users', 'latest.blockedAt is not null and earlier.blockedAt is null'],
  deletedAccounts: ['users', 'latest.id is null'],
};

/** The people who regain each kind of access that they had lost or given up. */
export const listRevived = (database) =>
  mapValues(REVIVALS, ([table, condition, name = 'earlier.email']) =>
    database
      .prepare(`select ${name} ${fromBackup(table)} and (${condition}) order by 1`)
      .pluck()
      .all(),
  );

const differs = (column) => `earlier.id is not null and latest.${column} is not earlier.${column}`;

const hasMore = (table, counted = '*') =>
  `earlier.id is not null and (select count(${counted}) from main.${table} where orderId = latest.id)
    > (select count(${counted}) from backup.${table} where orderId = latest.id)`;

const ORDER_CHANGES = {
  placed: 'earlier.id is null',
  // An order that was unpacked and made ready again has the same status.
  moved: `latest.status != earlier.status or ${hasMore('orderEvents')}`,
  'tracking corrected': `earlier.status = 'dispatched' and (${differs('carrier')} or ${differs('trackingNumber')})`,
  'supplied short': hasMore('shortSupplies'),
  paid: `latest.paymentStatus = 'paid' and earlier.paymentStatus != 'paid'`,
  refunded: differs('refundedCents'),
  settled: differs('settledAt'),
  // The backup lists it as still to raise, so the account could be credited twice.
  'credit raised': hasMore('credits', 'raisedAt'),
  'asked to cancel': differs('cancelRequestedAt'),
  'cancellation declined': differs('cancelDeclinedAt'),
};

/** The orders that the backup lacks or has in an earlier state, each with what has happened `since`. */
export function* changedOrders(database) {
  const since = Object.entries(ORDER_CHANGES).map(
    ([word, condition]) => `iif(${condition}, '${word}', null)`,
  );
  const orders = database.prepare(
    `select latest.*, concat_ws(', ', ${since.join(', ')}) as since ${fromReplaced('orders')}
      where since != '' order by latest.id`,
  );
  const partsIn = (table, sequence) =>
    database.prepare(`select * from main.${table} where orderId = ? order by ${sequence}`);
  const parts = {
    lines: partsIn('orderLines', 'position'),
    events: partsIn('orderEvents', 'position'),
    shortSupplies: partsIn('shortSupplies', 'id'),
    charges: partsIn('charges', 'startedAt'),
  };
  for (const order of orders.iterate()) yield { ...order, ...mapValues(parts, (part) => part.all(order.id)) };
}
