import { memo } from 'react';
import { View } from 'react-native';
import { openingStatus } from '#rules/hours';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Badge, StockBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { CentreDetails } from './CentreDetails';
import { cartStock, distanceText, productStock } from './describeCentre';

function ProductStock({ stock }) {
  return (
    <Row wrap>
      <StockBadge qty={stock.qty} />
      {stock.qty > 0 && (
        <Text kind="strong" tone={stock.shortfall ? 'caution' : 'text'}>
          {stock.shortfall ?? stock.count}
        </Text>
      )}
    </Row>
  );
}

function CartStock({ stock }) {
  return (
    <Row gap="xs" top>
      <Icon name={stock.icon} tone={stock.tone} size={18} />
      <Text kind="strong" tone={stock.tone} grow>
        {stock.text}
      </Text>
    </Row>
  );
}

/** One centre. A screen reader hears it as one sentence; a tap opens its details. */
export const CentreRow = memo(function CentreRow({
  centre,
  here,
  now,
  asOf,
  forCart,
  chosen,
  expanded,
  onToggle,
  onPick,
}) {
  const styles = useStyles();
  const opening = openingStatus(centre.openPeriods, now, asOf);
  const distance = distanceText(centre, here);
  const island = centre.otherIsland && `${centre.island} Island`;
  const stock = centre.cover.found.length > 0 && (forCart ? cartStock : productStock)(centre.cover);
  const sentence = [
    centre.name,
    centre.region,
    distance && `${distance} away`,
    island && `in the ${island}`,
    ...(stock?.spoken ?? []),
    opening.label,
    chosen && 'your pickup centre',
  ];
  return (
    <View style={[styles.card, chosen && styles.chosen]}>
      <Tap
        label={`${sentence.filter(Boolean).join(', ')}.`}
        aria-expanded={expanded}
        onPress={() => onToggle(centre.id)}
        style={styles.summary}
      >
        <Row>
          <Row spread wrap style={styles.heading}>
            <Text kind="section">{centre.name}</Text>
            {distance && (
              <Text kind="strong" tone="brand">
                {distance}
              </Text>
            )}
          </Row>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
        <Text kind="note" tone="muted">
          {centre.region} ·{' '}
          <Text kind="label" tone={opening.open ? 'good' : 'muted'}>
            {opening.label}
          </Text>
        </Text>
        {stock && (forCart ? <CartStock stock={stock} /> : <ProductStock stock={stock} />)}
        {(chosen || island) && (
          <Row wrap>
            {chosen && <Badge tone="brand" label="Your pickup centre" />}
            {island && <Badge tone="moving" label={island} />}
          </Row>
        )}
      </Tap>
      {expanded && <CentreDetails centre={centre} now={now} asOf={asOf} forCart={forCart} onPick={onPick} />}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colours.card,
    backgroundColor: colours.card,
    boxShadow: colours.cardShadow,
  },
  chosen: { borderColor: colours.brandText },
  summary: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.between, gap: SPACE.xs },
  heading: { flex: 1, rowGap: 0 },
}));
