import { isSale } from '#rules/jobs';
import { formatMoney } from '#rules/money';
import { formatDate } from '#rules/nzTime';
import { formatPhone } from '#rules/phone';
import { useSupplier } from '../../hooks/account/useAccount';
import { LineSummary } from '../cart/LineSummary';
import { Totals } from '../cart/Totals';
import { Card, Divider, Fact } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PaymentFacts } from './OrderFacts';

/** Who sold what to whom, and the sums. It is a GST receipt unless the order is unpaid or cancelled. */
export function Receipt({ order }) {
  const supplier = useSupplier();
  const { name, company, phone, email } = order.contact;
  const isReceipt = isSale(order) && Boolean(supplier?.gstNumber);
  return (
    <>
      <Card title={isReceipt ? 'GST receipt' : 'Summary'}>
        {isReceipt && (
          <Text kind="row" selectable>
            {`${supplier.name}\nGST number ${supplier.gstNumber}`}
          </Text>
        )}
        <Column gap="xs">
          <Fact name="Date" value={formatDate(order.createdAt)} />
          <Fact name="Name" value={name} />
          {company && <Fact name="Company" value={company} />}
          <Fact name="Phone" value={formatPhone(phone)} />
          <Fact name="Email" value={email} />
          <PaymentFacts order={order} />
        </Column>
        {order.lines
          .filter((line) => line.qty > 0)
          .map((line) => (
            <Column key={line.variantId}>
              <Divider />
              <LineSummary line={line} withQty />
              <Fact name="Amount excl. GST" value={formatMoney(line.qty * line.unitCents)} />
            </Column>
          ))}
        <Text kind="note" tone="muted">
          The price for each includes GST.
        </Text>
      </Card>
      <Totals totals={order} />
    </>
  );
}
