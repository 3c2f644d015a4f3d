import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useConfirmation from './useConfirmation';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the user leaves a screen whose form `isDirty`. `dialogText` replaces parts of the question.
 *
 * @returns {() => void} Goes back without asking. Call it after a save.
 */
const useDiscardGuard = (isDirty, dialogText) => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({ ...DISCARD_CONFIRMATION, ...dialogText }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveScreen() {
    isSaved.current = true;
    // The user can leave during a slow save.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};

export default useDiscardGuard;
