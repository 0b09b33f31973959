// Reads a centre's `openPeriods`, which the server works out for 14 days starting on the day of `asOf`.
import { formatDay, formatTime, formatWeekday, nzDayNumber } from './nzTime.js';

export const OPEN_PERIOD_DAYS = 14;

const isCovered = (day, asOf) => day - nzDayNumber(asOf) < OPEN_PERIOD_DAYS;

const nextPeriod = (openPeriods, now) => openPeriods.find((period) => Date.parse(period.closesAt) > now);

/** How many midnights pass before a centre can be visited: 0 if it is open, or opens later today. */
export function daysUntilOpen(openPeriods, now) {
  const next = nextPeriod(openPeriods, now);
  return next ? nzDayNumber(next.opensAt) - nzDayNumber(now) : Infinity;
}

/** `{ open, label }` at `now` (ms): "Open until 5:00pm" or "Opens Mon 7:30am". */
export function openingStatus(openPeriods, now, asOf) {
  const today = nzDayNumber(now);
  const next = nextPeriod(openPeriods, now);
  if (!next) return { open: false, label: isCovered(today, asOf) ? 'Closed' : 'Hours unknown' };
  if (Date.parse(next.opensAt) <= now)
    return { open: true, label: `Open until ${formatTime(next.closesAt)}` };
  const day = nzDayNumber(next.opensAt);
  // A bare weekday a week or more away would read as the coming one.
  const when = day - today < 7 ? formatWeekday(next.opensAt) : formatDay(day);
  return { open: false, label: `Opens ${day === today ? 'today' : when} ${formatTime(next.opensAt)}` };
}

/** Today and the next six days as `{ day, hours }`, holidays and closed dates included. */
export function weekAhead(openPeriods, now, asOf) {
  return Array.from({ length: 7 }, (_, ahead) => {
    const day = nzDayNumber(now) + ahead;
    const hours = openPeriods
      .filter((period) => nzDayNumber(period.opensAt) === day)
      .map((period) => `${formatTime(period.opensAt)} to ${formatTime(period.closesAt)}`)
      .join(', ');
    return {
      day: ahead === 0 ? 'Today' : formatDay(day),
      hours: hours || (isCovered(day, asOf) ? 'Closed' : 'Unknown'),
    };
  });
}
