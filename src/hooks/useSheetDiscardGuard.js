import useConfirmation from './useConfirmation';

/** Returns the props of a Sheet that asks before it closes with unsaved input. */
const useSheetDiscardGuard = ({ hasUnsavedInput, onClose }) => {
  const requestConfirmation = useConfirmation();

  const confirmClose = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
    }
  };

  return { hasUnsavedInput, onClose: hasUnsavedInput ? confirmClose : onClose };
};

export default useSheetDiscardGuard;
