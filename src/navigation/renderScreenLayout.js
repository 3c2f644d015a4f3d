import WorkOrderGate from '../components/WorkOrderGate';
import ErrorBoundary from '../controls/ErrorBoundary';

/** Wraps every screen of the stack. A route with a `workOrderId` waits for that work order. */
export default function renderScreenLayout({ route, navigation, children }) {
  const workOrderId = route.params?.workOrderId;
  const isFirstScreen = navigation.getState().routes[0].key === route.key;

  return (
    <ErrorBoundary
      onBack={isFirstScreen ? undefined : () => navigation.goBack()}
    >
      {workOrderId ? (
        <WorkOrderGate key={workOrderId} workOrderId={workOrderId}>
          {children}
        </WorkOrderGate>
      ) : (
        children
      )}
    </ErrorBoundary>
  );
}
