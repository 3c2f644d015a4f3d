import { useMemo } from 'react';
import {
  describeHistoryEntry,
  indexRecords,
} from '../core/historyDescriptions';
import useReferenceData from './useReferenceData';
import useWorkOrder from './useWorkOrder';

const NO_ENTRIES = [];

/**
 * Returns `entries`, each with a `title` and a `detail` in the user's words.
 *
 * @param {import('../api/schema').HistoryEntry[]} [entries]
 */
const useDescribedEntries = (workOrderId, entries = NO_ENTRIES) => {
  const workOrder = useWorkOrder(workOrderId, ['points', 'treatmentRuns']);
  const referenceData = useReferenceData();

  return useMemo(() => {
    const recordsById = indexRecords(workOrder, entries);
    return entries.map(entry => ({
      ...entry,
      ...describeHistoryEntry(entry, { recordsById, referenceData }),
    }));
  }, [entries, workOrder, referenceData]);
};

export default useDescribedEntries;
