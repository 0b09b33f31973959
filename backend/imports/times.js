import { DateTime } from 'luxon';
import { NZ_ZONE } from '#rules/nzTime';
import { DAY, MINUTE } from '../core/time.js';
import { BadValue, day, quoted, timeOfDay } from './cells.js';

const OLDEST_COUNT_DAYS = 31;

// Swedish writes times in the ISO order, and this is many times quicker than Luxon over a long export.
const STAMP = new Intl.DateTimeFormat('sv-SE', {
  timeZone: NZ_ZONE,
  dateStyle: 'short',
  timeStyle: 'medium',
});

/** "2027-02-01 06:00:00" in New Zealand, which a spreadsheet reads as a time. */
export const nzStamp = (time) => (time === null ? null : STAMP.format(time));

export const nzDay = (time) => nzStamp(time).slice(0, 10);

function asIso(text, now) {
  if (/^\d{4}-\d\d-\d\dT/.test(text)) return text;
  const [, date, clock] = /^(?:(.*[^,\s]),?\s+)??(\d\d?(?:[:.]\d\d){0,2}\s*(?:[ap]m)?)$/i.exec(text) ?? [];
  const time = clock && timeOfDay(clock);
  return time ? `${date ? day(date) : nzDay(now)}T${time}` : '';
}

/** When stock was counted: "6:00" today, "1/2/2027 6:00am" or ISO 8601. NZ time unless it has an offset. */
export function countTime(text, now) {
  const time = DateTime.fromISO(asIso(text.trim().slice(0, 100), now), { zone: NZ_ZONE }).toMillis();
  if (Number.isNaN(time)) {
    throw new BadValue(`${quoted(text)} is not a count time. Write it like 6:00, or 1/2/2027 6:00.`);
  }
  // The other system's clock may be a little ahead.
  if (time > now + 5 * MINUTE) throw new BadValue(`The count time ${nzStamp(time)} (NZ) has not come yet.`);
  if (time < now - OLDEST_COUNT_DAYS * DAY) {
    throw new BadValue(`The count time ${nzStamp(time)} (NZ) is over ${OLDEST_COUNT_DAYS} days ago.`);
  }
  return Math.min(time, now);
}
