import { matchesOrderQuery } from '../../../src/core/workOrderQuery';
import { sortByTime } from '../../../src/utils/dates';
import { getVisibleWorkOrder, requireCoordinator } from '../access';
import { listAttentionOrders } from '../attention';
import { buildPage } from '../pagination';

function listWorkOrders({ data, user, query }) {
  const filters = {
    ...Object.fromEntries(query),
    status: query.has('status') ? query.getAll('status') : null,
  };
  if (filters.attention) {
    requireCoordinator(user);
  }
  const candidates = filters.attention
    ? listAttentionOrders(data, filters.attention)
    : data.workOrders;
  const workOrders = candidates.filter(
    workOrder =>
      (user.role === 'coordinator' || workOrder.assigneeId === user.id) &&
      (!filters.licenseId || workOrder.licenseId === filters.licenseId) &&
      matchesOrderQuery(workOrder, filters),
  );
  return buildPage(
    sortByTime(workOrders, 'scheduledAt', filters.direction),
    query,
  );
}

export const workOrderRoutes = {
  'GET /work-orders': listWorkOrders,
  'GET /work-orders/{work_order_id}': context =>
    getVisibleWorkOrder(context, context.params.work_order_id),
};
