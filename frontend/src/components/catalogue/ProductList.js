import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { counted } from '#rules/text';
import { useProducts } from '../../hooks/catalogue/useCatalogue';
import { FulfilmentButton } from '../centres/FulfilmentButton';
import { PagedList } from '../layout/PagedList';
import { EmptyState, Loaded } from '../layout/States';
import { fulfilmentSheet, SheetSlot, useSheet } from '../sheet';
import { Chip, ChipGroup } from '../ui/Chip';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FilterSheet, NO_FILTERS } from './FilterSheet';
import { ProductRow } from './ProductRow';

const SORTS = [
  { value: 'relevance', label: 'Relevance' },
  { value: 'price', label: 'Price' },
  { value: 'name', label: 'Name' },
];

/** The products of a category or a search, with sorting and filters. `onClear` clears the search too. */
export function ProductList({ categoryId, q, onOpen, onClear }) {
  const navigation = useNavigation();
  const [sort, setSort] = useState('relevance');
  const [filters, setFilters] = useState(NO_FILTERS);
  const sheet = useSheet();
  const centres = useSheet(fulfilmentSheet);
  const query = useProducts({ categoryId, q, sort, ...filters });
  const applied = Object.values(filters).filter(Boolean).length;
  const first = query.data?.pages[0];

  const open = useCallback(
    (product) => {
      onOpen?.();
      navigation.navigate('Product', {
        productId: product.id,
        variantId: product.matchedVariantId ?? undefined,
      });
    },
    [navigation, onOpen],
  );
  const renderItem = useCallback(({ item }) => <ProductRow product={item} onOpen={open} />, [open]);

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
      <Loaded query={query} heights={[44, 104, 104, 104, 104]}>
        {() => <PagedList query={query} header={header} empty={empty} renderItem={renderItem} />}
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
