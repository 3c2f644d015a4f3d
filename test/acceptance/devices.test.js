import { screen, waitFor } from '@testing-library/react-native';
import {
  confirmLaunch,
  renderDeviceReading,
  renderStartTreatment,
  scanText,
} from '../support/deviceScreens';
import { buildWorkOrder } from '../support/factories';
import {
  advanceTime,
  pressButton,
  renderWorkOrder,
} from '../support/renderApp';

test('acceptance check 8: the QR code HELLO shows "Not a supported device"', async () => {
  await renderWorkOrder(buildWorkOrder(), 'Devices');
  await pressButton('Scan QR');

  await scanText('HELLO');

  expect(screen.getByText('Not a supported device')).toBeOnTheScreen();
});

test('acceptance check 9: a stabilized reading saves the mean of 10 samples within 2 %', async () => {
  const { fakeDevice, getSnapshot } = await renderDeviceReading();
  fakeDevice.scriptSamples(Array(5).fill([12.0, 12.1]).flat());

  await pressButton('Measure');
  await advanceTime(10000);
  await pressButton('Save');

  await waitFor(() =>
    expect(getSnapshot().readings).toMatchObject([
      { value: 12.05, mode: 'stabilized', isUnstable: false },
    ]),
  );
});

test('acceptance check 10: a launched run goes from sent to running when the unit says so', async () => {
  const { getSnapshot } = await renderStartTreatment();

  await confirmLaunch();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(screen.getByText('Running')).toBeOnTheScreen();
  await waitFor(() =>
    expect(getSnapshot().treatmentRuns).toMatchObject([{ state: 'running' }]),
  );
});
