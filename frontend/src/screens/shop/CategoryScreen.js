import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { Scroller } from '../../components/layout/Scroller';
import { Loaded } from '../../components/layout/States';
import { RowsCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/MenuRow';
import { Picture } from '../../components/ui/Picture';
import { RADIUS } from '../../constants/theme';
import { childrenOf, useCategories } from '../../hooks/catalogue/useCatalogue';
import { openCategory } from '../../navigation/moves';

export function CategoryScreen({ navigation, route }) {
  const { categoryId } = route.params;
  const query = useCategories();
  const name = query.data?.find(({ id }) => id === categoryId)?.name;
  return (
    <Screen title={name ?? 'Category'}>
      <Loaded query={query} skeleton="menu">
        {(categories) => (
          <Scroller onRefresh={query.refetch}>
            <RowsCard>
              <MenuRow
                icon="grid-outline"
                title={`All ${name ?? 'products'}`}
                onPress={() => navigation.push('Products', { categoryId })}
              />
              {childrenOf(categories, categoryId).map((category) => (
                <MenuRow
                  key={category.id}
                  leading={<Picture url={category.imageUrl} iconSize={21} style={styles.picture} />}
                  title={category.name}
                  onPress={() => openCategory(navigation, categories, category)}
                />
              ))}
            </RowsCard>
          </Scroller>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { width: 42, height: 42, borderRadius: RADIUS.tile } });
