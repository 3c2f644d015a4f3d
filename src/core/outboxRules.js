/**
 * @typedef {object} Mutation One immutable edit.
 * @property {string} mutationId
 * @property {string} type Such as "siteData.update".
 * @property {string | null} workOrderId
 * @property {string | null} recordId
 * @property {string} editedAt
 * @property {object} payload
 * @property {object} [localFields] Shown but never sent, such as what the server adds on a create.
 *
 * @typedef {object} OutboxEntry
 * @property {number} sequence The position in the queue, and the storage key.
 * @property {Mutation} mutation
 * @property {'pending' | 'acknowledged' | 'rejected' | 'failed'} state Only an upload can be failed.
 * @property {{ code: string, details: object }} [error]
 * @property {number} [failureCount] The failed tries of an upload.
 */

/** The scope of the mutations that have no work order. */
export const BRANCH_SCOPE = 'branch';

export function getScope({ workOrderId }) {
  return workOrderId ?? BRANCH_SCOPE;
}

export function isPending(entry) {
  return entry.state === 'pending';
}

export function isUnsent(entry) {
  return entry.state !== 'acknowledged';
}

export function isUpload(entry) {
  return entry.mutation.type === 'photo.create';
}

function isCompletion(entry) {
  return entry.mutation.type === 'workOrder.complete';
}

export function isPendingCompletion(entry) {
  return isPending(entry) && isCompletion(entry);
}

/** Returns the mutations that a screen shows on top of the server's data. */
export function listVisibleMutations(entries) {
  return entries
    .filter(entry => entry.state !== 'rejected')
    .map(entry => entry.mutation);
}

export function isPatchOfSameRecord(first, second) {
  return (
    first.type === second.type &&
    first.type.endsWith('.update') &&
    first.recordId === second.recordId
  );
}

function canSupersede(newer, older) {
  const areCompletions = isCompletion(newer) && isCompletion(older);
  return (
    newer.sequence > older.sequence &&
    getScope(newer.mutation) === getScope(older.mutation) &&
    (areCompletions || isPatchOfSameRecord(newer.mutation, older.mutation))
  );
}

/**
 * Returns `entry` without the fields that a later one of `otherEntries` sets: the same object if
 * there are none, and null if nothing is left to apply.
 */
export function omitSupersededFields(entry, otherEntries) {
  const newerEntries = otherEntries.filter(other => canSupersede(other, entry));
  if (newerEntries.length === 0) {
    return entry;
  }
  const fields = Object.entries(entry.mutation.payload);
  const remainingFields = fields.filter(
    ([name]) => !newerEntries.some(({ mutation }) => name in mutation.payload),
  );
  if (remainingFields.length === 0) {
    return null;
  }
  if (remainingFields.length === fields.length) {
    return entry;
  }
  const payload = Object.fromEntries(remainingFields);
  return { ...entry, mutation: { ...entry.mutation, payload } };
}

/**
 * Returns the entries of one scope that a push may carry now.
 *
 * @param {OutboxEntry[]} entries In queue order.
 */
export function listPushableEntries(entries) {
  const unsentEntries = entries.filter(isUnsent);
  // The caption of a rejected photo is sent, so that it joins the photo as a late field record.
  const unsentPhotoIds = new Set(
    unsentEntries
      .filter(entry => isUpload(entry) && entry.state !== 'rejected')
      .map(entry => entry.mutation.recordId),
  );

  return omitEntriesAfterWaitingClearance(unsentEntries)
    .filter(isPending)
    .filter(entry => {
      switch (entry.mutation.type) {
        case 'photo.create':
          return false;
        case 'photo.update':
          return !unsentPhotoIds.has(entry.mutation.recordId);
        case 'clearance.issue':
          return entry === unsentEntries[0];
        case 'workOrder.complete':
          return unsentEntries.every(isPendingCompletion);
        default:
          return true;
      }
    });
}

/**
 * The server must judge a clearance before it sees later work. That work is held back only while
 * the clearance waits for entries that need no action from the user.
 */
function omitEntriesAfterWaitingClearance(unsentEntries) {
  const clearanceIndex = unsentEntries.findIndex(
    (entry, index) => index > 0 && entry.mutation.type === 'clearance.issue',
  );
  const leadingEntries = unsentEntries.slice(0, clearanceIndex + 1);
  return clearanceIndex > 0 && leadingEntries.every(isPending)
    ? leadingEntries
    : unsentEntries;
}
