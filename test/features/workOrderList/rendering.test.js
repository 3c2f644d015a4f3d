import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import { listCommitsDuring } from '../../support/commitLog';
import { buildWorkOrder, LICENSE } from '../../support/factories';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

jest.mock('../../../src/components/WorkOrderCard', () =>
  require('../../support/commitLog').logCommits(
    jest.requireActual('../../../src/components/WorkOrderCard').default,
    props => props.workOrder.id,
  ),
);

const WORK_ORDERS = [buildWorkOrder(), buildWorkOrder(), buildWorkOrder()];

async function renderList() {
  const app = await renderApp({ workOrders: WORK_ORDERS });
  await pressButton(new RegExp(LICENSE.number));
  await advanceTime(POLL_INTERVAL_MS);
  return app;
}

function listCommitsOfNextPull() {
  return listCommitsDuring(() => advanceTime(POLL_INTERVAL_MS));
}

test('a pull with no changes re-renders no row', async () => {
  await renderList();

  expect(await listCommitsOfNextPull()).toEqual([]);
});

test('a pull that changes one work order re-renders only its row', async () => {
  const { server } = await renderList();
  server.updateWorkOrder(WORK_ORDERS[1].id, { clientName: 'Renamed client' });

  expect(await listCommitsOfNextPull()).toEqual([WORK_ORDERS[1].id]);
});
