import {
  describeHistoryEntry,
  indexRecords,
} from '../../src/core/historyDescriptions';
import { buildPatch } from '../../src/core/patches';
import { buildWorkOrder, LICENSE, TECHNICIAN } from '../support/factories';
import { buildApplication, FUMIGANT, POINT } from '../support/fumigation';

const RUN = { id: 'run-id', profileName: 'Bed bug heat' };
const CONTEXT = {
  recordsById: indexRecords(
    buildWorkOrder({ points: [POINT], treatmentRuns: [RUN] }),
    [],
  ),
  referenceData: {
    users: [TECHNICIAN],
    licenses: [LICENSE],
    products: [FUMIGANT],
  },
};

test.each([
  [
    'workOrder.update',
    null,
    { assigneeId: TECHNICIAN.id, licenseId: LICENSE.id },
    'Assigned to Test Technician · License FUM-1',
  ],
  ['workOrder.update', null, { repeatInterval: null }, 'No longer repeats'],
  ['plan.update', null, { widthM: 12.5 }, 'Width: 12.5 m'],
  ['point.update', POINT.id, { x: 0, y: 0 }, 'Point 1 · Intake pit · Moved'],
  [
    'treatmentRun.update',
    RUN.id,
    { state: 'running' },
    'Bed bug heat · Running',
  ],
])('describes %s in plain words', (type, recordId, values, expected) => {
  const entry = {
    type,
    recordId,
    payload: buildPatch(values, null, Date.now()),
  };

  expect(describeHistoryEntry(entry, CONTEXT).detail).toBe(expected);
});

test('names the product of an application', () => {
  const entry = {
    type: 'productApplication.create',
    payload: buildApplication(),
  };

  expect(describeHistoryEntry(entry, CONTEXT).detail).toBe(
    'Test tablets · 3 kg',
  );
});

test('names a point that has no number yet by its label', () => {
  const entry = { type: 'point.create', payload: { label: 'Bagging line' } };

  expect(describeHistoryEntry(entry, CONTEXT).detail).toBe('Bagging line');
});

test('counts the late field records of a decision', () => {
  const entry = { type: 'lateRecords.add', payload: { recordCount: 2 } };

  expect(describeHistoryEntry(entry, CONTEXT).title).toBe(
    'Added 2 late field records',
  );
});

test('names the height of the plan as its form does', () => {
  const entry = { type: 'plan.update', payload: { heightM: { value: 12 } } };

  const { detail } = describeHistoryEntry(entry, { recordsById: new Map() });

  expect(detail).toBe('Height: 12 m');
});
