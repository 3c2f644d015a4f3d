import { useStore } from 'react-redux';
import useAction from '../../hooks/useAction';
import useAuth from '../../hooks/useAuth';
import useConfirmation from '../../hooks/useConfirmation';
import { selectUnsentCount } from '../../store/outboxSelectors';
import { formatCount } from '../../utils/text';

function getWarning(unsentCount) {
  if (unsentCount === 0) {
    return 'Everything is sent. You will need a connection to sign in again.';
  }
  const subject = formatCount(unsentCount, 'change has', 'changes have');
  return `${subject} not been sent. Unsent work stays on this phone and is sent when you sign in again.`;
}

/** @returns {[Function, boolean]} A handler that confirms and signs out, and whether it is running. */
const useSignOut = () => {
  const { signOut } = useAuth();
  const store = useStore();
  const requestConfirmation = useConfirmation();

  return useAction(async () => {
    const unsentCount = selectUnsentCount(store.getState());
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: getWarning(unsentCount),
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  });
};

export default useSignOut;
