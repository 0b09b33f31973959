import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizeOption } from '#rules/sizes';
import { AddToCartBar } from '../../components/catalogue/AddToCartBar';
import { Gallery } from '../../components/catalogue/Gallery';
import { OptionPicker } from '../../components/catalogue/OptionPicker';
import { DISC_BAND_HEIGHT, DiscBand, Discs } from '../../components/catalogue/ProductDiscs';
import { ProductFacts } from '../../components/catalogue/ProductFacts';
import { ProductHeading } from '../../components/catalogue/ProductHeading';
import { ProductPreview } from '../../components/catalogue/ProductPreview';
import { ProductStockSheet } from '../../components/catalogue/ProductStockSheet';
import { SeveralSizes } from '../../components/catalogue/SeveralSizes';
import { StockPanel } from '../../components/catalogue/StockPanel';
import { Screen } from '../../components/layout/Screen';
import { pageStyles, Scroller } from '../../components/layout/Scroller';
import { EmptyState, Loaded } from '../../components/layout/States';
import { SheetSlot, useSheet } from '../../components/sheet';
import { StockBadge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useProduct } from '../../hooks/catalogue/useCatalogue';
import { useProductChoice } from '../../hooks/catalogue/useProductChoice';
import { useStockRead } from '../../hooks/centres/useStock';
import { refetchAll } from '../../hooks/reads/useRefetchOnFocus';
import { useSettled } from '../../hooks/ui/useSettled';
import { rememberViewed } from '../../services/catalogue/viewed';

function Heading({ product, buying: { variant, available, fulfilment } }) {
  const prices = (variant ? [variant] : product.variants).map(({ priceCents }) => priceCents);
  const lowest = Math.min(...prices);
  return (
    <ProductHeading
      name={product.name}
      brand={product.brand}
      sku={variant?.sku}
      priceCents={lowest}
      from={prices.some((price) => price > lowest)}
    >
      {variant && (
        <Row wrap gap="xs">
          <StockBadge qty={available} />
          <Text kind="note" tone="muted">
            {fulfilment.where}
          </Text>
        </Row>
      )}
    </ProductHeading>
  );
}

/** What can wait until the tap that opened the page has been answered. */
function Afterwards({ product }) {
  const settled = useSettled();
  useEffect(() => {
    if (settled) rememberViewed(product.id);
  }, [settled, product.id]);
  return settled && <ProductFacts product={product} />;
}

function Options({ product, buying, onRefresh }) {
  const sizeName = sizeOption(product);
  const several = (
    <SeveralSizes product={product} sizeName={sizeName} buying={buying} onRefresh={onRefresh} />
  );
  return (
    <OptionPicker
      product={product}
      choice={buying.choice}
      stockOf={buying.stockOf}
      beside={sizeName && { [sizeName]: several }}
      onChoose={buying.chooseKeepingQty}
    />
  );
}

function Product({ product, variantId, onRefresh }) {
  const sheet = useSheet();
  const buying = useProductChoice(product, variantId);
  const [scrolled, setScrolled] = useState(false);
  return (
    <>
      <Scroller bare onRefresh={onRefresh} onScrolledTo={(y) => setScrolled(y > DISC_BAND_HEIGHT)}>
        <Gallery product={product} choice={buying.choice} />
        <View style={pageStyles.content}>
          <Card>
            <Heading product={product} buying={buying} />
            <Options product={product} buying={buying} onRefresh={onRefresh} />
          </Card>
          <StockPanel buying={buying} onCheckCentres={sheet.open} />
          <Afterwards product={product} />
        </View>
      </Scroller>
      {scrolled && <DiscBand title={product.name} />}
      <AddToCartBar buying={buying} />
      <SheetSlot sheet={sheet} ahead>
        <ProductStockSheet product={product} buying={buying} onRefresh={onRefresh} onClose={sheet.close} />
      </SheetSlot>
    </>
  );
}

/** With no band here, the status bar sits on the page and takes the page's contrast. */
function StatusBarSpace() {
  return (
    <View style={{ height: useSafeAreaInsets().top }}>{useIsFocused() && <StatusBar style="auto" />}</View>
  );
}

export function ProductScreen({ navigation, route }) {
  const { productId, variantId } = route.params;
  const query = useProduct(productId);
  const stock = useStockRead({ productId });
  const missing = {
    icon: 'cube-outline',
    title: 'No longer sold',
    message: 'This product has left our range.',
    action: 'Go back',
    onPress: () => navigation.goBack(),
  };
  return (
    <Screen header={<StatusBarSpace />}>
      <Discs navigation={navigation} />
      <Loaded query={query} meanwhile={<ProductPreview productId={productId} variantId={variantId} />}>
        {(product) =>
          product.variants.length === 0 ? (
            <EmptyState {...missing} />
          ) : (
            <Product
              key={`${productId} ${variantId}`}
              product={product}
              variantId={variantId}
              onRefresh={() => refetchAll(query, stock)}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
