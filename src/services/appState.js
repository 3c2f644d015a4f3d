import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isActive)` on each change. iOS is "inactive" under a system dialog. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
