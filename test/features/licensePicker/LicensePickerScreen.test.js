import { screen } from '@testing-library/react-native';
import { createUserStorage } from '../../../src/store/userStorage';
import {
  BRANCH,
  buildLicense,
  buildWorkOrder,
  COORDINATOR,
  LICENSE,
  TECHNICIAN,
} from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';

test.each([
  ['2030-01-01', 'Active'],
  ['2027-01-20', '12 days left'],
  ['2027-01-08', 'Last day'],
  ['2027-01-07', 'Expired'],
])(
  'labels a license that expires on %s "%s"',
  async (expiresAt, expectedLabel) => {
    await renderApp({ licenses: [buildLicense({ expiresAt })] });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);

test('judges expiry by the date in the time zone of the branch', async () => {
  await renderApp({
    branch: { ...BRANCH, timeZone: 'Pacific/Honolulu' },
    licenses: [buildLicense({ expiresAt: '2027-01-07' })],
  });

  expect(await screen.findByText('Last day')).toBeOnTheScreen();
});

test('counts the open orders of a license', async () => {
  await renderApp({
    workOrders: [
      buildWorkOrder(),
      buildWorkOrder(),
      buildWorkOrder({ status: 'completed' }),
    ],
  });

  expect(await screen.findByText('2 open orders')).toBeOnTheScreen();
});

test('opens the orders of an expired license read-only', async () => {
  await renderApp({
    licenses: [{ ...LICENSE, expiresAt: '2027-01-07' }],
    workOrders: [buildWorkOrder()],
  });

  await pressButton('View orders');
  await pressButton(/Test client/);

  expect(
    screen.getByText('Read-only. The license has expired.'),
  ).toBeOnTheScreen();
});

test('shows a coordinator Manage branch but not the licenses of others', async () => {
  await renderApp({ user: COORDINATOR });

  expect(await screen.findByText('Manage branch')).toBeOnTheScreen();
  expect(screen.queryByText(LICENSE.number)).toBeNull();
});

test('does not show a technician Manage branch', async () => {
  await renderApp();
  await screen.findByText(LICENSE.number);

  expect(screen.queryByText('Manage branch')).toBeNull();
});

test('offers Retry when the first pull fails', async () => {
  const { services, restartApp, setConditions } = await renderApp();
  await setConditions({ isOffline: true });
  await createUserStorage(services.storage, TECHNICIAN.id).clearServerData();

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});
