import { useMemo, useState } from 'react';
import { summarizePoints } from '../../core/points';
import usePairedDevices from '../../hooks/usePairedDevices';
import useTreatmentType from '../../hooks/useTreatmentType';
import useWorkOrder from '../../hooks/useWorkOrder';
import { findById } from '../../utils/arrays';

/** Prefers a meter that the treatment uses, and among those a connected one. */
function chooseDefaultDevice(devices, { deviceTypes }) {
  const meters = devices.filter(
    ({ deviceType }) =>
      deviceType !== 'treatment_unit' && deviceTypes.includes(deviceType),
  );
  const candidates = meters.length > 0 ? meters : devices;
  return (
    candidates.find(device => device.status === 'connected') ?? candidates[0]
  );
}

/** The mode, device and point of the next reading. The device and the point can be absent. */
const useReadingTarget = ({ workOrderId, deviceId, pointId }) => {
  const workOrder = useWorkOrder(workOrderId, [
    'points',
    'readings',
    'pestEntries',
  ]);
  const treatmentType = useTreatmentType(workOrderId);
  const devices = usePairedDevices();
  const [choice, setChoice] = useState({
    mode: 'stabilized',
    deviceId,
    pointId,
  });
  const pointSummaries = useMemo(() => summarizePoints(workOrder), [workOrder]);

  // A chosen point that another phone deletes is not replaced, so no value moves to a wrong point.
  const pointIndex = choice.pointId
    ? pointSummaries.findIndex(({ point }) => point.id === choice.pointId)
    : 0;
  const point = pointSummaries[pointIndex]?.point;

  return {
    mode: choice.mode,
    devices,
    device:
      findById(devices, choice.deviceId) ??
      chooseDefaultDevice(devices, treatmentType),
    pointSummaries,
    point,
    pointReadings: pointSummaries[pointIndex]?.readings,
    nextPoint: point && pointSummaries[pointIndex + 1]?.point,
    changeChoice: changes => setChoice(current => ({ ...current, ...changes })),
  };
};

export default useReadingTarget;
