import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { listWorkOrders } from '../../api/workOrdersApi';
import { BRANCH_SCOPE } from '../../core/outboxRules';
import { matchesOrderQuery } from '../../core/workOrderQuery';
import usePagedQuery from '../../hooks/usePagedQuery';
import useSession from '../../hooks/useSession';
import { listCachedSummaries, ORDERS_QUERY_NAME } from './cachedSummaries';
import { buildOrderQuery } from './orderFilters';
import { listOrderRows } from './orderRows';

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
  const queryClient = useQueryClient();
  const outbox = useSelector(state => state.outbox.entriesByScope);
  const snapshots = useSelector(state => state.serverData.snapshots);
  const editedIds = useEditedWorkOrderIds(outbox);

  // Without a connection, a new search or filter still finds the orders that were listed earlier.
  const isCacheSearched = pagedQuery.errorUpdateCount > 0 && !query.attention;
  const summaries = useMemo(() => {
    if (pagedQuery.data || !isCacheSearched) {
      return pagedQuery.data ?? [];
    }
    return listCachedSummaries(queryClient).filter(summary =>
      matchesOrderQuery(summary, query),
    );
  }, [pagedQuery.data, isCacheSearched, queryClient, query]);

  const rows = useMemo(
    () =>
      listOrderRows({
        summaries,
        query,
        editedIds,
        snapshots,
        outbox,
      }),
    [summaries, query, editedIds, snapshots, outbox],
  );
  return { pagedQuery, rows };
};

export default useBranchOrders;
