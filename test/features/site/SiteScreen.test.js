import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import { buildPhoto, buildWorkOrder } from '../../support/factories';
import {
  advanceTime,
  enterText,
  openWorkOrder,
  pressButton,
  renderWorkOrder,
} from '../../support/renderApp';

test('sends 1,5 to the server as 1.5', async () => {
  const workOrder = buildWorkOrder();
  const { server } = await renderWorkOrder(workOrder, 'Site');

  await enterText('Surface area', '1,5');

  await waitFor(() =>
    expect(server.getWorkOrder(workOrder.id).siteData.areaM2).toBe(1.5),
  );
});

test('shows the range under a value that is out of range', async () => {
  await renderWorkOrder(buildWorkOrder(), 'Site');

  await enterText('Humidity', '140');

  expect(
    screen.getByText('Enter a humidity from 0 to 100 %.'),
  ).toBeOnTheScreen();
});

test('does not keep the valid start of an invalid number', async () => {
  const workOrder = buildWorkOrder({ siteData: { humidityPct: 60 } });
  const { server } = await renderWorkOrder(workOrder, 'Site');

  await enterText('Humidity', '14');
  fireEvent.changeText(screen.getByLabelText('Humidity'), '140');
  await advanceTime(POLL_INTERVAL_MS);

  expect(server.getWorkOrder(workOrder.id).siteData.humidityPct).toBe(60);
});

test('keeps an invalid draft across a restart', async () => {
  const workOrder = buildWorkOrder();
  const { restartApp } = await renderWorkOrder(workOrder, 'Site');
  await enterText('Humidity', '140');

  await restartApp();
  await openWorkOrder(workOrder, 'Site');

  expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('140');
});

test('blocks Complete while a draft is invalid', async () => {
  const workOrder = buildWorkOrder({
    status: 'in_progress',
    siteData: { areaM2: 10 },
    photos: [buildPhoto()],
  });
  await renderWorkOrder(workOrder, 'Site');
  await enterText('Humidity', '140');

  await pressButton('Complete');

  expect(await screen.findByText('Correct the site data')).toBeOnTheScreen();
});

test('keeps the typed text when a snapshot changes the focused field', async () => {
  const workOrder = buildWorkOrder();
  const { server } = await renderWorkOrder(workOrder, 'Site');
  await enterText('Surface area', '12,');

  server.updateWorkOrder(workOrder.id, {
    siteData: { ...workOrder.siteData, areaM2: 99 },
  });
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByLabelText('Surface area')).toHaveDisplayValue('12,');
});

test('says that a value is not saved when storage is full', async () => {
  const { setConditions } = await renderWorkOrder(buildWorkOrder(), 'Site');
  await setConditions({ isStorageFull: true });

  await enterText('Surface area', '12');

  expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
});
