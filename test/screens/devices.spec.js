import { STABILIZATION_TIMEOUT_MS } from '../../src/controllers/devices/measurement';
import { CONFIRMATION_TIMEOUT_MS } from '../../src/core/treatmentRuns';
import { TECHNICIAN, test } from './support/fixtures';

test('pairing and readings', async ({ phone, inspectState }) => {
  await phone.page.clock.install();
  await phone.signInWithPassword(TECHNICIAN);
  await phone.openWorkOrder('Northfield');
  await phone.openTab('Devices');
  await inspectState('empty', 'No devices paired');
  await phone.setConditions({ isCameraDenied: true });
  await phone.pressButton('Scan QR');
  await inspectState('scan-camera-denied', 'Camera access is off');
  await phone.setConditions({ isCameraDenied: false, isBluetoothDenied: true });
  await phone.pressButton('Retry');
  await phone.enterText('Simulated QR text', 'HELLO');
  await phone.pressButton('Scan text');
  await inspectState('scan-unsupported', 'Not a supported device');
  await phone.getByRole('checkbox', 'GM-20417').click();
  await inspectState('bluetooth-denied', 'Bluetooth access is off');
  await phone.setConditions({ isBluetoothDenied: false });
  await phone.pressButton('Retry');
  await inspectState('connected', 'Take reading');
  await phone.pressButton(/^Options for/);
  await inspectState('options', 'Forget device');
  await phone.pressButton('Close');

  await phone.pressButton('Take reading');
  await inspectState('reading-idle', 'Not measured yet');
  await phone.pressButton(/North door/);
  await inspectState('reading-points', 'Add point');
  await phone.getByRole('radio', /Intake pit/).click();
  await phone.pressButton('Type a reading');
  await inspectState('reading-manual', 'Instrument');
  await phone.pressButton('Close');

  await phone.setConditions({ hasDeviceError: true });
  await phone.pressButton('Measure');
  await inspectState('reading-failed', 'Reading failed');
  await phone.setConditions({ hasDeviceError: false, isNeverStable: true });
  await phone.pressButton('Measure');
  await inspectState('reading-stabilizing', /samples within/);
  await phone.page.clock.runFor(STABILIZATION_TIMEOUT_MS);
  await inspectState('reading-unstable', 'Save as unstable');
  await phone.setConditions({ isNeverStable: false });
  await phone.pressButton('Retry');
  await phone.page.clock.runFor(30000);
  await inspectState('reading-stable', 'Measure again');
});

test('a treatment run', async ({ branch, phone, inspectState }) => {
  const technician = await branch.addTechnician();
  await branch.addWorkOrder(technician, {
    clientName: 'Harbour View Hotel',
    treatmentTypeName: 'Heat treatment',
  });
  await phone.page.clock.install();
  await phone.signInWithCode(technician.email);
  await phone.openWorkOrder('Harbour View');
  await phone.pressButton('Start');
  await phone.openTab('Devices');
  await phone.pressButton('Scan QR');
  await phone.getByRole('checkbox', 'TU-0093').click();
  await phone.pressButton('Start treatment');
  await phone.getByRole('radio', /Bed bug heat/).click();
  await inspectState('treatment-profile', 'Setpoint');
  await phone.pressButton('Launch');
  await inspectState('treatment-confirmation', 'Launch now');
  await phone.pressButton('Launch now');
  await inspectState('treatment-running', 'Running');

  await phone.pressButton('Back to the order');
  await phone.setConditions({ hasDeviceError: true });
  await inspectState('treatment-error', /reported error E12/);
  // Offline, because a sync would correct the advanced clock.
  await phone.setConditions({
    hasDeviceError: false,
    isOffline: true,
    isUnitUnresponsive: true,
  });
  await phone.pressButton('Start treatment');
  await phone.getByRole('radio', /Bed bug heat/).click();
  await phone.pressButton('Launch');
  await phone.pressButton('Launch now');
  await phone.getByText('Back to the order').waitFor();
  await phone.page.clock.fastForward(CONFIRMATION_TIMEOUT_MS);
  await inspectState('treatment-unconfirmed', /^Start not confirmed/);
  await phone.pressButton('It is running');
  await phone.pressButton('Back to the order');
  await phone.setConditions({ isOutOfRange: true });
  await inspectState(
    'treatment-disconnected',
    'connection lost — device continues',
  );
});
