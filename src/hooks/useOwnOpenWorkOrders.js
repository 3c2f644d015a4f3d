import { shallowEqual, useSelector } from 'react-redux';
import { selectOwnOpenWorkOrders } from '../store/workOrderSelectors';

const useOwnOpenWorkOrders = () =>
  useSelector(selectOwnOpenWorkOrders, shallowEqual);

export default useOwnOpenWorkOrders;
