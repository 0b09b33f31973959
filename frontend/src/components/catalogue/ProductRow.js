import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '#rules/money';
import { stockBadge } from '#rules/stock';
import { textWidth } from '../../constants/fonts';
import { SPACE } from '../../constants/theme';
import { StockBadge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Picture } from '../ui/Picture';
import { Column } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { RowAdder } from './RowAdder';

/** A name too long for a list is cut short. An ordinary one never is, however large the text. */
export const linesFor = (name) => (name.length > 80 ? 5 : undefined);

export const ProductRow = memo(function ProductRow({ product, onOpen, onAdd }) {
  const price = formatPrice(product.fromPriceCents);
  const from = product.variant || product.matchedVariantId ? '' : 'from ';
  const options = Object.entries(product.variant?.options ?? product.matchedOptions ?? {}).map(
    ([name, value]) => `${name}: ${value}`,
  );
  const note = product.brand ?? product.variant.sku;
  const spoken = [product.name, ...options, note, from + price, stockBadge(product.qty).label].join(', ');
  return (
    <Card flush style={styles.row}>
      <Tap label={spoken} onPress={() => onOpen(product)} style={styles.opener}>
        <Picture url={product.imageUrl} style={styles.picture} />
        <Column gap={null} grow style={styles.words}>
          <StockBadge qty={product.qty} />
          <Text kind="section" tone="brand" style={styles.price}>
            <Text kind="note" tone="muted">
              {from}
            </Text>
            {price}
          </Text>
          <Text kind="row" numberOfLines={linesFor(product.name)}>
            {product.name}
          </Text>
          {options.length > 0 && <Text kind="label">{options.join(' · ')}</Text>}
          <Text kind="note" tone="muted">
            {note}
          </Text>
        </Column>
      </Tap>
      {product.variant && <RowAdder row={product} onAdd={onAdd} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // Add drops below when the text is large.
  opener: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: textWidth(190) },
  picture: { width: 96, maxWidth: '36%', minHeight: 96 },
  words: { paddingHorizontal: SPACE.between, paddingVertical: SPACE.sm + 2 },
  price: { marginTop: 2 },
});
