import { useNavigation } from '@react-navigation/native';
import { addressText } from '#rules/address';
import { LIMITS } from '#rules/limits';
import { useConfirm } from '../../context/confirm';
import { useToast } from '../../context/toast';
import { useAction } from '../../hooks/forms/useAction';
import { useOnline } from '../../hooks/reads/useOnline';
import { deleteAddress, updateAddress } from '../../services/account/account';
import { onceSaved } from '../../services/account/outcomes';
import { ActionFailure } from '../forms/Unanswered';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function SavedAddress({ address, hasOthers }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const { id, label, isDefault } = address;
  const makeDefault = useAction(() =>
    onceSaved(updateAddress('defaultAddress', id, { isDefault: true }), () =>
      toast(`${label} is now your default`),
    ),
  );
  const remove = useAction(() => onceSaved(deleteAddress(id), () => toast('Address deleted')));
  async function askToRemove() {
    const message = `Past orders keep this address.${isDefault && hasOthers ? ' Another address becomes your default.' : ''}`;
    if (await confirm({ title: `Delete ${label}?`, message, action: 'Delete address' })) remove.run();
  }
  const link = (text, props) => <Button kind="link" label={text} spoken={`${text}: ${label}`} {...props} />;
  return (
    <Card role="group" aria-label={label}>
      <Column gap="xs">
        <Row spread wrap>
          <Text kind="section">{label}</Text>
          {isDefault && <Badge tone="brand" label="Default" />}
        </Row>
        <Text tone="muted">{addressText(address)}</Text>
      </Column>
      <Row wrap gap="md" style={actions}>
        {link('Edit', {
          icon: 'create-outline',
          onPress: () => navigation.navigate('Address', { addressId: id }),
        })}
        {!isDefault &&
          link('Make default', { busy: makeDefault.busy, disabled: !online, onPress: makeDefault.run })}
        {link('Delete', {
          icon: 'trash-outline',
          tone: 'bad',
          busy: remove.busy,
          disabled: !online,
          wary: true,
          onPress: askToRemove,
        })}
      </Row>
      <ActionFailure action={remove.error ? remove : makeDefault} />
    </Card>
  );
}

const actions = { rowGap: 0, marginVertical: -8 };

export function AddressBook({ addresses }) {
  const navigation = useNavigation();
  const full = addresses.length >= LIMITS.addresses;
  return (
    <Column gap="between">
      {addresses.map((address) => (
        <SavedAddress key={address.id} address={address} hasOthers={addresses.length > 1} />
      ))}
      {addresses.length === 0 && (
        <Text tone="muted">
          No saved addresses yet. Add your yard or a site, and it is offered at checkout.
        </Text>
      )}
      {full && (
        <Text tone="muted">You can save {LIMITS.addresses} addresses. Delete one to add another.</Text>
      )}
      <Button
        kind="outline"
        icon="add"
        label="Add an address"
        disabled={full}
        onPress={() => navigation.navigate('Address')}
      />
    </Column>
  );
}
