import Banner from '../../../controls/Banner';
import {
  findLimit,
  isAboveLimit,
  listGasLimits,
} from '../../../core/clearance';
import { formatMeasurement } from '../../../core/quantities';
import useWorkOrder from '../../../hooks/useWorkOrder';

/** During aeration, keeps a value that is stable from looking safe. */
const ClearanceLimitBanner = ({ workOrderId, readings }) => {
  const workOrder = useWorkOrder(workOrderId, [
    'aerationStartedAt',
    'productApplications',
  ]);
  const limits = listGasLimits(workOrder);
  const highReading = readings.find(reading => isAboveLimit(reading, limits));

  if (!workOrder.aerationStartedAt || !highReading) {
    return null;
  }
  const { clearanceLimit, unit } = findLimit(highReading, limits);
  const limitText = formatMeasurement({ value: clearanceLimit, unit });

  return (
    <Banner
      isInline
      tone="danger"
      icon="alert-octagon"
      message={`Above the clearance limit of ${limitText}.`}
    />
  );
};

export default ClearanceLimitBanner;
