import {
  calculateHoldDurationSeconds,
  evaluateExposure,
} from '../../src/core/exposure';
import exposureCases from '../fixtures/exposureCases.json';

test.each(exposureCases.holdDuration)(
  'hold duration: $name',
  ({ readings, threshold, expectedSeconds }) => {
    expect(calculateHoldDurationSeconds(readings, threshold)).toBe(
      expectedSeconds,
    );
  },
);

test.each(exposureCases.workOrders)(
  'work order: $name',
  ({ workOrder, expected }) => {
    const exposure = evaluateExposure(workOrder, workOrder.exposureTarget);

    expect(
      exposure && {
        worstPointId: exposure.worst.point.id,
        holdDurationSeconds: exposure.worst.holdDurationSeconds,
        longestGapSeconds: exposure.longestGapSeconds,
        isReached: exposure.isReached,
      },
    ).toEqual(expected);
  },
);
