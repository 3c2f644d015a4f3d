import EmptyState from '../../controls/EmptyState';
import ScreenScrollView from '../../controls/ScreenScrollView';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import useWorkOrder from '../../hooks/useWorkOrder';
import PlanEditor from './pages/PlanEditor';
import PlanSetup from './pages/PlanSetup';

const DISPLAYED_FIELDS = ['id', 'plan', 'points', 'readings', 'pestEntries'];

const PlanScreen = ({ route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId, DISPLAYED_FIELDS);
  const isReadOnly = useIsReadOnly(workOrderId);

  if (workOrder.plan) {
    return <PlanEditor workOrder={workOrder} isReadOnly={isReadOnly} />;
  }
  if (isReadOnly) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="floor-plan"
          tone="neutral"
          title="No plan"
          hint="No plan was drawn for this order."
        />
      </ScreenScrollView>
    );
  }
  return <PlanSetup workOrder={workOrder} />;
};

export default PlanScreen;
