import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { FlatList, View } from 'react-native';
import { matchesPlace } from '#rules/centres';
import { openingStatus } from '#rules/hours';
import { counted } from '#rules/text';
import { useFulfilment } from '../../hooks/useCart';
import { useCentreRows } from '../../hooks/useCentreRows';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { refetchAll } from '../../hooks/useRefetchOnFocus';
import { useSteadyPosition } from '../../hooks/useSteadyPosition';
import { useCentres } from '../../hooks/useStock';
import { pageStyles } from '../layout/Scroller';
import { EmptyState, Loaded } from '../layout/States';
import { Chip } from '../ui/Chip';
import { SearchPill } from '../ui/Input';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CentreListStatus } from './CentreListStatus';
import { CentreRow } from './CentreRow';

const FIRST_ROWS = 6;
const NO_NEEDS = [];
const UNFILTERED = { typed: '', enough: false, open: false };

function Filters({ filters, onChange, enoughLabel, steady }) {
  const toggle = (name, label) => (
    <Chip
      role="checkbox"
      label={label}
      checked={filters[name]}
      onPress={() => onChange({ ...filters, [name]: !filters[name] })}
    />
  );
  return (
    <>
      <SearchPill
        label="Centre or region"
        value={filters.typed}
        onChangeText={(typed) => onChange({ ...filters, typed })}
      />
      <Row wrap>
        {!steady.here && <Chip icon="navigate-outline" label="Sort by distance" onPress={steady.sort} />}
        {enoughLabel && toggle('enough', enoughLabel)}
        {toggle('open', 'Open now')}
      </Row>
    </>
  );
}

/**
 * Every trade centre, with what each can supply of the `needs`: one product's, a cart's (`forCart`) or none.
 * `intro({ centres, here })` goes above the filters. Filters hide rows but never reorder them.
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
  const passes = (centre) =>
    matchesPlace(centre, filters.typed) &&
    (!filters.enough || !enoughLabel || centre.cover.complete) &&
    (!filters.open || openingStatus(centre.openPeriods, now, query.data.asOf).open);
  const shown = centres.filter(passes);

  const header = (
    <Column gap="between">
      {intro?.({ centres, here: steady.here })}
      <Filters filters={filters} onChange={setFilters} enoughLabel={enoughLabel} steady={steady} />
      <Text kind="label" tone="muted" aria-live="polite">
        {shown.length < centres.length && `${shown.length} of `}
        {counted(centres.length, 'centre')}, {steady.here ? 'nearest first' : 'A to Z'}
      </Text>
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
    <Loaded query={query}>
      {() => (
        <>
          <FlatList
            testID="centre-list"
            data={settled ? shown : shown.slice(0, FIRST_ROWS)}
            keyExtractor={(centre) => centre.id}
            renderItem={renderItem}
            initialNumToRender={FIRST_ROWS}
            maxToRenderPerBatch={8}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            onScrollBeginDrag={steady.hold}
            refreshControl={refreshControl}
            contentContainerStyle={pageStyles.content}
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
          <CentreListStatus needs={needs} now={now} steady={steady} announce={settled} />
        </>
      )}
    </Loaded>
  );
}
