import { HOLDING_STATUSES } from '#rules/orderStatus';
import { counted } from '#rules/text';
import { hasAnniversary } from './holidays.js';
import { usualHours } from './openPeriods.js';

const NAMED_ORDERS = 10;

async function strandedOrders(store, centre) {
  const orders = await store.db
    .selectFrom('orders')
    .select('number')
    .where('status', 'in', HOLDING_STATUSES)
    .where('locationId', '=', centre.id)
    .orderBy('id')
    .execute();
  if (orders.length === 0) return [];
  const named = orders.slice(0, NAMED_ORDERS).map(({ number }) => number);
  const numbers = [...named, ...(orders.length > NAMED_ORDERS ? ['…'] : [])].join(', ');
  const message = `${centre.name} is hidden, but has ${counted(orders.length, 'open order')} (${numbers}). Phone each buyer, then hand the order over or cancel it.`;
  return [{ column: 'active', message }];
}

/** What staff must still see to at a centre, as `{ column, message }`. A centre not yet saved has no `id`. */
export async function cautionsFor(store, centre) {
  if (!centre.active) return centre.id ? strandedOrders(store, centre) : [];
  const cautions = centre.openDates
    .filter((date) => usualHours(centre, date) === 'closed')
    .map((date) => ({
      column: 'open_dates',
      message: `${centre.name} stays closed on ${date}, as it has no hours for that day of the week.`,
    }));
  if (!hasAnniversary(centre)) {
    const message = `"${centre.region}" does not say which anniversary day ${centre.name} keeps. Name one region, like Waikato, or enter the day as a closed date.`;
    cautions.push({ column: 'region', message });
  }
  return cautions;
}
