import { useSyncExternalStore } from 'react';
import Banner from '../../../controls/Banner';
import {
  findLimit,
  isAboveLimit,
  listGasLimits,
} from '../../../core/clearance';
import { formatMeasurement } from '../../../core/quantities';
import useWorkOrder from '../../../hooks/useWorkOrder';

function findExceededLimit({ traces, readings }, limits) {
  const highSample = traces
    .map(
      (trace, index) =>
        readings[index] ?? { ...trace, ...trace.samples.at(-1) },
    )
    .find(sample => isAboveLimit(sample, limits));
  return highSample && findLimit(highSample, limits);
}

/** Once aeration has begun, warns of a live or final value above the limit. */
const ClearanceLimitBanner = ({ workOrderId, measurement }) => {
  const workOrder = useWorkOrder(workOrderId, [
    'aerationStartedAt',
    'productApplications',
  ]);
  const limits = listGasLimits(workOrder);
  const exceededLimit = useSyncExternalStore(measurement.subscribeToState, () =>
    findExceededLimit(measurement.getState(), limits),
  );

  if (!workOrder.aerationStartedAt || !exceededLimit) {
    return null;
  }
  const { clearanceLimit, unit } = exceededLimit;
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
