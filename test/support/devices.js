import { ADVERTISING_INTERVAL_MS } from '../../dev/fakes/fakeBluetooth';
import { FAKE_DEVICE_MODELS } from '../../dev/fakes/fakeDeviceModels';
import { generateId } from '../../src/utils/ids';
import { computeUuidV5 } from '../../src/utils/uuidV5';
import {
  BRANCH,
  buildPoint,
  buildWorkOrder,
  NOW,
  TECHNICIAN,
  TYPE_WITH_PLAN,
} from './factories';
import { openTestSession } from './testPhone';

export const [GAS_METER, THERMO_HYGROMETER, TREATMENT_UNIT] =
  FAKE_DEVICE_MODELS.map(({ deviceType, serial }) => ({
    id: computeUuidV5(BRANCH.id, serial),
    deviceType,
    serial,
    bleName: serial,
    model: serial,
    lastSeenAt: NOW,
    batteryPct: null,
  }));

export const HEAT_PROFILE = {
  id: generateId(),
  deviceType: 'treatment_unit',
  name: 'Bed bug heat',
  params: { durationMin: 10, setpoint: 56, unit: '°C' },
  isArchived: false,
};

/** A started heat treatment with one run for each of `runOverrides`. */
export function buildHeatOrder(overrides, ...runOverrides) {
  const id = generateId();
  const treatmentRuns = runOverrides.map(fields => ({
    id: generateId(),
    workOrderId: id,
    deviceId: TREATMENT_UNIT.id,
    profileId: HEAT_PROFILE.id,
    profileName: HEAT_PROFILE.name,
    params: HEAT_PROFILE.params,
    state: 'running',
    startedAt: NOW,
    endedAt: null,
    errorCode: null,
    endReason: null,
    createdBy: TECHNICIAN.id,
    ...fields,
  }));
  return buildWorkOrder({
    id,
    status: 'in_progress',
    treatmentTypeId: TYPE_WITH_PLAN.id,
    treatmentRuns,
    ...overrides,
  });
}

export function listCommandNames(fakeDevice) {
  return fakeDevice.receivedCommands.map(command => command.cmd);
}

export async function connectDevice(session, device) {
  const connectionPromise = session.devices.connectDevice(
    await session.devices.pairDevice(device),
  );
  await jest.advanceTimersByTimeAsync(ADVERTISING_INTERVAL_MS);
  await connectionPromise;
}

/** Opens a session that has a started work order with one point, and `device` connected. */
export async function openDeviceSession(device) {
  const workOrder = buildHeatOrder({ points: [buildPoint()] });
  const phone = await openTestSession({
    workOrders: [workOrder],
    treatmentProfiles: [HEAT_PROFILE],
  });
  await connectDevice(phone.session, device);
  return {
    ...phone,
    workOrder,
    fakeDevice: phone.services.bluetooth.devices[device.serial],
  };
}
