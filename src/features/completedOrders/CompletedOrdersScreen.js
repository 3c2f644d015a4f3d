import { listWorkOrders } from '../../api/workOrdersApi';
import PagedList from '../../components/PagedList';
import ScreenHeader from '../../components/ScreenHeader';
import WorkOrderCard from '../../components/WorkOrderCard';
import EmptyState from '../../controls/EmptyState';
import Screen from '../../controls/Screen';
import usePagedQuery from '../../hooks/usePagedQuery';
import useReferenceRecord from '../../hooks/useReferenceRecord';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const CompletedOrdersScreen = ({ navigation, route }) => {
  const { licenseId } = route.params;
  const license = useReferenceRecord('licenses', licenseId);
  const query = usePagedQuery('workOrders', listWorkOrders, {
    licenseId,
    status: ['completed'],
    direction: 'descending',
  });

  return (
    <Screen>
      <ScreenHeader
        title="Completed orders"
        subtitle={joinDetails([license?.type, license?.number])}
      />
      <PagedList
        query={query}
        errorTitle="Your completed orders could not be loaded"
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title="No completed orders yet"
            hint="Orders that you complete under this license appear here, with their reports."
          />
        }
        renderItem={({ item: workOrder }) => (
          <WorkOrderCard
            workOrder={workOrder}
            timeLabel={formatDate(workOrder.scheduledAt)}
            onPress={() =>
              navigation.navigate('WorkOrder', { workOrderId: workOrder.id })
            }
          />
        )}
      />
    </Screen>
  );
};

export default CompletedOrdersScreen;
