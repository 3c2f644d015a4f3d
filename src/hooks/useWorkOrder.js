import { shallowEqual, useSelector } from 'react-redux';
import { selectWorkOrder } from '../store/workOrderSelectors';

/**
 * Returns the work order with its queued edits. It is never null in a screen whose route has a
 * `workOrderId`, because WorkOrderGate loads it first.
 *
 * @param {string[]} [fieldNames] Limits the result, and so the re-renders, to these fields.
 * @returns {import('../api/schema').WorkOrderSnapshot}
 */
const useWorkOrder = (workOrderId, fieldNames) =>
  useSelector(state => {
    const workOrder = selectWorkOrder(state, workOrderId);
    if (!workOrder || !fieldNames) {
      return workOrder;
    }
    return Object.fromEntries(fieldNames.map(name => [name, workOrder[name]]));
  }, shallowEqual);

export default useWorkOrder;
