import { pick } from 'es-toolkit';
import { linesOf } from '../../orders/rows.js';
import { COLUMNS as ORDER_COLUMNS, orderPages } from './orders.js';

export const LINE_COLUMNS = {
  sku: (_order, line) => line.sku,
  name: (_order, line) => line.name,
  options: (_order, line) => Object.values(JSON.parse(line.options)).join(', '),
  ordered_qty: (_order, line) => line.orderedQty,
  qty: (_order, line) => line.qty,
  unit_price: (_order, line) => ({ cents: line.unitCents }),
  line_total: (_order, line) => ({ cents: line.qty * line.unitCents }),
};

const COLUMNS = {
  ...pick(ORDER_COLUMNS, ['number', 'created_at', 'trading_account_no', 'reference', 'centre']),
  ...LINE_COLUMNS,
  // Without these, a line that was cancelled or never paid for would pass for a sale.
  ...pick(ORDER_COLUMNS, ['status', 'payment_status', 'test_payment']),
};

export async function* exportRows(store, dates) {
  yield [Object.keys(COLUMNS)];
  const writers = Object.values(COLUMNS);
  for await (const page of orderPages(store, dates)) {
    const orders = new Map(page.map((order) => [order.id, order]));
    const lines = await linesOf(store, [...orders.keys()]);
    yield lines.map((line) => writers.map((cellOf) => cellOf(orders.get(line.orderId), line)));
  }
}
