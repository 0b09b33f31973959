import { cartCoverageText, shortfallText } from '#rules/centres';
import { formatDistance } from '#rules/distance';
import { openingStatus } from '#rules/hours';
import { stockBadge } from '#rules/stock';
import { groupThousands } from '#rules/text';

export const distanceText = (centre, here) =>
  centre.km === null ? null : formatDistance(centre.km, here.approximate);

/** "Hornby, 6.4 km", with the island when it is across Cook Strait. */
const placeText = (centre, here) =>
  [centre.name, distanceText(centre, here), centre.otherIsland && `${centre.island} Island`]
    .filter(Boolean)
    .join(', ');

/** What one product's list looks for, to follow "Nearest with". */
export const wantedText = ([{ qty }]) => (qty > 1 ? groupThousands(qty) : 'stock');

/** A recommendation as `{ heading, place, opening }`. */
export function describeOffer({ centre, why }, { wanted, filtered, here, now, asOf }) {
  const heading = {
    only: `${filtered ? 'The only one of these' : 'The one centre'} with ${wanted}`,
    nearest: `Nearest with ${wanted}`,
    today: 'Nearest open today',
    sooner: 'Opens sooner',
  }[why];
  return { heading, place: placeText(centre, here), opening: openingStatus(centre.openPeriods, now, asOf) };
}

/** What a centre holds of one product: `{ qty, count, shortfall, spoken }`. */
export function productStock({ found: [need] }) {
  const qty = need.available;
  const count = qty === undefined ? null : `${groupThousands(qty)} available`;
  const shortfall = qty > 0 && qty < need.qty ? shortfallText(qty, need.qty) : null;
  return { qty, count, shortfall, spoken: [stockBadge(qty).label, shortfall ?? count] };
}

/** What a centre holds of a cart: `{ text, tone, icon, spoken }`. */
export function cartStock(cover) {
  const text = cartCoverageText(cover);
  if (cover.complete) return { text, tone: 'good', icon: 'checkmark-circle', spoken: [text] };
  const known = cover.short.length > 0;
  return { text, tone: known ? 'caution' : 'muted', icon: known ? 'warning' : 'help-circle', spoken: [text] };
}
