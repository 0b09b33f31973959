import { appendFileSync } from 'node:fs';
import { csvText } from '../files/exporter.js';
import { COLUMNS as ORDER_COLUMNS } from '../files/kinds/orders.js';

const COLUMNS = {
  since_backup: (order) => order.since,
  ...ORDER_COLUMNS,
  card_charges: (order) => order.charges.map(({ reference, state }) => `${state}: ${reference}`).join(', '),
  sku: (_order, line) => line.sku,
  name: (_order, line) => line.name,
  options: (_order, line) => Object.values(JSON.parse(line.options)).join(', '),
  qty: (_order, line) => line.qty,
  unit_price: (_order, line) => ({ cents: line.unitCents }),
};

/** Writes orders to a new CSV file, a row for each line, and gives how many orders there were. */
export function writeOrders(file, orders) {
  const append = (rows, options) => appendFileSync(file, csvText(rows, options), { mode: 0o600 });
  append([Object.keys(COLUMNS)], { bom: true });
  let count = 0;
  for (const order of orders) {
    append(order.lines.map((line) => Object.values(COLUMNS).map((cellOf) => cellOf(order, line))));
    count += 1;
  }
  return count;
}
