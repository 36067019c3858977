import {useMemo} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useBottomClearance} from '../hooks/useBottomClearance';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing} from '../theme';
import {getListItems} from '../utils/pagination';
import Button from './Button';
import QueryState from './QueryState';
import Spinner from './Spinner';

function renderNextPageState(query) {
  if (query.isFetchingNextPage) {
    return <Spinner aria-label="Loading more" style={styles.spinner} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="text"
        size="small"
        icon="refresh"
        label="Couldn't load more. Try again"
        onPress={query.fetchNextPage}
      />
    );
  }
  return null;
}

/** `query` is an infinite query of `{items, nextCursor}` pages or a plain query of `{items}`. */
export default function PagedList({
  query,
  items,
  skeleton,
  emptyState,
  offlineMessage,
  offlineDetail,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}) {
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(
    () => items ?? getListItems(query.data),
    [items, query.data],
  );

  function handleEndReached() {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      query.fetchNextPage();
    }
  }

  return (
    <QueryState
      query={query}
      skeleton={skeleton}
      offlineMessage={offlineMessage}
      offlineDetail={offlineDetail}>
      {() => (
        <FlatList
          data={rows}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={handleEndReached}
          ListEmptyComponent={emptyState}
          ListFooterComponent={renderNextPageState(query)}
          contentContainerStyle={[
            styles.content,
            {paddingBottom},
            contentContainerStyle,
          ]}
          {...listProps}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  spinner: {padding: spacing.md},
});
