import { screen } from '@testing-library/react-native';
import {
  buildLicense,
  buildWorkOrder,
  COORDINATOR,
  NOW,
} from '../../support/factories';
import { enterText, openTab, pressButton } from '../../support/renderApp';
import { renderBranch } from '../../support/renderBranch';

test.each([
  ['Invite a technician', 'Invite someone'],
  ['Add their license', 'New license'],
  ['Create the first order', 'New order'],
])('the step "%s" of an empty branch opens its form', async (step, title) => {
  await renderBranch('Overview', { users: [COORDINATOR], licenses: [] });

  await pressButton(new RegExp(step));

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('an attention row lists only its orders, whatever was searched before', async () => {
  await renderBranch('Orders', {
    workOrders: [
      buildWorkOrder({
        clientName: 'Late client',
        scheduledAt: '2027-01-05T09:00:00Z',
      }),
      buildWorkOrder({ scheduledAt: '2027-01-06T09:00:00Z' }),
      buildWorkOrder({ clientName: 'Current client' }),
    ],
  });
  await enterText('Search code, client or address', 'current');
  await openTab('Overview');

  await pressButton(/2 orders overdue/);

  expect(await screen.findByText('Late client')).toBeOnTheScreen();
  expect(screen.queryByText('Current client')).not.toBeOnTheScreen();
});

test('the expiry row lists only the licenses that expire within 30 days', async () => {
  await renderBranch('Overview', {
    licenses: [
      buildLicense({ number: 'DAY-30', expiresAt: '2027-02-07' }),
      buildLicense({ number: 'DAY-31', expiresAt: '2027-02-08' }),
    ],
  });

  await pressButton(/1 license expires soon/);

  expect(await screen.findByText('DAY-30')).toBeOnTheScreen();
  expect(screen.queryByText('DAY-31')).not.toBeOnTheScreen();
});

test('opens a completed order from the review list', async () => {
  await renderBranch('Overview', {
    workOrders: [buildWorkOrder({ status: 'completed', completedAt: NOW })],
  });

  await pressButton(/Test client/);

  expect(await screen.findByRole('tab', { name: 'Info' })).toBeOnTheScreen();
});

test('"Done today" lists only the orders that it counts', async () => {
  await renderBranch('Overview', {
    workOrders: [
      buildWorkOrder({ status: 'completed', completedAt: NOW }),
      buildWorkOrder({
        clientName: 'Earlier client',
        status: 'completed',
        completedAt: '2027-01-05T09:00:00Z',
      }),
    ],
  });

  await pressButton(/Done today/);

  expect(await screen.findByText('Test client')).toBeOnTheScreen();
  expect(screen.queryByText('Earlier client')).not.toBeOnTheScreen();
});
