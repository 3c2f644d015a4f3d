import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { RefreshControl, StyleSheet } from 'react-native';
import { getOverview } from '../../api/branchApi';
import BranchHeader from '../../components/BranchHeader';
import Banner from '../../controls/Banner';
import ErrorState from '../../controls/ErrorState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../controls/FloatingButton';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SkeletonList from '../../controls/SkeletonList';
import useAction from '../../hooks/useAction';
import useReferenceData from '../../hooks/useReferenceData';
import useSession from '../../hooks/useSession';
import useToday from '../../hooks/useToday';
import { formatWeekday } from '../../utils/dates';
import StatusCounts from './controls/StatusCounts';
import AttentionList from './pages/AttentionList';
import ReviewList from './pages/ReviewList';
import SetupSteps from './pages/SetupSteps';

const OverviewScreen = ({ navigation }) => {
  const { api } = useSession();
  const { branch } = useReferenceData();
  const today = useToday();
  const isFocused = useIsFocused();
  const {
    data: overview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['overview'],
    queryFn: () => getOverview(api),
    enabled: isFocused,
  });
  const [refreshOverview, isRefreshing] = useAction(() => refetch());

  const handleOpen = (routeName, params) =>
    navigation.navigate(routeName, params);

  const renderContent = () => {
    if (overview) {
      return (
        <>
          {!overview.setup.hasWorkOrder && (
            <SetupSteps progress={overview.setup} onOpen={handleOpen} />
          )}
          <AttentionList overview={overview} onOpen={handleOpen} />
          {overview.unreviewed.count > 0 && (
            <ReviewList summary={overview.unreviewed} onOpen={handleOpen} />
          )}
        </>
      );
    }
    if (error) {
      return (
        <ErrorState
          title="The overview could not be loaded"
          error={error}
          onRetry={refetch}
        />
      );
    }
    return <SkeletonList />;
  };

  return (
    <Screen>
      <BranchHeader title={branch.name} subtitle={formatWeekday(today)}>
        <StatusCounts
          counts={overview?.counts}
          onOpen={category => handleOpen('Orders', { category })}
        />
      </BranchHeader>
      <ScreenScrollView
        contentStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshOverview}
          />
        }
      >
        {overview && error && (
          <Banner
            isInline
            tone="warning"
            icon="cloud-alert-outline"
            message="This overview may be out of date."
            actionLabel="Retry"
            onAction={refreshOverview}
          />
        )}
        {renderContent()}
      </ScreenScrollView>
      <FloatingButton
        icon="plus"
        label="New order"
        onPress={() => handleOpen('WorkOrderForm')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

export default OverviewScreen;
