import { useRef, useState } from 'react';
import { getErrorMessage } from '../core/errorMessages';
import { showErrorToast } from '../utils/toasts';

/**
 * Wraps the async handler of a button: a second tap is ignored while it runs, and a failure is
 * shown in a toast.
 *
 * @returns {[Function, boolean]} The handler, and whether it is running.
 */
const useAction = action => {
  const [isBusy, setIsBusy] = useState(false);
  // State would be stale for a second tap that arrives before the next render.
  const isRunning = useRef(false);

  const runAction = async (...args) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  };

  return [runAction, isBusy];
};

export default useAction;
