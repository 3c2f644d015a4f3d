import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { listWorkOrders } from '../../api/workOrdersApi';
import { BRANCH_SCOPE } from '../../core/outboxRules';
import usePagedQuery from '../../hooks/usePagedQuery';
import useSession from '../../hooks/useSession';
import { buildOrderQuery } from './orderFilters';
import { listOrderRows } from './orderRows';

export const ORDERS_QUERY_NAME = 'branchOrders';

/**
 * Returns the ids of the work orders that have had outbox entries since the caller was mounted,
 * and keeps them in every pull. An acknowledged entry leaves the outbox before the list is
 * fetched again, and in between only the snapshot has the new values.
 */
function useEditedWorkOrderIds(outbox) {
  const { sync } = useSession();
  const [editedIds, setEditedIds] = useState([]);
  const newIds = Object.keys(outbox).filter(
    scope => scope !== BRANCH_SCOPE && !editedIds.includes(scope),
  );
  if (newIds.length > 0) {
    setEditedIds([...editedIds, ...newIds]);
  }

  useEffect(() => {
    const subscriptions = editedIds.map(id => sync.watchWorkOrder(id));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [sync, editedIds]);

  return editedIds;
}

/**
 * Returns the paged query for `filters`, and its rows with this phone's edits.
 *
 * @param {import('./orderFilters').OrderFilters} filters
 */
const useBranchOrders = ({
  category,
  searchText,
  assigneeId,
  fromDate,
  toDate,
}) => {
  const query = useMemo(
    () =>
      buildOrderQuery({ category, searchText, assigneeId, fromDate, toDate }),
    [category, searchText, assigneeId, fromDate, toDate],
  );
  const pagedQuery = usePagedQuery(ORDERS_QUERY_NAME, listWorkOrders, query);
  const outbox = useSelector(state => state.outbox);
  const snapshots = useSelector(state => state.serverData.snapshots);
  const editedIds = useEditedWorkOrderIds(outbox);

  const rows = useMemo(
    () =>
      listOrderRows({
        summaries: pagedQuery.data ?? [],
        query,
        editedIds,
        snapshots,
        outbox,
      }),
    [pagedQuery.data, query, editedIds, snapshots, outbox],
  );
  return { pagedQuery, rows };
};

export default useBranchOrders;
