import { screen } from '@testing-library/react-native';
import { buildWorkOrder } from '../support/factories';
import {
  enterText,
  openTab,
  pressButton,
  renderWorkOrder,
} from '../support/renderApp';

jest.mock('../../src/features/devices/ScanDeviceScreen', () => () => {
  throw new Error('The render failed');
});

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('Back leaves a screen that failed to render, with the outbox intact', async () => {
  const { setConditions, syncWorkOrder } = await renderWorkOrder(
    buildWorkOrder(),
    'Site',
  );
  await setConditions({ isOffline: true });
  await enterText('Surface area', '12');
  await openTab('Devices');
  await pressButton('Scan QR');
  const errorTitle = screen.getByText('This screen ran into a problem');

  await pressButton('Back');
  await setConditions({ isOffline: false });
  const snapshot = await syncWorkOrder();

  expect(errorTitle).not.toBeOnTheScreen();
  expect(snapshot.siteData.areaM2).toBe(12);
});
