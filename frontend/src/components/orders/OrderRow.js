import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatMoney } from '#rules/money';
import { formatDate } from '#rules/nzTime';
import { statusLabel } from '#rules/orderStatus';
import { counted } from '#rules/text';
import { RADIUS } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Dot } from '../ui/Dot';
import { Picture } from '../ui/Picture';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { StatusBadge } from './StatusBadge';

const MOST_PICTURES = 4;

function Pictures({ lines }) {
  return (
    <Row>
      {lines.slice(0, MOST_PICTURES).map((line) => (
        <Picture key={line.variantId} url={line.imageUrl} style={styles.picture} iconSize={20} />
      ))}
      {lines.length > MOST_PICTURES && <Text tone="muted">+{lines.length - MOST_PICTURES}</Text>}
    </Row>
  );
}

export function OrderRow({ order, unseen }) {
  const navigation = useNavigation();
  const date = formatDate(order.createdAt);
  const total = formatMoney(order.totalCents);
  const spoken = [
    `Order ${order.number}`,
    order.reference,
    date,
    total,
    unseen && 'updated',
    statusLabel(order),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Card label={spoken} onPress={() => navigation.navigate('Order', { orderId: order.id })}>
      <Column gap="xs">
        <Row spread wrap>
          <Row gap="xs">
            <Text kind="section">{order.number}</Text>
            {unseen && <Dot />}
          </Row>
          <StatusBadge order={order} />
        </Row>
        {order.reference && <Text kind="row">{order.reference}</Text>}
        <Pictures lines={order.lines} />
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

const styles = StyleSheet.create({ picture: { width: 44, height: 44, borderRadius: RADIUS.tile } });
