import { screen } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../src/controllers/sync/syncController';
import { buildWorkOrder } from '../support/factories';
import { advanceTime, enterText, renderWorkOrder } from '../support/renderApp';

test('pull races with input: a snapshot keeps the focused field mounted with its text', async () => {
  const workOrder = buildWorkOrder();
  const { server } = await renderWorkOrder(workOrder, 'Site');
  await enterText('Surface area', '12,');
  const focusedInput = screen.getByLabelText('Surface area');

  server.updateWorkOrder(workOrder.id, {
    siteData: { ...workOrder.siteData, humidityPct: 55 },
  });
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('55');
  expect(focusedInput).toBeOnTheScreen();
  expect(focusedInput).toHaveDisplayValue('12,');
});
