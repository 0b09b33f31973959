import { addressText } from '#rules/address';
import { paymentLabel } from '#rules/orderStatus';
import { formatPhone } from '#rules/phone';
import { LineSummary } from '../cart/LineSummary';
import { CallButton } from '../ui/CallButton';
import { Card, Fact } from '../ui/Card';
import { Text } from '../ui/Text';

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

export function OrderDelivery({ order }) {
  const { centre, address, contact, instructions } = order;
  return (
    <Card title={deliveryText(order)}>
      <Text kind="row" selectable>
        {centre?.address ?? (address && addressText(address))}
      </Text>
      {contact && <Fact name="Contact" value={`${contact.name}, ${formatPhone(contact.phone)}`} />}
      {contact?.company && <Fact name="Company" value={contact.company} />}
      {instructions && <Fact name="Instructions" value={instructions} />}
      <CallButton phone={centre?.phone} />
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
