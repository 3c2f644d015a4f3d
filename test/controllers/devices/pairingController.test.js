import { STATUS_REPORT_INTERVAL_MS } from '../../../src/controllers/devices/pairingController';
import { selectPairedDevices } from '../../../src/store/deviceSelectors';
import { selectAllEntries } from '../../../src/store/outboxSelectors';
import { GAS_METER, openDeviceSession } from '../../support/devices';
import { openTestSession } from '../../support/testPhone';

const listQueuedTypes = session =>
  selectAllEntries(session.store.getState()).map(entry => entry.mutation.type);

async function drainBattery(fakeDevice, intervalMs) {
  for (let batteryPct = 70; batteryPct >= 50; batteryPct--) {
    await jest.advanceTimersByTimeAsync(intervalMs);
    fakeDevice.sendMessage({ t: 'bat', v: batteryPct });
  }
}

test('remembers a device with its battery level and last contact across a restart', async () => {
  const { restartSession } = await openDeviceSession(GAS_METER);

  const session = await restartSession();

  expect(selectPairedDevices(session.store.getState())).toMatchObject([
    {
      serial: 'GM-20417',
      status: 'disconnected',
      batteryPct: 78,
      lastSeenAt: '2027-01-08T09:00:00.400Z',
    },
  ]);
});

test('a serial that another phone paired in the meantime is one device on the server', async () => {
  const { session, server } = await openTestSession();
  await session.devices.pairDevice(GAS_METER);
  server.data.devices = [GAS_METER];

  await session.sync.requestSync();

  expect(server.data.devices).toHaveLength(1);
  expect(listQueuedTypes(session)).toEqual([]);
});

test('queues no report for battery levels within the report interval', async () => {
  const { session, fakeDevice } = await openDeviceSession(GAS_METER);
  await session.sync.requestSync();

  await drainBattery(fakeDevice, 60000);

  expect(listQueuedTypes(session)).toEqual([]);
});

test('queues one report however long the phone is offline', async () => {
  const { session, fakeDevice, simulator } = await openDeviceSession(GAS_METER);
  await session.sync.requestSync();
  simulator.setState({ isOffline: true });

  await drainBattery(fakeDevice, STATUS_REPORT_INTERVAL_MS);

  expect(listQueuedTypes(session)).toEqual(['device.update']);
});
