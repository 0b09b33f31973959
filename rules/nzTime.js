// New Zealand wall-clock time, whatever the device's own zone. Only Intl's plain numeric format is used,
// because Hermes' Intl is thin and its wording differs between phones.
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const NZ_ZONE = 'Pacific/Auckland';

let hourFormat;
const offsets = new Map();

/** Daylight saving changes on the hour, so one look-up serves a whole hour. */
function offsetAt(ms) {
  const hours = Math.floor(ms / HOUR);
  if (!offsets.has(hours)) {
    hourFormat ??= new Intl.DateTimeFormat('en-GB', { timeZone: NZ_ZONE, hour: 'numeric', hour12: false });
    if (offsets.size > 1000) offsets.clear();
    offsets.set(hours, ((parseInt(hourFormat.format(ms), 10) - (hours % 24) + 24) % 24) * HOUR);
  }
  return offsets.get(hours);
}

/** A Date whose UTC fields read as the clock on a wall in NZ. */
function wallClock(time) {
  const ms = new Date(time).getTime();
  return new Date(ms + offsetAt(ms));
}

/** NZ calendar days since 1970. The difference of two is the number of midnights between them. */
export const nzDayNumber = (time) => Math.floor(wallClock(time).getTime() / DAY);

/** "2027-02-01 06:00:00", which a spreadsheet reads as a time. */
export const nzStamp = (time) =>
  time === null ? null : wallClock(time).toISOString().slice(0, 19).replace('T', ' ');

/** "2027-02-01" */
export const nzDay = (time) => nzStamp(time).slice(0, 10);

/** "Mon 1 Feb", for a day number. */
export function formatDay(dayNumber) {
  const day = new Date(dayNumber * DAY);
  return `${WEEKDAYS[day.getUTCDay()]} ${day.getUTCDate()} ${MONTHS[day.getUTCMonth()]}`;
}

export const formatWeekday = (time) => WEEKDAYS[wallClock(time).getUTCDay()];

/** "5:00pm" */
export function formatTime(time) {
  const clock = wallClock(time);
  const minutes = String(clock.getUTCMinutes()).padStart(2, '0');
  return `${clock.getUTCHours() % 12 || 12}:${minutes}${clock.getUTCHours() < 12 ? 'am' : 'pm'}`;
}

/** "1 Feb 2027" */
export function formatDate(time) {
  const clock = wallClock(time);
  return `${clock.getUTCDate()} ${MONTHS[clock.getUTCMonth()]} ${clock.getUTCFullYear()}`;
}

export const formatDateTime = (time) => `${formatDate(time)}, ${formatTime(time)}`;

/** "just now", "5 min ago", "3 hours ago", "2 days ago" */
export function formatAge(ms) {
  if (ms < MINUTE) return 'just now';
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min ago`;
  const [count, unit] = ms < DAY ? [Math.floor(ms / HOUR), 'hour'] : [Math.floor(ms / DAY), 'day'];
  return `${count} ${unit}${count === 1 ? '' : 's'} ago`;
}
