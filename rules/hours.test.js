import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { openingStatus, weekAhead } from './hours.js';
import { formatAge, formatDateTime, NZ_ZONE } from './nzTime.js';

const nz = (local) => DateTime.fromISO(local, { zone: NZ_ZONE }).toMillis();
const period = (day) => ({
  opensAt: new Date(nz(`${day}T07:30`)).toISOString(),
  closesAt: new Date(nz(`${day}T17:00`)).toISOString(),
});
// Daylight saving ends on the Sunday between the first two.
const PERIODS = ['2027-04-02', '2027-04-05', '2027-04-13'].map(period);
const AS_OF = nz('2027-04-02T06:00');
const statusAt = (local) => openingStatus(PERIODS, nz(local), AS_OF);

test('open from the first minute until the last', () => {
  assert.deepEqual(statusAt('2027-04-02T07:29'), { open: false, label: 'Opens today 7:30am' });
  assert.deepEqual(statusAt('2027-04-02T07:30'), { open: true, label: 'Open until 5:00pm' });
  assert.deepEqual(statusAt('2027-04-02T17:00'), { open: false, label: 'Opens Mon 7:30am' });
});

test('an opening a week or more away gives its date', () => {
  assert.equal(statusAt('2027-04-05T18:00').label, 'Opens Tue 13 Apr 7:30am');
});

test('past the days that were read, hours are unknown and not closed', () => {
  assert.equal(statusAt('2027-04-15T09:00').label, 'Closed');
  assert.equal(statusAt('2027-04-16T09:00').label, 'Hours unknown');
  assert.deepEqual(weekAhead(PERIODS, nz('2027-04-13T09:00'), AS_OF).slice(0, 4), [
    { day: 'Today', hours: '7:30am to 5:00pm' },
    { day: 'Wed 14 Apr', hours: 'Closed' },
    { day: 'Thu 15 Apr', hours: 'Closed' },
    { day: 'Fri 16 Apr', hours: 'Unknown' },
  ]);
});

test('any moment is written as a time zone library writes it for Auckland', () => {
  const nearChange = fc
    .tuple(fc.constantFrom(nz('2027-04-04T01:00'), nz('2027-09-26T01:00')), fc.nat(4 * 3_600_000))
    .map(([a, b]) => a + b);
  fc.assert(
    fc.property(fc.oneof(nearChange, fc.integer({ min: nz('2020-01-01'), max: nz('2040-01-01') })), (ms) => {
      const local = DateTime.fromMillis(ms, { zone: NZ_ZONE, locale: 'en-US' });
      assert.equal(
        formatDateTime(ms),
        local.toFormat('d LLL yyyy, h:mm') + local.toFormat('a').toLowerCase(),
      );
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('ages read plainly', () => {
  assert.deepEqual([-5, 59_000, 300_000, 3_600_000, 2 * 86_400_000].map(formatAge), [
    'just now',
    'just now',
    '5 min ago',
    '1 hour ago',
    '2 days ago',
  ]);
});
