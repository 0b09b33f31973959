import { useState } from 'react';
import { addressSchema } from '#rules/schemas/account';
import { AddressFields, AddressLabelField } from '../../components/forms/AddressFields';
import { FormPage } from '../../components/forms/FormPage';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Choice';
import { Notice } from '../../components/ui/Notice';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { addAddress, updateAddress } from '../../services/account/account';
import { onceSaved } from '../../services/account/outcomes';
import { ADDRESS_LABELS, addressValues, isSamePlace } from '../../utils/address';

const LABELS = { ...ADDRESS_LABELS, isDefault: 'Default address' };

const toValues = (address) => ({ ...addressValues(address), isDefault: address?.isDefault ?? false });

function AddressForm({ me, addressId }) {
  const name = `address/${addressId ?? 'new'}`;
  const live = me.addresses.find(({ id }) => id === addressId);
  // If another phone deletes it meanwhile, the form keeps what it showed and can save that as a new address.
  const deleted = Boolean(addressId) && !live;
  // Typing during a slow save keeps the form open, and may be a correction to what was just added.
  const [added, setAdded] = useState(null);
  function save(fields, { changes, revision }) {
    if (live) return updateAddress(name, addressId, { ...changes, revision });
    if (added && isSamePlace(added, fields)) return updateAddress(name, added.id, fields);
    return onceSaved(addAddress(name, fields), setAdded);
  }
  const form = useEditForm({
    name,
    schema: addressSchema,
    record: live,
    toValues,
    save,
    done: 'Address saved',
    sendsUnchanged: deleted,
  });
  const mustBeDefault = live?.isDefault || me.addresses.length === 0;
  return (
    <FormPage form={form} labels={LABELS}>
      {deleted && (
        <Notice
          title="Deleted on another phone"
          message="Your typing is still here. Saving adds it as a new address."
          announce
        />
      )}
      <Card>
        <AddressLabelField form={form} next="line1" />
        <AddressFields form={form} last />
        {!mustBeDefault && (
          <Checkbox
            label="Use as my default address"
            checked={form.values.isDefault}
            onChange={(on) => form.setValue('isDefault', on)}
          />
        )}
      </Card>
    </FormPage>
  );
}

export function AddressScreen({ route }) {
  const addressId = route.params?.addressId;
  return (
    <SignedInOnly title={addressId ? 'Edit address' : 'New address'}>
      {(me) => <AddressForm me={me} addressId={addressId} />}
    </SignedInOnly>
  );
}
