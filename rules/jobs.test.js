import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isBetween, jobKey, periodDates, totalByJob } from './jobs.js';

test('months turn at midnight in NZ', () => {
  const newYear = Date.parse('2028-01-01T00:00:00+13:00');
  assert.deepEqual(periodDates('thisMonth', newYear), { from: '2028-01-01', to: '2028-01-31' });
  assert.deepEqual(periodDates('lastMonth', newYear), { from: '2027-12-01', to: '2027-12-31' });
  assert.equal(periodDates('lastMonth', Date.parse('2028-03-31T00:00:00Z')).to, '2028-02-29');
  assert.ok(
    isBetween(newYear - 1, periodDates('lastMonth', newYear)) &&
      !isBetween(newYear, periodDates('lastMonth', newYear)),
  );
});

test('every order is in exactly one job', () => {
  const reference = fc.option(fc.constantFrom('Deck', 'DECK', 'Ōtaki', 'ōtaki', 'Job 1-2', 'Job 12'));
  const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
  fc.assert(
    fc.property(fc.array(fc.record({ reference, totalCents: fc.nat(1e7) })), (orders) => {
      const jobs = totalByJob(orders);
      assert.deepEqual(
        [sum(jobs, 'orders'), sum(jobs, 'totalCents')],
        [orders.length, sum(orders, 'totalCents')],
      );
      assert.equal(new Set(jobs.map((job) => jobKey(job.reference))).size, jobs.length);
    }),
    { seed: 16 },
  );
});
