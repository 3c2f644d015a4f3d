import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import useSession from '../../hooks/useSession';
import { buildOrderRow } from './orderRows';
import { ORDERS_QUERY_NAME } from './useBranchOrders';

function findNewestSummary(queryClient, workOrderId) {
  return queryClient
    .getQueriesData({ queryKey: [ORDERS_QUERY_NAME] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .filter(summary => summary.id === workOrderId)
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt))
    .at(-1);
}

/** Returns a listed or opened work order with its queued edits, without any request. Null without an id. */
const useEditedWorkOrder = workOrderId => {
  const queryClient = useQueryClient();
  const { store } = useSession();

  const [workOrder] = useState(() => {
    const { serverData, outbox } = store.getState();
    return buildOrderRow({
      summary: findNewestSummary(queryClient, workOrderId),
      snapshot: serverData.snapshots[workOrderId],
      entries: outbox[workOrderId],
    });
  });
  return workOrder;
};

export default useEditedWorkOrder;
