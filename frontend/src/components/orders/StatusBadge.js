import { isAwaitingPayment, statusLabel } from '#rules/orderStatus';
import { Badge } from '../ui/Badge';

const LOOKS = {
  placed: { tone: 'progress', icon: 'receipt-outline' },
  processing: { tone: 'progress', icon: 'cube-outline' },
  ready_for_pickup: { tone: 'moving', icon: 'storefront-outline' },
  dispatched: { tone: 'moving', icon: 'car-outline' },
  delivered: { tone: 'good', icon: 'checkmark' },
  collected: { tone: 'good', icon: 'checkmark' },
  cancelled: { tone: 'bad', icon: 'close' },
};

export const lookOf = (order) =>
  isAwaitingPayment(order) ? { tone: 'caution', icon: 'time-outline' } : LOOKS[order.status];

export function StatusBadge({ order }) {
  return <Badge label={statusLabel(order)} tone={lookOf(order).tone} />;
}
