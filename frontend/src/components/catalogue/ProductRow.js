import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatPrice } from '#rules/money';
import { stockBadge } from '#rules/stock';
import { SPACE } from '../../constants/theme';
import { StockBadge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Picture } from '../ui/Picture';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export const ProductRow = memo(function ProductRow({ product, onOpen }) {
  const price = formatPrice(product.fromPriceCents);
  // A row found by its exact SKU stands for that one variant.
  const from = product.matchedVariantId ? '' : 'from ';
  const options = Object.entries(product.matchedOptions ?? {}).map(([name, value]) => `${name}: ${value}`);
  const spoken = [product.name, ...options, product.brand, from + price, stockBadge(product.qty).label].join(
    ', ',
  );
  return (
    <Card flush label={spoken} onPress={() => onOpen(product)} style={styles.row}>
      <Picture url={product.imageUrl} style={styles.picture} />
      <Column gap={null} grow style={styles.words}>
        <StockBadge qty={product.qty} />
        <Text kind="section" tone="brand" style={styles.price}>
          <Text kind="note" tone="muted">
            {from}
          </Text>
          {price}
        </Text>
        <Text kind="row">{product.name}</Text>
        {options.length > 0 && <Text kind="label">{options.join(' · ')}</Text>}
        <Text kind="note" tone="muted">
          {product.brand}
        </Text>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  picture: { width: 96, minHeight: 96 },
  words: { paddingHorizontal: SPACE.between, paddingVertical: SPACE.sm + 2 },
  price: { marginTop: 2 },
});
