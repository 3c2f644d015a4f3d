import { screen } from '@testing-library/react-native';
import { buildWorkOrder, NOW } from '../support/factories';
import { renderWorkOrder } from '../support/renderApp';

test('shows the offline banner on a work order', async () => {
  const { setConditions } = await renderWorkOrder(buildWorkOrder());

  await setConditions({ isOffline: true });

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('does not stack the offline banner on the gas warning', async () => {
  const { setConditions } = await renderWorkOrder(
    buildWorkOrder({ status: 'in_progress', underGasSince: NOW }),
  );

  await setConditions({ isOffline: true });

  expect(screen.getByText(/^Under gas/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
});
