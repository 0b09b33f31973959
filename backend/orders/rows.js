import { sql } from 'kysely';
import { lockTradingAccount } from '../accounts/trading.js';
import { prepared, preparedInsert } from '../core/database/prepared.js';
import { notFound } from '../core/errors.js';
import { unresolvedOf } from '../payments/unresolved.js';

const byId = (db, slot) => db.selectFrom('orders').selectAll().where('id', '=', slot('id'));
const selectOrder = prepared(byId);
const selectOrderLocked = prepared((db, slot) => byId(db, slot).forUpdate());

/** A reader of the rows of `table` that belong to some orders, each order's in turn. */
function partsIn(table, sequence) {
  const select = prepared((db, _slot, oneOf) =>
    db.selectFrom(table).selectAll().where(oneOf('orderId', 'orderIds')).orderBy('orderId').orderBy(sequence),
  );
  return async (store, orderIds) => (orderIds.length > 0 ? select(store, { orderIds }) : []);
}

const insertOrderRow = preparedInsert(
  'orders',
  [
    'userId',
    'idempotencyKey',
    'requestHash',
    'status',
    'createdAt',
    'statusAt',
    'deliveryType',
    'locationId',
    'centre',
    'address',
    'contactName',
    'contactPhone',
    'contactEmail',
    'contactCompany',
    'collectedBy',
    'reference',
    'referenceKey',
    'instructions',
    'subtotalCents',
    'freightCents',
    'gstCents',
    'totalCents',
    'paymentMethod',
    'paymentStatus',
    'paymentExpiresAt',
    'accountKey',
    'tradingAccountNo',
  ],
  { returning: ['id', 'number', 'revision', 'declinedAttempts', 'refundedCents'] },
);

/** Gives the new row, less the columns that start blank. Reading those back costs a tenth of an order on PostgreSQL. */
export const insertOrder = async (tx, order) => Object.assign(order, await insertOrderRow(tx, order));

export const insertLines = preparedInsert('orderLines', [
  'orderId',
  'position',
  'variantId',
  'productId',
  'sku',
  'name',
  'options',
  'pictureId',
  'orderedQty',
  'qty',
  'unitCents',
]);
export const insertEvent = preparedInsert('orderEvents', [
  'orderId',
  'position',
  'status',
  'at',
  'by',
  'note',
]);

export const linesOf = partsIn('orderLines', 'position');
export const eventsOf = partsIn('orderEvents', 'position');
export const shortSuppliesOf = partsIn('shortSupplies', 'id');

/** Adds `unresolved` to rows of `orders`: 'charge' while a card's result is unknown, 'refund' while one is owed. */
export async function withUnresolved(store, orders) {
  const orderIds = orders.filter((order) => order.paymentMethod === 'card').map((order) => order.id);
  const kinds = await unresolvedOf(store, orderIds);
  return orders.map((order) => ({ ...order, unresolved: kinds.get(order.id) }));
}

/** With an `ownerId`, somebody else's order is not found. */
export async function findOrder(store, id, ownerId) {
  const [order] = await selectOrder(store, { id });
  if (!order || (ownerId !== undefined && order.userId !== ownerId)) throw notFound('order');
  return order;
}

/** Locks an order, and first its trading account, whose balance any change to it may move. */
export async function lockOrder(tx, id, ownerId) {
  const { accountKey } = await findOrder(tx, id, ownerId);
  if (accountKey) await lockTradingAccount(tx, accountKey);
  return (await selectOrderLocked(tx, { id }))[0];
}

/** Begins an update of orders that raises their revision, which is how a phone learns of a change. */
export const reviseOrders = (tx) => tx.db.updateTable('orders').set({ revision: sql`revision + 1` });

export const updateOrder = (tx, id, changes) =>
  reviseOrders(tx).set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
