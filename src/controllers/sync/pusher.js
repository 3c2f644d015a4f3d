import ApiError from '../../api/ApiError';
import { isRejectionStatus, pushMutations } from '../../api/syncApi';
import { MAX_PUSH_MUTATION_COUNT } from '../../core/limits';
import { BRANCH_SCOPE, getScope } from '../../core/outboxRules';
import { settleEntry } from '../outbox';

/** Returns whether a smaller or different batch could succeed where this one failed. */
function isBatchFailure(error) {
  return (
    error.code === 'timeout' || error.status === 413 || error.status >= 500
  );
}

export function createPusher({ api, outbox }) {
  let batchSize = MAX_PUSH_MUTATION_COUNT;

  /** A failure that concerns one work order alone resolves as that entry's result. */
  async function sendBatch(batch) {
    const mutations = batch.map(entry => entry.mutation);
    try {
      const results = await pushMutations(api, mutations);
      batchSize = Math.min(batchSize * 2, MAX_PUSH_MUTATION_COUNT);
      return results;
    } catch (error) {
      if (!isBatchFailure(error)) {
        throw error;
      }
      batchSize = Math.ceil(batch.length / 2);
      // Later entries can reference a license or a device, so nothing overtakes the branch scope.
      if (batch.length > 1 || getScope(mutations[0]) === BRANCH_SCOPE) {
        throw error;
      }
      return [{ statusCode: null, error }];
    }
  }

  /** Pushes all that can be pushed, then rejects if any entry must be retried. */
  async function pushEntries() {
    const excludedScopes = new Set();
    let retryableError = null;

    let batch = await outbox.takeBatch({ maxCount: batchSize, excludedScopes });
    while (batch.length > 0) {
      const results = await sendBatch(batch);
      const settledEntries = [];
      for (const [index, result] of results.entries()) {
        if (result.error && !isRejectionStatus(result.statusCode)) {
          excludedScopes.add(getScope(batch[index].mutation));
          retryableError = result.error;
        } else {
          settledEntries.push(settleEntry(batch[index], result));
        }
      }
      await outbox.updateEntries(settledEntries);
      batch = await outbox.takeBatch({ maxCount: batchSize, excludedScopes });
    }

    if (retryableError) {
      throw new ApiError(retryableError);
    }
  }

  return { pushEntries };
}
