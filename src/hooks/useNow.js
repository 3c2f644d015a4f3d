import { useEffect, useReducer } from 'react';
import useSession from './useSession';

const DEFAULT_INTERVAL_MS = 30000;

/** Returns the corrected time in milliseconds, and renders again every `intervalMs`. */
const useNow = (intervalMs = DEFAULT_INTERVAL_MS) => {
  const { getNowMs } = useSession();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return getNowMs();
};

export default useNow;
