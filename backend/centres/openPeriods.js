import Holidays from 'date-holidays';
import { DateTime } from 'luxon';
import { OPEN_PERIOD_DAYS } from '#rules/hours';
import { NZ_ZONE } from '#rules/nzTime';

const holidaysByYear = new Map();

/** National public holidays, with the Mondays that stand in for those on a weekend. */
function holidaysIn(year) {
  if (!holidaysByYear.has(year)) {
    const holidays = new Holidays('NZ', { types: ['public'] }).getHolidays(year);
    holidaysByYear.set(year, new Set(holidays.map(({ date }) => date.slice(0, 10))));
  }
  return holidaysByYear.get(year);
}

/** Gives a function from a centre's row to its open periods for 14 days, from the start of the NZ day of `now`. */
export function openPeriodsFrom(now) {
  const today = DateTime.fromMillis(now, { zone: NZ_ZONE }).startOf('day');
  const days = Array.from({ length: OPEN_PERIOD_DAYS }, (_, ahead) => today.plus({ days: ahead })).filter(
    (day) => !holidaysIn(day.year).has(day.toISODate()),
  );

  return (centre) => {
    const closedDates = JSON.parse(centre.closedDates);
    return days.flatMap((day) => {
      const hours = [centre.saturday, centre.sunday][day.weekday - 6] ?? centre.weekdays;
      if (hours === 'closed' || closedDates.includes(day.toISODate())) return [];
      const [opensAt, closesAt] = hours.split('-').map((time) => {
        const [hour, minute] = time.split(':').map(Number);
        return day.set({ hour, minute }).toUTC().toISO();
      });
      return [{ opensAt, closesAt }];
    });
  };
}
