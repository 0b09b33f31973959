import { pick } from 'es-toolkit/object/pick';
import { useEffect, useEffectEvent, useState } from 'react';
import { paymentMethodsFor } from '#rules/credit';
import { orderTotals } from '#rules/money';
import { addressSchema, deliveryAddressSchema } from '#rules/schemas/account';
import { id } from '#rules/schemas/fields';
import { checkoutSchema } from '#rules/schemas/order';
import { addAddress } from '../../services/account/account';
import { currentCart } from '../../services/cart/cart';
import { Unconfirmed } from '../../services/network/ApiError';
import {
  ADDRESS_ATTEMPT,
  CHECKOUT_FORM,
  contactValues,
  TYPED_ADDRESS,
} from '../../services/orders/checkoutDraft';
import { addressValues } from '../../utils/address';
import { sameData } from '../../utils/changes';
import { useFulfilment } from '../cart/useCart';
import { useLinesToOrder } from '../cart/usePartOfCart';
import { useDraftForm } from '../forms/useDraftForm';

const ADDRESS_FIELDS = Object.keys(deliveryAddressSchema.shape);

function startingValues(me) {
  return {
    contact: contactValues(me),
    addressId: currentCart().addressId ?? me.addresses[0]?.id ?? TYPED_ADDRESS,
    address: pick(addressValues(), [...ADDRESS_FIELDS, 'label']),
    keepAddress: false,
    reference: '',
    collectedBy: '',
    instructions: '',
    paymentMethod: me.tradingStatus === 'verified' ? 'account' : 'card',
  };
}

/**
 * The checkout form. Prices are held as the buyer saw them on arriving, so a change never slips in unseen:
 * it comes back from the server as `changes`, and they confirm again.
 */
export function useCheckout(me, supplier, sender) {
  const fulfilment = useFulfilment();
  const cart = useLinesToOrder();
  const [seen] = useState(() => new Map(cart.lines.map((line) => [line.variantId, line.unitCents])));
  const [saved] = useState(() => ({ values: startingValues(me) }));
  const lines = cart.lines.map((line) => {
    const change = sender.changes.find(({ variantId }) => variantId === line.variantId);
    const unitCents = change?.unitCents ?? seen.get(line.variantId) ?? line.unitCents;
    return { ...line, unitCents, wasCents: change?.sentCents === unitCents ? undefined : change?.sentCents };
  });
  const methods = paymentMethodsFor(me, supplier);
  const methodOf = (values) => (methods.includes(values.paymentMethod) ? values.paymentMethod : methods[0]);
  const byCourier = fulfilment.deliveryType === 'courier';

  function schema({ addressId, keepAddress }) {
    if (!byCourier) return checkoutSchema;
    const courier = checkoutSchema.omit({ collectedBy: true });
    if (addressId !== TYPED_ADDRESS) return courier.extend({ addressId: id });
    return courier.extend({ address: keepAddress ? addressSchema : deliveryAddressSchema });
  }

  async function addressFor({ addressId, address }, setValue) {
    if (addressId) return me.addresses.find((known) => known.id === addressId);
    if (!address.label) return address;
    const kept = await addAddress(ADDRESS_ATTEMPT, address).catch((error) => {
      if (error instanceof Unconfirmed)
        error.message =
          'Your order has not been sent. We don’t know yet whether the address was saved. Try again.';
      throw error;
    });
    setValue('addressId', kept.id);
    return kept;
  }

  async function onSubmit(parsed, { setValue }) {
    const address = byCourier ? pick(await addressFor(parsed, setValue), ADDRESS_FIELDS) : undefined;
    const body = {
      lines: lines.map((line) => pick(line, ['variantId', 'qty', 'unitCents'])),
      ...fulfilment,
      address,
      ...pick(parsed, ['contact', 'reference', 'instructions']),
      collectedBy: byCourier ? undefined : parsed.collectedBy,
      paymentMethod: methodOf(parsed),
    };
    await sender.send(body, cart.rest);
  }
  const form = useDraftForm({ name: CHECKOUT_FORM, schema, saved, onSubmit });
  const [kept] = useState(form.restored);

  // A saved profile shows first, and a fresher one may follow.
  const followProfile = useEffectEvent(() =>
    form.rebase({ values: { ...form.base.values, contact: contactValues(me) } }),
  );
  const profileMoved = !sameData(form.base.values.contact, contactValues(me));
  useEffect(() => {
    if (profileMoved) followProfile();
  }, [profileMoved]);

  const { addressId } = form.values;
  const addressGone =
    byCourier && addressId !== TYPED_ADDRESS && !me.addresses.some((known) => known.id === addressId);
  return {
    form,
    kept,
    lines,
    rest: cart.rest,
    isPart: cart.isPart,
    byCourier,
    methods,
    method: methodOf(form.values),
    addressGone,
    totals: cart.complete ? orderTotals(lines, fulfilment.deliveryType) : undefined,
    ready: cart.complete && methods.length > 0 && !addressGone && !lines.some((line) => line.problem),
  };
}
