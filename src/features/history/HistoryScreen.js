import { listHistory } from '../../api/historyApi';
import PagedList from '../../components/PagedList';
import ScreenHeader from '../../components/ScreenHeader';
import EmptyState from '../../controls/EmptyState';
import Screen from '../../controls/Screen';
import { formatWorkOrderName } from '../../core/workOrders';
import useDescribedEntries from '../../hooks/useDescribedEntries';
import useNow from '../../hooks/useNow';
import usePagedQuery from '../../hooks/usePagedQuery';
import useWorkOrder from '../../hooks/useWorkOrder';
import HistoryEntryCard from './items/HistoryEntryCard';

const HistoryScreen = ({ route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId, ['code', 'clientName']);
  const query = usePagedQuery('history', listHistory, { workOrderId });
  const entries = useDescribedEntries(workOrderId, query.data);
  const nowMs = useNow();

  return (
    <Screen>
      <ScreenHeader title="History" subtitle={formatWorkOrderName(workOrder)} />
      <PagedList
        query={query}
        items={entries}
        errorTitle="The history could not be loaded"
        emptyState={
          <EmptyState
            icon="history"
            title="No changes yet"
            hint="Every change to this order appears here."
          />
        }
        renderItem={({ item }) => (
          <HistoryEntryCard entry={item} nowMs={nowMs} />
        )}
      />
    </Screen>
  );
};

export default HistoryScreen;
