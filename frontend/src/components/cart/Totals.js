import { View } from 'react-native';
import { formatMoney, FREE_FREIGHT_FROM_CENTS } from '#rules/money';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Card, Fact } from '../ui/Card';
import { Text } from '../ui/Text';

/** The sums of a cart or an order, which add up exactly. A cart (`estimate`) says how far off free freight it is. */
export function Totals({ totals, estimate, children }) {
  const styles = useStyles();
  return (
    <Card title="Totals">
      <Fact name="Subtotal excl. GST" value={formatMoney(totals.subtotalCents)} />
      <Fact name="Freight excl. GST" value={formatMoney(totals.freightCents)} />
      <Fact name="GST" value={formatMoney(totals.gstCents)} />
      <View style={styles.total}>
        <Fact name="Total incl. GST" value={formatMoney(totals.totalCents)} kind="title" tone="brand" />
      </View>
      {estimate && totals.freightCents > 0 && (
        <Text kind="note" tone="muted">
          Add {formatMoney(FREE_FREIGHT_FROM_CENTS - totals.subtotalCents)} excl. GST for free courier.
        </Text>
      )}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  total: { padding: SPACE.between, borderRadius: RADIUS.tile, backgroundColor: colours.wash },
}));
