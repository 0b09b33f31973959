import { memo } from 'react';
import { View } from 'react-native';
import { openingStatus } from '#rules/hours';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { pick, sameData } from '../../utils/objects';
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

const Summary = memo(
  function Summary({ words, forCart, chosen, expanded, onToggle }) {
    const styles = useStyles();
    const { id, name, region, distance, island, stock, opening } = words;
    const sentence = [
      name,
      region,
      distance && `${distance} away`,
      island && `in the ${island}`,
      ...(stock?.spoken ?? []),
      opening.label,
      chosen && 'your pickup centre',
    ];
    return (
      <Tap
        label={`${sentence.filter(Boolean).join(', ')}.`}
        aria-expanded={expanded}
        onPress={() => onToggle(id)}
        style={styles.summary}
      >
        <Row>
          <Row spread wrap style={styles.heading}>
            <Text kind="section">{name}</Text>
            {distance && (
              <Text kind="strong" tone="brand">
                {distance}
              </Text>
            )}
          </Row>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Row>
        <Text kind="note" tone="muted">
          {region} ·{' '}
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
    );
  },
  // Each read of stock rebuilds all the centres, but few of them then read differently.
  (before, after) => before.onToggle === after.onToggle && sameData(before, after),
);

/** One centre. A screen reader hears it as one sentence; a tap opens its details. */
export const CentreRow = memo(function CentreRow({ centre, here, now, asOf, onPick, ...summary }) {
  const styles = useStyles();
  const { forCart, chosen, expanded } = summary;
  const words = {
    ...pick(centre, ['id', 'name', 'region']),
    distance: distanceText(centre, here),
    island: centre.otherIsland && `${centre.island} Island`,
    stock: centre.cover.found.length > 0 ? (forCart ? cartStock : productStock)(centre.cover) : null,
    opening: openingStatus(centre.openPeriods, now, asOf),
  };
  return (
    <View style={[styles.card, chosen && styles.chosen]}>
      <Summary {...summary} words={words} />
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
