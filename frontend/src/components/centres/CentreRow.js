import { pick } from 'es-toolkit/object/pick';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { openingStatus } from '#rules/hours';
import { SPACE } from '../../constants/theme';
import { sameData } from '../../utils/changes';
import { Badge, StockBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { CentreDetails } from './CentreDetails';
import { cartStock, distanceText, productStock } from './describeCentre';
import { PlaceCard } from './PlaceCard';

function ProductStock({ stock }) {
  return (
    <>
      <StockBadge qty={stock.qty} />
      {stock.qty > 0 && (
        <Text kind="label" tone={stock.shortfall ? 'caution' : 'text'}>
          {stock.shortfall ?? stock.count}
        </Text>
      )}
    </>
  );
}

function CartStock({ stock }) {
  return (
    <Row gap="xs" top style={styles.cartStock}>
      <Icon name={stock.icon} tone={stock.tone} size={16} />
      <Text kind="label" tone={stock.tone}>
        {stock.text}
      </Text>
    </Row>
  );
}

const Summary = memo(
  function Summary({ words, forCart, chosen, expanded, onToggle }) {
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
        <Row wrap style={styles.line}>
          <Text kind="button">{name}</Text>
          {distance && (
            <Text kind="label" tone="brand">
              {distance}
            </Text>
          )}
          <Text kind="label" tone={opening.open ? 'good' : 'muted'} style={styles.opening}>
            {opening.label}
          </Text>
        </Row>
        <Row gap="xs">
          <Row wrap style={[styles.line, styles.facts]}>
            {stock && (forCart ? <CartStock stock={stock} /> : <ProductStock stock={stock} />)}
            {!stock && (
              <Text kind="note" tone="muted">
                {region}
              </Text>
            )}
            {chosen && <Badge tone="brand" label="Your pickup centre" />}
            {island && <Badge tone="moving" label={island} />}
          </Row>
          <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Row>
      </Tap>
    );
  },
  // Each read of stock rebuilds all the centres, but few of them then read differently.
  (before, after) => before.onToggle === after.onToggle && sameData(before, after),
);

/** One centre. A screen reader hears it as one sentence; a tap opens its details. */
export const CentreRow = memo(function CentreRow({ centre, here, now, asOf, onPick, ...summary }) {
  const { forCart, chosen, expanded } = summary;
  const words = {
    ...pick(centre, ['id', 'name', 'region']),
    distance: distanceText(centre, here),
    island: centre.otherIsland && `${centre.island} Island`,
    stock: centre.cover.found.length > 0 ? (forCart ? cartStock : productStock)(centre.cover) : null,
    opening: openingStatus(centre.openPeriods, now, asOf),
  };
  return (
    <PlaceCard chosen={chosen}>
      <Summary {...summary} words={words} />
      {expanded && <CentreDetails centre={centre} now={now} asOf={asOf} forCart={forCart} onPick={onPick} />}
    </PlaceCard>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.between, paddingVertical: SPACE.xs + 2, gap: 2 },
  line: { rowGap: 2 },
  opening: { marginLeft: 'auto' },
  facts: { flex: 1 },
  cartStock: { flexShrink: 1 },
});
