import { screen } from '@testing-library/react-native';
import { CONFIRMATION_TIMEOUT_MS } from '../../../src/core/treatmentRuns';
import { buildHeatOrder } from '../../support/devices';
import {
  confirmLaunch,
  renderStartTreatment,
} from '../../support/deviceScreens';
import {
  advanceTime,
  openWorkOrder,
  pressButton,
} from '../../support/renderApp';

async function renderLaunchedTreatment(conditions = {}) {
  const app = await renderStartTreatment();
  await app.setConditions(conditions);
  await confirmLaunch();
  await advanceTime(CONFIRMATION_TIMEOUT_MS);
  return app;
}

test('names the device and the parameters in the confirmation', async () => {
  await renderStartTreatment();

  await pressButton('Launch');

  expect(
    screen.getByText(/Treatment unit TU-0093 will start now: 56 °C for 10 min/),
  ).toBeOnTheScreen();
});

test('sends nothing when the confirmation is cancelled', async () => {
  const { fakeDevice } = await renderStartTreatment();

  await pressButton('Launch');
  await pressButton('Cancel');

  expect(fakeDevice.receivedCommands).toEqual([]);
});

test('offers to start a pending order before Launch', async () => {
  await renderStartTreatment(buildHeatOrder({ status: 'pending' }));

  await pressButton('Start the order');

  expect(screen.getByRole('button', { name: 'Launch' })).toBeEnabled();
});

test.each([
  ['a lost link', { isOutOfRange: true }, 'connection lost — device continues'],
  ['an error with its code', { hasDeviceError: true }, /reported error E12/],
  ['the end of the treatment', { finishTreatment: true }, 'Finished'],
])('shows %s', async (_, conditions, expectedText) => {
  const { setConditions } = await renderLaunchedTreatment();

  await setConditions(conditions);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('lets the technician record that an unconfirmed start did not happen', async () => {
  await renderLaunchedTreatment({ isUnitUnresponsive: true });
  await screen.findByText('Start not confirmed. Check the unit.');

  await pressButton('It did not start');
  await pressButton('The unit is idle');

  expect(screen.getByText('Did not start')).toBeOnTheScreen();
});

test('lets the technician record that an unconfirmed start is running', async () => {
  await renderLaunchedTreatment({ isUnitUnresponsive: true });

  await pressButton('It is running');

  expect(screen.getByText('Running')).toBeOnTheScreen();
});

test('says when the unit does not confirm a stop', async () => {
  const { setConditions } = await renderLaunchedTreatment();
  await setConditions({ isUnitUnresponsive: true });

  await pressButton('Stop treatment');
  await pressButton('Stop now');
  await advanceTime(CONFIRMATION_TIMEOUT_MS);

  expect(
    await screen.findByText('Stop not confirmed. Check the unit.'),
  ).toBeOnTheScreen();
});

test('shows the elapsed and remaining time after a restart', async () => {
  const { restartApp, workOrder } = await renderLaunchedTreatment();
  await advanceTime(2 * 60000);

  await restartApp();
  await openWorkOrder(workOrder, 'Devices');

  expect(
    screen.getByText('2 min elapsed · about 8 min left'),
  ).toBeOnTheScreen();
});
