import { View } from 'react-native';
import { formatMoney } from '#rules/money';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Card, Fact } from '../ui/Card';

/** The sums of a cart or an order, which add up exactly. */
export function Totals({ totals, children }) {
  const styles = useStyles();
  return (
    <Card title="Totals">
      <Fact name="Subtotal excl. GST" value={formatMoney(totals.subtotalCents)} />
      <Fact name="Freight excl. GST" value={formatMoney(totals.freightCents)} />
      <Fact name="GST" value={formatMoney(totals.gstCents)} />
      <View style={styles.total}>
        <Fact name="Total incl. GST" value={formatMoney(totals.totalCents)} kind="title" tone="brand" />
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  total: { padding: SPACE.between, borderRadius: RADIUS.tile, backgroundColor: colours.wash },
}));
