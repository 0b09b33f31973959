import { nzDayNumber } from '#rules/nzTime';
import { openJson } from '../core/http/json.js';
import { showTime } from '../core/time.js';
import { stockEverywhere } from '../stock/levels.js';
import { WAREHOUSE } from '../stock/locations.js';
import { currentCentres } from './centres.js';
import { openPeriodsFrom } from './openPeriods.js';

const showCentre = (centre, openPeriods) => ({
  id: String(centre.id),
  code: centre.code,
  name: centre.name,
  region: centre.region,
  island: centre.island,
  lat: centre.lat,
  lng: centre.lng,
  address: centre.address,
  phone: centre.phone,
  hours: `Mon-Fri ${centre.weekdays}, Sat ${centre.saturday}, Sun ${centre.sunday}`,
  weekdays: centre.weekdays,
  saturday: centre.saturday,
  sunday: centre.sunday,
  openPeriods,
});

const openings = new WeakMap();

/**
 * Each centre as JSON, up to the value of its `stock`, and the reply's ending. That is nearly all of the reply,
 * and it changes only at midnight or when a centre is edited, so it is written out once.
 */
function jsonOpenings(centres, now) {
  const day = nzDayNumber(now);
  if (openings.get(centres)?.day !== day) {
    const periodsOf = openPeriodsFrom(now);
    const trading = [...centres.values()].filter((centre) => centre.active);
    const parts = trading.map((centre, at) => {
      const opening = openJson(showCentre(centre, periodsOf(centre)));
      return { id: centre.id, bytes: Buffer.from(`${at ? ',' : ''}${opening}"stock":`) };
    });
    const closedForGood = [...centres.values()]
      .filter((centre) => !centre.active)
      .map(({ id, name }) => ({ id: String(id), name }));
    const ending = Buffer.from(`],"closedForGood":${JSON.stringify(closedForGood)}}`);
    openings.set(centres, { day, parts, ending });
  }
  return openings.get(centres);
}

/** The JSON of `GET /centres`: every trading centre, with its live stock of these variants, zeros included. */
export async function centreStockJson(store, variantIds) {
  const now = store.clock.now();
  const { parts, ending } = jsonOpenings(await currentCentres(store), now);

  const levels = new Map(variantIds.map((variantId) => [variantId, new Map()]));
  for (const [variantId, locationId, qty] of await stockEverywhere(store, variantIds)) {
    levels.get(variantId).set(locationId, qty);
  }
  const stockAt = (id) =>
    `{${variantIds.map((variantId) => `"${variantId}":${levels.get(variantId).get(id) ?? 0}`).join()}}`;

  const chunks = [Buffer.from(`{"asOf":"${showTime(now)}","warehouse":${stockAt(WAREHOUSE)},"items":[`)];
  for (const { id, bytes } of parts) chunks.push(bytes, Buffer.from(`${stockAt(id)}}`));
  chunks.push(ending);
  return Buffer.concat(chunks);
}
