import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import BranchHeader from '../../components/BranchHeader';
import PagedList from '../../components/PagedList';
import Button from '../../controls/Button';
import EmptyState from '../../controls/EmptyState';
import FloatingButton from '../../controls/FloatingButton';
import IconButton from '../../controls/IconButton';
import Screen from '../../controls/Screen';
import SearchField from '../../controls/SearchField';
import { isWorkOrderOpen } from '../../core/workOrders';
import useBackButton from '../../hooks/useBackButton';
import { SPACING } from '../../themes/tokens';
import { toggleItem } from '../../utils/arrays';
import OrderFilterChips from './controls/OrderFilterChips';
import SelectionBar from './controls/SelectionBar';
import OrderRow from './items/OrderRow';
import useBranchOrders from './useBranchOrders';
import useDebouncedValue from './useDebouncedValue';

/** The filters are the route's parameters, so that other tabs can open a filtered list. */
const OrdersScreen = ({ navigation, route }) => {
  const filters = route.params ?? {};
  const searchText = filters.searchText ?? '';
  const debouncedText = useDebouncedValue(searchText);
  const { pagedQuery, rows } = useBranchOrders({
    ...filters,
    searchText: searchText && debouncedText,
  });
  const isFocused = useIsFocused();
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);

  const isFiltered = Object.values(filters).some(Boolean);
  const isSelecting = selectedIds !== null;
  const openRows = rows.filter(isWorkOrderOpen);
  const selectedRows = openRows.filter(row => selectedIds?.includes(row.id));

  useBackButton(() => setSelectedIds(null), {
    isEnabled: isSelecting && isFocused,
  });

  const handleOpen = useCallback(
    workOrderId => navigation.navigate('WorkOrder', { workOrderId }),
    [navigation],
  );
  const handleEdit = useCallback(
    editedWorkOrderId =>
      navigation.navigate('WorkOrderForm', { editedWorkOrderId }),
    [navigation],
  );
  const handleToggle = useCallback(
    id => setSelectedIds(ids => toggleItem(ids ?? [], id)),
    [],
  );

  const renderRow = ({ item }) => (
    <OrderRow
      workOrder={item}
      isSelecting={isSelecting}
      isSelected={selectedRows.includes(item)}
      onOpen={handleOpen}
      onEdit={handleEdit}
      onToggle={handleToggle}
    />
  );

  return (
    <Screen>
      <BranchHeader
        title={isSelecting ? `${selectedRows.length} selected` : 'Orders'}
        action={
          <IconButton
            icon={isSelecting ? 'close' : 'checkbox-multiple-marked-outline'}
            label={isSelecting ? 'Stop selecting' : 'Select orders'}
            color="onHeader"
            onPress={() => setSelectedIds(isSelecting ? null : [])}
          />
        }
      >
        <SearchField
          placeholder="Search code, client or address"
          value={searchText}
          onChangeText={text => navigation.setParams({ searchText: text })}
        />
      </BranchHeader>
      <View style={styles.filters}>
        <OrderFilterChips
          filters={filters}
          onChange={changes => navigation.setParams(changes)}
        />
      </View>
      <PagedList
        // A new list starts at its top.
        key={JSON.stringify({ ...filters, searchText: debouncedText })}
        hasFloatingButton
        query={pagedQuery}
        items={rows}
        renderItem={renderRow}
        errorTitle="The orders could not be loaded"
        emptyState={
          <EmptyState
            icon={isFiltered ? 'magnify' : 'clipboard-text-outline'}
            title={isFiltered ? 'No orders match' : 'No open orders'}
            hint={
              isFiltered
                ? 'Check the search and the filters.'
                : 'Create an order and it appears on the technician’s phone.'
            }
          >
            <Button
              variant="outline"
              label="Show all orders"
              onPress={() => navigation.replaceParams({ category: 'all' })}
            />
          </EmptyState>
        }
      />
      {isSelecting ? (
        <SelectionBar
          workOrders={selectedRows}
          selectableCount={openRows.length}
          onSelectAll={() => setSelectedIds(openRows.map(row => row.id))}
          onReassigned={() => setSelectedIds(null)}
        />
      ) : (
        <FloatingButton
          icon="plus"
          label="New order"
          onPress={() => navigation.navigate('WorkOrderForm')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

export default OrdersScreen;
