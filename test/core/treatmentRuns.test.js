import { buildPatch } from '../../src/core/patches';
import { getPlannedEndMs, isStopIgnored } from '../../src/core/treatmentRuns';
import { buildWorkOrderView } from '../../src/core/workOrderView';
import { buildHeatOrder } from '../support/devices';

test('a later edit does not reopen a finished run', () => {
  const workOrder = buildHeatOrder({}, { state: 'finished' });
  const mutation = {
    type: 'treatmentRun.update',
    recordId: workOrder.treatmentRuns[0].id,
    payload: buildPatch({ state: 'running' }, null, Date.now()),
  };

  const view = buildWorkOrderView(workOrder, [mutation]);

  expect(view.treatmentRuns[0].state).toBe('finished');
});

test.each([
  ['ends late but before its planned end', -300000, -60000, false],
  ['ends at once, after its planned end', 60000, 61000, false],
  ['runs on to its planned end', -300000, 0, true],
])(
  'isStopIgnored for a unit that %s',
  (_, stopOffsetMs, endOffsetMs, expectedResult) => {
    const [run] = buildHeatOrder({}, { state: 'running' }).treatmentRuns;
    const plannedEndMs = getPlannedEndMs(run);

    const result = isStopIgnored(run, {
      stopSentAtMs: plannedEndMs + stopOffsetMs,
      endedAtMs: plannedEndMs + endOffsetMs,
    });

    expect(result).toBe(expectedResult);
  },
);
