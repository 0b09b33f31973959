import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { formatMoney } from '#rules/money';
import { onServer } from '../../constants/server';
import { useAction } from '../../hooks/forms/useAction';
import { useOnline } from '../../hooks/reads/useOnline';
import { useNow } from '../../hooks/ui/useNow';
import { showTab } from '../../navigation/moves';
import { cancelIntoCart, cardSheet, closeCardSheet, retryPayment } from '../../services/orders/orders';
import { OfflineReason } from '../forms/FormPage';
import { Sheet } from '../sheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Failure, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { CardPage } from './CardPage';

/** Open until the order says that a card was declined. Once it is paid or cancelled, this is not rendered. */
function CardSheet({ order, refetch }) {
  const open = useStore(cardSheet, (state) => state.open);
  const focused = useIsFocused();
  if (!focused || open?.orderId !== order.id || order.declinedAttempts > open.declinedBefore) return null;
  const close = () => {
    closeCardSheet();
    refetch();
  };
  return (
    <Sheet title={`Pay ${formatMoney(order.totalCents)}`} tall onClose={close}>
      <CardPage url={onServer(open.url)} onMoved={() => refetch()} />
    </Sheet>
  );
}

/** Counts down from the server's figure, so the phone's own clock need not be right. */
function TimeLeft({ seconds, readAt }) {
  const left = Math.max(0, Math.round(seconds - Math.max(0, useNow(1000) - readAt) / 1000));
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
  const order = query.data;
  const retry = useAction(() => retryPayment(order));
  const cancel = useAction(() => cancelIntoCart(order).then(() => showTab(navigation, 'Cart')));
  useEffect(() => closeCardSheet, []);
  return (
    <Card>
      {order.unresolved && (
        <Notice
          message="We are still finding out whether your card was charged. You will not pay twice."
          announce
        />
      )}
      {order.declinedAttempts > 0 && !order.unresolved && (
        <Notice tone="bad" message="Your card was declined. Nothing has been charged." announce />
      )}
      <TimeLeft seconds={order.paymentSecondsLeft} readAt={query.dataUpdatedAt} />
      <Failure error={retry.error ?? cancel.error} />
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
      <CardSheet order={order} refetch={query.refetch} />
    </Card>
  );
}
