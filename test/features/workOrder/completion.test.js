import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import { buildPhoto, buildWorkOrder } from '../../support/factories';
import { takePhoto } from '../../support/photoSteps';
import {
  advanceTime,
  pressButton,
  renderWorkOrder,
} from '../../support/renderApp';

async function renderStartedOrder(overrides) {
  const workOrder = buildWorkOrder({
    status: 'in_progress',
    siteData: { areaM2: 132 },
    photos: [buildPhoto()],
    ...overrides,
  });
  const app = await renderWorkOrder(workOrder, 'Photos');
  return { ...app, workOrderId: workOrder.id };
}

async function completeOrder() {
  await pressButton('Complete');
  await pressButton('Complete order');
  await advanceTime(1000);
}

test('lists everything that is missing', async () => {
  await renderStartedOrder({ siteData: {}, photos: [] });

  await pressButton('Complete');

  expect(
    await screen.findByText('Enter the area or the volume'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
});

test('leads from a missing item to its tab', async () => {
  await renderStartedOrder({ siteData: {} });
  await pressButton('Complete');

  await pressButton(/Enter the area or the volume/);

  expect(screen.getByRole('tab', { name: 'Site' })).toBeSelected();
});

test('removes a completed order from the list', async () => {
  await renderStartedOrder();

  await completeOrder();

  expect(await screen.findByText('No open orders')).toBeOnTheScreen();
});

test('keeps an order that was completed offline in the list, with the reason', async () => {
  const { setConditions } = await renderStartedOrder();
  await setConditions({ isOffline: true });

  await completeOrder();

  expect(
    await screen.findByText(
      'Completed on this phone. Waiting for a connection.',
    ),
  ).toBeOnTheScreen();
});

test('completes on the server after its only photo has uploaded', async () => {
  const { server, setConditions, workOrderId } = await renderStartedOrder({
    photos: [],
  });
  await setConditions({ isOffline: true });
  await takePhoto('Intake pit');
  await completeOrder();

  await setConditions({ isOffline: false });
  await advanceTime(0);

  expect(server.getWorkOrder(workOrderId).status).toBe('completed');
});

test('withdraws an unsent Complete on Back to editing', async () => {
  const { server, setConditions, workOrderId } = await renderStartedOrder();
  await setConditions({ isOffline: true });
  await completeOrder();
  await pressButton(/Test client/);

  await pressButton('Back to editing');
  await setConditions({ isOffline: false });
  await advanceTime(POLL_INTERVAL_MS);

  expect(server.getWorkOrder(workOrderId).status).toBe('in_progress');
  expect(screen.getByRole('button', { name: 'Complete' })).toBeEnabled();
});

test('gives the reason when the server rejects Complete', async () => {
  const { server, workOrderId } = await renderStartedOrder();
  server.updateWorkOrder(workOrderId, { photos: [] });

  await completeOrder();
  await pressButton('See why');

  expect(
    screen.getByText('Something is still missing from this order.'),
  ).toBeOnTheScreen();
});
