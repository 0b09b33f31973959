import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { paymentMethodsFor } from '#rules/credit';
import { orderTotals } from '#rules/money';
import { formatPhone } from '#rules/phone';
import { addressSchema, deliveryAddressSchema } from '#rules/schemas/account';
import { id } from '#rules/schemas/fields';
import { checkoutSchema } from '#rules/schemas/order';
import { addressValues } from '../components/forms/AddressFields';
import { showConfirmation } from '../navigation/moves';
import { addAddress } from '../services/account';
import { attempts, forgetAttempt } from '../services/attempts';
import { currentCart, rememberAddress } from '../services/cart';
import { dropDraft } from '../services/drafts';
import { placeOrder, rereadStock } from '../services/orders';
import { queryClient } from '../services/queryClient';
import { pick } from '../utils/objects';
import { useCartLines, useFulfilment } from './useCart';
import { useDraftForm } from './useDraftForm';

export const TYPED_ADDRESS = 'typed';
const FORM = 'checkout';
const ADDRESS_ATTEMPT = 'checkoutAddress';
const ADDRESS_FIELDS = Object.keys(deliveryAddressSchema.shape);

export const useUnansweredOrder = () => useStore(attempts, (state) => state.unanswered.order?.body);

function startingValues(me) {
  const remembered = me.addresses.find((address) => address.id === currentCart().addressId);
  return {
    contact: { name: me.name, phone: formatPhone(me.phone), email: me.email },
    addressId: (remembered ?? me.addresses[0])?.id ?? TYPED_ADDRESS,
    address: pick(addressValues(), [...ADDRESS_FIELDS, 'label']),
    keepAddress: false,
    reference: '',
    instructions: '',
    paymentMethod: me.tradingStatus === 'verified' ? 'account' : 'card',
  };
}

/** Sends an order, or the unanswered one again, and moves on to its confirmation. */
export function useOrderSender() {
  const navigation = useNavigation();
  const [changes, setChanges] = useState([]);
  const [sending, setSending] = useState(false);
  async function send(body) {
    setSending(true);
    try {
      const order = await placeOrder(body);
      dropDraft(FORM);
      forgetAttempt(ADDRESS_ATTEMPT);
      showConfirmation(navigation, order.id);
    } catch (error) {
      if (error.code === 'payment_pending')
        return navigation.navigate('Order', { orderId: error.body.orderId, unpaidFirst: true });
      if (error.code === 'lines_changed') {
        const news = error.body.changedLines;
        setChanges((earlier) => [
          ...earlier.filter((old) => !news.some((it) => it.variantId === old.variantId)),
          ...news,
        ]);
        await rereadStock();
      } else if (error.refused) {
        // Credit, verification or card payments may have changed since they were read.
        ['me', 'store'].forEach((kind) => queryClient.invalidateQueries({ queryKey: [kind] }));
      }
      throw error;
    } finally {
      setSending(false);
    }
  }
  return { send, sending, changes };
}

/**
 * The checkout form. Prices are held as the buyer saw them on arriving, so a change never slips in unseen:
 * it comes back from the server as `changes`, and they confirm again.
 */
export function useCheckout(me, supplier, sender) {
  const fulfilment = useFulfilment();
  const cart = useCartLines();
  const [seen] = useState(() => new Map(cart.lines.map((line) => [line.variantId, line.unitCents])));
  const [saved] = useState(() => ({ values: startingValues(me) }));
  const lines = cart.lines.map((line) => {
    const seenCents = seen.get(line.variantId) ?? line.unitCents;
    const unitCents =
      sender.changes.find((change) => change.variantId === line.variantId)?.unitCents ?? seenCents;
    return { ...line, unitCents, wasCents: unitCents === seenCents ? undefined : seenCents };
  });
  const methods = paymentMethodsFor(me, supplier);
  const methodOf = (values) => (methods.includes(values.paymentMethod) ? values.paymentMethod : methods[0]);
  const byCourier = fulfilment.deliveryType === 'courier';

  function schema({ addressId, keepAddress }) {
    if (!byCourier) return checkoutSchema;
    if (addressId !== TYPED_ADDRESS) return checkoutSchema.extend({ addressId: id });
    return checkoutSchema.extend({ address: keepAddress ? addressSchema : deliveryAddressSchema });
  }

  async function addressFor({ addressId, address }, setValue) {
    if (addressId) {
      rememberAddress(addressId);
      return me.addresses.find((known) => known.id === addressId);
    }
    if (!address.label) return address;
    const kept = await addAddress(ADDRESS_ATTEMPT, address);
    setValue('addressId', kept.id);
    return kept;
  }

  async function onSubmit(parsed, { setValue }) {
    const address = byCourier ? pick(await addressFor(parsed, setValue), ADDRESS_FIELDS) : undefined;
    await sender.send({
      lines: lines.map((line) => pick(line, ['variantId', 'qty', 'unitCents'])),
      ...fulfilment,
      address,
      ...pick(parsed, ['contact', 'reference', 'instructions']),
      paymentMethod: methodOf(parsed),
    });
  }
  const form = useDraftForm({ name: FORM, schema, saved, onSubmit });

  const { addressId } = form.values;
  const addressGone =
    byCourier && addressId !== TYPED_ADDRESS && !me.addresses.some((known) => known.id === addressId);
  return {
    form,
    lines,
    byCourier,
    methods,
    method: methodOf(form.values),
    addressGone,
    totals: cart.complete ? orderTotals(lines, fulfilment.deliveryType) : undefined,
    ready: cart.complete && methods.length > 0 && !addressGone && !lines.some((line) => line.problem),
  };
}
