import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import {
  buildWorkOrder,
  COORDINATOR,
  PHOTO_URI,
  TECHNICIAN,
} from '../../support/factories';
import { failUploads, takePhoto } from '../../support/photoSteps';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  renderApp,
  renderWorkOrder,
} from '../../support/renderApp';

const WORK_ORDER = buildWorkOrder();

/** Opens the Sync screen with a rejected area and a rejected photo. */
async function renderRejectedEntries() {
  const app = await renderWorkOrder(WORK_ORDER, 'Site');
  await app.setConditions({ isOffline: true });
  await enterText('Surface area', '132');
  await openTab('Photos');
  await takePhoto();
  app.server.updateWorkOrder(WORK_ORDER.id, { assigneeId: COORDINATOR.id });
  await app.setConditions({ isOffline: false });
  await pressButton('Sync: 2 changes need attention');
  return app;
}

test('shows the time of the last sync', async () => {
  await renderApp();

  await pressButton('Sync: Everything is sent');

  expect(screen.getByText(/^Last sync: Today at 09:00/)).toBeOnTheScreen();
});

test('lists a change that waits for a connection', async () => {
  const { setConditions } = await renderWorkOrder(WORK_ORDER, 'Site');
  await setConditions({ isOffline: true });
  await enterText('Surface area', '132');

  await pressButton(/^Sync:/);

  expect(screen.getByText('Waiting (1)')).toBeOnTheScreen();
  expect(screen.getByText('Surface area: 132 m²')).toBeOnTheScreen();
});

test('sends a waiting change on Sync now', async () => {
  const { server } = await renderWorkOrder(WORK_ORDER, 'Site');
  await enterText('Surface area', '132');
  await pressButton('Sync: 1 change waiting');

  await pressButton('Sync now');

  expect(server.getWorkOrder(WORK_ORDER.id).siteData.areaM2).toBe(132);
});

test('gives the reason of each rejected change', async () => {
  await renderRejectedEntries();

  expect(screen.getAllByText(/^This order was reassigned/)).toHaveLength(2);
});

test('shows the picture of a rejected photo after a restart', async () => {
  const { restartApp } = await renderRejectedEntries();
  await restartApp();
  await pressButton('See why');

  await pressButton('View photo');

  expect(screen.getByLabelText('Photo')).toHaveProp('source', {
    uri: PHOTO_URI,
  });
});

test('sends all rejected changes of an order again', async () => {
  const { server } = await renderRejectedEntries();
  server.updateWorkOrder(WORK_ORDER.id, { assigneeId: TECHNICIAN.id });

  await pressButton('Send all again');
  await screen.findByText('Nothing is waiting');

  expect(server.getWorkOrder(WORK_ORDER.id)).toMatchObject({
    siteData: { areaM2: 132 },
    photos: [{ caption: '' }],
  });
});

test('dismisses all rejected changes of an order', async () => {
  await renderRejectedEntries();

  await pressButton('Dismiss all');
  await pressButton('Dismiss 2 changes');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

test('keeps the changes when Dismiss all is cancelled', async () => {
  await renderRejectedEntries();

  await pressButton('Dismiss all');
  await pressButton('Cancel');

  expect(screen.getByText('Not accepted (2)')).toBeOnTheScreen();
});

test('dismisses the caption together with its failed photo', async () => {
  const { services } = await renderWorkOrder(WORK_ORDER, 'Photos');
  failUploads(services);
  await takePhoto('Intake pit');
  await advanceTime(POLL_INTERVAL_MS);
  await pressButton('See why');

  await pressButton('Dismiss');
  await pressButton('Dismiss change');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});
