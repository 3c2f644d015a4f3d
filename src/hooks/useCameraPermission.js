import { useCallback, useEffect, useRef, useState } from 'react';
import useServices from './useServices';

/**
 * Requests the camera on mount, and again on the return from `openSettings`.
 *
 * @returns {{ status: 'requesting' | 'granted' | 'denied', requestPermission: () => Promise<void>, openSettings: () => Promise<void> }}
 */
const useCameraPermission = () => {
  const { appState, permissions } = useServices();
  const [status, setStatus] = useState('requesting');
  const isInSettings = useRef(false);

  const requestPermission = useCallback(async () => {
    setStatus((await permissions.requestCamera()) ? 'granted' : 'denied');
  }, [permissions]);

  useEffect(() => {
    requestPermission();
    // On Android a request itself pauses the app, so one on every return would never end.
    return appState.subscribe(isActive => {
      if (isActive && isInSettings.current) {
        isInSettings.current = false;
        requestPermission();
      }
    });
  }, [appState, requestPermission]);

  const openSettings = () => {
    isInSettings.current = true;
    return permissions.openSettings();
  };

  return { status, requestPermission, openSettings };
};

export default useCameraPermission;
