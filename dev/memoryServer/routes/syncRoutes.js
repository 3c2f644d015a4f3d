import { isWorkOrderOpen } from '../../../src/core/workOrders';
import { executeMutation } from '../mutations';

const PULL_PAGE_SIZE = 50;

function buildReferenceData(data, user) {
  const { branch, treatmentTypes, treatmentProfiles, devices, products } = data;
  const isVisible = userId => user.role === 'coordinator' || userId === user.id;
  const users = data.users.filter(other => isVisible(other.id));
  const licenses = data.licenses.filter(license => isVisible(license.holderId));
  return {
    branch,
    users,
    licenses,
    treatmentTypes,
    treatmentProfiles,
    devices,
    products,
  };
}

function pullChanges({ data, user, body }) {
  const {
    knownVersions = {},
    requestedWorkOrderIds = [],
    pageSize = PULL_PAGE_SIZE,
  } = body;
  const workOrders = data.workOrders.filter(workOrder => {
    const isOwn = workOrder.assigneeId === user.id;
    const isRequested = requestedWorkOrderIds.includes(workOrder.id);
    return (
      (isOwn && isWorkOrderOpen(workOrder)) ||
      (isRequested && (isOwn || user.role === 'coordinator'))
    );
  });
  const expectedIds = new Set([
    ...Object.keys(knownVersions),
    ...requestedWorkOrderIds,
  ]);
  const referenceData = buildReferenceData(data, user);
  const referenceDataHash = JSON.stringify(referenceData);
  const changedOrders = workOrders.filter(
    ({ id, version }) => knownVersions[id] !== version,
  );

  return {
    snapshots: changedOrders.slice(0, pageSize),
    hasMore: changedOrders.length > pageSize,
    removedWorkOrderIds: [...expectedIds].filter(
      id => !workOrders.some(workOrder => workOrder.id === id),
    ),
    referenceData:
      referenceDataHash === body.referenceDataHash ? null : referenceData,
    referenceDataHash,
    serverTime: new Date().toISOString(),
  };
}

export const syncRoutes = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /sync/pull': pullChanges,
  'POST /sync/push': ({ data, user, body }) => ({
    results: body.mutations.map(mutation =>
      executeMutation({ data, user, mutation }),
    ),
  }),
};
