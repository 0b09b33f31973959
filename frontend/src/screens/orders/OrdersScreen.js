import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ORDER_STATUSES, STATUS_LABELS } from '#rules/orderStatus';
import { PagedList } from '../../components/layout/PagedList';
import { SignedInOnly } from '../../components/layout/SignedInOnly';
import { EmptyState, Loaded } from '../../components/layout/States';
import { OrderRow } from '../../components/orders/OrderRow';
import { ChipGroup } from '../../components/ui/Chip';
import { SearchPill } from '../../components/ui/Input';
import { Column } from '../../components/ui/Stack';
import { SPACE } from '../../constants/theme';
import { useOrders } from '../../hooks/orders/useOrders';
import { useDebounced } from '../../hooks/ui/useDebounced';
import { showTab } from '../../navigation/moves';

const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  ...ORDER_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
];

const renderOrder = ({ item }) => <OrderRow order={item} />;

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
        message="Try another status, number or reference."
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
          <SearchPill label="Number or reference" value={typed} onChangeText={setTyped} />
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.gutters}
        >
          <ChipGroup
            label="Status"
            wrap={false}
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        </ScrollView>
      </Column>
      <Loaded query={query}>
        {() => <PagedList query={query} renderItem={renderOrder} empty={empty} />}
      </Loaded>
    </>
  );
}

export function OrdersScreen({ navigation }) {
  return <SignedInOnly title="My Orders">{() => <Orders navigation={navigation} />}</SignedInOnly>;
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACE.md },
  gutters: { paddingHorizontal: SPACE.md },
});
