import { formatDateTime } from '#rules/nzTime';
import { isAwaitingPayment } from '#rules/orderStatus';
import { Totals } from '../../components/cart/Totals';
import { Scroller } from '../../components/layout/Scroller';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Loaded } from '../../components/layout/States';
import { Cancellation } from '../../components/orders/Cancellation';
import { OrderDelivery, OrderItems, PaymentFacts } from '../../components/orders/OrderFacts';
import { Reorder } from '../../components/orders/Reorder';
import { StatusBadge } from '../../components/orders/StatusBadge';
import { Timeline } from '../../components/orders/Timeline';
import { UnpaidOrder } from '../../components/orders/UnpaidOrder';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useSupplier } from '../../hooks/account/useAccount';
import { useOrder } from '../../hooks/orders/useOrders';

function Order({ query, navigation, unpaidFirst }) {
  const supplier = useSupplier();
  const order = query.data;
  const unpaid = isAwaitingPayment(order);
  return (
    <>
      <Scroller onRefresh={query.refetch}>
        {unpaid && unpaidFirst && (
          <Notice
            message="This earlier order is still awaiting payment. Pay or cancel it before placing another by card."
            announce
          />
        )}
        <Card>
          <Row spread wrap>
            <Text kind="hero" heading={2} selectable>
              {order.number}
            </Text>
            <StatusBadge order={order} />
          </Row>
          <Fact name="Ordered" value={formatDateTime(order.createdAt)} />
          {order.reference && <Fact name="Reference" value={order.reference} />}
          <PaymentFacts order={order} />
        </Card>
        {unpaid && <UnpaidOrder query={query} />}
        <Timeline order={order} />
        <OrderItems order={order} />
        <OrderDelivery order={order} />
        <Totals totals={order}>
          {supplier && (
            <Text kind="note" tone="muted" selectable>
              {supplier.name}, GST number {supplier.gstNumber}
            </Text>
          )}
        </Totals>
        {!unpaid && <Cancellation order={order} />}
        <Button
          kind="link"
          label="Contact us about this order"
          onPress={() => navigation.navigate('Contact', { orderNumber: order.number })}
        />
      </Scroller>
      {!unpaid && <Reorder order={order} />}
    </>
  );
}

function LoadedOrder({ navigation, route }) {
  const query = useOrder(route.params.orderId);
  const missing = {
    icon: 'receipt-outline',
    title: 'Order not found',
    message: 'It is not one of your orders.',
    action: 'My Orders',
    onPress: () => navigation.replace('Orders'),
  };
  return (
    <Loaded query={query} missing={missing} heights={[150, 220, 140]}>
      {() => <Order query={query} navigation={navigation} unpaidFirst={route.params.unpaidFirst} />}
    </Loaded>
  );
}

export function OrderScreen(props) {
  return <SignedInOnly title="Order Detail">{() => <LoadedOrder {...props} />}</SignedInOnly>;
}
