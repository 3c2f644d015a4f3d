import { screen, waitFor } from '@testing-library/react-native';
import {
  buildPoint,
  buildReading,
  buildWorkOrder,
  COORDINATOR,
} from '../../support/factories';
import { pressButton, renderWorkOrder } from '../../support/renderApp';

async function renderReadings(...readingOverrides) {
  const point = buildPoint({ label: 'Intake pit' });
  const readings = readingOverrides.map(overrides =>
    buildReading({ pointId: point.id, ...overrides }),
  );
  const workOrder = buildWorkOrder({ points: [point], readings });
  const { server } = await renderWorkOrder(workOrder, 'Pests');
  await pressButton(/ppm/);
  return { getSnapshot: () => server.getWorkOrder(workOrder.id) };
}

test('labels unstable and manual readings', async () => {
  await renderReadings(
    { isUnstable: true },
    { source: 'manual', instrument: 'Detector tube' },
  );

  expect(screen.getByText('Unstable')).toBeOnTheScreen();
  expect(screen.getByText('Manual')).toBeOnTheScreen();
});

test('charts a quantity that has two readings', async () => {
  await renderReadings({ value: 10 }, { value: 20 });

  expect(
    screen.getByRole('img', { name: 'Phosphine (PH₃) over time' }),
  ).toBeOnTheScreen();
});

test('deletes a reading after a confirmation', async () => {
  const { getSnapshot } = await renderReadings({ value: 12 });

  await pressButton('Delete reading 12 ppm');
  await pressButton('Delete reading');

  await waitFor(() => expect(getSnapshot().readings).toEqual([]));
});

test("does not offer to delete another user's reading", async () => {
  await renderReadings({ createdBy: COORDINATOR.id });

  expect(screen.getByText('12 ppm')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete reading/ })).toBeNull();
});
