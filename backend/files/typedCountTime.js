import { DateTime } from 'luxon';
import { NZ_ZONE, nzDay, nzStamp } from '#rules/nzTime';
import { CLOCK_DRIFT_MS } from '../stock/countTimes.js';
import { BadValue, day, quoted, timeOfDay } from '../values/index.js';

function asIso(text, now) {
  if (/^\d{4}-\d\d-\d\dT/.test(text)) return text;
  const [, date, clock] = /^(?:(.*[^,\s]),?\s+)??(\d\d?(?:[:.]\d\d){0,2}\s*(?:[ap]m)?)$/i.exec(text) ?? [];
  const time = clock && timeOfDay(clock);
  return time ? `${date ? day(date) : nzDay(now)}T${time}` : '';
}

/** When stock was counted: "now", "6:00" today, "1/2/2027 6am" or ISO 8601. NZ time unless it has an offset. */
export function countTime(text, now) {
  if (/^now$/i.test(text.trim())) return now;
  const time = DateTime.fromISO(asIso(text.trim().slice(0, 100), now), { zone: NZ_ZONE }).toMillis();
  if (Number.isNaN(time)) {
    throw new BadValue(`${quoted(text)} is not a count time. Write it like 6:00, 1/2/2027 6:00, or now.`);
  }
  if (time > now + CLOCK_DRIFT_MS)
    throw new BadValue(`The count time ${nzStamp(time)} (NZ) has not come yet.`);
  return Math.min(time, now);
}
