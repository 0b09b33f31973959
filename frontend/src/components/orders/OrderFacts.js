import { paymentLabel } from '#rules/orderStatus';
import { LineSummary } from '../cart/LineSummary';
import { Card, Fact } from '../ui/Card';

export const deliveryText = (order) => (order.centre ? `Pickup at ${order.centre.name}` : 'Courier');

export function OrderItems({ order }) {
  return (
    <Card title="Items">
      {order.lines.map((line) => (
        <LineSummary key={line.variantId} line={line} withQty />
      ))}
    </Card>
  );
}

export function PaymentFacts({ order }) {
  const card = order.testPayment ? 'Credit card (test)' : 'Credit card';
  return (
    <>
      <Fact name="Method" value={order.paymentMethod === 'card' ? card : 'Trading account'} />
      <Fact name="Payment" value={paymentLabel(order)} />
    </>
  );
}
