import { addressText } from '#rules/address';
import { addressSchema, deliveryAddressSchema } from '#rules/schemas/account';
import { rememberAddress } from '../../services/cart/cart';
import { TYPED_ADDRESS } from '../../services/orders/checkoutDraft';
import { addressValues } from '../../utils/address';
import { AddressFields, AddressLabelField } from '../forms/AddressFields';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Checkbox, ChoiceCard } from '../ui/Choice';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FoldedRow, useUnfolded } from './FoldedRow';

/** Where the order is going. It opens into the saved addresses, default first, or one typed for this order. */
export function AddressChoice({ form, addresses, gone }) {
  const { addressId, address: typed, keepAddress } = form.values;
  const chosen = addresses.find((address) => address.id === addressId);
  const typedSchema = keepAddress ? addressSchema : deliveryAddressSchema;
  const destination = addressId === TYPED_ADDRESS ? typedSchema.safeParse(typed).data : chosen;
  const [unfolded, setUnfolded] = useUnfolded(!destination);
  if (destination && !unfolded) {
    const change = { label: 'Change', spoken: 'Change address', onPress: () => setUnfolded(true) };
    return (
      <FoldedRow icon="car-outline" action={change}>
        <Column gap={null} grow accessible>
          <Text kind="strong">{`Deliver to ${destination.label ?? 'this address'}`}</Text>
          <Text kind="note" tone="muted">
            {addressText(destination)}
          </Text>
        </Column>
      </FoldedRow>
    );
  }

  function choose(id) {
    form.setValue('addressId', id);
    if (!form.locked) rememberAddress(id === TYPED_ADDRESS ? null : id);
  }
  function editChosen() {
    form.setValue('address', { ...addressValues(chosen), label: '' });
    choose(TYPED_ADDRESS);
  }
  const option = (id, icon, title, note) => (
    <ChoiceCard
      key={id}
      icon={icon}
      title={title}
      note={note}
      checked={id === addressId}
      onPress={() => choose(id)}
    />
  );
  return (
    <Section title="Deliver to">
      {gone && <Notice message="The address you chose has been deleted. Choose another." announce />}
      {(addresses.length > 0 || gone) && (
        <Column role="radiogroup" aria-label="Delivery address">
          {addresses.map((address) =>
            option(
              address.id,
              'location-outline',
              `${address.label}${address.isDefault ? ' (default)' : ''}`,
              addressText(address),
            ),
          )}
          {option(TYPED_ADDRESS, 'create-outline', 'Another address', 'Used once, unless you save it')}
        </Column>
      )}
      {chosen && <Button kind="link" label="Edit the address for this order" onPress={editChosen} />}
      {addressId === TYPED_ADDRESS && (
        <Card>
          <AddressFields form={form} prefix="address." />
          <Checkbox
            label="Save to my addresses"
            checked={keepAddress}
            onChange={(keep) => form.setValue('keepAddress', keep)}
          />
          {keepAddress && <AddressLabelField form={form} prefix="address." />}
        </Card>
      )}
    </Section>
  );
}
