import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { buildWorkOrderView } from '../../core/workOrderView';
import useSession from '../../hooks/useSession';
import { findById } from '../../utils/arrays';
import { listCachedSummaries } from './cachedSummaries';
import { selectFormEntries } from './orderEdits';
import { buildOrderRow } from './orderRows';

function buildRejectedWorkOrder(entries) {
  const view = buildWorkOrderView(
    undefined,
    entries.map(entry => entry.mutation),
  );
  return view && { ...view, isRejected: true };
}

/**
 * Returns a listed or opened work order with its queued edits, without any request. Null without
 * an id. `isRejected` marks one that the server refused to create.
 */
const useEditedWorkOrder = workOrderId => {
  const queryClient = useQueryClient();
  const { store } = useSession();

  const [workOrder] = useState(() => {
    const state = store.getState();
    const row = buildOrderRow({
      summary: findById(listCachedSummaries(queryClient), workOrderId),
      snapshot: state.serverData.snapshots[workOrderId],
      entries: state.outbox.entriesByScope[workOrderId],
    });
    return row ?? buildRejectedWorkOrder(selectFormEntries(state, workOrderId));
  });
  return workOrder;
};

export default useEditedWorkOrder;
