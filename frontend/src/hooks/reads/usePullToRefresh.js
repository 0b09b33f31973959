import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColours } from '../../context/theme';

/** A list's `refreshControl`. It spins for the buyer's own pull, not for background reads. */
export function usePullToRefresh(onRefresh) {
  const { brandText } = useColours();
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={brandText}
        colors={[brandText]}
      />
    )
  );
}
