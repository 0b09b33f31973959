import { FlatList } from 'react-native';
import { usePullToRefresh } from '../../hooks/reads/usePullToRefresh';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { pageStyles } from './Scroller';

/**
 * The rows of an infinite query. More load on nearing the end; the button is for when that fails.
 * One that `isPartial` has only what the phone saved, and says so first.
 */
export function PagedList({ query, renderItem, header, empty }) {
  const refreshControl = usePullToRefresh(query.refetch);
  // A row can move to the next page between two reads.
  const rows = [
    ...new Map(query.data.pages.flatMap((page) => page.items).map((row) => [row.id, row])).values(),
  ];
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      initialNumToRender={5}
      maxToRenderPerBatch={6}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={
        query.isPartial ? (
          <>
            {header}
            <Text kind="note" tone="caution">
              Only what is saved on this phone. There may be more.
            </Text>
          </>
        ) : (
          header
        )
      }
      ListEmptyComponent={empty}
      ListFooterComponent={
        query.hasNextPage && (
          <Button
            kind="outline"
            label="Show more"
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )
      }
    />
  );
}
