// Ordering what a centre or the warehouse has now, and getting the rest another way.
import { coverage, orderCentres, pickupAt, recommendCentres, withCoverage } from './centres.js';
import { daysUntilOpen } from './hours.js';
import { groupThousands } from './text.js';

const COURIER = { deliveryType: 'courier', centreId: null };

/** For each line with a `problem`, the most that can be ordered now, by variant. */
export const capsFor = (lines) =>
  Object.fromEntries(
    lines
      .filter((line) => line.problem)
      .map(({ variantId, problem, available }) => [variantId, problem === 'short' ? available : 0]),
  );

/** Lines as the part to order `now`, within the caps, and the `rest`. A line may be in both. */
export function splitLines(lines, caps) {
  const qtyNow = ({ variantId, qty }) => Math.min(qty, caps[variantId] ?? qty);
  const taking = (qtyOf) => lines.map((line) => ({ ...line, qty: qtyOf(line) })).filter(({ qty }) => qty > 0);
  return { now: taking(qtyNow), rest: taking((line) => line.qty - qtyNow(line)) };
}

/** "Order the 5 that Hornby has", or null when the place has all of the lines or none. */
export function partOfferText(lines, place) {
  const { now, rest } = splitLines(lines, capsFor(lines));
  if (now.length === 0 || rest.length === 0) return null;
  const whole = lines.length - rest.length;
  const partly = now.length - whole;
  if (whole > 0) return `Order the ${whole} that ${place} has${partly ? `, and part of ${partly} more` : ''}`;
  return partly === 1
    ? `Order the ${groupThousands(now[0].qty)} that ${place} has`
    : `Order what ${place} has`;
}

/**
 * The ways to get all of the `needs`, best first, as `{ fulfilment, centre? }`. A centre within reach of `origin`
 * that is open today beats the courier. One out of reach is offered only when the courier cannot help.
 */
export function waysToGet(needs, centres, origin, now) {
  const courier = coverage(needs, COURIER).complete ? [{ fulfilment: COURIER }] : [];
  const offers = recommendCentres(withCoverage(orderCentres(centres, origin), needs), now);
  const { centre, main } = offers.find((offer) => offer.main) ?? offers[0] ?? {};
  if (!centre || (!main && courier.length > 0)) return courier;
  const pickup = { fulfilment: pickupAt(centre), centre };
  return daysUntilOpen(centre.openPeriods, now) === 0 ? [pickup, ...courier] : [...courier, pickup];
}
