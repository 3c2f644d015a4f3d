import { useStore } from 'react-redux';
import { hasLockedReading } from '../core/clearance';
import { getErrorMessage } from '../core/errorMessages';
import { summarizePoints } from '../core/points';
import { canDeleteRecord } from '../core/workOrders';
import { selectWorkOrder } from '../store/workOrderSelectors';
import { formatCount, formatList } from '../utils/text';
import { showErrorToast } from '../utils/toasts';
import useConfirmation from './useConfirmation';
import useSaveEdit from './useSaveEdit';
import useUser from './useUser';

function describeDeletedRecords({ readings, pestEntries }) {
  const counts = [
    readings.length > 0 && formatCount(readings.length, 'reading'),
    pestEntries.length > 0 &&
      formatCount(pestEntries.length, 'pest entry', 'pest entries'),
  ].filter(Boolean);
  return counts.length > 0
    ? `This also deletes its ${formatList(counts)}.`
    : 'It has no readings or pest entries.';
}

/**
 * Returns a function that confirms and deletes a point. It resolves with whether it did.
 *
 * @returns {(pointId: string) => Promise<boolean>}
 */
const useDeletePoint = workOrderId => {
  const store = useStore();
  const user = useUser();
  const requestConfirmation = useConfirmation();
  const saveEdit = useSaveEdit();

  return async pointId => {
    const workOrder = selectWorkOrder(store.getState(), workOrderId);
    const summary = summarizePoints(workOrder).find(
      ({ point }) => point.id === pointId,
    );
    if (!canDeleteRecord(summary.point, user)) {
      showErrorToast(getErrorMessage({ code: 'not_record_owner' }));
      return false;
    }
    if (hasLockedReading(workOrder, summary.readings)) {
      showErrorToast(getErrorMessage({ code: 'locked_by_aeration' }));
      return false;
    }
    const isConfirmed = await requestConfirmation({
      title: `Delete point ${summary.point.order}?`,
      message: `${describeDeletedRecords(
        summary,
      )} The other points keep their numbers.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return (
      isConfirmed &&
      saveEdit({ type: 'point.delete', workOrderId, recordId: pointId })
    );
  };
};

export default useDeletePoint;
