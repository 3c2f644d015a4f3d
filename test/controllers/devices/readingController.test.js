import {
  SAMPLE_TIMEOUT_MS,
  STABILIZATION_TIMEOUT_MS,
} from '../../../src/controllers/devices/measurement';
import { MAX_READING_COUNT } from '../../../src/core/limits';
import {
  connectDevice,
  GAS_METER,
  HEAT_PROFILE,
  listCommandNames,
  openDeviceSession,
  THERMO_HYGROMETER,
  TREATMENT_UNIT,
} from '../../support/devices';
import { buildReading } from '../../support/factories';

const buildSample = value => ({ t: 'sample', q: 'PH3', u: 'ppm', v: value });

async function startMeasurement({
  device = GAS_METER,
  mode = 'stabilized',
  values = [],
} = {}) {
  const phone = await openDeviceSession(device);
  phone.fakeDevice.scriptSamples(values);
  return {
    ...phone,
    measurement: phone.session.devices.startMeasurement(device.id, mode),
  };
}

test('an instant reading keeps the first value', async () => {
  const { measurement, fakeDevice } = await startMeasurement({
    mode: 'instant',
    values: [12.4],
  });

  await jest.advanceTimersByTimeAsync(700);
  fakeDevice.sendMessage(buildSample(99));
  await jest.advanceTimersByTimeAsync(1000);

  expect(measurement.getState().readings).toMatchObject([
    { value: 12.4, mode: 'instant', isUnstable: false },
  ]);
});

test.each(['instant', 'stabilized'])(
  'a thermo-hygrometer gives two %s readings',
  async mode => {
    const { measurement } = await startMeasurement({
      device: THERMO_HYGROMETER,
      mode,
    });

    await jest.advanceTimersByTimeAsync(10000);

    expect(measurement.getState().readings).toMatchObject([
      { quantity: 'temperature', unit: '°C', value: 21.5 },
      { quantity: 'humidity', unit: '%', value: 54 },
    ]);
  },
);

test('stops the stream once the value is stable', async () => {
  const { fakeDevice } = await startMeasurement();

  await jest.advanceTimersByTimeAsync(20000);

  expect(fakeDevice.receivedCommands).toEqual([
    { cmd: 'read', mode: 'stream' },
    { cmd: 'stop' },
  ]);
});

test('vibrates once the value is stable', async () => {
  const { simulator } = await startMeasurement();

  await jest.advanceTimersByTimeAsync(20000);

  expect(simulator.getState().hasVibrated).toBe(true);
});

test('duplicate notifications: stability takes 10 real samples when each arrives 5 times', async () => {
  const { session, fakeDevice } = await openDeviceSession(GAS_METER);
  fakeDevice.dropLink();
  await connectDevice(session, GAS_METER);
  fakeDevice.scriptSamples(Array(10).fill(12));
  const measurement = session.devices.startMeasurement(
    GAS_METER.id,
    'stabilized',
  );
  const statuses = [];

  for (let second = 1; second <= 10; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    Array(4).fill(buildSample(12)).forEach(fakeDevice.sendMessage);
    statuses.push(measurement.getState().status);
  }

  expect(statuses).toEqual([...Array(9).fill('measuring'), 'done']);
});

test('ignores a sample left over from the previous reading', async () => {
  const { session, fakeDevice } = await startMeasurement({
    values: [400, 400, 0.1],
  });
  await jest.advanceTimersByTimeAsync(2000);

  const measurement = session.devices.startMeasurement(GAS_METER.id, 'instant');
  await jest.advanceTimersByTimeAsync(900);
  fakeDevice.sendMessage(buildSample(400));
  await jest.advanceTimersByTimeAsync(3000);

  expect(measurement.getState().readings).toMatchObject([{ value: 0.1 }]);
});

test('ignores the samples of another connected device', async () => {
  const { session, services, measurement } = await startMeasurement({
    mode: 'instant',
    values: [12],
  });

  await connectDevice(session, THERMO_HYGROMETER);
  services.bluetooth.devices[THERMO_HYGROMETER.serial].sendMessage(
    buildSample(0),
  );
  await jest.advanceTimersByTimeAsync(2000);

  expect(measurement.getState().readings).toMatchObject([{ value: 12 }]);
});

test('offers the last value as unstable after 180 s', async () => {
  const values = Array.from({ length: 180 }, (_, index) =>
    index < 178 ? 10 + 10 * (index % 2) : 33,
  );
  const { measurement } = await startMeasurement({ values });

  await jest.advanceTimersByTimeAsync(STABILIZATION_TIMEOUT_MS);

  expect(measurement.getState()).toMatchObject({
    status: 'unstable',
    readings: [{ value: 33, isUnstable: true }],
  });
});

test('a quantity that stops arriving is not stable', async () => {
  const stableTemperaturePairs = Array.from({ length: 10 }, (_, index) => [
    21.5,
    10 * index,
  ]);
  const invalidTemperaturePairs = Array(170).fill(['invalid', 54]);
  const { measurement } = await startMeasurement({
    device: THERMO_HYGROMETER,
    values: [...stableTemperaturePairs, ...invalidTemperaturePairs].flat(),
  });

  await jest.advanceTimersByTimeAsync(STABILIZATION_TIMEOUT_MS);

  expect(measurement.getState().readings).toMatchObject([
    { value: 21.5, isUnstable: true },
    { value: 54, isUnstable: false },
  ]);
});

test.each([
  ['a lost link', { isOutOfRange: true }, { code: 'device_disconnected' }],
  [
    'a device error',
    { hasDeviceError: true },
    { code: 'device_error', deviceCode: 'E12' },
  ],
])(
  '%s fails the reading and keeps no partial value',
  async (_, conditions, error) => {
    const { measurement, simulator } = await startMeasurement();
    await jest.advanceTimersByTimeAsync(9000);

    simulator.setState(conditions);
    await jest.advanceTimersByTimeAsync(1000);

    expect(measurement.getState()).toMatchObject({
      status: 'failed',
      error,
      traces: [],
      readings: [],
    });
  },
);

test('fails after 15 s without a valid sample', async () => {
  const { measurement } = await startMeasurement({
    values: [12, ...Array(20).fill('invalid')],
  });

  await jest.advanceTimersByTimeAsync(1000 + SAMPLE_TIMEOUT_MS);

  expect(measurement.getState()).toMatchObject({
    error: { code: 'sample_timeout' },
    traces: [],
  });
});

test('takes a stabilized reading from a running unit without sending stop', async () => {
  const { session, workOrder, fakeDevice } = await openDeviceSession(
    TREATMENT_UNIT,
  );
  await session.devices.launchTreatment({
    workOrderId: workOrder.id,
    deviceId: TREATMENT_UNIT.id,
    profile: HEAT_PROFILE,
  });

  const measurement = session.devices.startMeasurement(
    TREATMENT_UNIT.id,
    'stabilized',
  );
  await jest.advanceTimersByTimeAsync(30000);

  expect(measurement.getState().readings).toMatchObject([{ value: 56 }]);
  expect(listCommandNames(fakeDevice)).toEqual([
    'start',
    ...Array(10).fill('read'),
  ]);
});

test('refuses readings past the limit of a work order', async () => {
  const { session, workOrder } = await openDeviceSession(GAS_METER);

  const savePromise = session.devices.saveReadings({
    workOrderId: workOrder.id,
    pointId: workOrder.points[0].id,
    readings: Array(MAX_READING_COUNT + 1).fill(buildReading()),
  });

  await expect(savePromise).rejects.toMatchObject({
    code: 'too_many_readings',
  });
});
