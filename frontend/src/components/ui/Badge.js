import { mapValues } from 'es-toolkit/object/mapValues';
import { stockBadge } from '#rules/stock';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Text } from './Text';

export function Badge({ label, tone }) {
  return (
    <Text kind="label" tone={tone} style={useStyles()[tone]}>
      {label}
    </Text>
  );
}

export const STOCK_TONES = { in: 'good', low: 'caution', out: 'bad', unknown: 'plain' };

export function StockBadge({ qty }) {
  const { level, label } = stockBadge(qty);
  return <Badge label={label} tone={STOCK_TONES[level]} />;
}

const useStyles = themedStyles(({ tones }) =>
  mapValues(tones, ({ fill }) => ({
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: fill,
  })),
);
