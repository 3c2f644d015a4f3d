import { executeMutation } from '../../dev/memoryServer/mutations';
import { generateId } from '../../src/utils/ids';
import { COORDINATOR, NOW, TECHNICIAN } from './factories';
import { enterText, openTab, pressButton, renderApp } from './renderApp';

/**
 * Renders the app for COORDINATOR with `workOrder` open. `mutations` reach the server first, each
 * from its `user` or else from TECHNICIAN.
 */
export async function renderOrderAsCoordinator(
  workOrder,
  { mutations = [], ...serverData } = {},
) {
  const app = await renderApp({
    user: COORDINATOR,
    workOrders: [workOrder],
    ...serverData,
  });
  for (const { user = TECHNICIAN, ...fields } of mutations) {
    const mutation = {
      mutationId: generateId(),
      workOrderId: workOrder.id,
      editedAt: NOW,
      payload: {},
      ...fields,
    };
    executeMutation({ data: app.server.data, user, mutation });
  }
  await pressButton('Manage branch');
  await openTab('Orders');
  await enterText(/^Search/, workOrder.clientName);
  await pressButton(new RegExp(workOrder.clientName));
  await openTab('Info');
  return app;
}
