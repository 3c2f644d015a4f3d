import { findById } from '../../../src/utils/arrays';
import { requireCoordinator } from '../access';
import HttpError from '../HttpError';

// The in-memory server checks access but renders no documents: each body names what was requested.
export const documentRoutes = {
  'GET /work-orders/{work_order_id}/report': ({ data, user, params }) => {
    const workOrder = findById(data.workOrders, params.work_order_id);
    if (
      !workOrder ||
      (user.role !== 'coordinator' && workOrder.assigneeId !== user.id)
    ) {
      throw new HttpError(404, 'not_found');
    }
    if (workOrder.status !== 'completed') {
      throw new HttpError(409, 'invalid_status');
    }
    return new Response(workOrder.code);
  },
  'GET /exports/{export_type}': ({ user, params, query }) => {
    requireCoordinator(user);
    return new Response(
      [params.export_type, query.get('from'), query.get('to')].join(),
    );
  },
};
