import { addressText } from '#rules/address';
import { TYPED_ADDRESS } from '../../services/orders/checkoutDraft';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function destinationOf({ addressId, address }, addresses) {
  const saved = addresses.find(({ id }) => id === addressId);
  if (saved) return `${saved.label}, ${addressText(saved)}`;
  const typed = addressId === TYPED_ADDRESS && [address.line1, address.city].filter(Boolean).join(', ');
  return typed || 'the address you give below';
}

/** What Checkout filled in by itself, said at the top, because the fields are further down. */
export function ChosenForYou({ checkout, addresses, onStartAfresh }) {
  const { form, byCourier, kept } = checkout;
  const message = [
    byCourier && `Delivering to ${destinationOf(form.values, addresses)}.`,
    kept && form.values.reference && `Reference: ${form.values.reference}.`,
  ]
    .filter(Boolean)
    .join(' ');
  if (!kept)
    return (
      byCourier && addresses.length > 0 && <Notice tone="plain" icon="location-outline" message={message} />
    );
  return (
    <Notice
      tone="progress"
      title="We kept the details you entered earlier"
      message={message || null}
      announce
    >
      <Button kind="outline" compact wary label="Clear them" onPress={onStartAfresh} />
    </Notice>
  );
}
