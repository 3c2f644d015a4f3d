import { screen } from '@testing-library/react-native';
import {
  buildPhoto,
  buildPlan,
  buildPoint,
  buildReading,
  buildWorkOrder,
  TYPE_WITHOUT_PLAN,
} from '../support/factories';
import { getLocation, renderPlan, tapCanvas } from '../support/planGestures';
import {
  pressButton,
  pressElement,
  renderWorkOrder,
} from '../support/renderApp';

test('acceptance check 6: the Plan tab is hidden when the treatment requires no plan', async () => {
  const workOrder = buildWorkOrder({ treatmentTypeId: TYPE_WITHOUT_PLAN.id });

  await renderWorkOrder(workOrder, 'Info');

  expect(screen.queryByRole('tab', { name: 'Plan' })).toBeNull();
});

test('acceptance check 7: an outline of 2 vertices blocks completion and is listed as missing', async () => {
  const point = buildPoint();
  const { syncWorkOrder } = await renderPlan({
    plan: buildPlan({ outline: [] }),
    siteData: { areaM2: 10 },
    photos: [buildPhoto()],
    points: [point],
    readings: [buildReading({ pointId: point.id })],
  });
  await tapCanvas(getLocation(2, 2));
  await tapCanvas(getLocation(12, 2));
  await pressElement('radio', 'Select');

  await pressButton('Complete');

  expect(
    await screen.findByText('It has 2 corners and needs at least 3'),
  ).toBeOnTheScreen();
  expect((await syncWorkOrder()).status).toBe('in_progress');
});
