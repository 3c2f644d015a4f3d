import { RECONNECT_DELAY_MS } from '../../../src/controllers/devices/connectionPool';
import { SAVE_RETRY_DELAY_MS } from '../../../src/controllers/devices/treatmentController';
import { getPlannedEndMs } from '../../../src/core/treatmentRuns';
import { createUserStorage } from '../../../src/store/userStorage';
import { selectWorkOrder } from '../../../src/store/workOrderSelectors';
import {
  buildHeatOrder,
  connectDevice,
  HEAT_PROFILE,
  listCommandNames,
  openDeviceSession,
  TREATMENT_UNIT,
} from '../../support/devices';
import { LICENSE, TECHNICIAN } from '../../support/factories';
import { openTestSession } from '../../support/testPhone';

const DURATION_MS = HEAT_PROFILE.params.durationMin * 60000;
const RECONNECTION_MS = RECONNECT_DELAY_MS + 1000;

async function openUnitSession() {
  const phone = await openDeviceSession(TREATMENT_UNIT);
  const workOrderId = phone.workOrder.id;
  return {
    ...phone,
    launchTreatment: () =>
      phone.session.devices.launchTreatment({
        workOrderId,
        deviceId: TREATMENT_UNIT.id,
        profile: HEAT_PROFILE,
      }),
    getRun: (session = phone.session) =>
      selectWorkOrder(session.store.getState(), workOrderId).treatmentRuns[0],
  };
}

async function openLaunchedSession(conditions = {}) {
  const phone = await openUnitSession();
  phone.simulator.setState(conditions);
  await phone.launchTreatment();
  await jest.advanceTimersByTimeAsync(1000);
  return phone;
}

describe('start', () => {
  test('carries the parameters that the run keeps', async () => {
    const { fakeDevice, getRun } = await openLaunchedSession();

    expect(fakeDevice.receivedCommands).toEqual([
      { cmd: 'start', profile: HEAT_PROFILE.params },
    ]);
    expect(getRun().params).toEqual(HEAT_PROFILE.params);
  });

  test('is not sent if the run cannot be stored', async () => {
    const { fakeDevice, simulator, launchTreatment } = await openUnitSession();
    simulator.setState({ isStorageFull: true });

    await Promise.allSettled([
      launchTreatment(),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    expect(fakeDevice.receivedCommands).toEqual([]);
  });

  test('is sent once for two simultaneous launches', async () => {
    const { fakeDevice, launchTreatment } = await openUnitSession();

    await Promise.allSettled([
      launchTreatment(),
      launchTreatment(),
      jest.advanceTimersByTimeAsync(1000),
    ]);

    expect(listCommandNames(fakeDevice)).toEqual(['start']);
  });

  test('is not repeated after a reconnection while unconfirmed', async () => {
    const { fakeDevice } = await openLaunchedSession({
      isUnitUnresponsive: true,
    });

    fakeDevice.dropLink();
    await jest.advanceTimersByTimeAsync(60000);

    expect(fakeDevice.isConnected()).toBe(true);
    expect(listCommandNames(fakeDevice)).toEqual(['start']);
  });

  test('is not repeated after a restart while unconfirmed', async () => {
    const { fakeDevice, restartSession } = await openLaunchedSession({
      isUnitUnresponsive: true,
    });

    (await restartSession()).startSession();
    await jest.advanceTimersByTimeAsync(60000);

    expect(fakeDevice.isConnected()).toBe(true);
    expect(listCommandNames(fakeDevice)).toEqual(['start']);
  });

  test('is refused while the unit runs a treatment that was started elsewhere', async () => {
    const { fakeDevice, launchTreatment } = await openUnitSession();

    fakeDevice.sendMessage({ t: 'state', s: 'running' });

    await expect(launchTreatment()).rejects.toMatchObject({
      code: 'device_busy',
    });
  });
});

describe('stop', () => {
  test('records that the run was stopped early', async () => {
    const { session, getRun } = await openLaunchedSession();

    await session.devices.stopTreatment(TREATMENT_UNIT.id);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getRun()).toMatchObject({
      state: 'finished',
      endReason: 'stopped_early',
    });
  });

  test('leaves the run open until the unit confirms', async () => {
    const { session, simulator, getRun } = await openLaunchedSession();
    simulator.setState({ isUnitUnresponsive: true });

    await session.devices.stopTreatment(TREATMENT_UNIT.id);
    await jest.advanceTimersByTimeAsync(60000);

    expect(getRun().state).toBe('running');
  });

  test('is recorded when the confirmation arrives after a restart', async () => {
    const { session, restartSession, getRun } = await openLaunchedSession();
    await session.devices.stopTreatment(TREATMENT_UNIT.id);

    const newSession = await restartSession();
    newSession.startSession();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getRun(newSession).endReason).toBe('stopped_early');
  });

  test('is sent although storage is full', async () => {
    const { session, simulator, fakeDevice } = await openLaunchedSession();
    simulator.setState({ isStorageFull: true });

    await session.devices.stopTreatment(TREATMENT_UNIT.id);

    expect(listCommandNames(fakeDevice)).toEqual(['start', 'stop']);
  });

  test('is not sent when the session closes and disconnects the unit', async () => {
    const { session, fakeDevice } = await openLaunchedSession();

    await session.closeSession();
    await jest.advanceTimersByTimeAsync(60000);

    expect(fakeDevice.isConnected()).toBe(false);
    expect(listCommandNames(fakeDevice)).toEqual(['start']);
  });
});

test('finishes the run when the unit reports its end', async () => {
  const { getRun } = await openLaunchedSession();

  await jest.advanceTimersByTimeAsync(DURATION_MS);

  expect(getRun()).toMatchObject({ state: 'finished', endReason: null });
});

test('dates an end that happened out of range at the planned end', async () => {
  const { simulator, getRun } = await openLaunchedSession();
  simulator.setState({ isOutOfRange: true });
  await jest.advanceTimersByTimeAsync(3 * DURATION_MS);

  simulator.setState({ isOutOfRange: false });
  await jest.advanceTimersByTimeAsync(RECONNECTION_MS);

  expect(Date.parse(getRun().endedAt)).toBe(getPlannedEndMs(getRun()));
});

test('does not take the end of an earlier treatment for that of an unconfirmed run', async () => {
  const { fakeDevice, getRun } = await openLaunchedSession({
    isUnitUnresponsive: true,
  });

  fakeDevice.sendMessage({ t: 'state', s: 'finished' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getRun().state).toBe('sent');
});

test('records a report once storage has room again', async () => {
  const { simulator, getRun } = await openLaunchedSession();
  simulator.setState({ isStorageFull: true, hasDeviceError: true });
  await jest.advanceTimersByTimeAsync(0);

  simulator.setState({ isStorageFull: false });
  await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);

  expect(getRun()).toMatchObject({ state: 'error', errorCode: 'E12' });
});

test('refuses to close a run that the unit reports as running', async () => {
  const { session, getRun } = await openLaunchedSession();

  await expect(session.devices.closeRun(getRun())).rejects.toMatchObject({
    code: 'device_busy',
  });
});

test('does not reconnect a unit that the user disconnected', async () => {
  const { session, fakeDevice } = await openLaunchedSession();

  session.devices.disconnectDevice(TREATMENT_UNIT.id);
  await jest.advanceTimersByTimeAsync(RECONNECTION_MS);

  expect(fakeDevice.isConnected()).toBe(false);
});

test('reconnects a running unit after the first pull of a new sign-in', async () => {
  const { session, services, fakeDevice, restartSession } =
    await openLaunchedSession();
  await session.sync.requestSync();
  await createUserStorage(services.storage, TECHNICIAN.id).clearServerData();

  (await restartSession()).startSession();
  await jest.advanceTimersByTimeAsync(2000);

  expect(fakeDevice.isConnected()).toBe(true);
});

test('queues nothing for a report about a read-only work order', async () => {
  const workOrder = buildHeatOrder({}, { state: 'running' });
  const { session, services } = await openTestSession({
    workOrders: [workOrder],
    licenses: [{ ...LICENSE, expiresAt: '2027-01-07' }],
  });
  await connectDevice(session, TREATMENT_UNIT);

  services.bluetooth.devices[TREATMENT_UNIT.serial].sendMessage({
    t: 'state',
    s: 'finished',
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(
    session.store.getState().outbox.entriesByScope[workOrder.id],
  ).toBeUndefined();
});
