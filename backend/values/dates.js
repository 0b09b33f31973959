import { DateTime } from 'luxon';
import { BadValue, quoted } from './badValue.js';
import { shortLine } from './text.js';

const DATE_FORMATS = [
  'yyyy M d',
  'd M yyyy',
  'd M yy',
  'd MMM yyyy',
  'd MMM yy',
  'd MMMM yyyy',
  'MMM d yyyy',
  'MMMM d yyyy',
];

/** A calendar day, as 2027-02-01. Written as numbers, it is day first unless it starts with the year. */
export function day(cell) {
  if (cell instanceof Date && !Number.isNaN(cell.getTime())) return cell.toISOString().slice(0, 10);
  const words = String(cell)
    .replace(/[ T]0?0:00(:00)?$/, '')
    .replace(/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun)[a-z]*,? /i, '')
    .replace(/\bSept\b/i, 'Sep')
    .replace(/[-/., ]+/g, ' ');
  for (const format of DATE_FORMATS) {
    const date = DateTime.fromFormat(words, format, { zone: 'utc', locale: 'en-US' });
    if (date.isValid && date.year >= 2000) return date.toISODate();
  }
  throw new BadValue(`${quoted(cell)} is not a date. Write the day first, like 1/2/2027, or 2027-02-01.`);
}

/** "7:30", "7.30am" or "5pm" on the 24-hour clock, or null. A bare "5" could be either, so it is null too. */
export function timeOfDay(text) {
  const [, hour, minute, second = '', half] =
    /^(\d\d?)(?:[:.]([0-5]\d)(:[0-5]\d)?)?\s*([ap]m)?$/i.exec(text) ?? [];
  if (!(minute || half) || (half && hour > 12)) return null;
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  const time = `${String(hours).padStart(2, '0')}:${minute ?? '00'}${second}`;
  return time <= '24:00' ? time : null;
}

/** A day's opening hours, as "07:30-17:00" or "closed". */
export function hours(cell) {
  if (/^closed$/i.test(cell)) return 'closed';
  const times = shortLine(cell).split(/ ?(?:[-–—]|to) ?/i);
  const [opens, closes] = times.length === 2 ? times.map((time) => timeOfDay(time)?.slice(0, 5)) : [];
  if (!opens || !closes) throw new BadValue(`${quoted(cell)} should be like 07:30-17:00, or closed.`);
  if (opens >= closes) throw new BadValue(`${quoted(cell)} closes before it opens. Use the 24-hour clock.`);
  return `${opens}-${closes}`;
}
