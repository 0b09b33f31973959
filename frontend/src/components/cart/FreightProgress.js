import { View } from 'react-native';
import { formatMoney, FREE_FREIGHT_FROM_CENTS } from '#rules/money';
import { RADIUS } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** How far a courier cart is from free freight. */
export function FreightProgress({ subtotalCents }) {
  const styles = useStyles();
  const toGo = FREE_FREIGHT_FROM_CENTS - subtotalCents;
  const percent = Math.min(100, (100 * subtotalCents) / FREE_FREIGHT_FROM_CENTS);
  return (
    <Column gap="xs">
      <Text kind="label" tone={toGo > 0 ? 'muted' : 'good'}>
        {toGo > 0 ? `Add ${formatMoney(toGo)} excl. GST for free freight` : 'Freight is free'}
      </Text>
      <View style={styles.track}>
        <View style={[styles.reached, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colours.inset },
  reached: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colours.brandText },
}));
