import { squash } from './text.js';

// `knownAs` is how a courier's name may begin once squashed. A tracking number goes on the end of `page`.
const COURIERS = [
  {
    name: 'NZ Post',
    knownAs: ['nzpost', 'newzealandpost', 'courierpost'],
    page: 'https://www.nzpost.co.nz/tools/tracking?trackid=',
  },
  {
    name: 'NZ Couriers',
    knownAs: ['nzcourier', 'newzealandcourier'],
    page: 'https://nzcouriers.co.nz/track?query=',
  },
  { name: 'Post Haste', knownAs: ['posthaste'], page: 'https://posthaste.co.nz/track?query=' },
  { name: 'Aramex', knownAs: ['aramex', 'fastway'], page: 'https://www.aramex.co.nz/tools/track?l=' },
  {
    name: 'Mainfreight',
    knownAs: ['mainfreight'],
    page: 'https://www.mainfreight.com/en-nz/tracking?trackingnumber=',
  },
  {
    name: 'DHL',
    knownAs: ['dhl'],
    page: 'https://www.dhl.com/nz-en/home/tracking.html?submit=1&tracking-id=',
  },
];

export const LINKED_CARRIERS = COURIERS.map(({ name }) => name);

/** An order's `tracking`, from what staff gave on dispatch. Any other carrier is named without a link. */
export function trackingOf(carrier = null, number = null) {
  if (!carrier && !number) return null;
  const key = squash(carrier ?? '');
  const courier = COURIERS.find(({ knownAs }) => knownAs.some((name) => key.startsWith(name)));
  const url = courier && number ? courier.page + encodeURIComponent(number.replace(/\s/g, '')) : null;
  return { carrier, number, url };
}
