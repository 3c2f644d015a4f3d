import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_NAME_LENGTH } from '../../../src/core/limits';
import {
  BRANCH,
  buildLicense,
  buildWorkOrder,
  COORDINATOR,
  LICENSE,
} from '../../support/factories';
import {
  enterText,
  pickDate,
  pressButton,
  selectOption,
} from '../../support/renderApp';
import {
  fillOrderForm,
  renderBranch,
  waitForSync,
} from '../../support/renderBranch';

async function renderNewOrderForm(serverData) {
  const app = await renderBranch('Overview', serverData);
  await pressButton('New order');
  return app;
}

async function renderEditForm(workOrder, serverData) {
  const app = await renderBranch('Orders', {
    workOrders: [workOrder],
    ...serverData,
  });
  await pressButton(`Edit ${workOrder.code}`);
  return app;
}

test('preselects the only licensed technician and their only license', async () => {
  await renderNewOrderForm();

  expect(
    screen.getByLabelText('Technician: Test Technician'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('License: Fumigation · FUM-1'),
  ).toBeOnTheScreen();
});

test('offers only the licenses of the assignee', async () => {
  await renderNewOrderForm({
    licenses: [
      LICENSE,
      buildLicense({ holderId: COORDINATOR.id, number: 'FUM-2' }),
    ],
  });
  await selectOption('Technician', /Test Technician/);

  await pressButton(/^License:/);

  expect(await screen.findByRole('radio')).toHaveTextContent(/FUM-1/);
});

test('refuses a license that expires before the scheduled date in the time zone of the branch', async () => {
  await renderNewOrderForm({
    branch: { ...BRANCH, timeZone: 'Pacific/Auckland' },
    licenses: [buildLicense({ expiresAt: '2027-01-20' })],
  });
  await fillOrderForm();
  await pickDate('Scheduled for', '2027-01-20 18:00');

  await pressButton('Create order');

  expect(screen.getByText(/before the scheduled date/)).toBeOnTheScreen();
});

test('keeps an overlong client name and states the limit', async () => {
  const clientName = 'x'.repeat(MAX_NAME_LENGTH + 1);
  await renderNewOrderForm();
  await fillOrderForm(clientName);

  await pressButton('Create order');

  expect(screen.getByText('Shorten this to 120 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Client')).toHaveDisplayValue(clientName);
});

test('fills in the address of a suggested client', async () => {
  await renderNewOrderForm({
    workOrders: [
      buildWorkOrder({
        clientName: 'Café Müller',
        addressLabel: '9 Quay Road',
      }),
    ],
  });
  await enterText('Client', 'cafe');

  await pressButton(/Café Müller/);

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('9 Quay Road');
});

test('saves the repeat interval', async () => {
  const { server } = await renderNewOrderForm();
  await fillOrderForm();
  await pressButton('Repeat or exposure target');
  await selectOption('Repeat', 'Every month');

  await pressButton('Create order');
  await waitForSync();

  expect(server.data.workOrders).toMatchObject([{ repeatInterval: 'month' }]);
});

test('creates one order for a double tap', async () => {
  const { server } = await renderNewOrderForm();
  await fillOrderForm();
  const button = screen.getByRole('button', { name: 'Create order' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForSync();

  expect(server.data.workOrders).toHaveLength(1);
});

test('saves on the second try after storage was full', async () => {
  const { server, setConditions } = await renderNewOrderForm();
  await fillOrderForm('Millbrook Foods');
  await setConditions({ isStorageFull: true });
  await pressButton('Create order');
  await screen.findByText(/^Not saved/);
  await setConditions({ isStorageFull: false });

  await pressButton('Create order');
  await waitForSync();

  expect(server.data.workOrders).toMatchObject([
    { clientName: 'Millbrook Foods' },
  ]);
});

test('sends only the changed field', async () => {
  const exposureTarget = {
    quantity: 'PH3',
    unit: 'ppm',
    threshold: 0.3,
    durationMin: 90,
  };
  const { server } = await renderEditForm(
    buildWorkOrder({
      scheduledAt: '2027-01-08T10:00:00+01:00',
      exposureTarget,
    }),
  );
  await enterText('Notes', 'Use the side gate');

  await pressButton('Save order');
  await waitForSync();

  expect(Object.keys(server.data.mutationLog[0].payload)).toEqual(['notes']);
});

test('edits the notes of an order whose license has expired', async () => {
  const { server } = await renderEditForm(buildWorkOrder(), {
    licenses: [{ ...LICENSE, expiresAt: '2027-01-01' }],
  });
  await enterText('Notes', 'Renewal requested');

  await pressButton('Save order');
  await waitForSync();

  expect(server.data.workOrders).toMatchObject([
    { notes: 'Renewal requested' },
  ]);
});

test('names an order that was edited offline on the Sync screen', async () => {
  const { setConditions } = await renderEditForm(buildWorkOrder());
  await setConditions({ isOffline: true });
  await enterText('Notes', 'Use the side gate');
  await pressButton('Save order');

  await pressButton(/^Sync:/);

  expect(screen.getByText('Use the side gate')).toBeOnTheScreen();
  expect(screen.getByText(/^WO-1001 · Test client/)).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderNewOrderForm();
  await enterText('Client', 'Millbrook Foods');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Millbrook Foods');
});

test('cancels a pending order and leaves the form', async () => {
  const { server } = await renderEditForm(buildWorkOrder());
  await enterText('Notes', 'Unsaved text');

  await pressButton('Cancel this order');
  await pressButton('Cancel order');
  await waitForSync();

  expect(server.data.workOrders).toMatchObject([{ status: 'cancelled' }]);
  expect(screen.getByText('No open orders')).toBeOnTheScreen();
});

test('does not offer to cancel a started order', async () => {
  await renderEditForm(buildWorkOrder({ status: 'in_progress' }));

  expect(screen.queryByText('Cancel this order')).not.toBeOnTheScreen();
});

describe('a new order that the server rejected', () => {
  async function rescheduleRejectedOrder() {
    const { server } = await renderNewOrderForm();
    await fillOrderForm();
    await enterText('Notes', 'Ask for the key');
    await pickDate('Scheduled for', '2027-01-20 09:00');
    await pressButton('Create order');
    server.data.licenses = [{ ...LICENSE, expiresAt: '2027-01-15' }];
    await waitForSync();
    await pressButton('See why');
    await pressButton('Edit order');
    await pickDate('Scheduled for', '2027-01-12 09:00');
    await pressButton('Save order');
    await waitForSync();
    return server;
  }

  test('is created with its typed text once it is corrected', async () => {
    const server = await rescheduleRejectedOrder();

    expect(server.data.workOrders).toMatchObject([
      { clientName: 'Millbrook Foods', notes: 'Ask for the key' },
    ]);
  });

  test('leaves "Not accepted" once it is corrected', async () => {
    await rescheduleRejectedOrder();

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});
