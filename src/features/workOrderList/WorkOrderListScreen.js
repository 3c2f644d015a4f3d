import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../controls/Banner';
import Button from '../../controls/Button';
import ChipRow from '../../controls/ChipRow';
import EmptyState from '../../controls/EmptyState';
import FilterChip from '../../controls/FilterChip';
import Screen from '../../controls/Screen';
import ScreenList from '../../controls/ScreenList';
import SectionTitle from '../../controls/SectionTitle';
import { isLicenseExpired } from '../../core/licenses';
import { getConfirmedStatus, STATUS_LABELS } from '../../core/workOrders';
import useNow from '../../hooks/useNow';
import useOwnOpenWorkOrders from '../../hooks/useOwnOpenWorkOrders';
import useReferenceRecord from '../../hooks/useReferenceRecord';
import useSyncNow from '../../hooks/useSyncNow';
import useToday from '../../hooks/useToday';
import { SPACING } from '../../themes/tokens';
import CompletedOrdersLink from './controls/CompletedOrdersLink';
import WorkOrderListHeader from './controls/WorkOrderListHeader';
import WorkOrderRow from './items/WorkOrderRow';
import { buildListRows, searchWorkOrders } from './listRows';

const STATUS_FILTERS = [null, 'pending', 'in_progress'];

function filterByStatus(workOrders, status) {
  return workOrders.filter(
    workOrder => status === null || getConfirmedStatus(workOrder) === status,
  );
}

const WorkOrderListScreen = ({ navigation, route }) => {
  const { licenseId } = route.params;
  const license = useReferenceRecord('licenses', licenseId);
  const workOrders = useOwnOpenWorkOrders();
  const nowMs = useNow();
  const today = useToday();
  const [syncNow, isSyncing] = useSyncNow();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState(null);

  const matches = useMemo(
    () =>
      searchWorkOrders(
        workOrders.filter(workOrder => workOrder.licenseId === licenseId),
        searchText,
      ),
    [workOrders, licenseId, searchText],
  );
  const isFiltered = searchText.trim() !== '' || statusFilter !== null;

  const handleOpen = useCallback(
    workOrderId => navigation.navigate('WorkOrder', { workOrderId }),
    [navigation],
  );
  const handleClearFilters = () => {
    setSearchText('');
    setStatusFilter(null);
  };

  const renderRow = ({
    item: { title, workOrder, isOverdue, isFromEarlierDay },
  }) =>
    workOrder ? (
      <WorkOrderRow
        workOrder={workOrder}
        isFromEarlierDay={isFromEarlierDay}
        onOpen={handleOpen}
      />
    ) : (
      <SectionTitle color={isOverdue ? 'danger' : 'textSecondary'}>
        {title}
      </SectionTitle>
    );

  return (
    <Screen>
      <WorkOrderListHeader
        license={license}
        searchText={searchText}
        onChangeSearchText={setSearchText}
        onChangeLicense={() => navigation.goBack()}
      />
      <ScreenList
        data={buildListRows(filterByStatus(matches, statusFilter), nowMs)}
        keyExtractor={row => row.key}
        getItemType={row => (row.workOrder ? 'workOrder' : 'title')}
        renderItem={renderRow}
        refreshing={isSyncing}
        onRefresh={syncNow}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {license && isLicenseExpired(license, today) && (
              <Banner
                isInline
                tone="neutral"
                icon="lock-outline"
                message="Read-only. This license has expired."
              />
            )}
            <ChipRow>
              {STATUS_FILTERS.map(status => (
                <FilterChip
                  key={status}
                  label={STATUS_LABELS[status] ?? 'All'}
                  count={filterByStatus(matches, status).length}
                  isSelected={status === statusFilter}
                  onPress={() => setStatusFilter(status)}
                />
              ))}
            </ChipRow>
          </View>
        }
        ListFooterComponent={
          <CompletedOrdersLink
            onPress={() =>
              navigation.navigate('CompletedOrders', { licenseId })
            }
          />
        }
        ListEmptyComponent={
          isFiltered ? (
            <EmptyState
              icon="magnify"
              title="No orders match"
              hint="Check the code or the client’s name."
            >
              <Button
                variant="outline"
                label="Show all orders"
                onPress={handleClearFilters}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="clipboard-check-outline"
              tone="success"
              title="No open orders"
              hint="New orders from your branch appear here."
            >
              <Button
                variant="outline"
                icon="refresh"
                label="Check again"
                isBusy={isSyncing}
                onPress={syncNow}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ listHeader: { gap: SPACING.sm } });

export default WorkOrderListScreen;
