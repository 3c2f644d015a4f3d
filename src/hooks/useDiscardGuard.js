import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useConfirmation from './useConfirmation';

/**
 * Asks before the user leaves a screen whose form `isDirty`.
 *
 * @returns {() => void} Goes back without asking. Call it after a save.
 */
const useDiscardGuard = isDirty => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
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
