// Whole cents and integer arithmetic only: 1290 * 1.15 is 1483.4999… in floating point.
import { groupThousands } from './text.js';

export const GST_PERCENT = 15;
export const COURIER_FREIGHT_CENTS = 1200;
export const FREE_FREIGHT_FROM_CENTS = 20000;

/** GST on an amount, rounded half up. */
export function gstOn(cents) {
  const hundredths = cents * GST_PERCENT + 50;
  return (hundredths - (hundredths % 100)) / 100;
}

export const withGst = (cents) => cents + gstOn(cents);

export function freightFor(deliveryType, subtotalCents) {
  return deliveryType === 'courier' && subtotalCents < FREE_FREIGHT_FROM_CENTS ? COURIER_FREIGHT_CENTS : 0;
}

/** What is paid for lines of `{ qty, unitCents }`. GST is worked out once, on the whole order. */
export function orderTotals(lines, deliveryType, mostFreightCents = Infinity) {
  const subtotalCents = lines.reduce((sum, line) => sum + line.qty * line.unitCents, 0);
  const freightCents = Math.min(freightFor(deliveryType, subtotalCents), mostFreightCents);
  const gstCents = gstOn(subtotalCents + freightCents);
  return { subtotalCents, freightCents, gstCents, totalCents: subtotalCents + freightCents + gstCents };
}

/** An order's totals once only `lines` are being supplied. Its freight never rises. */
export const suppliedTotals = (order, lines) => orderTotals(lines, order.deliveryType, order.freightCents);

/** 129900 becomes "$1,299.00". */
export function formatMoney(cents) {
  const size = Math.abs(cents);
  const dollars = groupThousands(Math.floor(size / 100));
  return `${cents < 0 ? '-' : ''}$${dollars}.${String(size % 100).padStart(2, '0')}`;
}

/** A GST-exclusive price as buyers see it. */
export const formatPrice = (priceCents) => formatMoney(withGst(priceCents));
