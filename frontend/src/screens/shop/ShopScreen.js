import { StyleSheet } from 'react-native';
import { FulfilmentButton } from '../../components/centres/FulfilmentButton';
import { Band, Screen } from '../../components/layout/Screen';
import { Scroller } from '../../components/layout/Scroller';
import { EmptyState, Loaded } from '../../components/layout/States';
import { fulfilmentSheet, useSheet } from '../../components/sheet';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Picture } from '../../components/ui/Picture';
import { Column, Row } from '../../components/ui/Stack';
import { Tap } from '../../components/ui/Tap';
import { Text } from '../../components/ui/Text';
import { textWidth } from '../../constants/fonts';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { useMe, useSupplier } from '../../hooks/account/useAccount';
import { childrenOf, useCategories } from '../../hooks/catalogue/useCatalogue';
import { openCategory } from '../../navigation/moves';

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
  const grid = (categories) => (
    <Scroller onRefresh={query.refetch}>
      <Text kind="section" heading={2}>
        Browse categories
      </Text>
      <Row wrap gap="between" style={styles.grid}>
        {childrenOf(categories, null).map((category) => (
          <Card
            key={category.id}
            flush
            shrink
            label={category.name}
            onPress={() => openCategory(navigation, categories, category)}
            style={styles.tile}
          >
            <Picture url={category.imageUrl} fit="contain" style={styles.picture} iconSize={36} />
            <Text kind="strong" centred style={styles.name}>
              {category.name}
            </Text>
          </Card>
        ))}
      </Row>
      {categories.length === 0 && (
        <EmptyState
          icon="cube-outline"
          title="Nothing for sale yet"
          message="Check again soon."
          action="Check again"
          onPress={() => query.refetch()}
        />
      )}
      {supplier?.demo && (
        <Text kind="note" tone="muted" centred>
          Demo store: its products, brands, prices and addresses are invented.
        </Text>
      )}
    </Scroller>
  );
  return (
    <Screen header={<Greeting onSearch={() => navigation.navigate('Search')} />}>
      <Loaded query={query} heights={[24, 140, 140, 140]}>
        {grid}
      </Loaded>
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
  grid: { alignItems: 'stretch' },
  // Two to a row, or one when the text is large.
  tile: { flexGrow: 1, flexBasis: textWidth(120), minWidth: '45%', flexShrink: 1 },
  picture: { height: 116 },
  name: { padding: SPACE.between },
});
