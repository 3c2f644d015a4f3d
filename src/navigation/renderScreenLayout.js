import WorkOrderGate from '../components/WorkOrderGate';
import ConfirmationProvider from '../controls/ConfirmationProvider';
import ErrorBoundary from '../controls/ErrorBoundary';

/** Wraps every screen of the stack. A route with a `workOrderId` waits for that work order. */
export default function renderScreenLayout({ route, navigation, children }) {
  const workOrderId = route.params?.workOrderId;
  const isFirstScreen = navigation.getState().routes[0].key === route.key;
  // One provider per screen, so that a dialog closes with its screen or its work order.
  const content = <ConfirmationProvider>{children}</ConfirmationProvider>;

  return (
    <ErrorBoundary
      onBack={isFirstScreen ? undefined : () => navigation.goBack()}
    >
      {workOrderId ? (
        <WorkOrderGate key={workOrderId} workOrderId={workOrderId}>
          {content}
        </WorkOrderGate>
      ) : (
        content
      )}
    </ErrorBoundary>
  );
}
