import Holidays from 'date-holidays';
import { squash } from '#rules/text';

// Anniversary days follow the old provinces, so several of today's regions share one. `place` is the
// province in date-holidays. A `district` is a part of the region that keeps another day than the rest.
const PROVINCES = [
  {
    name: 'Auckland',
    place: 'NZ.AUK',
    also: ['Northland', 'Waikato', 'Bay of Plenty', 'Coromandel', 'Gisborne', 'Tairāwhiti'],
  },
  { name: 'Taranaki', place: 'NZ.TKI' },
  { name: 'Hawke’s Bay', place: 'NZ.HKB' },
  { name: 'Wellington', place: 'NZ.WGN', also: ['Manawatū', 'Whanganui', 'Wanganui', 'Wairarapa', 'Kāpiti'] },
  { name: 'Nelson', place: 'NZ.NSN', also: ['Tasman'] },
  { name: 'Marlborough', place: 'NZ.MBH' },
  {
    name: 'Westland',
    place: 'NZ.WTC',
    also: ['West Coast', 'Buller'],
    district: { name: 'Nelson', place: 'NZ.WTC.BULLER', holds: ({ lat }) => lat > -42.2 },
  },
  {
    name: 'Canterbury',
    place: 'NZ.CAN',
    // South of the Rangitata River.
    district: {
      name: 'South Canterbury',
      place: 'NZ.CAN.TIMARU',
      holds: ({ lat, lng }) => lat < -43.95 && lng < 171.5,
    },
  },
  { name: 'Otago', place: 'NZ.OTA' },
  { name: 'Southland', place: 'NZ.STL' },
  { name: 'Chatham Islands', place: 'NZ.CIT' },
];

/** Whose anniversary day a centre keeps. Undefined when its region names no province, or more than one. */
function provinceOf(centre) {
  const region = squash(centre.region);
  const [province, another] = PROVINCES.filter(({ name, also = [] }) =>
    [name, ...also].some((known) => region.includes(squash(known))),
  );
  if (another) return undefined;
  return province?.district?.holds(centre) ? province.district : province;
}

export const hasAnniversary = (centre) => Boolean(provinceOf(centre));

const calendars = new Map();

function calendarOf(place, year) {
  const key = `${place} ${year}`;
  if (!calendars.has(key)) {
    // Easter Sunday is not a public holiday, but the law shuts most shops.
    const days = new Holidays(...place.split('.'))
      .getHolidays(year)
      .filter(({ type, rule }) => type === 'public' || rule === 'easter');
    calendars.set(key, new Map(days.map(({ date, name }) => [date.slice(0, 10), name])));
  }
  return calendars.get(key);
}

/** A year's holidays at a centre, as names by ISO date, with the weekdays that stand in for those on a weekend. */
export function holidaysAt(centre, year) {
  const national = calendarOf('NZ', year);
  const province = provinceOf(centre);
  if (!province) return national;
  const dates = [...calendarOf(province.place, year).keys()];
  return new Map(dates.map((date) => [date, national.get(date) ?? `${province.name} Anniversary Day`]));
}
