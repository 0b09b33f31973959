import { StyleSheet, View } from 'react-native';
import { stockBadge } from '#rules/stock';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { Text } from './Text';

export function Badge({ label, tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColours().tones[tone].fill }]}>
      <Text kind="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export const STOCK_TONES = { in: 'good', low: 'caution', out: 'bad', unknown: 'plain' };

export function StockBadge({ qty }) {
  const { level, label } = stockBadge(qty);
  return <Badge label={label} tone={STOCK_TONES[level]} />;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
  },
});
