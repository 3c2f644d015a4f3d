import useConfirmation from './useConfirmation';
import { DISCARD_CONFIRMATION } from './useDiscardGuard';

/** Returns the props of a Sheet that asks before it closes with unsaved input. */
const useSheetDiscardGuard = ({ hasUnsavedInput, onClose }) => {
  const requestConfirmation = useConfirmation();

  const confirmClose = async () => {
    const isConfirmed = await requestConfirmation(DISCARD_CONFIRMATION);
    if (isConfirmed) {
      onClose();
    }
  };

  return { hasUnsavedInput, onClose: hasUnsavedInput ? confirmClose : onClose };
};

export default useSheetDiscardGuard;
