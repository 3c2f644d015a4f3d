import { getViewValues } from './viewValues';

/**
 * Watches every state that a phone could render. No edit of the model repeats a value, so a value
 * or a record that is displayed a second time is a rollback.
 */
export function createScreenMonitor(onViolation) {
  let historiesByKey = {};
  let rejectedIds = '';

  /** A rejected, dismissed or withdrawn change leaves the screen by design. */
  function allowRollback() {
    historiesByKey = {};
  }

  function observeView(workOrder, entries) {
    const nextRejectedIds = entries
      .filter(entry => entry.state === 'rejected')
      .map(entry => entry.mutation.mutationId)
      .join();
    if (nextRejectedIds !== rejectedIds) {
      rejectedIds = nextRejectedIds;
      allowRollback();
    }
    if (workOrder) {
      const values = getViewValues(workOrder);
      for (const key of Object.keys({ ...historiesByKey, ...values })) {
        observeValue(key, values[key]);
      }
    }
  }

  function observeValue(key, value) {
    const history = historiesByKey[key] ?? [];
    if (value === history.at(-1)) {
      return;
    }
    historiesByKey[key] = [...history, value];
    if (history.includes(value)) {
      onViolation(`${key} rolled back: ${JSON.stringify(historiesByKey[key])}`);
    }
  }

  return { observeView, allowRollback };
}
