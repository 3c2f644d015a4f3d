import { createApiClient } from '../api/client';
import { putPreferences } from '../store/localDataSlice';
import { createUserStorage } from '../store/userStorage';
import { loadUserStore } from '../store/userStore';
import { generateId } from '../utils/ids';
import { createDeviceController } from './devices/deviceController';
import { createEditController } from './editController';
import { createLiveUpdateController } from './liveUpdateController';
import { createOutbox } from './outbox';
import { createPhotoController } from './photoController';
import { createShareController } from './shareController';
import { createSiteDataController } from './siteDataController';
import { createSyncController } from './sync/syncController';

/** Loads a user's data from the phone and creates the controllers that are bound to `token`. */
export async function openUserSession({ services, user, token }) {
  const api = createApiClient(services, token);
  const userStorage = createUserStorage(services.storage, user.id);
  const store = await loadUserStore(userStorage, user);

  const outbox = createOutbox({
    store,
    userStorage,
    onChange: () => sync.handleOutboxChange(),
  });
  const edits = createEditController({ store, outbox, getNowMs });
  const siteData = createSiteDataController({ store, userStorage, edits });
  const photos = createPhotoController({
    store,
    files: services.files,
    api,
    outbox,
    edits,
    getNowMs,
  });
  const sync = createSyncController({
    services,
    api,
    store,
    userStorage,
    outbox,
    photos,
  });
  const liveUpdates = createLiveUpdateController({ services, token, sync });
  const sharing = createShareController({ api, share: services.share });
  const devices = createDeviceController({
    services,
    store,
    edits,
    savePreference,
    getNowMs,
  });
  await photos.loadFiles();

  /** Returns the phone's time, corrected by the offset of the last pull. */
  function getNowMs() {
    return Date.now() + store.getState().serverData.serverClockOffsetMs;
  }

  async function savePreference(name, value) {
    await userStorage.writeRecords('preference', { [name]: value });
    store.dispatch(putPreferences({ [name]: value }));
  }

  function startSession() {
    sync.startSync();
    devices.reconnectTreatingDevices();
    liveUpdates.startLiveUpdates();
  }

  async function closeSession() {
    sync.stopSync();
    liveUpdates.stopLiveUpdates();
    photos.stopDownloads();
    devices.closeConnections();
    api.closeClient();
    // In series, so that edits that are already on their way to storage are kept.
    await outbox.runInSeries(userStorage.closeStorage);
  }

  return {
    id: generateId(),
    api,
    store,
    outbox,
    edits,
    siteData,
    photos,
    devices,
    sync,
    sharing,
    getNowMs,
    savePreference,
    startSession,
    closeSession,
  };
}
