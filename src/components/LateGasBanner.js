import Banner from '../controls/Banner';
import { hasGasRecord } from '../core/rejectedGasRecords';
import useReferenceData from '../hooks/useReferenceData';
import useWorkOrder from '../hooks/useWorkOrder';

/** Alerts a coordinator if the late field records in `entries` show gas on the site. */
const LateGasBanner = ({ workOrderId, entries, isInline }) => {
  const workOrder = useWorkOrder(workOrderId, ['productApplications']);
  const { products } = useReferenceData();

  return (
    hasGasRecord(entries, { workOrder, products }) && (
      <Banner
        isInline={isInline}
        tone="danger"
        icon="alert-octagon"
        message="This site may be under gas. A fumigant or a high reading arrived late."
      />
    )
  );
};

export default LateGasBanner;
