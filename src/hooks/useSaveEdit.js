import { useCallback } from 'react';
import { getErrorMessage } from '../core/errorMessages';
import { showErrorToast } from '../utils/toasts';
import useSession from './useSession';

/**
 * Returns a function that saves its edits in one write. It resolves with whether they were saved,
 * and tells the user if they were not.
 *
 * @returns {(...edits: import('../controllers/editController').Edit[]) => Promise<boolean>}
 */
const useSaveEdit = () => {
  const { saveEdits } = useSession().edits;

  return useCallback(
    async (...edits) => {
      try {
        await saveEdits(edits);
        return true;
      } catch (error) {
        showErrorToast(getErrorMessage(error));
        return false;
      }
    },
    [saveEdits],
  );
};

export default useSaveEdit;
