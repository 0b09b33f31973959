import { StyleSheet } from 'react-native';
import { FulfilmentButton } from '../../components/centres/FulfilmentButton';
import { Band, Screen } from '../../components/layout/Screen';
import { Scroller } from '../../components/layout/Scroller';
import { EmptyState, Loaded } from '../../components/layout/States';
import { OrderCards } from '../../components/orders/OrderCards';
import { fulfilmentSheet, useSheet } from '../../components/sheet';
import { BuyAgain } from '../../components/shop/BuyAgain';
import { CategoryTiles } from '../../components/shop/CategoryTiles';
import { QuickOrderBanner } from '../../components/shop/QuickOrderBanner';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Stack';
import { Tap } from '../../components/ui/Tap';
import { Text } from '../../components/ui/Text';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { useMe, useSupplier } from '../../hooks/account/useAccount';
import { useCategories } from '../../hooks/catalogue/useCatalogue';
import { rereadEverything } from '../../services/cache/queries';

function Greeting({ onSearch }) {
  const me = useMe().data;
  const sheet = useSheet(fulfilmentSheet);
  const backgroundColor = useColours().brandOverlay;
  return (
    <Band>
      <Column gap={null}>
        <Text kind="hero" tone="onBrand" heading={1} frame numberOfLines={2} style={styles.greeting}>
          {me ? `Kia ora, ${me.name.split(' ')[0]}` : 'Kia ora'}
        </Text>
        <FulfilmentButton tone="onBrand" onPress={sheet.open} />
        <Tap label="Search products" onPress={onSearch} style={[styles.search, { backgroundColor }]}>
          <Icon name="search-outline" tone="onBrand" />
          <Text kind="input" tone="onBrand" frame>
            Search name, brand or SKU
          </Text>
        </Tap>
      </Column>
    </Band>
  );
}

export function ShopScreen({ navigation }) {
  const query = useCategories();
  const supplier = useSupplier();
  const tiles = (categories) =>
    categories.length > 0 ? (
      <CategoryTiles categories={categories} />
    ) : (
      <EmptyState
        icon="cube-outline"
        title="Nothing for sale yet"
        message="Check again soon."
        action="Check again"
        onPress={() => query.refetch()}
      />
    );
  return (
    <Screen header={<Greeting onSearch={() => navigation.navigate('Search')} />}>
      <Scroller onRefresh={rereadEverything}>
        <OrderCards />
        <QuickOrderBanner onPress={() => navigation.navigate('QuickOrder')} />
        <BuyAgain />
        <Loaded query={query} skeleton="tiles">
          {tiles}
        </Loaded>
        {supplier?.demo && (
          <Text kind="note" tone="muted" centred>
            Demo store: its products, brands, prices and addresses are invented.
          </Text>
        )}
      </Scroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  greeting: { marginTop: SPACE.sm, marginBottom: -SPACE.xs },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
});
