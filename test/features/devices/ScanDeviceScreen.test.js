import { screen } from '@testing-library/react-native';
import { CONNECTION_TIMEOUT_MS } from '../../../src/controllers/devices/connection';
import { GAS_METER, TREATMENT_UNIT } from '../../support/devices';
import { scanDevice, scanText } from '../../support/deviceScreens';
import { buildWorkOrder } from '../../support/factories';
import {
  advanceTime,
  pressButton,
  renderWorkOrder,
} from '../../support/renderApp';

async function renderDevicesTab(conditions = {}) {
  const app = await renderWorkOrder(buildWorkOrder(), 'Devices');
  await app.setConditions(conditions);
  return app;
}

test('repeated scan event: 30 callbacks for one code make one connection', async () => {
  const { services } = await renderDevicesTab();
  const requestBluetooth = jest.spyOn(services.permissions, 'requestBluetooth');
  const createLink = jest.spyOn(services.bluetooth, 'createLink');

  await scanDevice(GAS_METER);

  expect(requestBluetooth).toHaveBeenCalledTimes(1);
  expect(createLink).toHaveBeenCalledTimes(1);
});

test('repeated scan event: 30 callbacks for an unsupported code show one message', async () => {
  await renderDevicesTab();
  await pressButton('Scan QR');

  await scanText('HELLO');

  expect(screen.getAllByText('Not a supported device')).toHaveLength(1);
});

test('warns about a device type that the treatment does not allow', async () => {
  await renderDevicesTab();

  await scanDevice(TREATMENT_UNIT);

  expect(
    screen.getByText('General inspection does not use a treatment unit.'),
  ).toBeOnTheScreen();
});

test('opens the camera on Retry once it is allowed', async () => {
  const { setConditions } = await renderDevicesTab({ isCameraDenied: true });
  await pressButton('Scan QR');
  await screen.findByRole('button', { name: 'Open settings' });

  await setConditions({ isCameraDenied: false });
  await pressButton('Retry');

  expect(
    screen.getByRole('button', { name: 'Turn torch on' }),
  ).toBeOnTheScreen();
});

test('links to settings when Bluetooth is denied', async () => {
  await renderDevicesTab({ isBluetoothDenied: true });

  await scanDevice(GAS_METER);

  expect(screen.getByText('Bluetooth access is off')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});

test('connects on Retry once Bluetooth is on', async () => {
  const { setConditions } = await renderDevicesTab({ isBluetoothOff: true });
  await scanDevice(GAS_METER);
  await screen.findByText('Bluetooth is off');

  await setConditions({ isBluetoothOff: false });
  await pressButton('Retry');
  await advanceTime(2000);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('says what to check when the device does not answer in 15 s', async () => {
  await renderDevicesTab({ isOutOfRange: true });

  await scanDevice(GAS_METER);
  await advanceTime(CONNECTION_TIMEOUT_MS);

  expect(screen.getByText(/No answer after 15 seconds/)).toBeOnTheScreen();
});
