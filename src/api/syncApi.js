import { createInvalidResponseError } from './ApiError';
import { MUTATION_ROUTES } from './mutationRoutes';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns whether sending the same mutation again would get the same refusal. */
export function isRejectionStatus(status) {
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

/**
 * Sends one mutation to its REST route, or several to /sync/push.
 *
 * @returns {Promise<import('./schema').MutationResult[]>} One result per mutation.
 */
export async function pushMutations(api, mutations) {
  if (mutations.length === 1) {
    return [await sendMutation(api, mutations[0])];
  }
  const body = {
    mutations: mutations.map(({ localFields, ...mutation }) => mutation),
  };
  const response = await api.sendRequest('POST', '/sync/push', { body });
  mutations.forEach((mutation, index) =>
    checkReceipt(response?.results?.[index], mutation),
  );
  return response.results;
}

/** @returns {Promise<import('./schema').MutationResult>} */
export function uploadPhoto(api, mutation, fileUri) {
  const fields = { ...mutation.payload, workOrderId: mutation.workOrderId };
  const request = api.uploadFile('/photos', {
    header: buildHeader(mutation),
    fields,
    fileUri,
  });
  return readResult(request, mutation);
}

/**
 * @param {import('./schema').PullRequest} body
 * @param {number} timeoutMs
 * @returns {Promise<import('./schema').PullResponse>}
 */
export async function pullChanges(api, body, timeoutMs) {
  const response = await api.sendRequest('POST', '/sync/pull', {
    body,
    timeoutMs,
  });
  if (!Array.isArray(response?.snapshots)) {
    throw createInvalidResponseError(200);
  }
  return response;
}

export function checkHealth(api) {
  return api.sendRequest('GET', '/health');
}

function sendMutation(api, mutation) {
  const { type, workOrderId, recordId, payload } = mutation;
  const [method, path] = MUTATION_ROUTES[type];
  const request = api.sendRequest(method, path, {
    params: {
      header: buildHeader(mutation),
      path: { work_order_id: workOrderId, record_id: recordId },
      // The server cannot look up the work order of a photo that was never uploaded.
      query: type.startsWith('photo.') ? { workOrderId } : {},
    },
    body: Object.keys(payload).length > 0 ? payload : undefined,
  });
  return readResult(request, mutation);
}

function buildHeader({ mutationId, editedAt }) {
  return { 'Idempotency-Key': mutationId, 'X-Edited-At': editedAt };
}

async function readResult(request, mutation) {
  const { mutationId } = mutation;
  try {
    checkReceipt(await request, mutation);
    return { mutationId, statusCode: 200, error: null };
  } catch (error) {
    if (error.mutationId === mutationId && isRejectionStatus(error.status)) {
      return { mutationId, statusCode: error.status, error };
    }
    throw error;
  }
}

function checkReceipt(receipt, mutation) {
  if (receipt?.mutationId !== mutation.mutationId) {
    throw createInvalidResponseError(200);
  }
}
