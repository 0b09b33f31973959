import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { dollars } from '../values/index.js';
import { KINDS } from './importer.js';
import * as orderLines from './kinds/orderLines.js';
import * as orders from './kinds/orders.js';
import { guardText } from './sheets/formulaGuard.js';

// A kind's `exportRows` yields pages of rows. A cell is text, a number or `{ cents }`.
const FORMAT = {
  record_delimiter: 'windows',
  // Where Excel splits on semicolons or tabs, what follows one would otherwise start a cell of its own.
  quoted_match: /[;\t\r\n]/,
  cast: { string: guardText, object: ({ cents }) => dollars(cents) },
};

export const csvText = (rows, options) => stringify(rows, { ...FORMAT, ...options });

export const datesFault = ({ from, to }) =>
  from && to && from > to ? `${to} is before ${from}. Dates are read day first.` : null;

/** A kind as CSV text, piece by piece. Orders can be limited to those placed `from` and `to` NZ dates. */
export async function* exportCsv(store, kind, dates = {}) {
  // Without a byte-order mark, Excel opens UTF-8 as Windows-1252 and garbles every macron.
  let bom = true;
  for await (const rows of { ...KINDS, orders, 'order-lines': orderLines }[kind].exportRows(store, dates)) {
    yield csvText(rows, { bom });
    bom = false;
    await nextTurn();
  }
}
