import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesPlace } from '#rules/centres';
import { openingStatus } from '#rules/hours';
import { SPACE } from '../../constants/theme';
import { useFulfilment } from '../../hooks/cart/useCart';
import { useCentreRows } from '../../hooks/centres/useCentreRows';
import { useSteadyPosition } from '../../hooks/centres/useSteadyPosition';
import { useCentres } from '../../hooks/centres/useStock';
import { usePullToRefresh } from '../../hooks/reads/usePullToRefresh';
import { refetchAll } from '../../hooks/reads/useRefetchOnFocus';
import { useNow } from '../../hooks/ui/useNow';
import { List } from '../layout/List';
import { pageStyles } from '../layout/Scroller';
import { EmptyState, Loaded } from '../layout/States';
import { Column } from '../ui/Stack';
import { CentreFilters } from './CentreFilters';
import { CentreListStatus } from './CentreListStatus';
import { CentreRow } from './CentreRow';
import { Recommendation } from './Recommendation';

const FIRST_ROWS = 6;
const NO_NEEDS = [];
const UNFILTERED = { typed: '', enough: false, open: false };

/**
 * Every trade centre, with what each can supply of the `needs`: one product's, a cart's (`forCart`) or none.
 * `intro` goes above the filters. Filters hide rows but never reorder them, and the recommendation obeys them.
 * It opens on the saved figures. Once `settled`, it reads them again and draws the rows below the fold.
 */
export function CentreList({ needs = NO_NEEDS, forCart, settled = true, intro, onRefresh, onPick }) {
  const query = useCentres();
  const steady = useSteadyPosition(settled);
  const now = useNow();
  const { centreId } = useFulfilment();
  const [filters, setFilters] = useState(UNFILTERED);
  const [expandedId, setExpandedId] = useState(null);
  const centres = useCentreRows(query.data, steady.here, needs);
  const refresh = onRefresh ?? (() => refetchAll(query));
  const refreshControl = usePullToRefresh(refresh);
  const opened = useEffectEvent(refresh);
  useEffect(() => {
    if (settled) opened();
  }, [settled]);
  const toggle = useCallback((id) => setExpandedId((open) => (open === id ? null : id)), []);

  const enoughLabel = needs.length > 0 && (forCart ? 'Has everything' : 'Has enough');
  const candidates = centres.filter(
    (centre) =>
      matchesPlace(centre, filters.typed) &&
      (!filters.open || openingStatus(centre.openPeriods, now, query.data.asOf).open),
  );
  const shown = filters.enough && enoughLabel ? candidates.filter(({ cover }) => cover.complete) : candidates;

  const header = (
    <Column>
      {intro}
      <CentreFilters filters={filters} onChange={setFilters} enoughLabel={enoughLabel} />
      {needs.length > 0 && candidates.length > 0 && (
        <View onTouchStart={steady.hold} onPointerDown={steady.hold}>
          <Recommendation
            centres={candidates}
            needs={needs}
            forCart={forCart}
            filtered={candidates.length < centres.length}
            here={steady.here}
            now={now}
            asOf={query.data.asOf}
            onPick={onPick}
          />
        </View>
      )}
    </Column>
  );
  const renderItem = ({ item }) => (
    <View onTouchStart={steady.hold} onPointerDown={steady.hold}>
      <CentreRow
        centre={item}
        here={steady.here}
        now={now}
        asOf={query.data.asOf}
        forCart={forCart}
        chosen={item.id === centreId}
        expanded={item.id === expandedId}
        onToggle={toggle}
        onPick={onPick}
      />
    </View>
  );
  return (
    <Loaded query={query} skeleton="centres">
      {() => (
        <>
          <List
            testID="centre-list"
            data={settled ? shown : shown.slice(0, FIRST_ROWS)}
            keyExtractor={(centre) => centre.id}
            renderItem={renderItem}
            initialNumToRender={FIRST_ROWS}
            maxToRenderPerBatch={8}
            keyboardDismissMode="on-drag"
            onScrollBeginDrag={steady.hold}
            refreshControl={refreshControl}
            contentContainerStyle={[pageStyles.content, styles.rows, intro && styles.underTitle]}
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState
                icon="storefront-outline"
                title="No centres match"
                message="Try another name, or fewer filters."
                action="Clear filters"
                onPress={() => setFilters(UNFILTERED)}
              />
            }
          />
          <CentreListStatus
            shown={shown.length}
            total={centres.length}
            needs={needs}
            now={now}
            steady={steady}
            announce={settled}
          />
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.sm }, underTitle: { paddingTop: 0 } });
