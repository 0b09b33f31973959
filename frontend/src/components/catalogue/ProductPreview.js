import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listedRow } from '../../services/cache/savedLists';
import { pageStyles } from '../layout/Scroller';
import { Skeleton } from '../layout/States';
import { Card } from '../ui/Card';
import { Slides } from './Gallery';
import { ProductHeading } from './ProductHeading';

/** A product's page while it is first read: what its row in a list has already shown. */
export function ProductPreview({ productId, variantId }) {
  const row = useMemo(() => listedRow(productId, variantId), [productId, variantId]);
  if (!row) return <Skeleton shape="product" />;
  const { name, brand, imageUrl, fromPriceCents, variant } = row;
  return (
    <View style={styles.page}>
      <Slides name={name} urls={imageUrl ? [imageUrl] : []} />
      <View style={pageStyles.content}>
        <Card>
          <ProductHeading
            name={name}
            brand={brand}
            sku={variant?.sku}
            priceCents={fromPriceCents}
            from={!variant}
          />
          <Skeleton shape="options" />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, overflow: 'hidden' } });
