import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { formatMoney } from '#rules/money';
import { onServer } from '../../constants/server';
import { useAction } from '../../hooks/forms/useAction';
import { useSecondsToPay } from '../../hooks/orders/useOrders';
import { useOnline } from '../../hooks/reads/useOnline';
import { showTab } from '../../navigation/moves';
import { cancelIntoCart, cardSheet, closeCardSheet, retryPayment } from '../../services/orders/orders';
import { OfflineReason } from '../forms/FormPage';
import { ActionFailure } from '../forms/Unanswered';
import { Sheet } from '../sheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CardPage } from './CardPage';

const UNRESOLVED = {
  charge: 'We are still finding out whether your card was charged. If you pay twice, one payment goes back.',
  refund: 'Your card was charged the wrong amount, which is on its way back. The order is not paid yet.',
};

/**
 * A decline closes the sheet, unless the buyer is still on the provider's page, where they can try another card.
 * Once the order is paid or cancelled, this is not rendered.
 */
function CardSheet({ order, sheet, refetch }) {
  const [withProvider, setWithProvider] = useState(false);
  if (order.declinedAttempts > sheet.declinedBefore && !withProvider) return null;
  const close = () => {
    closeCardSheet();
    refetch();
  };
  async function onMoved({ ours }) {
    // Read first, in case a second card has paid since the decline.
    if (ours) await refetch();
    setWithProvider(!ours);
  }
  return (
    <Sheet title={`Pay ${formatMoney(order.totalCents)}`} tall onClose={close}>
      <CardPage url={onServer(sheet.url)} onMoved={onMoved} />
    </Sheet>
  );
}

/** What has become of the cards tried so far. */
function LastAttempt({ order: { unresolved, refundedCents, declinedAttempts } }) {
  if (unresolved) return <Notice message={UNRESOLVED[unresolved]} announce />;
  if (refundedCents > 0) {
    const refunded = formatMoney(refundedCents);
    return (
      <Notice message={`A wrong amount was charged, and ${refunded} has gone back to your card.`} announce />
    );
  }
  if (declinedAttempts === 0) return null;
  return <Notice tone="bad" message="Your card was declined. Nothing has been charged." announce />;
}

function TimeLeft({ order, readAt }) {
  const left = useSecondsToPay(order, readAt, 1000);
  const clock = `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
  return (
    <Text kind="row">
      {left > 0
        ? `Your items are held for ${clock} more. After that the order is cancelled.`
        : 'The time to pay has run out.'}
    </Text>
  );
}

/** A card order that is awaiting payment: the card sheet, Retry and the way back to the cart. */
export function UnpaidOrder({ query }) {
  const navigation = useNavigation();
  const online = useOnline();
  const focused = useIsFocused();
  const sheet = useStore(cardSheet, (state) => state.open);
  const order = query.data;
  const retry = useAction(() => retryPayment(order));
  const cancel = useAction(() => cancelIntoCart(order).then(() => showTab(navigation, 'Cart')));
  useEffect(() => closeCardSheet, []);
  return (
    <Card>
      <LastAttempt order={order} />
      <TimeLeft order={order} readAt={query.dataUpdatedAt} />
      <Failure error={retry.error} />
      <ActionFailure action={cancel} />
      {!online && <OfflineReason action="pay" />}
      <Button
        label="Retry payment"
        icon="card-outline"
        busy={retry.busy}
        disabled={!online}
        onPress={retry.run}
      />
      <Button
        kind="outline"
        label="Cancel and return to cart"
        wary
        busy={cancel.busy}
        disabled={!online}
        onPress={cancel.run}
      />
      {focused && sheet?.orderId === order.id && (
        <CardSheet key={sheet.url} order={order} sheet={sheet} refetch={query.refetch} />
      )}
    </Card>
  );
}
