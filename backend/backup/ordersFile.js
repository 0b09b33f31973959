import { appendFileSync } from 'node:fs';
import { compact, omit } from 'es-toolkit';
import { csvText } from '../files/exporter.js';
import { LINE_COLUMNS } from '../files/kinds/orderLines.js';
import { COLUMNS as ORDER_COLUMNS } from '../files/kinds/orders.js';

const COLUMNS = {
  since_backup: (order) => order.since,
  // Every charge and note follows, not only the one that an export gives.
  ...omit(ORDER_COLUMNS, ['card_reference', 'cancel_note']),
  card_charges: (order) => order.charges.map(({ reference, state }) => `${state}: ${reference}`).join(', '),
  notes: ({ events, shortSupplies, cancelDeclinedNote }) =>
    compact([cancelDeclinedNote, ...[...events, ...shortSupplies].map(({ note }) => note)]).join(' | '),
  ...LINE_COLUMNS,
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
