// A job is the orders that share a reference.
import { nzDay } from './nzTime.js';
import { isAwaitingPayment } from './orderStatus.js';
import { compareText } from './text.js';

/** References are compared without case or outer spaces. Orders without one make the job ''. */
export const jobKey = (reference) => (reference ?? '').trim().normalize('NFC').toLowerCase();

export const isSale = (order) => order.status !== 'cancelled' && !isAwaitingPayment(order);

/** Whether a time is within two NZ dates, both included and either optional. */
export const isBetween = (time, { from, to }) => !(nzDay(time) < from) && !(nzDay(time) > to);

/** Adds up orders, given newest first. A job is spelt as on its newest; the one with no reference comes last. */
export function totalByJob(orders) {
  const jobs = new Map();
  for (const { reference, totalCents } of orders) {
    const job = jobs.get(jobKey(reference)) ?? { reference, orders: 0, totalCents: 0 };
    jobs.set(jobKey(reference), { ...job, orders: job.orders + 1, totalCents: job.totalCents + totalCents });
  }
  return [...jobs.values()].sort(
    (a, b) => !a.reference - !b.reference || compareText(a.reference, b.reference),
  );
}

export const PERIODS = { thisMonth: 'This month', lastMonth: 'Last month', all: 'All time' };

/** The first and last NZ dates of one of `PERIODS`. All time has neither. */
export function periodDates(period, now) {
  const monthsBack = ['thisMonth', 'lastMonth'].indexOf(period);
  if (monthsBack < 0) return {};
  const [year, month] = nzDay(now).split('-').map(Number);
  const date = (index, day) => new Date(Date.UTC(year, index - monthsBack, day)).toISOString().slice(0, 10);
  return { from: date(month - 1, 1), to: date(month, 0) };
}
