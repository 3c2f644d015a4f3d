import { formatQrCode } from '../../dev/fakes/fakeDeviceModels';
import {
  GAS_METER,
  HEAT_PROFILE,
  buildHeatOrder,
  TREATMENT_UNIT,
} from './devices';
import { buildPoint, buildWorkOrder } from './factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressElement,
  renderWorkOrder,
} from './renderApp';

// The scan, the connection and the screen's transition.
const PAIRING_DURATION_MS = 2000;

/** Shows `text` to the scanner, which must be open. */
export async function scanText(text) {
  await enterText('Simulated QR text', text);
  await pressButton('Scan text');
}

export async function scanDevice(device) {
  await pressButton('Scan QR');
  await scanText(formatQrCode(device));
  await advanceTime(PAIRING_DURATION_MS);
}

/** Renders the Devices tab of `workOrder` with `device` connected. */
export async function renderConnectedDevice(
  device,
  workOrder = buildWorkOrder(),
) {
  const app = await renderWorkOrder(workOrder, 'Devices', {
    treatmentProfiles: [HEAT_PROFILE],
  });
  await scanDevice(device);
  return {
    ...app,
    fakeDevice: app.services.bluetooth.devices[device.serial],
    getSnapshot: () => app.server.getWorkOrder(workOrder.id),
  };
}

/** Renders Device reading on the first of two points. */
export async function renderDeviceReading(overrides) {
  const points = [buildPoint({ order: 1 }), buildPoint({ order: 2 })];
  const app = await renderConnectedDevice(
    GAS_METER,
    buildWorkOrder({ points, ...overrides }),
  );
  await pressButton('Take reading');
  return app;
}

export async function renderStartTreatment(workOrder = buildHeatOrder()) {
  const app = await renderConnectedDevice(TREATMENT_UNIT, workOrder);
  await pressButton('Start treatment');
  await pressElement('radio', new RegExp(HEAT_PROFILE.name));
  return app;
}

export async function confirmLaunch() {
  await pressButton('Launch');
  await pressButton('Launch now');
}
