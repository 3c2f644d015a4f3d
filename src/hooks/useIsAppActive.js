import { useEffect, useState } from 'react';
import useServices from './useServices';

/** Returns false while the app is in the background. */
const useIsAppActive = () => {
  const { appState } = useServices();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => appState.subscribe(setIsActive), [appState]);

  return isActive;
};

export default useIsAppActive;
