import { buildPoint, buildWorkOrder } from './factories';
import { pressButton, renderWorkOrder } from './renderApp';

export const POINT = buildPoint({ label: 'Intake pit' });

/** A visit of 8 December 2026 that recorded `findings` at POINT. */
export function buildPreviousVisit(
  findings,
  completedAt = '2026-12-08T10:00:00Z',
) {
  return { completedAt, findings: { [POINT.seriesPointId]: findings } };
}

/** Opens the Pests tab of a work order that has POINT, unless `fields` gives other points. */
export async function renderPestsTab(fields) {
  const workOrder = buildWorkOrder({ points: [POINT], ...fields });
  const app = await renderWorkOrder(workOrder, 'Pests');

  /** Changes the work order as another user would, and pulls the change. */
  async function updateOnServer(changes) {
    app.server.updateWorkOrder(workOrder.id, changes);
    await app.syncWorkOrder();
  }

  return { ...app, updateOnServer };
}

export async function renderPointDetail(fields) {
  const app = await renderPestsTab(fields);
  await pressButton(/^Point 1 /);
  return app;
}

export async function renderPestEntrySheet(fields) {
  const app = await renderPestsTab(fields);
  await pressButton('Add pest at point 1');
  return app;
}
