// The trade centre list: its order, what each centre can supply, and which to recommend.
// A `need` is `{ variantId, title, qty, levels }`, where `levels` is one variant's stock, or undefined if never read.
import { distanceKm } from './distance.js';
import { daysUntilOpen } from './hours.js';
import { qtyFor } from './stock.js';
import { compareText, counted, groupThousands, squash } from './text.js';

/** Further than this, a centre is a day's errand, and is never the main button. */
const WITHIN_REACH_KM = 100;

/** The South Island lies south of Farewell Spit and west of the middle of Cook Strait. */
const islandAt = ({ lat, lng }) => (lat < -40.3 && lng > 160 && lng < 174.5 ? 'South' : 'North');

/** Centres by distance from `position`, or alphabetically without one, each with `km` and `otherIsland`. */
export function orderCentres(centres, position) {
  const ordered = centres
    .map((centre) => ({ ...centre, km: position ? distanceKm(position, centre) : null }))
    .sort((a, b) => a.km - b.km || compareText(a.name, b.name));
  const island = position && islandAt(position);
  return ordered.map((centre) => ({ ...centre, otherIsland: Boolean(island) && centre.island !== island }));
}

/** What a fulfilment can supply: the needs it falls short of, and whether it is known to have everything. */
export function coverage(needs, fulfilment) {
  const found = needs.map(({ variantId, title, qty, levels }) => ({
    variantId,
    title,
    qty,
    available: qtyFor(levels, fulfilment),
  }));
  const short = found.filter((need) => need.available < need.qty);
  const unknown = found.filter((need) => need.available === undefined).length;
  return { found, short, unknown, complete: needs.length > 0 && short.length === 0 && unknown === 0 };
}

export const pickupAt = (centre) => ({ deliveryType: 'pickup', centreId: centre.id });

/** Ordered centres, each with its `cover` of the needs. */
export const withCoverage = (centres, needs) =>
  centres.map((centre) => ({ ...centre, cover: coverage(needs, pickupAt(centre)) }));

/** The first of some ordered centres, across Cook Strait only when none is on the buyer's island. */
const nearestOf = (centres) => centres.find((centre) => !centre.otherIsland) ?? centres[0];

const withinReach = ({ km, otherIsland }) => km !== null && km <= WITHIN_REACH_KM && !otherIsland;

/** Somewhere to go sooner than `nearest`: the nearest that is open today, or else the first within reach to open. */
function soonerThan(nearest, able, now) {
  const wait = (centre) => daysUntilOpen(centre.openPeriods, now);
  if (wait(nearest) === 0) return [];
  const today = nearestOf(able.filter((centre) => wait(centre) === 0));
  if (today) return [{ centre: today, why: 'today' }];
  const first = able
    .filter(withinReach)
    .reduce((best, next) => (wait(next) < wait(best) ? next : best), nearest);
  return first === nearest ? [] : [{ centre: first, why: 'sooner' }];
}

/**
 * Up to two `{ centre, why, main }` among ordered centres: the 'nearest' with everything, and if that will not
 * open again today, one that is open 'today' or 'sooner'. The `main` one is the first within reach to open.
 * Without a position the first of several is only first in the alphabet, so just an 'only' one is named.
 */
export function recommendCentres(centres, now) {
  const able = centres.filter((centre) => centre.cover.complete);
  const nearest = nearestOf(able);
  if (!nearest) return [];
  if (nearest.km === null) return able.length === 1 ? [{ centre: nearest, why: 'only', main: false }] : [];
  const offers = [{ centre: nearest, why: 'nearest' }, ...soonerThan(nearest, able, now)];
  const main = offers.filter(({ centre }) => withinReach(centre)).at(-1);
  return offers.map((offer) => ({ ...offer, main: offer === main }));
}

export function matchesPlace(centre, typed) {
  const place = `${squash(centre.name)} ${squash(centre.region)}`;
  return typed.split(/\s+/).every((word) => place.includes(squash(word)));
}

/** "Only 4 of the 12 you need" */
export const shortfallText = (available, wanted) =>
  `Only ${groupThousands(available)} of the ${groupThousands(wanted)} you need`;

/** In characters. A second shortfall is named only when the row stays short. */
const ROOM_FOR_NAMES = 44;

/** "Has all 6 items" or "5 of 6: short 2 × Rigger Glove L" */
export function cartCoverageText({ found, short, unknown, complete }) {
  if (complete) return found.length === 1 ? 'Has your item' : `Has all ${found.length} items`;
  if (unknown === found.length) return 'Stock unknown';
  const firstTwo = short.slice(0, 2).map((need) => `${need.qty - need.available} × ${need.title}`);
  const named = firstTwo.join('').length > ROOM_FOR_NAMES ? firstTwo.slice(0, 1) : firstTwo;
  const more = short.length > named.length ? ` and ${short.length - named.length} more` : '';
  const gaps = [
    short.length && `short ${named.join(', ')}${more}`,
    unknown && `${counted(unknown, 'item')} unknown`,
  ];
  return `${found.length - short.length - unknown} of ${found.length}: ${gaps.filter(Boolean).join('; ')}`;
}

export const closedForGoodText = ({ name }) =>
  `${name} has closed for good. Choose another trade centre, or courier.`;
