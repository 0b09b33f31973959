import { DateTime } from 'luxon';
import { OPEN_PERIOD_DAYS } from '#rules/hours';
import { NZ_ZONE } from '#rules/nzTime';
import { holidaysAt } from './holidays.js';

const dayOf = (now) => DateTime.fromMillis(now, { zone: NZ_ZONE }).startOf('day');

/** A centre's holidays in the years of these days. */
const holidaysAround = (centre, days) =>
  new Map([...new Set(days.map(({ year }) => year))].flatMap((year) => [...holidaysAt(centre, year)]));

/** A centre's hours for the day of the week that an ISO date falls on. */
export const usualHours = (centre, date) =>
  ({ 0: centre.sunday, 6: centre.saturday })[new Date(date).getUTCDay()] ?? centre.weekdays;

function hoursOn(centre, date, holidays) {
  const shut = centre.closedDates.includes(date) || (holidays.has(date) && !centre.openDates.includes(date));
  return shut ? 'closed' : usualHours(centre, date);
}

/** Gives a function from a centre to its open periods for 14 days, from the start of the NZ day of `now`. */
export function openPeriodsFrom(now) {
  const today = dayOf(now);
  const days = Array.from({ length: OPEN_PERIOD_DAYS }, (_, ahead) => today.plus({ days: ahead }));

  return (centre) => {
    const holidays = holidaysAround(centre, days);
    return days.flatMap((day) => {
      const hours = hoursOn(centre, day.toISODate(), holidays);
      if (hours === 'closed') return [];
      const [opensAt, closesAt] = hours.split('-').map((time) => {
        const [hour, minute] = time.split(':').map(Number);
        return day.set({ hour, minute }).toUTC().toISO();
      });
      return [{ opensAt, closesAt }];
    });
  };
}

/** The holidays of the next twelve months at a centre, as `{ date, name, hours }`. */
export function holidaysAhead(centre, now) {
  const today = dayOf(now);
  const ends = [today, today.plus({ years: 1 })];
  const holidays = holidaysAround(centre, ends);
  const [from, until] = ends.map((day) => day.toISODate());
  return [...holidays]
    .filter(([date]) => date >= from && date < until)
    .map(([date, name]) => ({ date, name, hours: hoursOn(centre, date, holidays) }));
}
