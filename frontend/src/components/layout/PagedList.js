import { usePullToRefresh } from '../../hooks/reads/usePullToRefresh';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { List } from './List';
import { pageStyles } from './Scroller';

/**
 * The rows of an infinite query. More load on nearing the end; the button is for when that fails.
 * One that `isPartial` has only what the phone saved, and says so first. `extras` are rows to follow the query's, or `empty`.
 */
export function PagedList({ query, renderItem, header, empty, extras = [], onScrollBeginDrag }) {
  const refreshControl = usePullToRefresh(query.refetch);
  // A row can move to the next page between two reads.
  const rows = [
    ...new Map(query.data.pages.flatMap((page) => page.items).map((row) => [row.id, row])).values(),
  ];
  return (
    <List
      data={[...rows, ...extras]}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      initialNumToRender={5}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      onScrollBeginDrag={onScrollBeginDrag}
      refreshControl={refreshControl}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()}
      contentContainerStyle={pageStyles.content}
      ListHeaderComponent={
        <>
          {header}
          {query.isPartial && (
            <Text kind="note" tone="caution">
              Only what is saved on this phone. There may be more.
            </Text>
          )}
          {rows.length === 0 && extras.length > 0 && empty}
        </>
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
