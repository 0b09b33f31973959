import { hasOpenCancelRequest, isAwaitingPayment } from '#rules/orderStatus';
import { Scroller } from '../../components/layout/Scroller';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { Loaded } from '../../components/layout/States';
import { Cancellation } from '../../components/orders/Cancellation';
import { OrderDelivery } from '../../components/orders/OrderDelivery';
import { OrderState } from '../../components/orders/OrderState';
import { Receipt } from '../../components/orders/Receipt';
import { Reorder } from '../../components/orders/Reorder';
import { Timeline } from '../../components/orders/Timeline';
import { UnpaidOrder } from '../../components/orders/UnpaidOrder';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useSeen } from '../../hooks/orders/useFollowedOrders';
import { useOrder } from '../../hooks/orders/useOrders';

function Order({ query, navigation, unpaidFirst }) {
  const order = query.data;
  const unpaid = isAwaitingPayment(order);
  useSeen(order);
  return (
    <>
      <Scroller onRefresh={query.refetch} toTopOn={hasOpenCancelRequest(order)}>
        {unpaid && unpaidFirst && (
          <Notice
            message="This earlier order is still awaiting payment. Pay or cancel it before placing another by card."
            announce
          />
        )}
        <OrderState order={order} />
        {unpaid && <UnpaidOrder query={query} />}
        <OrderDelivery order={order} />
        <Timeline order={order} />
        <Receipt order={order} />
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
    <Loaded query={query} missing={missing}>
      {() => <Order query={query} navigation={navigation} unpaidFirst={route.params.unpaidFirst} />}
    </Loaded>
  );
}

export function OrderScreen(props) {
  return <SignedInOnly title="Order Detail">{() => <LoadedOrder {...props} />}</SignedInOnly>;
}
