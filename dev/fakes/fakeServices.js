import { createFakeBluetooth } from './fakeBluetooth';
import { createFakeFiles } from './fakeFiles';
import { createFakeHttp } from './fakeHttp';
import { createFakeShare } from './fakeShare';
import { createFakeWebSocket, createSilentSocket } from './fakeWebSocket';
import { createMemoryStorage } from './memoryStorage';

function createFakeKeychain(storage) {
  return {
    getCredentials: async () =>
      JSON.parse((await storage.getMany(['credentials'])).credentials),
    setCredentials: credentials =>
      storage.setMany({ credentials: JSON.stringify(credentials) }),
    clearCredentials: () => storage.removeMany(['credentials']),
  };
}

function createFakeStorage(storage, simulator) {
  return {
    getAllKeys: () => storage.getAllKeys(),
    getMany: keys => storage.getMany(keys),
    removeMany: keys => storage.removeMany(keys),
    async setMany(entries) {
      if (simulator.getState().isStorageFull) {
        throw new Error('database or disk is full');
      }
      await storage.setMany(entries);
    },
  };
}

/**
 * The stand-ins for src/services/ that need neither React nor a browser, so that the preview,
 * Jest and the benchmarks share them.
 */
export async function createFakeServices({
  simulator,
  apiBaseUrl,
  fetch,
  openSocket = createSilentSocket,
  onShare,
  storage = createMemoryStorage(),
  fileStorage = createMemoryStorage(),
  keychainStorage = createMemoryStorage(),
}) {
  const http = createFakeHttp({ simulator, fetch });

  return {
    apiBaseUrl,
    appState: {
      subscribe: listener =>
        simulator.subscribeToSwitch('isInBackground', value =>
          listener(!value),
        ),
    },
    bluetooth: createFakeBluetooth(simulator),
    files: await createFakeFiles({
      storage: createFakeStorage(fileStorage, simulator),
      http,
    }),
    http,
    keepAwake: {
      acquireLock() {
        simulator.setState({ isScreenKeptAwake: true });
        return () => simulator.setState({ isScreenKeptAwake: false });
      },
    },
    keychain: createFakeKeychain(keychainStorage),
    network: {
      subscribe: listener =>
        simulator.subscribeToSwitch('isOffline', value => listener(!value)),
    },
    permissions: {
      requestCamera: async () => !simulator.getState().isCameraDenied,
      requestBluetooth: async () => !simulator.getState().isBluetoothDenied,
      // As if the user allowed everything there.
      openSettings: async () =>
        simulator.setState({
          isCameraDenied: false,
          isBluetoothDenied: false,
          isInBackground: false,
        }),
    },
    share: createFakeShare({ http, onShare }),
    storage: createFakeStorage(storage, simulator),
    vibration: { vibrate: () => simulator.setState({ hasVibrated: true }) },
    webSocket: createFakeWebSocket({ simulator, openSocket }),
  };
}
