import { findRepeatableFinding } from '../../src/core/previousVisits';
import { buildPestEntry, buildPoint } from '../support/factories';

const MOUSE = { species: 'House mouse', level: 3 };
const MITE = { species: 'Grain mite', level: 1 };
const NO_PESTS = { species: 'No pests', level: 0 };

test.each([
  ['the highest finding', [MOUSE, MITE], [], MOUSE],
  ['the next finding once the first is recorded', [MOUSE, MITE], [MOUSE], MITE],
  ['nothing once every finding is recorded', [MOUSE], [MOUSE], undefined],
  ['"No pests" at an unchecked point', [NO_PESTS], [], NO_PESTS],
  ['nothing when a clean point now has a pest', [NO_PESTS], [MITE], undefined],
])('offers %s', (_, lastFindings, recordedFindings, expectedFinding) => {
  const point = buildPoint();
  const workOrder = {
    previousVisits: [{ findings: { [point.seriesPointId]: lastFindings } }],
    pestEntries: recordedFindings.map(finding =>
      buildPestEntry({ pointId: point.id, ...finding }),
    ),
  };

  expect(findRepeatableFinding(workOrder, point)).toBe(expectedFinding);
});
