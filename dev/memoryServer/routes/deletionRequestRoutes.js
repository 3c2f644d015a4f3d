import { isWorkOrderOpen } from '../../../src/core/workOrders';
import { generateId } from '../../../src/utils/ids';
import { getRecord, requireCoordinator, updateRecord } from '../access';
import { buildPage } from '../pagination';
import { deactivateUser } from './teamRoutes';

export function serializeRequest(data, request) {
  const openOrders = data.workOrders.filter(
    workOrder =>
      workOrder.assigneeId === request.userId && isWorkOrderOpen(workOrder),
  );
  return {
    ...request,
    userName: getRecord(data.users, request.userId).displayName,
    openOrderCount: openOrders.length,
  };
}

function listRequests({ data, user, query }) {
  const userId = user.role === 'coordinator' ? query.get('userId') : user.id;
  const state = query.get('state');
  const requests = data.deletionRequests
    .filter(
      request =>
        (!userId || request.userId === userId) &&
        (!state || request.state === state),
    )
    .map(request => serializeRequest(data, request));
  return buildPage(requests, query);
}

function createRequest({ data, user }) {
  const findOwnRequest = () =>
    data.deletionRequests.find(request => request.userId === user.id);
  if (!findOwnRequest()) {
    const request = {
      id: generateId(),
      userId: user.id,
      state: 'open',
      createdAt: new Date().toISOString(),
    };
    data.deletionRequests = [request, ...data.deletionRequests];
  }
  return Response.json(serializeRequest(data, findOwnRequest()), {
    status: 201,
  });
}

function completeRequest({ data, user, params }) {
  requireCoordinator(user);
  const { id, userId } = getRecord(data.deletionRequests, params.record_id);
  const { role } = deactivateUser(data, userId);
  updateRecord(data, 'users', userId, {
    displayName: `Former ${role}`,
    authId: null,
    email: null,
    hasPassword: false,
    erasedAt: new Date().toISOString(),
  });
  data.licenses = data.licenses.map(license =>
    license.holderId === userId ? { ...license, number: 'Removed' } : license,
  );
  return serializeRequest(
    data,
    updateRecord(data, 'deletionRequests', id, { state: 'done' }),
  );
}

export const deletionRequestRoutes = {
  'GET /deletion-requests': listRequests,
  'POST /deletion-requests': createRequest,
  'POST /deletion-requests/{record_id}/complete': completeRequest,
};
