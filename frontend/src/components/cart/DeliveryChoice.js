import { useFulfilment } from '../../hooks/cart/useCart';
import { setFulfilment } from '../../services/cart/cart';
import { CentreSummary } from '../centres/CentreSummary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Row } from '../ui/Stack';
import { FreightProgress } from './FreightProgress';

const TYPES = [
  { value: 'pickup', label: 'Pickup', icon: 'storefront-outline' },
  { value: 'courier', label: 'Courier', icon: 'car-outline' },
];

/** Pickup or Courier. Pickup asks for a centre, and nothing changes until one is chosen. */
export function DeliveryChoice({ totals, onChooseCentre }) {
  const { deliveryType } = useFulfilment();
  return (
    <Card>
      <ChipGroup
        label="Delivery type"
        fill
        options={TYPES}
        value={deliveryType}
        onChange={(type) => (type === 'pickup' ? onChooseCentre() : setFulfilment({ deliveryType: type }))}
      />
      {deliveryType === 'pickup' && (
        <Row spread wrap>
          <CentreSummary />
          <Button kind="link" label="Change" spoken="Change centre" onPress={onChooseCentre} />
        </Row>
      )}
      {deliveryType === 'courier' && totals && <FreightProgress subtotalCents={totals.subtotalCents} />}
    </Card>
  );
}
