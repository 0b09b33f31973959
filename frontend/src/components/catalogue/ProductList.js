import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { counted } from '#rules/text';
import { SPACE } from '../../constants/theme';
import { useProducts } from '../../hooks/catalogue/useCatalogue';
import { FulfilmentButton } from '../centres/FulfilmentButton';
import { PagedList } from '../layout/PagedList';
import { EmptyState, Loaded } from '../layout/States';
import { fulfilmentSheet, SheetSlot, useSheet } from '../sheet';
import { Chip, ChipGroup } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ActiveFilters } from './ActiveFilters';
import { FilterSheet, NO_FILTERS } from './FilterSheet';
import { ProductRow } from './ProductRow';

const SORTS = [
  { value: 'relevance', label: 'Relevance' },
  { value: 'price', label: 'Price' },
  { value: 'name', label: 'Name' },
];

const READING_MS = 1500;

/** A brand belongs to the search that it was chosen for. "In stock only" stays on. */
function useFilters(q) {
  const [{ chosenFor, ...filters }, set] = useState({ ...NO_FILTERS, chosenFor: q });
  if (chosenFor !== q) set({ ...filters, brand: undefined, chosenFor: q });
  return [filters, (chosen) => set({ ...chosen, chosenFor: q })];
}

/**
 * The products of a category or a search, with sorting and filters. `onClear` clears the search too.
 * `onRead` is called when the buyer has stayed on the rows for a moment, scrolled them or used one.
 */
export function ProductList({ categoryId, q, onRead, onClear }) {
  const navigation = useNavigation();
  const [sort, setSort] = useState('relevance');
  const [filters, setFilters] = useFilters(q);
  const sheet = useSheet();
  const centres = useSheet(fulfilmentSheet);
  const query = useProducts({ categoryId, q, sort, ...filters });
  const applied = Object.values(filters).filter(Boolean).length;
  const first = query.data?.pages[0];
  const closest = first?.closest ?? [];
  const firstClosest = closest[0];
  const hasRows = !query.isPlaceholderData && Boolean(first?.total || firstClosest);

  useEffect(() => {
    const timer = hasRows && onRead ? setTimeout(onRead, READING_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hasRows, onRead]);

  const open = useCallback(
    (product) => {
      onRead?.();
      navigation.navigate('Product', {
        productId: product.id,
        variantId: product.matchedVariantId ?? undefined,
      });
    },
    [navigation, onRead],
  );
  const renderItem = useCallback(
    ({ item }) => (
      <>
        {item === firstClosest && (
          <Text kind="section" heading={2} style={styles.closest}>
            Closest matches
          </Text>
        )}
        <ProductRow product={item} onOpen={open} onAdd={onRead} />
      </>
    ),
    [open, onRead, firstClosest],
  );

  const header = (
    <Column>
      <ChipGroup label="Sort by" options={SORTS} value={sort} onChange={setSort} />
      <Row spread wrap>
        <FulfilmentButton tone="brand" onPress={centres.open} />
        <Chip
          icon="options-outline"
          label={applied ? `Filters (${applied})` : 'Filters'}
          onPress={sheet.open}
        />
      </Row>
      <ActiveFilters filters={filters} onChange={setFilters} onEdit={sheet.open} />
      {Boolean(first?.searchedFor) && (
        <Text aria-live="polite">
          Showing results for <Text kind="strong">{first.searchedFor}</Text>
        </Text>
      )}
      <Text kind="note" tone="muted" aria-live="polite">
        {query.isPlaceholderData
          ? 'Updating…'
          : `${counted(first?.total ?? 0, 'product')}. Prices include GST.`}
      </Text>
    </Column>
  );
  const empty = (
    <EmptyState
      icon="search-outline"
      title={query.isPartial ? 'No saved products match' : 'No products match'}
      message="Try other words, or fewer filters."
      action="Clear filters"
      onPress={() => (applied ? setFilters(NO_FILTERS) : onClear())}
    />
  );
  return (
    <>
      <Loaded query={query} skeleton="products">
        {() => (
          <PagedList
            query={query}
            header={header}
            empty={empty}
            extras={closest}
            onScrollBeginDrag={onRead}
            renderItem={renderItem}
          />
        )}
      </Loaded>
      <SheetSlot sheet={sheet}>
        <FilterSheet
          filters={filters}
          brands={first?.brands ?? []}
          onApply={setFilters}
          onClose={sheet.close}
        />
      </SheetSlot>
    </>
  );
}

const styles = StyleSheet.create({ closest: { marginBottom: SPACE.between } });
