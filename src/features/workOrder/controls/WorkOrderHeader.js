import ReadOnlyBanner from '../../../components/ReadOnlyBanner';
import ScreenHeader from '../../../components/ScreenHeader';
import UnderGasBanner from '../../../components/UnderGasBanner';
import { getStatusLabel } from '../../../core/workOrders';
import useIsReadOnly from '../../../hooks/useIsReadOnly';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { joinDetails } from '../../../utils/text';

const WorkOrderHeader = ({ workOrderId }) => {
  const workOrder = useWorkOrder(workOrderId, [
    'clientName',
    'code',
    'status',
    'isCompletionPending',
    'underGasSince',
  ]);
  const isReadOnly = useIsReadOnly(workOrderId);

  return (
    <>
      <ScreenHeader
        title={workOrder.clientName}
        subtitle={joinDetails([workOrder.code, getStatusLabel(workOrder)])}
        isOfflineBannerHidden={isReadOnly || Boolean(workOrder.underGasSince)}
      />
      {workOrder.underGasSince && <UnderGasBanner />}
      <ReadOnlyBanner workOrderId={workOrderId} />
    </>
  );
};

export default WorkOrderHeader;
