import { screen, waitFor } from '@testing-library/react-native';
import { TECHNICIAN } from '../../support/factories';
import {
  buildAeratedOrder,
  buildClearedOrder,
  buildGasReading,
  buildInstant,
} from '../../support/fumigation';
import { pressButton, renderWorkOrder } from '../../support/renderApp';

const QUALIFYING_ORDER = buildAeratedOrder({
  readings: [buildGasReading(0.1, '08:00')],
});
const HIGH_READING_ORDER = buildAeratedOrder({
  readings: [buildGasReading(0.304, '08:00')],
});

async function renderClearance(workOrder) {
  const app = await renderWorkOrder(workOrder, 'Site');
  await pressButton(/Treatment record/);
  await pressButton(/Clearance|Cleared for entry/);
  return app;
}

test('shows the unrounded value, its limit and why it does not qualify', async () => {
  await renderClearance(HIGH_READING_ORDER);

  expect(screen.getByRole('button', { name: /Intake pit/ })).toHaveTextContent(
    /0\.304 ppm limit 0\.3 ppm.*Above the limit/,
  );
});

test('cannot be issued over a high reading', async () => {
  await renderClearance(HIGH_READING_ORDER);

  expect(
    screen.getByRole('button', { name: 'Issue clearance' }),
  ).toBeDisabled();
});

test('a clearance that was issued offline reaches the server', async () => {
  const { server, setConditions } = await renderClearance(QUALIFYING_ORDER);
  await setConditions({ isOffline: true });
  await pressButton('Issue clearance');
  await pressButton('Confirm clearance');

  await setConditions({ isOffline: false });

  await waitFor(() =>
    expect(server.getWorkOrder(QUALIFYING_ORDER.id).clearedBy).toBe(
      TECHNICIAN.id,
    ),
  );
});

test('refuses a reading that expired while the dialog was open', async () => {
  await renderClearance(QUALIFYING_ORDER);
  await pressButton('Issue clearance');
  jest.setSystemTime(new Date(buildInstant('10:01')));

  await pressButton('Confirm clearance');

  expect(
    screen.getByText(/did not meet the conditions for clearance/),
  ).toBeOnTheScreen();
});

test('shows the reading that a clearance was issued on, not a later one', async () => {
  const readings = [
    buildGasReading(0.1, '08:00'),
    buildGasReading(0.2, '08:50'),
  ];

  await renderClearance(buildClearedOrder({ readings }));

  expect(screen.getByText('0.1 ppm')).toBeOnTheScreen();
});

test.each([/^Delete reading/, /Delete point/])(
  '%s is refused for a high reading after aeration',
  async buttonName => {
    await renderWorkOrder(HIGH_READING_ORDER, 'Pests');
    await pressButton(/Intake pit.*0\.304/);

    await pressButton(buttonName);

    expect(screen.getByText(/Measure again instead/)).toBeOnTheScreen();
  },
);
