import {
  getScope,
  isPatchOfSameRecord,
  isPendingCompletion,
  listVisibleMutations,
} from '../core/outboxRules';
import { applyPatch, buildPatch } from '../core/patches';
import { selectScopeEntries } from '../store/outboxSelectors';
import { generateId } from '../utils/ids';

/**
 * @typedef {object} Edit
 * @property {string} type The mutation type.
 * @property {string} [workOrderId] Absent for a license or a device.
 * @property {string} [recordId] The record to update or delete.
 * @property {object} [payload] The body of a create, with its `id`, or of a command.
 * @property {object} [localFields] Fields of the record that are shown but never sent.
 * @property {object} [values] The new field values of an update.
 * @property {object} [record] The displayed record that `values` change.
 */

/** Turns the user's edits into queued mutations. */
export function createEditController({ store, outbox, getNowMs }) {
  /** `record` can predate edits that were queued since the screen last rendered. */
  function getDisplayedEditTimes(mutation, record) {
    return listVisibleMutations(
      selectScopeEntries(store.getState(), getScope(mutation)),
    )
      .filter(queued => isPatchOfSameRecord(queued, mutation))
      .reduce((result, queued) => applyPatch(result, queued.payload), {
        fieldEditedAt: record?.fieldEditedAt,
      }).fieldEditedAt;
  }

  function buildMutation(edit) {
    const { type, workOrderId = null, recordId = null, payload = {} } = edit;
    const nowMs = getNowMs();
    const editedAt = new Date(nowMs).toISOString();
    const mutation = {
      mutationId: generateId(),
      type,
      workOrderId,
      recordId,
      editedAt,
      payload,
      localFields: edit.localFields,
    };

    if (type.endsWith('.update')) {
      const editTimes = getDisplayedEditTimes(mutation, edit.record);
      return {
        ...mutation,
        payload: buildPatch(edit.values, editTimes, nowMs),
      };
    }
    if (type.endsWith('.create')) {
      const createdBy = store.getState().signedInUser.id;
      return {
        ...mutation,
        recordId: payload.id,
        localFields: { createdBy, ...edit.localFields },
      };
    }
    return mutation;
  }

  /**
   * Saves all of `edits` or none. Rejects if storage refuses the write.
   *
   * @param {Edit[]} edits
   */
  function saveEdits(edits) {
    return outbox.addMutations(() => edits.map(buildMutation));
  }

  /** @param {Edit} edit */
  function saveEdit(edit) {
    return saveEdits([edit]);
  }

  function withdrawCompletion(workOrderId) {
    return outbox.dismissEntries(
      selectScopeEntries(store.getState(), workOrderId).filter(
        isPendingCompletion,
      ),
    );
  }

  return { saveEdit, saveEdits, withdrawCompletion };
}
