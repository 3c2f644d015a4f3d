import { screen, waitFor } from '@testing-library/react-native';
import { renderOrderAsCoordinator } from '../../support/coordinatorSteps';
import { buildWorkOrder, NOW } from '../../support/factories';
import {
  enterText,
  pressButton,
  renderWorkOrder,
} from '../../support/renderApp';

test('a problem that was reported offline reaches the server', async () => {
  const workOrder = buildWorkOrder();
  const { server, setConditions } = await renderWorkOrder(workOrder);
  await setConditions({ isOffline: true });
  await pressButton('Report a problem');
  await enterText('What went wrong?', ' Gate locked ');
  await pressButton('Report problem');

  await setConditions({ isOffline: false });

  await waitFor(() =>
    expect(server.getWorkOrder(workOrder.id).problemReason).toBe('Gate locked'),
  );
});

test('a coordinator resolves a problem', async () => {
  const workOrder = buildWorkOrder({
    problemReason: 'Gate locked',
    problemReportedAt: NOW,
  });
  const { server } = await renderOrderAsCoordinator(workOrder);

  await pressButton('Resolve');

  await waitFor(() =>
    expect(server.getWorkOrder(workOrder.id).problemReason).toBeNull(),
  );
});

test('a coordinator marks a completed order as reviewed', async () => {
  const workOrder = buildWorkOrder({ status: 'completed', completedAt: NOW });
  const { server } = await renderOrderAsCoordinator(workOrder);

  await pressButton('Mark as reviewed');

  await waitFor(() =>
    expect(server.getWorkOrder(workOrder.id).reviewedAt).not.toBeNull(),
  );
});

test('a technician has none of the coordinator’s actions', async () => {
  await renderWorkOrder(
    buildWorkOrder({ problemReason: 'Gate locked', problemReportedAt: NOW }),
  );

  expect(
    screen.queryByRole('button', { name: /Resolve|Edit order|History/ }),
  ).not.toBeOnTheScreen();
});
