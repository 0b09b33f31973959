import { FlatList, StyleSheet, View } from 'react-native';
import { formatPrice } from '#rules/money';
import { stockBadge } from '#rules/stock';
import { textWidth } from '../../constants/fonts';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { linesFor } from '../catalogue/ProductRow';
import { StockBadge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Picture } from '../ui/Picture';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

export const keyOfRow = (row) => row.variant?.id ?? row.id;

/** A heading, with any `action` beside it, over a line of cards that scrolls sideways. */
export function Rail({ title, action, rows, renderItem }) {
  return (
    <View>
      <Row spread wrap style={styles.heading}>
        <Text kind="section" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      <FlatList
        horizontal
        data={rows}
        keyExtractor={keyOfRow}
        renderItem={renderItem}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={7}
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

/** A product on a rail, or one variant with its stock. `children` go at its foot. */
export function RailCard({ row, onOpen, children }) {
  const price = (row.pricesVary ? 'From ' : '') + formatPrice(row.fromPriceCents);
  const options = Object.values(row.variant?.options ?? {});
  const spoken = [`View ${row.name}`, ...options, price, row.variant && stockBadge(row.qty).label];
  return (
    <Card flush style={styles.card}>
      <Tap shrink label={spoken.filter(Boolean).join(', ')} onPress={() => onOpen(row)} style={styles.opener}>
        <Picture url={row.imageUrl} fit="contain" style={styles.picture} />
        <View style={styles.words}>
          {row.variant && (
            <View style={styles.stock}>
              <StockBadge qty={row.qty} />
            </View>
          )}
          <Text kind="section" tone="brand">
            {price}
          </Text>
          <Text numberOfLines={linesFor(row.name)}>{row.name}</Text>
          {options.length > 0 && <Text kind="label">{options.join(' · ')}</Text>}
        </View>
      </Tap>
      {children && <View style={styles.foot}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH, alignContent: 'center', marginTop: -SPACE.sm },
  // It runs to the screen's edges, and has room below for the cards' shadows.
  rail: { marginHorizontal: -SPACE.md, marginBottom: -SPACE.between },
  cards: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md, gap: SPACE.between },
  card: { width: textWidth(148), maxWidth: 260, flexGrow: 1 },
  opener: { flexGrow: 1 },
  picture: { height: 84, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  words: { paddingHorizontal: SPACE.between, paddingVertical: SPACE.sm },
  stock: { marginTop: -SPACE.md - 2, marginLeft: -SPACE.xs, marginBottom: 2 },
  foot: { padding: SPACE.sm, paddingTop: 0 },
});
