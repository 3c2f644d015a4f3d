import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import useSession from '../../hooks/useSession';
import { findById } from '../../utils/arrays';
import { listCachedSummaries } from './cachedSummaries';
import { buildOrderRow } from './orderRows';

/** Returns a listed or opened work order with its queued edits, without any request. Null without an id. */
const useEditedWorkOrder = workOrderId => {
  const queryClient = useQueryClient();
  const { store } = useSession();

  const [workOrder] = useState(() => {
    const { serverData, outbox } = store.getState();
    return buildOrderRow({
      summary: findById(listCachedSummaries(queryClient), workOrderId),
      snapshot: serverData.snapshots[workOrderId],
      entries: outbox[workOrderId],
    });
  });
  return workOrder;
};

export default useEditedWorkOrder;
