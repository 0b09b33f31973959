import { addressText } from '#rules/address';
import { nzStamp } from '#rules/nzTime';
import { formatPhone } from '#rules/phone';
import { inPages } from '../../core/database/paging.js';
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
};

export async function* exportRows(store) {
  await expireUnpaidOrders(store);
  yield [Object.keys(COLUMNS)];
  const writers = Object.values(COLUMNS);
  for await (const page of inPages(store.db.selectFrom('orders').selectAll(), 'id', 250)) {
    yield page.map((order) => writers.map((cellOf) => cellOf(order)));
  }
}
