// What was typed at Checkout belongs to the cart that it was typed for. `checkoutFor` names that cart's lines.
import { pick } from 'es-toolkit/object/pick';
import { addressText } from '#rules/address';
import { formatPhone } from '#rules/phone';
import { addressValues } from '../../utils/address';
import { changedKeys } from '../../utils/changes';
import { cached, keys } from '../cache/queries';
import { cartStore, currentCart, rememberAddress } from '../cart/cart';
import { dropDraft, keepDraft, readDraft } from '../device/drafts';

export const CHECKOUT_FORM = 'checkout';
export const ADDRESS_ATTEMPT = 'checkoutAddress';
export const TYPED_ADDRESS = 'typed';

/** A profile or an order's contact, as the form holds it. */
export const contactValues = ({ name, company, phone, email }) => ({
  name,
  company: company ?? '',
  phone: formatPhone(phone),
  email,
});

// The same item added again next week is another line.
const marksOf = (lines) => lines.map(({ variantId, addedAt }) => `${variantId} ${addedAt}`);

export function dropCheckoutDraft() {
  dropDraft(CHECKOUT_FORM);
  rememberAddress(null);
  cartStore.setState({ checkoutFor: null });
}

export const draftFitsCart = ({ cart, checkoutFor }) =>
  !checkoutFor || marksOf(cart.lines).some((mark) => checkoutFor.includes(mark));

/** Drops the draft if none of its cart is left. Whatever is typed from now on is for the present cart. */
export function openCheckoutDraft() {
  if (!draftFitsCart(cartStore.getState())) dropCheckoutDraft();
  const { lines } = currentCart();
  if (lines.length > 0) cartStore.setState({ checkoutFor: marksOf(lines) });
}

function addressChoiceOf({ address }) {
  if (!address) return {};
  const { addresses = [] } = cached(keys.me()) ?? {};
  const saved = addresses.find((known) => addressText(known) === addressText(address));
  return saved ? { addressId: saved.id } : { addressId: TYPED_ADDRESS, address: addressValues(address) };
}

/** Fills in Checkout from an order whose lines go back to the cart. Anything typed since is kept. */
export function draftCheckoutFrom(order) {
  openCheckoutDraft();
  const since = readDraft(CHECKOUT_FORM);
  const values = {
    contact: contactValues(order.contact),
    ...addressChoiceOf(order),
    reference: order.reference ?? '',
    collectedBy: order.collectedBy ?? '',
    instructions: order.instructions ?? '',
    ...(since && pick(since.values, changedKeys(since.base.values, since.values))),
  };
  keepDraft(CHECKOUT_FORM, { base: { values: {} }, values });
  const returning = order.lines.map((line) => ({ ...line, addedAt: order.createdAt }));
  cartStore.setState({ checkoutFor: marksOf([...currentCart().lines, ...returning]) });
}

/** Fills in Checkout for what an order left in the cart. Its instructions were for another fulfilment. */
export function draftCheckoutForRest({ contact, reference, paymentMethod }) {
  openCheckoutDraft();
  const values = { contact: contactValues(contact), reference: reference ?? '', paymentMethod };
  keepDraft(CHECKOUT_FORM, { base: { values: {} }, values });
}
