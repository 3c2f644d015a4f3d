import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ScreenHeader from '../../components/ScreenHeader';
import EmptyState from '../../controls/EmptyState';
import ErrorState from '../../controls/ErrorState';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SegmentedControl from '../../controls/SegmentedControl';
import SkeletonList from '../../controls/SkeletonList';
import useSiteHistory from '../../hooks/useSiteHistory';
import useWorkOrder from '../../hooks/useWorkOrder';
import { SPACING } from '../../themes/tokens';
import LevelGrid from './pages/LevelGrid';
import TrendSummary from './pages/TrendSummary';
import VisitList from './pages/VisitList';

const PAGE_OPTIONS = [
  { value: 'trend', label: 'Trend' },
  { value: 'points', label: 'Points' },
  { value: 'visits', label: 'Visits' },
];

const MissingHistory = ({ query }) => {
  if (query.isPending) {
    return <SkeletonList />;
  }
  if (query.isLoadingError) {
    return (
      <ErrorState
        title="The site history could not be loaded"
        error={query.error}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <EmptyState
      icon="chart-line"
      title="No completed visits yet"
      hint="The trend starts with the first completed visit."
    />
  );
};

const SiteHistoryScreen = ({ navigation, route }) => {
  const { workOrderId } = route.params;
  const { clientName } = useWorkOrder(workOrderId, ['clientName']);
  const query = useSiteHistory(workOrderId);
  const [page, setPage] = useState('trend');
  const history = query.data;

  return (
    <Screen>
      <ScreenHeader title="Site history" subtitle={clientName} />
      {history?.visits.length > 0 ? (
        <>
          <View style={styles.pageControl}>
            <SegmentedControl
              label="View"
              options={PAGE_OPTIONS}
              value={page}
              onChange={setPage}
            />
          </View>
          {page === 'trend' && <TrendSummary history={history} />}
          {page === 'points' && <LevelGrid history={history} />}
          {page === 'visits' && (
            <VisitList
              history={history}
              onOpenVisit={id =>
                navigation.push('WorkOrder', { workOrderId: id })
              }
            />
          )}
        </>
      ) : (
        <ScreenScrollView>
          <MissingHistory query={query} />
        </ScreenScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  pageControl: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});

export default SiteHistoryScreen;
