import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { selectOwnOpenWorkOrders } from '../store/workOrderSelectors';

/**
 * The result does not change while another screen covers this one. Otherwise, each edit of one
 * work order would sort and render the list of them all.
 */
const useOwnOpenWorkOrders = () => {
  const store = useStore();
  const isFocused = useIsFocused();
  const workOrdersAtBlur = useMemo(
    () => (isFocused ? null : selectOwnOpenWorkOrders(store.getState())),
    [isFocused, store],
  );

  return useSelector(
    state => workOrdersAtBlur ?? selectOwnOpenWorkOrders(state),
    shallowEqual,
  );
};

export default useOwnOpenWorkOrders;
