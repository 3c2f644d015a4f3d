import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import EmptyState from '../controls/EmptyState';
import ErrorState from '../controls/ErrorState';
import Screen from '../controls/Screen';
import ScreenScrollView from '../controls/ScreenScrollView';
import SkeletonList from '../controls/SkeletonList';
import useSession from '../hooks/useSession';
import { selectWorkOrder } from '../store/workOrderSelectors';
import ScreenHeader from './ScreenHeader';

const MissingWorkOrder = () => {
  const { sync } = useSession();
  const { errorCode, isSyncing } = useSelector(state => state.sync);
  const [hasPulled, setHasPulled] = useState(false);

  useEffect(() => {
    sync.requestSync().then(() => setHasPulled(true));
  }, [sync]);

  if (!hasPulled) {
    return <SkeletonList />;
  }
  if (errorCode) {
    return (
      <ErrorState
        title="This order is not on this phone"
        error={{ code: errorCode }}
        isRetrying={isSyncing}
        onRetry={sync.requestSync}
      />
    );
  }
  return (
    <EmptyState
      icon="account-switch-outline"
      tone="neutral"
      title="This order is no longer yours"
      hint="Your branch has given it to someone else."
    />
  );
};

/** Keeps a work order in every pull while it is open, and renders `children` only if it is here. */
const WorkOrderGate = ({ workOrderId, children }) => {
  const { sync } = useSession();
  const isAvailable = useSelector(
    state => selectWorkOrder(state, workOrderId) !== null,
  );

  useEffect(() => sync.watchWorkOrder(workOrderId), [sync, workOrderId]);

  if (isAvailable) {
    return children;
  }
  return (
    <Screen>
      <ScreenHeader title="Work order" />
      <ScreenScrollView>
        <MissingWorkOrder />
      </ScreenScrollView>
    </Screen>
  );
};

export default WorkOrderGate;
