import { useSelector } from 'react-redux';
import { selectReadOnlyReason } from '../store/workOrderSelectors';
import useToday from './useToday';

/** Returns null if the user can change the work order's field data. */
const useReadOnlyReason = workOrderId => {
  const today = useToday();
  return useSelector(state => selectReadOnlyReason(state, workOrderId, today));
};

export default useReadOnlyReason;
