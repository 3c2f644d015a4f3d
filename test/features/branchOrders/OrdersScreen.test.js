import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import { mockBackButton } from '../../support/backButton';
import {
  buildLicense,
  buildUser,
  buildWorkOrder,
  COORDINATOR,
  LICENSE,
  TECHNICIAN,
} from '../../support/factories';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  pressElement,
  selectOption,
} from '../../support/renderApp';
import {
  fillOrderForm,
  renderBranch,
  waitForSync,
} from '../../support/renderBranch';

function findRow(clientName) {
  return screen.findByRole('button', { name: new RegExp(`^${clientName}`) });
}

async function renameClient(clientName) {
  await pressButton('Edit WO-1001');
  await enterText('Client', clientName);
  await pressButton('Save order');
}

test('lists an order that was created offline as waiting', async () => {
  const { setConditions } = await renderBranch('Overview');
  await setConditions({ isOffline: true });
  await openTab('Orders');
  await pressButton('New order');
  await fillOrderForm('Millbrook Foods');

  await pressButton('Create order');

  expect(await findRow('Millbrook Foods')).toHaveTextContent(/Waiting to send/);
});

test('edits a listed order offline', async () => {
  const { setConditions } = await renderBranch('Orders', {
    workOrders: [buildWorkOrder()],
  });
  await findRow('Test client');
  await setConditions({ isOffline: true });

  await renameClient('Kestrel');

  expect(await findRow('Kestrel')).toHaveTextContent(/Waiting to send/);
});

test('keeps the new values between the acknowledgement and the next list response', async () => {
  const { server } = await renderBranch('Orders', {
    workOrders: [buildWorkOrder()],
  });
  await findRow('Test client');
  const serveRequest = server.fetch;
  jest
    .spyOn(server, 'fetch')
    .mockImplementation(request =>
      request.method === 'GET' ? new Promise(() => {}) : serveRequest(request),
    );

  await renameClient('Kestrel');
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(await findRow('Kestrel')).not.toHaveTextContent(/Waiting to send/);
});

test('searches completed orders too', async () => {
  await renderBranch('Orders', {
    workOrders: [
      buildWorkOrder(),
      buildWorkOrder({ clientName: 'Café Müller', status: 'completed' }),
    ],
  });

  await enterText('Search code, client or address', 'muller');

  expect(await findRow('Café Müller')).toBeOnTheScreen();
  expect(screen.queryByText('Test client')).not.toBeOnTheScreen();
});

test('searches the orders that were already listed while offline', async () => {
  const { setConditions } = await renderBranch('Orders', {
    workOrders: [buildWorkOrder(), buildWorkOrder({ clientName: 'Kestrel' })],
  });
  await findRow('Kestrel');
  await setConditions({ isOffline: true });

  await enterText('Search code, client or address', 'kes');
  await screen.findByText('The rest of this list could not be loaded.');

  expect(screen.getByText('Kestrel')).toBeOnTheScreen();
  expect(screen.queryByText('Test client')).not.toBeOnTheScreen();
});

test('loads the list on Retry after a failed request', async () => {
  const { server } = await renderBranch('Overview', {
    workOrders: [buildWorkOrder()],
  });
  jest
    .spyOn(server, 'fetch')
    .mockRejectedValueOnce(new TypeError('Network request failed'));
  await openTab('Orders');

  await pressButton('Retry');

  expect(await findRow('Test client')).toBeOnTheScreen();
});

test('a pull loads only the tab that is in front', async () => {
  const { server } = await renderBranch('Orders');
  await openTab('Overview');
  jest.spyOn(server, 'fetch');

  await advanceTime(POLL_INTERVAL_MS);

  const paths = server.fetch.mock.calls.map(
    ([{ url }]) => new URL(url).pathname,
  );
  expect(paths).toEqual(['/sync/pull', '/overview']);
});

test('the back button ends the selection and stays on the list', async () => {
  const pressBackButton = mockBackButton();
  await renderBranch('Orders');
  await pressButton('Select orders');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
});

describe('reassignment', () => {
  const colleague = buildUser({ displayName: 'Test Colleague' });

  async function reassignOrders(expiresAt) {
    const license = buildLicense({ holderId: colleague.id, expiresAt });
    const workOrders = ['First', 'Second', 'Third'].map(clientName =>
      buildWorkOrder({ clientName, scheduledAt: '2027-01-04T09:00:00Z' }),
    );
    const { server } = await renderBranch('Orders', {
      users: [TECHNICIAN, COORDINATOR, colleague],
      licenses: [LICENSE, license],
      workOrders,
    });
    await pressButton('Select orders');
    await pressElement('checkbox', /First/);
    await pressElement('checkbox', /Third/);
    await pressButton('Reassign…');
    await selectOption('Technician', /Test Colleague/);
    await pressButton('Reassign');
    await waitForSync();
    return workOrders.map(({ id }) => server.getWorkOrder(id).assigneeId);
  }

  test('moves only the selected orders', async () => {
    const assigneeIds = await reassignOrders('2030-01-01');

    expect(assigneeIds).toEqual([colleague.id, TECHNICIAN.id, colleague.id]);
  });

  test('refuses an expired license for overdue orders', async () => {
    const assigneeIds = await reassignOrders('2027-01-06');

    expect(screen.getByText(/This license expired/)).toBeOnTheScreen();
    expect(assigneeIds).not.toContain(colleague.id);
  });
});
