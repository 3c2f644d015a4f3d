import { ADVERTISING_INTERVAL_MS } from '../../../dev/fakes/fakeBluetooth';
import { CONNECTION_TIMEOUT_MS } from '../../../src/controllers/devices/connection';
import { selectPairedDevices } from '../../../src/store/deviceSelectors';
import { encodeUtf8 } from '../../../src/utils/utf8';
import {
  connectDevice,
  GAS_METER,
  openDeviceSession,
  THERMO_HYGROMETER,
} from '../../support/devices';
import { openTestSession } from '../../support/testPhone';

const listDevices = session => selectPairedDevices(session.store.getState());

test('connects two devices at once with one scan', async () => {
  const { session, services } = await openTestSession();
  const startScan = jest.spyOn(services.bluetooth, 'startScan');
  const ids = await Promise.all(
    [GAS_METER, THERMO_HYGROMETER].map(session.devices.pairDevice),
  );

  ids.forEach(session.devices.connectDevice);
  await jest.advanceTimersByTimeAsync(ADVERTISING_INTERVAL_MS);

  expect(listDevices(session).map(device => device.status)).toEqual([
    'connected',
    'connected',
  ]);
  expect(startScan).toHaveBeenCalledTimes(1);
});

test('one timeout covers the scan and a discovery that never ends', async () => {
  const { session, services } = await openTestSession();
  const link = { openLink: () => new Promise(() => {}), closeLink: jest.fn() };
  jest.spyOn(services.bluetooth, 'createLink').mockReturnValue(link);
  const handleError = jest.fn();

  session.devices
    .connectDevice(await session.devices.pairDevice(GAS_METER))
    .catch(handleError);
  await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

  expect(handleError.mock.calls).toMatchObject([
    [{ code: 'device_not_found' }],
  ]);
  expect(link.closeLink).toHaveBeenCalled();
});

test('stops scanning after the timeout', async () => {
  const { session, services, simulator } = await openTestSession();
  const stopScan = jest.spyOn(services.bluetooth, 'stopScan');
  simulator.setState({ isOutOfRange: true });

  await Promise.allSettled([
    session.devices.connectDevice(await session.devices.pairDevice(GAS_METER)),
    jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS),
  ]);

  expect(stopScan).toHaveBeenCalledTimes(1);
});

test('does not carry half a line into the next connection', async () => {
  const { session, services, simulator } = await openTestSession();
  const createLink = jest.spyOn(services.bluetooth, 'createLink');
  await connectDevice(session, GAS_METER);
  createLink.mock.lastCall[1].onBytes(encodeUtf8('{"t":"sam'));

  session.devices.disconnectDevice(GAS_METER.id);
  simulator.setState({ isBatteryLow: true });
  await connectDevice(session, GAS_METER);

  expect(listDevices(session)[0].batteryPct).toBe(12);
});

test('does not use Bluetooth at start-up without an open run', async () => {
  const { services, restartSession } = await openDeviceSession(GAS_METER);
  const requirePoweredOn = jest.spyOn(services.bluetooth, 'requirePoweredOn');

  (await restartSession()).startSession();
  await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

  expect(requirePoweredOn).not.toHaveBeenCalled();
});
