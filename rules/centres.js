// The trade centre list: its order, what each centre can supply, and which one to suggest.
// A `need` is `{ variantId, title, qty, levels }`, where `levels` is one variant's stock, or undefined if never read.
import { distanceKm } from './distance.js';
import { qtyFor } from './stock.js';
import { compareText, counted, groupThousands, squash } from './text.js';

/** Centres by distance from `position`, or alphabetically without one, each with `km` and `otherIsland`. */
export function orderCentres(centres, position) {
  const ordered = centres
    .map((centre) => ({ ...centre, km: position ? distanceKm(position, centre) : null }))
    .sort((a, b) => a.km - b.km || compareText(a.name, b.name));
  const island = position ? ordered[0]?.island : null;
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

/** The first centre that has everything, across Cook Strait only when none on the buyer's island has. */
export function suggestCentre(centres) {
  const able = centres.filter((centre) => centre.cover.complete);
  return able.find((centre) => !centre.otherIsland) ?? able[0];
}

export function matchesPlace(centre, typed) {
  const place = `${squash(centre.name)} ${squash(centre.region)}`;
  return typed.split(/\s+/).every((word) => place.includes(squash(word)));
}

/** "Only 4 of the 12 you need" */
export const shortfallText = (available, wanted) =>
  `Only ${groupThousands(available)} of the ${groupThousands(wanted)} you need`;

const NAMED_SHORTFALLS = 2;

/** "Has all 6 items" or "5 of 6: short 2 × Rigger Glove L" */
export function cartCoverageText({ found, short, unknown, complete }) {
  if (complete) return found.length === 1 ? 'Has your item' : `Has all ${found.length} items`;
  if (unknown === found.length) return 'Stock unknown';
  const named = short
    .slice(0, NAMED_SHORTFALLS)
    .map((need) => `${need.qty - need.available} × ${need.title}`);
  const more = short.length > named.length ? ` and ${short.length - named.length} more` : '';
  const gaps = [
    short.length && `short ${named.join(', ')}${more}`,
    unknown && `${counted(unknown, 'item')} unknown`,
  ];
  return `${found.length - short.length - unknown} of ${found.length}: ${gaps.filter(Boolean).join('; ')}`;
}

export const closedForGoodText = ({ name }) =>
  `${name} has closed for good. Choose another trade centre, or courier.`;
