import { listGasLimits } from '../../core/clearance';
import { getExposureTarget } from '../../core/exposure';
import { MAX_MEASURED_MAGNITUDE } from '../../core/limits';
import {
  getQuantityKey,
  getQuantityName,
  QUANTITIES,
} from '../../core/quantities';
import { groupByKey } from '../../utils/arrays';

const UNIT_RANGES = {
  ppm: { min: 0, max: 1000000 },
  '%': { min: 0, max: 100 },
  '°C': { min: -100, max: 300 },
};
const WIDEST_RANGE = {
  min: -MAX_MEASURED_MAGNITUDE,
  max: MAX_MEASURED_MAGNITUDE,
};

/** Returns the options of what can be typed, starting with what the treatment depends on. */
export function listManualQuantities(workOrder, treatmentType) {
  const candidates = [
    ...listGasLimits(workOrder).map(({ gas, unit }) => ({
      quantity: gas,
      unit,
    })),
    getExposureTarget(workOrder, treatmentType),
    ...workOrder.readings,
    ...Object.entries(QUANTITIES).map(([quantity, { unit }]) => ({
      quantity,
      unit,
    })),
  ].filter(Boolean);

  return [...groupByKey(candidates, getQuantityKey)].map(
    ([key, [{ quantity, unit }]]) => ({
      value: key,
      label: getQuantityName(quantity),
      detail: unit,
      quantity,
      unit,
      range: UNIT_RANGES[unit] ?? WIDEST_RANGE,
    }),
  );
}
