import { StyleSheet } from 'react-native';
import Banner from '../controls/Banner';
import ErrorState from '../controls/ErrorState';
import ScreenList from '../controls/ScreenList';
import SkeletonList from '../controls/SkeletonList';
import useAction from '../hooks/useAction';
import { SPACING } from '../themes/tokens';

/**
 * Shows a result of usePagedQuery in all its states. `items` replaces the query's own items, and
 * `emptyState` is the element to show when there are none.
 */
const PagedList = ({
  query,
  items = query.data ?? [],
  errorTitle,
  emptyState,
  ...listProps
}) => {
  const [refetchPages, isRefetching] = useAction(() => query.refetch());
  const [loadNextPage] = useAction(async () => {
    // fetchNextPage would cancel a running refetch and leave the earlier pages stale.
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage();
  });

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      loadNextPage();
    }
  };

  const renderEmptyList = () => {
    if (query.data) {
      return emptyState;
    }
    if (query.isError) {
      return (
        <ErrorState
          title={errorTitle}
          error={query.error}
          onRetry={query.refetch}
        />
      );
    }
    return <SkeletonList />;
  };
  const renderFooter = () => {
    const isComplete = query.data && !query.hasNextPage;
    if (items.length === 0 || isComplete) {
      return null;
    }
    if (query.isFetching) {
      return <SkeletonList cardCount={1} />;
    }
    return (
      <Banner
        isInline
        tone={query.isError ? 'warning' : 'neutral'}
        icon={query.isError ? 'cloud-alert-outline' : 'dots-horizontal'}
        message={
          query.isError
            ? 'The rest of this list could not be loaded.'
            : 'This list continues.'
        }
        actionLabel={query.isError ? 'Retry' : 'Show more'}
        onAction={query.data ? loadNextPage : refetchPages}
      />
    );
  };

  return (
    <ScreenList
      data={items}
      keyExtractor={item => item.id}
      refreshing={isRefetching}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      onRefresh={refetchPages}
      onEndReached={handleEndReached}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });

export default PagedList;
