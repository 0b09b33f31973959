import { StyleSheet } from 'react-native';
import { addressText } from '#rules/address';
import { formatMoney } from '#rules/money';
import { isAwaitingPayment, statusLabel } from '#rules/orderStatus';
import { RestOffer } from '../../components/checkout/RestOffer';
import { Scroller } from '../../components/layout/Scroller';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Loaded } from '../../components/layout/States';
import { deliveryText, OrderItems, PaymentFacts } from '../../components/orders/OrderFacts';
import { UnpaidOrder } from '../../components/orders/UnpaidOrder';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { SPACE } from '../../constants/theme';
import { useLeftRest } from '../../hooks/cart/usePartOfCart';
import { useOrder } from '../../hooks/orders/useOrders';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { showTab } from '../../navigation/moves';

function outcomeOf(order) {
  if (isAwaitingPayment(order))
    return {
      icon: 'time-outline',
      tone: 'caution',
      title: 'Not paid yet',
      next: 'We start on your order once it is paid.',
    };
  if (order.status === 'cancelled')
    return {
      icon: 'close',
      tone: 'bad',
      title: 'Order cancelled',
      next: 'You can order the same items again from the order’s page.',
    };
  const next = order.centre
    ? 'Collect it once it shows Ready for pickup.'
    : 'Follow its progress in My Orders.';
  return { icon: 'checkmark', tone: 'good', title: 'Order placed', next };
}

function Outcome({ order }) {
  const { icon, tone, title, next } = outcomeOf(order);
  return (
    <Column style={styles.outcome} {...useAnnouncement(title)}>
      <IconTile name={icon} tone={tone} size={88} round />
      <Text kind="hero" heading={2} centred>
        {title}
      </Text>
      <Text kind="input" tone="muted" centred>
        {next}
      </Text>
    </Column>
  );
}

function Confirmation({ navigation, orderId }) {
  const query = useOrder(orderId);
  const leftRest = useLeftRest(orderId) && query.data?.status !== 'cancelled';
  return (
    <Loaded query={query}>
      {(order) => (
        <Scroller onRefresh={query.refetch}>
          <Outcome order={order} />
          {isAwaitingPayment(order) ? <UnpaidOrder query={query} /> : leftRest && <RestOffer order={order} />}
          <Card>
            <Fact name="Order number" value={order.number} kind="section" />
            <Fact name="Status" value={statusLabel(order)} />
            <Fact name="Delivery" value={deliveryText(order)} />
            {order.address && <Fact name="Address" value={addressText(order.address)} />}
            {order.reference && <Fact name="Reference" value={order.reference} />}
            {order.collectedBy && <Fact name="Collected by" value={order.collectedBy} />}
            <PaymentFacts order={order} />
            <Fact name="Total incl. GST" value={formatMoney(order.totalCents)} kind="section" tone="brand" />
          </Card>
          <Button
            kind={isAwaitingPayment(order) || leftRest ? 'outline' : 'main'}
            label="View order"
            onPress={() => navigation.replace('Order', { orderId })}
          />
          <Button kind="outline" label="Keep shopping" onPress={() => showTab(navigation, 'ShopTab')} />
          <OrderItems order={order} />
        </Scroller>
      )}
    </Loaded>
  );
}

export function ConfirmationScreen({ navigation, route }) {
  return (
    <SignedInOnly title="Order Confirmation">
      {() => <Confirmation navigation={navigation} orderId={route.params.orderId} />}
    </SignedInOnly>
  );
}

const styles = StyleSheet.create({ outcome: { alignItems: 'center', paddingVertical: SPACE.sm } });
