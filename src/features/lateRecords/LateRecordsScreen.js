import { useState } from 'react';
import LateGasBanner from '../../components/LateGasBanner';
import PagedList from '../../components/PagedList';
import ScreenHeader from '../../components/ScreenHeader';
import BottomBar from '../../controls/BottomBar';
import Button from '../../controls/Button';
import ButtonRow from '../../controls/ButtonRow';
import EmptyState from '../../controls/EmptyState';
import Screen from '../../controls/Screen';
import { formatWorkOrderName } from '../../core/workOrders';
import useDescribedEntries from '../../hooks/useDescribedEntries';
import useLateRecords from '../../hooks/useLateRecords';
import useNow from '../../hooks/useNow';
import useWorkOrder from '../../hooks/useWorkOrder';
import { formatCount } from '../../utils/text';
import LatePhotoViewer from './controls/LatePhotoViewer';
import LateRecordsHeader from './controls/LateRecordsHeader';
import LateRecordSheet from './controls/LateRecordSheet';
import LateRecordCard from './items/LateRecordCard';
import useLateRecordActions from './useLateRecordActions';

const LateRecordsScreen = ({ navigation, route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId, ['code', 'clientName']);
  const query = useLateRecords(workOrderId);
  const entries = useDescribedEntries(workOrderId, query.data);
  const nowMs = useNow();
  const [isExcludedById, setIsExcludedById] = useState({});
  const [openedEntry, setOpenedEntry] = useState(null);

  const selectedEntries = entries.filter(entry => !isExcludedById[entry.id]);
  const actions = useLateRecordActions(
    workOrderId,
    selectedEntries,
    query.refetch,
  );
  const isAllSelected = selectedEntries.length === entries.length;
  const isPhotoOpen = openedEntry?.type === 'photo.create';

  const handleClose = () => setOpenedEntry(null);
  const handleToggleAll = () =>
    setIsExcludedById(
      Object.fromEntries(entries.map(entry => [entry.id, isAllSelected])),
    );
  const renderEntry = ({ item: entry }) => (
    <LateRecordCard
      workOrderId={workOrderId}
      entry={entry}
      nowMs={nowMs}
      error={actions.errorsById[entry.id]}
      isSelected={!isExcludedById[entry.id]}
      onToggle={() =>
        setIsExcludedById({
          ...isExcludedById,
          [entry.id]: !isExcludedById[entry.id],
        })
      }
      onOpen={() => setOpenedEntry(entry)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title="Late field records"
        subtitle={formatWorkOrderName(workOrder)}
      />
      <LateGasBanner workOrderId={workOrderId} entries={entries} />
      <PagedList
        query={query}
        items={entries}
        errorTitle="The late records could not be loaded"
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title="No late records left"
            hint="The order’s history shows what was added or dismissed."
          >
            <Button
              variant="outline"
              label="Back to the order"
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        }
        ListHeaderComponent={
          entries.length > 0 ? (
            <LateRecordsHeader
              entries={entries}
              selectedCount={selectedEntries.length}
              onToggleAll={handleToggleAll}
            />
          ) : null
        }
        renderItem={renderEntry}
      />
      {selectedEntries.length > 0 && (
        <BottomBar>
          <ButtonRow>
            <Button
              variant="danger"
              label="Dismiss"
              disabled={actions.isAdding}
              isBusy={actions.isDismissing}
              onPress={actions.dismissEntries}
            />
            <Button
              label={`Add ${formatCount(selectedEntries.length, 'record')}`}
              disabled={actions.isDismissing}
              isBusy={actions.isAdding}
              onPress={actions.addEntries}
            />
          </ButtonRow>
        </BottomBar>
      )}
      {isPhotoOpen && (
        <LatePhotoViewer
          workOrderId={workOrderId}
          entry={openedEntry}
          onClose={handleClose}
        />
      )}
      {openedEntry && !isPhotoOpen && (
        <LateRecordSheet entry={openedEntry} onClose={handleClose} />
      )}
    </Screen>
  );
};

export default LateRecordsScreen;
