import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '#rules/money';
import { formatDate } from '#rules/nzTime';
import { statusLabel } from '#rules/orderStatus';
import { counted } from '#rules/text';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { StatusBadge } from './StatusBadge';

export function OrderRow({ order }) {
  const navigation = useNavigation();
  const date = formatDate(order.createdAt);
  const total = formatMoney(order.totalCents);
  const spoken = [`Order ${order.number}`, order.reference, date, total, statusLabel(order)]
    .filter(Boolean)
    .join(', ');
  return (
    <Card label={spoken} onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Column gap="xs">
        <Row spread wrap>
          <Text kind="section">{order.number}</Text>
          <StatusBadge order={order} />
        </Row>
        {order.reference && <Text kind="row">{order.reference}</Text>}
        <Row spread wrap>
          <Text kind="note" tone="muted">
            {date} · {counted(order.lines.length, 'item')}
          </Text>
          <Text kind="section" tone="brand">
            {total}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
