import ReadOnlyBanner from '../../../components/ReadOnlyBanner';
import ScreenHeader from '../../../components/ScreenHeader';
import UnderGasBanner from '../../../components/UnderGasBanner';
import { formatWorkOrderName } from '../../../core/workOrders';

const TreatmentHeader = ({ title, workOrder }) => (
  <>
    <ScreenHeader
      title={title}
      subtitle={formatWorkOrderName(workOrder)}
      isOfflineBannerHidden={Boolean(workOrder.underGasSince)}
    />
    {workOrder.underGasSince && <UnderGasBanner />}
    <ReadOnlyBanner workOrderId={workOrder.id} />
  </>
);

export default TreatmentHeader;
