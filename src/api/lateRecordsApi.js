import { splitIntoChunks } from '../utils/arrays';

const LATE_RECORDS_PATH = '/work-orders/{work_order_id}/late-records';
// Small enough for the server to replay within the request timeout.
const CHUNK_SIZE = 200;

/** @returns {Promise<import('./schema').HistoryEntry[]>} The entries of every page, oldest first. */
export async function listLateRecords(api, workOrderId) {
  const entries = [];
  let cursor = null;
  do {
    const page = await api.sendRequest('GET', LATE_RECORDS_PATH, {
      params: {
        path: { work_order_id: workOrderId },
        query: { cursor, limit: CHUNK_SIZE },
      },
    });
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

/** @returns {Promise<import('./schema').RefusedLateRecord[]>} */
export async function addLateRecords(api, workOrderId, entryIds) {
  const results = await postInChunks(
    api,
    `${LATE_RECORDS_PATH}/add`,
    workOrderId,
    entryIds,
  );
  return results.flatMap(result => result.refused);
}

export async function dismissLateRecords(api, workOrderId, entryIds) {
  await postInChunks(
    api,
    `${LATE_RECORDS_PATH}/dismiss`,
    workOrderId,
    entryIds,
  );
}

/** Returns the path under which the server has a late photo's `content` and `thumbnail`. */
export function getLatePhotoPath(workOrderId, entryId) {
  return `/work-orders/${workOrderId}/late-records/${entryId}`;
}

/** Sends one chunk at a time, because a reading can be added only after its point. */
async function postInChunks(api, path, workOrderId, entryIds) {
  const results = [];
  for (const ids of splitIntoChunks(entryIds, CHUNK_SIZE)) {
    results.push(
      await api.sendRequest('POST', path, {
        params: { path: { work_order_id: workOrderId } },
        body: { ids },
      }),
    );
  }
  return results;
}
