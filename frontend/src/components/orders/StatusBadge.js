import { isAwaitingPayment, statusLabel, statusTone } from '#rules/orderStatus';
import { Badge } from '../ui/Badge';

const ICONS = {
  placed: 'receipt-outline',
  processing: 'cube-outline',
  ready_for_pickup: 'storefront-outline',
  dispatched: 'car-outline',
  delivered: 'checkmark',
  collected: 'checkmark',
  cancelled: 'close',
};

export const lookOf = (order) => ({
  tone: statusTone(order),
  icon: isAwaitingPayment(order) ? 'time-outline' : ICONS[order.status],
});

export function StatusBadge({ order }) {
  return <Badge label={statusLabel(order)} tone={lookOf(order).tone} />;
}
