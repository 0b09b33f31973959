// What the shop should do, written from the business rules with no database, for model.test.js to compare with.
import { uniqBy } from 'es-toolkit';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const NEXT = {
  pickup: { placed: 'processing', processing: 'ready_for_pickup', ready_for_pickup: 'collected' },
  courier: { placed: 'processing', processing: 'dispatched', dispatched: 'delivered' },
};

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const subtotalOf = (lines) => sum(lines.map(({ qty, unitCents }) => qty * unitCents));
const plusGst = (cents) => cents + Math.floor((cents * 15 + 50) / 100);
const qtyOf = (lines, variant) => sum(lines.filter((line) => line.variant === variant).map(({ qty }) => qty));
export const isUnpaid = (order) => order.status === 'placed' && order.paymentStatus === 'pending';

export class ShopModel {
  orders = [];
  departures = [];
  countTimes = new Map();

  /** `onHand[variant][place]`, `prices[variant]` and `limits[account]`. Place 0 is the warehouse. */
  constructor({ onHand, prices, limits, now }) {
    Object.assign(this, { onHand, prices, limits, now, active: prices.map(() => true) });
  }

  held(variant, place, statuses) {
    const holding = this.orders.filter((order) => order.place === place && statuses.includes(order.status));
    return sum(holding.map(({ lines }) => qtyOf(lines, variant)));
  }

  available(variant, place) {
    const held = this.held(variant, place, ['placed', 'processing', 'ready_for_pickup']);
    return Math.max(0, this.onHand[variant][place] - held);
  }

  owing(account) {
    const owed = this.orders.filter(
      (order) => order.account === account && order.status !== 'cancelled' && !order.settled,
    );
    return sum(owed.map((order) => order.totalCents));
  }

  /** For how much of the last 24 hours an order that ended unpaid held stock. */
  heldUnpaid = ({ placedAt, unpaidUntil = 0 }) =>
    Math.max(0, unpaidUntil - Math.max(placedAt, this.now - DAY));

  /** Creates the order and returns no reasons, or returns every reason that it could be refused for. */
  place({ buyer, account, place, lines }) {
    const freight = place === 0 && subtotalOf(lines) < 20_000 ? 1200 : 0;
    const totalCents = plusGst(subtotalOf(lines) + freight);
    const wanted = (variant) => qtyOf(lines, variant);
    const own = this.orders.filter((order) => order.buyer === buyer);
    const byCard = account === null;

    const refusals = Object.entries({
      lines_changed: lines.some(
        ({ variant, unitCents }) =>
          !this.active[variant] ||
          unitCents !== this.prices[variant] ||
          wanted(variant) > this.available(variant, place),
      ),
      credit_exceeded: !byCard && this.owing(account) + totalCents > this.limits[account],
      payment_pending: byCard && own.some(isUnpaid),
      too_many_expired: byCard && sum(own.map(this.heldUnpaid)) >= 90 * MINUTE,
    }).flatMap(([code, applies]) => (applies ? code : []));

    if (refusals.length === 0) {
      const paymentStatus = byCard ? 'pending' : 'on_account';
      this.orders.push({
        buyer,
        account,
        place,
        lines: uniqBy(lines, (line) => line.variant).map((line) => ({ ...line, qty: wanted(line.variant) })),
        freight,
        totalCents,
        status: 'placed',
        paymentStatus,
        placedAt: this.now,
        payBy: this.now + 30 * MINUTE,
        refunded: false,
        refundedCents: 0,
        creditCents: 0,
      });
    }
    return refusals;
  }

  pay(order) {
    if (isUnpaid(order)) order.paymentStatus = 'paid';
  }

  passTime(minutes) {
    this.now += minutes * MINUTE;
    for (const order of this.orders.filter((each) => isUnpaid(each) && each.payBy <= this.now)) {
      this.move(order, 'cancelled');
      order.expiredAt = order.payBy;
    }
  }

  stepAfter = (order) => NEXT[order.place === 0 ? 'courier' : 'pickup'][order.status];

  giveBack(order, cents) {
    if (order.paymentStatus === 'paid') order.refundedCents += cents;
    if (order.settled) order.creditCents += cents;
  }

  /** This and the methods after it return whether the action is allowed. */
  move(order, status) {
    const unpacking = order.status === 'ready_for_pickup' && status === 'processing';
    const forward = status === this.stepAfter(order) && !isUnpaid(order) && !order.askedToCancel;
    if (status === 'cancelled') {
      if (!['placed', 'processing'].includes(order.status)) return false;
      if (isUnpaid(order)) {
        order.paymentStatus = 'failed';
        order.unpaidUntil = Math.min(this.now, order.payBy);
      }
      order.refunded = order.paymentStatus === 'paid';
      this.giveBack(order, order.totalCents);
    } else if (!forward && !unpacking) return false;

    order.status = status;
    if (status === 'dispatched' || status === 'collected') {
      for (const { variant, qty } of order.lines) {
        this.onHand[variant][order.place] = Math.max(0, this.onHand[variant][order.place] - qty);
        this.departures.push({ variant, place: order.place, qty, at: this.now });
      }
    }
    return true;
  }

  supply(order, line, qty, restock) {
    const left = sum(order.lines.map((each) => (each === line ? qty : each.qty)));
    if (order.status !== 'processing' || qty >= line.qty || left === 0) return false;
    line.qty = qty;
    const totalCents = plusGst(subtotalOf(order.lines) + order.freight);
    this.giveBack(order, order.totalCents - totalCents);
    order.totalCents = totalCents;
    const packed = this.held(line.variant, order.place, ['ready_for_pickup']);
    if (!restock) this.count(line.variant, order.place, qty + packed, this.now);
    return true;
  }

  askToCancel(order) {
    if (order.status !== 'placed') return false;
    return isUnpaid(order) ? this.move(order, 'cancelled') : (order.askedToCancel = true);
  }

  declineCancelling(order) {
    if (order.status !== 'placed' || !order.askedToCancel) return false;
    order.askedToCancel = false;
    return true;
  }

  settle(order) {
    if (order.account === null || order.status === 'cancelled' || order.settled) return false;
    return (order.settled = true);
  }

  /** Says whether the count stood, which it does unless there is a newer one. */
  count(variant, place, qty, countedAt) {
    if (this.countTimes.get(`${variant}@${place}`) > countedAt) return false;
    this.countTimes.set(`${variant}@${place}`, countedAt);
    const since = this.departures.filter(
      (left) => left.variant === variant && left.place === place && left.at > countedAt,
    );
    this.onHand[variant][place] = Math.max(0, qty - sum(since.map((left) => left.qty)));
    return true;
  }
}
