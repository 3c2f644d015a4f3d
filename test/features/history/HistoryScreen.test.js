import { screen } from '@testing-library/react-native';
import { renderOrderAsCoordinator } from '../../support/coordinatorSteps';
import {
  buildPhoto,
  buildWorkOrder,
  COORDINATOR,
  NOW,
} from '../../support/factories';
import { buildGasReading, POINT } from '../../support/fumigation';
import { pressButton } from '../../support/renderApp';

const WORK_ORDER = buildWorkOrder({
  status: 'in_progress',
  siteData: { areaM2: 100 },
  photos: [buildPhoto()],
});
const COMPLETION = { type: 'workOrder.complete' };
const AREA_EDIT = {
  user: COORDINATOR,
  type: 'siteData.update',
  payload: { areaM2: { value: 120, editedAt: NOW } },
};

async function renderHistory(mutations) {
  await renderOrderAsCoordinator(WORK_ORDER, { mutations });
  await pressButton('History');
}

test('names the value and the point of a deleted reading', async () => {
  const reading = buildGasReading(412, '08:00');

  await renderHistory([
    { type: 'point.create', payload: POINT },
    { type: 'reading.create', payload: reading },
    { type: 'reading.delete', recordId: reading.id },
  ]);

  expect(
    await screen.findAllByText('412 ppm PH₃ · Point 1 · Intake pit'),
  ).toHaveLength(2);
});

test.each([
  ['an edit after completion', 1, [COMPLETION, AREA_EDIT]],
  ['an edit before completion', 0, [AREA_EDIT, COMPLETION]],
  [
    'a review',
    0,
    [COMPLETION, { user: COORDINATOR, type: 'workOrder.review' }],
  ],
])('%s gives %i correction marks', async (_name, expectedCount, mutations) => {
  await renderHistory(mutations);
  await screen.findByText('Completed the order');

  expect(screen.queryAllByText('Correction after completion')).toHaveLength(
    expectedCount,
  );
});
