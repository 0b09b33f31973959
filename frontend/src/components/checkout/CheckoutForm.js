import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatMoney } from '#rules/money';
import { useCartNews } from '../../hooks/cart/useCart';
import { useCheckout } from '../../hooks/orders/useCheckout';
import { useOnline } from '../../hooks/reads/useOnline';
import { showTab } from '../../navigation/moves';
import { CartNews } from '../cart/CartNews';
import { LeftOut } from '../cart/CartNotices';
import { namedLines } from '../cart/namedLines';
import { CentreSummary } from '../centres/CentreSummary';
import { OfflineReason } from '../forms/FormPage';
import { PinnedBar } from '../layout/Screen';
import { Scroller } from '../layout/Scroller';
import { EmptyState, Skeleton } from '../layout/States';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { AddressChoice } from './AddressChoice';
import { ChangedLines, changedLines } from './ChangedLines';
import { ContactDetails } from './ContactDetails';
import { FoldedRow } from './FoldedRow';
import { JobDetails } from './JobDetails';
import { OrderSummary } from './OrderSummary';
import { PaymentChoice } from './PaymentChoice';

const ACCOUNT_REFUSALS = ['credit_exceeded', 'account_not_verified'];
const EMPTY = { title: 'Your cart is empty', message: 'Add something to order.', action: 'Shop' };
const ALL_LEFT_OUT = {
  title: 'Nothing to order here',
  message: 'It is all still in your cart.',
  action: 'View cart',
};

function Refusal({ error, checkout }) {
  const aboutAccount = ACCOUNT_REFUSALS.includes(error?.code);
  if (!error || (aboutAccount && checkout.method === 'card' && checkout.methods.includes('account')))
    return null;
  if (error.code === 'lines_changed' || error.code === 'stale')
    return <Notice message="Nothing was ordered. Check the changes, then confirm." announce />;
  return (
    <Notice tone="bad" message={error.message} announce>
      {aboutAccount && checkout.method === 'account' && checkout.methods.includes('card') && (
        <Button
          kind="outline"
          compact
          label="Pay by card instead"
          onPress={() => checkout.form.setValue('paymentMethod', 'card')}
        />
      )}
    </Notice>
  );
}

/** If what it would buy changes, it is a new button, so that a tap meant for the old one buys nothing. */
function PlaceOrder({ action, lines, totals, ...props }) {
  const label = totals ? `${action} · ${formatMoney(totals.totalCents)}` : action;
  const offer = [label, ...lines.map((line) => `${line.variantId} ${line.qty}`)].join();
  const [first] = useState(offer);
  return <Button key={offer} wary={offer !== first} label={label} {...props} />;
}

/** `earlierError` is why an unanswered order, sent again, turned out not to have been placed. */
export function CheckoutForm({ me, supplier, sender, earlierError, onStartAfresh }) {
  const navigation = useNavigation();
  const online = useOnline();
  const checkout = useCheckout(me, supplier, sender);
  const news = useCartNews();
  const { form, lines, rest, totals } = checkout;
  if (sender.placed) return <Skeleton />;
  if (lines.length === 0) {
    return (
      <Scroller>
        <CartNews lines={lines} />
        <EmptyState
          icon="cart-outline"
          {...(rest.length > 0 ? ALL_LEFT_OUT : EMPTY)}
          onPress={() => showTab(navigation, rest.length > 0 ? 'Cart' : 'ShopTab')}
        />
      </Scroller>
    );
  }
  const unseen = [
    ...changedLines(lines).map((line) => [line.variantId, line.unitCents]),
    ...news.changes,
    news.fulfilment,
  ].filter(Boolean);
  const action = sender.changes.length > 0 ? 'Confirm and place order' : 'Place order';
  return (
    <>
      <Scroller toTopOn={unseen.length > 0 && JSON.stringify(unseen)}>
        <CartNews lines={lines} />
        <LeftOut />
        <ChangedLines lines={lines} isPart={checkout.isPart} />
        {rest.length > 0 && (
          <Notice
            tone="plain"
            icon="cart-outline"
            message={`Staying in your cart: ${namedLines(rest, { withQty: true })}`}
          />
        )}
        {checkout.kept && (
          <Notice tone="progress" title="We kept the details you entered earlier" announce>
            <Button kind="outline" compact wary label="Clear them" onPress={onStartAfresh} />
          </Notice>
        )}
        {checkout.byCourier ? (
          <AddressChoice form={form} addresses={me.addresses} gone={checkout.addressGone} />
        ) : (
          <FoldedRow icon="storefront-outline">
            <CentreSummary />
          </FoldedRow>
        )}
        <ContactDetails form={form} />
        <PaymentChoice
          me={me}
          methods={checkout.methods}
          method={checkout.method}
          onChoose={(method) => form.setValue('paymentMethod', method)}
        />
        <JobDetails form={form} byCourier={checkout.byCourier} />
        <OrderSummary lines={lines} totals={totals} />
      </Scroller>
      <PinnedBar>
        <Refusal error={form.busy ? null : (form.error ?? earlierError)} checkout={checkout} />
        {!online && <OfflineReason action="place your order" />}
        <PlaceOrder
          action={action}
          lines={lines}
          totals={totals}
          busy={form.busy}
          disabled={!online || !checkout.ready}
          onPress={() => form.submit()}
        />
      </PinnedBar>
    </>
  );
}
