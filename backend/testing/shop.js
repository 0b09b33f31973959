import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { moveOrder } from '../orders/status.js';
import { WAREHOUSE } from '../stock/locations.js';
import { addBuyer, orderRequest } from './buyers.js';
import { addCentre, addVariant } from './fixtures.js';
import { startTestServer } from './server.js';

/** A server with one centre, a $10 item of which both it and the warehouse have 10, and a verified buyer. */
export async function openShop(t, options) {
  const server = await startTestServer(t, options);
  const { store, api } = server;
  const centre = await addCentre(store, { name: 'Hornby' });
  const item = await addVariant(store, { warehouse: 10, centres: { [centre.id]: 10 } });
  const buyer = await addBuyer(server, { creditLimitCents: 1_000_000 });

  return {
    ...server,
    centre,
    item,
    buyer,
    /** Orders the item and gives the reply's body. */
    async place(qty = 1, fields, by = buyer) {
      const { status, body } = await by.order(orderRequest([[item, qty]], fields));
      assert.equal(status, 201, JSON.stringify(body));
      return body;
    },
    async move(order, ...statuses) {
      for (const status of statuses) await moveOrder(store, Number(order.id), status, 'staff@example.com');
    },
    reread: async (order) => (await buyer.get(`/orders/${order.id}`)).body,
    /** What a buyer is told is available of the item: `[warehouse, centre]`. */
    async available() {
      const { body } = await api.get(`/centres?variantIds=${item.id}`);
      return [body.warehouse[item.id], body.items.find(({ id }) => id === String(centre.id)).stock[item.id]];
    },
    levels: (locationId = WAREHOUSE) =>
      store.db
        .selectFrom('stock')
        .select(['onHand', 'held'])
        .where('variantId', '=', item.id)
        .where('locationId', '=', locationId)
        .executeTakeFirst(),
  };
}

export const TO_COLLECTED = ['processing', 'ready_for_pickup', 'collected'];
export const TO_DELIVERED = ['processing', 'dispatched', 'delivered'];

export const rowsOf = (store, table) => store.db.selectFrom(table).selectAll().execute();

/** Makes the next order the last of a batch, so that it and all before it are in the order search's index. */
export async function indexAtNextOrder({ db, engine }) {
  if (engine === 'sqlite')
    await sql`update sqlite_sequence set seq = seq | 63 where name = 'orders'`.execute(db);
}

/** Asserts a refusal's status and code, and with `field`, that it has a message for that field. */
export function assertRefused({ status, body }, expectedStatus, code, field) {
  assert.deepEqual([status, body?.code], [expectedStatus, code], JSON.stringify(body));
  if (field) assert.ok(body.fields[field], `a message for ${field} in ${JSON.stringify(body.fields)}`);
}

export const assertInvalid = (reply, field) => assertRefused(reply, 422, 'invalid', field);
