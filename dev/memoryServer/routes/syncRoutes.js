import { isWorkOrderOpen } from '../../../src/core/workOrders';
import { computeUuidV5 } from '../../../src/utils/uuidV5';
import { captureResult, executeMutation, isBranchMutation } from '../mutations';
import { checkPushEntry } from '../validation';
import { listVisibleLicenses } from './referenceRoutes';

const PULL_PAGE_SIZE = 50;

function buildReferenceData(data, user) {
  const { branch, treatmentTypes, treatmentProfiles, devices, products } = data;
  const users = data.users.filter(
    other => user.role === 'coordinator' || other.id === user.id,
  );
  const licenses = listVisibleLicenses(data, user);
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
  const referenceDataHash = computeUuidV5(
    data.branch.id,
    JSON.stringify(referenceData),
  );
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

function pushMutations({ data, user, body: { mutations } }) {
  const results = new Map();
  // A work order's entries can reference what the branch mutations create.
  for (const mutation of [
    ...mutations.filter(isBranchMutation),
    ...mutations.filter(other => !isBranchMutation(other)),
  ]) {
    const validation = captureResult(mutation, () => checkPushEntry(mutation));
    results.set(
      mutation,
      validation.error ? validation : executeMutation({ data, user, mutation }),
    );
  }
  return { results: mutations.map(mutation => results.get(mutation)) };
}

export const syncRoutes = {
  'GET /health': () => ({ status: 'ok' }),
  'POST /sync/pull': pullChanges,
  'POST /sync/push': pushMutations,
};
