import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PERIODS } from '#rules/jobs';
import { ORDER_STATUSES, STATUS_LABELS } from '#rules/orderStatus';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { EmptyState } from '../../components/layout/States';
import { JobTotals } from '../../components/orders/JobTotals';
import { OrderList } from '../../components/orders/OrderList';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchPill } from '../../components/ui/Input';
import { Column } from '../../components/ui/Stack';
import { SPACE } from '../../constants/theme';
import { useOrders } from '../../hooks/orders/useOrders';
import { useDebounced } from '../../hooks/ui/useDebounced';
import { showTab } from '../../navigation/moves';
import { markStepsSeen } from '../../services/orders/followedOrders';

const VIEWS = [
  { value: 'orders', label: 'By date' },
  { value: 'jobs', label: 'By job' },
];
const PERIOD_OPTIONS = Object.entries(PERIODS).map(([value, label]) => ({ value, label }));
const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  ...ORDER_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
];

function ChipStrip(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.gutters}
    >
      <ChipGroup {...props} wrap={false} />
    </ScrollView>
  );
}

function Orders({ navigation }) {
  const [status, setStatus] = useState('');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), 200);
  const query = useOrders({ status: status || undefined, q: q || undefined });
  function clear() {
    setStatus('');
    setTyped('');
  }
  const empty =
    status || q || query.isPartial ? (
      <EmptyState
        icon="search-outline"
        title={query.isPartial ? 'No saved orders match' : 'No orders match'}
        message="Try another status, number, reference or item."
        action="Clear filters"
        onPress={clear}
      />
    ) : (
      <EmptyState
        icon="receipt-outline"
        title="No orders yet"
        message="Your orders and their progress will show here."
        action="Shop"
        onPress={() => showTab(navigation, 'ShopTab')}
      />
    );
  return (
    <>
      <Column style={styles.filters}>
        <View style={styles.gutters}>
          <SearchPill label="Number, job or item" value={typed} onChangeText={setTyped} />
        </View>
        <ChipStrip label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </Column>
      <OrderList query={query} empty={empty} />
    </>
  );
}

function Jobs() {
  const [period, setPeriod] = useState('thisMonth');
  return (
    <>
      <View style={styles.filters}>
        <ChipStrip label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </View>
      <JobTotals period={period} />
    </>
  );
}

export function OrdersScreen({ navigation }) {
  const [view, setView] = useState('orders');
  // On leaving, so that the rows keep their dots for as long as they are being read.
  useEffect(() => markStepsSeen, []);
  return (
    <SignedInOnly title="My Orders">
      {() => (
        <>
          <View style={styles.views}>
            <ChipGroup label="Show orders" fill options={VIEWS} value={view} onChange={setView} />
          </View>
          {view === 'jobs' ? <Jobs /> : <Orders navigation={navigation} />}
        </>
      )}
    </SignedInOnly>
  );
}

const styles = StyleSheet.create({
  views: { paddingTop: SPACE.between, paddingHorizontal: SPACE.md },
  filters: { paddingTop: SPACE.sm },
  gutters: { paddingHorizontal: SPACE.md },
});
