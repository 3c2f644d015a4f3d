import { buildPoint } from './factories';
import { getLocation, renderPlan } from './planGestures';

export const POINT = buildPoint({ label: 'Intake pit', x: 0.5, y: 0.4 });
export const POINT_LOCATION = getLocation(10, 6);
export const TARGET_LOCATION = getLocation(5, 3);
export const TARGET_POSITION = { x: 0.25, y: 0.2 };

export async function renderReadOnlyPlan() {
  const { server, workOrder, syncWorkOrder } = await renderPlan({
    points: [POINT],
  });
  server.updateWorkOrder(workOrder.id, { status: 'cancelled' });
  await syncWorkOrder();
}
