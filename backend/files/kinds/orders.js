import { addressText } from '#rules/address';
import { nzStamp } from '#rules/nzTime';
import { formatPhone } from '#rules/phone';
import { inPages } from '../../core/database/paging.js';
import { placedBetween } from '../../orders/dates.js';
import { expireUnpaidOrders } from '../../orders/expiry.js';
import { asCell } from '../records.js';

export const COLUMNS = {
  number: (order) => order.number,
  created_at: (order) => nzStamp(order.createdAt),
  status: (order) => order.status,
  payment_status: (order) => order.paymentStatus,
  payment_method: (order) => order.paymentMethod,
  test_payment: (order) => asCell(Boolean(order.testPayment)),
  trading_account_no: (order) => order.tradingAccountNo,
  delivery_type: (order) => order.deliveryType,
  centre: (order) => JSON.parse(order.centre)?.name,
  contact_name: (order) => order.contactName,
  contact_phone: (order) => formatPhone(order.contactPhone),
  contact_email: (order) => order.contactEmail,
  address: (order) => order.address && addressText(JSON.parse(order.address)),
  reference: (order) => order.reference,
  instructions: (order) => order.instructions,
  subtotal: (order) => ({ cents: order.subtotalCents }),
  freight: (order) => ({ cents: order.freightCents }),
  gst: (order) => ({ cents: order.gstCents }),
  total: (order) => ({ cents: order.totalCents }),
  fulfilled_at: (order) => nzStamp(order.fulfilledAt),
  settled_at: (order) => nzStamp(order.settledAt),
  refunded_at: (order) => nzStamp(order.refundedAt),
  contact_company: (order) => order.contactCompany,
  card_reference: (order) => order.cardReference,
  refunded: (order) => ({ cents: order.refundedCents }),
  collected_by: (order) => order.collectedBy,
  carrier: (order) => order.carrier,
  tracking_number: (order) => order.trackingNumber,
  cancel_note: (order) => order.cancelNote,
};

/** The orders placed within these dates, a page at a time. `more` adds to the query. */
export async function* orderPages(store, dates, more = (query) => query) {
  await expireUnpaidOrders(store);
  yield* inPages(more(placedBetween(store.db.selectFrom('orders').selectAll(), dates)), 'id', 250);
}

const withCardAndNote = (orders) =>
  orders.select((eb) => {
    const own = (table) => eb.selectFrom(table).whereRef('orderId', '=', 'orders.id');
    return [
      // With the state in a `where`, SQLite may use its index, and read every paid charge for each order.
      own('charges')
        .select(({ fn }) => fn.max('reference').filterWhere('state', '=', 'paid').as('paid'))
        .as('cardReference'),
      own('orderEvents').select('note').where('status', '=', 'cancelled').as('cancelNote'),
    ];
  });

export async function* exportRows(store, dates) {
  yield [Object.keys(COLUMNS)];
  const writers = Object.values(COLUMNS);
  for await (const page of orderPages(store, dates, withCardAndNote)) {
    yield page.map((order) => writers.map((cellOf) => cellOf(order)));
  }
}
