import { useCallback } from 'react';
import { getErrorMessage } from '../core/errorMessages';
import { MAX_PEST_ENTRY_COUNT } from '../core/limits';
import { getCanonicalSpecies, isNoPests } from '../core/species';
import { canDeleteRecord } from '../core/workOrders';
import { selectUser } from '../store/referenceSelectors';
import { selectWorkOrder } from '../store/workOrderSelectors';
import { findById } from '../utils/arrays';
import { generateId } from '../utils/ids';
import { showErrorToast } from '../utils/toasts';
import useSaveEdit from './useSaveEdit';
import useSession from './useSession';

function isPlainNoPestsEntry({ species, note }) {
  return isNoPests(species) && note === '';
}

/**
 * Returns a function that records a pest entry once, and resolves with whether it is saved. A
 * level above 0 replaces the point's "No pests" entry, unless that has a note.
 *
 * @returns {(entry: { id?: string, pointId: string, species: string, level: number, note?: string }) => Promise<boolean>}
 */
const useSavePestEntry = workOrderId => {
  const { store, getNowMs } = useSession();
  const saveEdit = useSaveEdit();

  return useCallback(
    async ({ id = generateId(), pointId, species, level, note = '' }) => {
      const state = store.getState();
      const { pestEntries } = selectWorkOrder(state, workOrderId);
      const payload = {
        id,
        pointId,
        species: getCanonicalSpecies(species),
        level,
        note: note.trim(),
        createdAt: new Date(getNowMs()).toISOString(),
      };
      const noPestsEntries = pestEntries.filter(
        entry => entry.pointId === pointId && isPlainNoPestsEntry(entry),
      );
      const isDuplicate =
        isPlainNoPestsEntry(payload) && noPestsEntries.length > 0;
      if (isDuplicate || findById(pestEntries, id)) {
        return true;
      }

      const deletions = noPestsEntries
        .filter(entry => level > 0 && canDeleteRecord(entry, selectUser(state)))
        .map(entry => ({
          type: 'pestEntry.delete',
          workOrderId,
          recordId: entry.id,
        }));
      if (pestEntries.length - deletions.length >= MAX_PEST_ENTRY_COUNT) {
        showErrorToast(getErrorMessage({ code: 'too_many_pest_entries' }));
        return false;
      }
      return saveEdit(...deletions, {
        type: 'pestEntry.create',
        workOrderId,
        payload,
      });
    },
    [store, getNowMs, saveEdit, workOrderId],
  );
};

export default useSavePestEntry;
