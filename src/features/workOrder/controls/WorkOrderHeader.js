import ReadOnlyBanner from '../../../components/ReadOnlyBanner';
import ScreenHeader from '../../../components/ScreenHeader';
import { getStatusLabel } from '../../../core/workOrders';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { joinDetails } from '../../../utils/text';

const WorkOrderHeader = ({ workOrderId }) => {
  const workOrder = useWorkOrder(workOrderId, [
    'clientName',
    'code',
    'status',
    'isCompletionPending',
  ]);

  return (
    <>
      <ScreenHeader
        title={workOrder.clientName}
        subtitle={joinDetails([workOrder.code, getStatusLabel(workOrder)])}
      />
      <ReadOnlyBanner workOrderId={workOrderId} />
    </>
  );
};

export default WorkOrderHeader;
