import { MUTATION_ROUTES } from '../../../src/api/mutationRoutes';
import { generateId } from '../../../src/utils/ids';
import HttpError from '../HttpError';
import { executeMutation } from '../mutations';

export function commitMutation({ data, user, request }, fields) {
  const mutation = {
    mutationId: request.headers.get('Idempotency-Key') ?? generateId(),
    editedAt: request.headers.get('X-Edited-At') ?? new Date().toISOString(),
    ...fields,
  };
  const { statusCode, error } = executeMutation({ data, user, mutation });
  if (error) {
    throw new HttpError(statusCode, error.code, error.details);
  }
  return {
    mutationId: mutation.mutationId,
    id: fields.recordId ?? fields.workOrderId,
  };
}

function createWriteHandler(type) {
  return context => {
    const { params, query, body = {} } = context;
    const receipt = commitMutation(context, {
      type,
      workOrderId:
        type === 'workOrder.create'
          ? body.id
          : params.work_order_id ?? query.get('workOrderId'),
      recordId: params.record_id ?? body.id,
      payload: body,
    });
    return Response.json(receipt, {
      status: type.endsWith('.create') ? 201 : 200,
    });
  };
}

export const writeRoutes = Object.fromEntries(
  Object.entries(MUTATION_ROUTES).map(([type, route]) => [
    route.join(' '),
    createWriteHandler(type),
  ]),
);
