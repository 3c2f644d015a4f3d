import ReadOnlyBanner from '../../../components/ReadOnlyBanner';
import ScreenHeader from '../../../components/ScreenHeader';
import UnderGasBanner from '../../../components/UnderGasBanner';
import { joinDetails } from '../../../utils/text';

const TreatmentHeader = ({ title, workOrder }) => (
  <>
    <ScreenHeader
      title={title}
      subtitle={joinDetails([workOrder.code, workOrder.clientName])}
      isOfflineBannerHidden={Boolean(workOrder.underGasSince)}
    />
    {workOrder.underGasSince && <UnderGasBanner />}
    <ReadOnlyBanner workOrderId={workOrder.id} />
  </>
);

export default TreatmentHeader;
