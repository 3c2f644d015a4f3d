import { screen, waitFor } from '@testing-library/react-native';
import {
  buildHeatOrder,
  GAS_METER,
  TREATMENT_UNIT,
} from '../../support/devices';
import { renderConnectedDevice } from '../../support/deviceScreens';
import { NOW } from '../../support/factories';
import {
  advanceTime,
  enterText,
  openWorkOrder,
  pressButton,
  renderWorkOrder,
} from '../../support/renderApp';

test('reconnects a paired device after a restart without its QR code', async () => {
  const { restartApp, workOrder } = await renderConnectedDevice(GAS_METER);
  await restartApp();
  await openWorkOrder(workOrder, 'Devices');

  await pressButton('Connect');
  await advanceTime(1000);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('shows when a disconnected device was last seen', async () => {
  await renderConnectedDevice(GAS_METER);

  await pressButton(/^Options/);
  await pressButton('Disconnect');

  expect(screen.getByText(/Not connected. Last seen 09:00/)).toBeOnTheScreen();
});

test('disconnects and removes a forgotten device', async () => {
  const { fakeDevice } = await renderConnectedDevice(GAS_METER);

  await pressButton(/^Options/);
  await pressButton('Forget device');
  await pressButton('Forget');

  expect(screen.getByText('No devices paired')).toBeOnTheScreen();
  expect(fakeDevice.isConnected()).toBe(false);
});

test('sends an edited model to the server', async () => {
  const { server } = await renderConnectedDevice(GAS_METER);

  await pressButton(/^Options/);
  await enterText('Model', ' PhosCheck 200 ');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.data.devices[0].model).toBe('PhosCheck 200'),
  );
});

test('lists the runs of a unit that this phone never paired', async () => {
  const workOrder = buildHeatOrder({}, { state: 'finished', endedAt: NOW });

  await renderWorkOrder(workOrder, 'Devices', { devices: [TREATMENT_UNIT] });

  expect(screen.getByText('56 °C for 10 min · TU-0093')).toBeOnTheScreen();
});

test('labels a run that was closed by hand', async () => {
  await renderWorkOrder(buildHeatOrder({}, { state: 'running' }), 'Devices');

  await pressButton('Close by hand');
  await pressButton('It has ended');

  expect(screen.getByText('Closed by hand')).toBeOnTheScreen();
});

test('warns about an open run before Complete', async () => {
  await renderWorkOrder(buildHeatOrder({}, { state: 'running' }));

  await pressButton('Complete');

  expect(
    await screen.findByText(/A treatment is still open/),
  ).toBeOnTheScreen();
});

test.each([
  ['running', 1],
  ['finished', 0],
])(
  'an order under an expired license with a %s run shows %i device cards',
  async (state, expectedCount) => {
    await renderConnectedDevice(TREATMENT_UNIT, buildHeatOrder({}, { state }));

    jest.setSystemTime(new Date('2100-01-01'));
    await advanceTime(60000);

    expect(screen.queryAllByText('Treatment unit')).toHaveLength(expectedCount);
  },
);
