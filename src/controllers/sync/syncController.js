import { isConnectionError } from '../../api/ApiError';
import { calculateBackoffMs } from '../../core/backoff';
import { updateSyncStatus } from '../../store/syncSlice';
import { createPuller } from './puller';
import { createPusher } from './pusher';
import { createUploader } from './uploader';

export const EDIT_DEBOUNCE_MS = 700;
export const POLL_INTERVAL_MS = 60000;

function isTokenError(error) {
  return error.code === 'invalid_token';
}

/**
 * The one sync loop of a user: push, pull, upload one photo, and repeat while work remains.
 * Before `startSync` it runs only when `requestSync` is called.
 */
export function createSyncController({
  services,
  api,
  store,
  userStorage,
  outbox,
  photos,
}) {
  const pusher = createPusher({ api, outbox });
  const puller = createPuller({ api, store, userStorage, outbox });
  const uploader = createUploader({
    api,
    store,
    files: services.files,
    outbox,
    photos,
  });

  /** @type {'created' | 'started' | 'stopped'} */
  let lifecycleState = 'created';
  let runningLoop = null;
  let isCycleRequested = false;
  let failureCount = 0;
  let timer;
  let subscriptions = [];

  function setStatus(status) {
    store.dispatch(updateSyncStatus(status));
  }

  function canSync() {
    return (
      lifecycleState !== 'stopped' && !store.getState().sync.isSignInRequired
    );
  }

  function scheduleSync(delayMs) {
    clearTimeout(timer);
    if (lifecycleState === 'started') {
      timer = setTimeout(requestSync, delayMs);
    }
  }

  /** A step that keeps failing does not stop the later ones, unless the server is unreachable. */
  async function runCycle() {
    const [push] = await Promise.allSettled([pusher.pushEntries()]);
    const [pull] = await Promise.allSettled([puller.pullSnapshots()]);
    if (pull.status === 'fulfilled') {
      setStatus({ isOnline: true });
      photos.downloadOfflineFiles();
    } else if (isConnectionError(pull.reason) || isTokenError(pull.reason)) {
      throw pull.reason;
    }
    if (await uploader.uploadNextPhoto()) {
      isCycleRequested = true;
    }
    const failure = [push, pull].find(step => step.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  async function runLoop() {
    setStatus({ isSyncing: true });
    while (isCycleRequested && canSync()) {
      isCycleRequested = false;
      try {
        await runCycle();
        failureCount = 0;
        setStatus({ errorCode: null });
      } catch (error) {
        failureCount += 1;
        setStatus({
          errorCode: error.code ?? 'unknown',
          isOnline: !isConnectionError(error),
          isSignInRequired: isTokenError(error),
        });
      }
    }
    runningLoop = null;
    setStatus({ isSyncing: false });
    scheduleSync(
      failureCount > 0 ? calculateBackoffMs(failureCount) : POLL_INTERVAL_MS,
    );
  }

  /** Runs a cycle now, or after the current one. Resolves when the loop is idle; never rejects. */
  async function requestSync() {
    if (canSync()) {
      isCycleRequested = true;
      runningLoop ??= runLoop();
      await runningLoop;
    }
  }

  function handleOutboxChange() {
    if (runningLoop) {
      isCycleRequested = true;
    } else if (failureCount === 0) {
      scheduleSync(EDIT_DEBOUNCE_MS);
    }
  }

  /** NetInfo can be wrong, so it shows the banner and triggers attempts, but forbids none. */
  function handleConnectivityChange(isConnected) {
    if (isConnected) {
      requestSync();
    } else {
      setStatus({ isOnline: false });
    }
  }

  function handleAppStateChange(isActive) {
    if (isActive) {
      requestSync();
    }
  }

  function startSync() {
    lifecycleState = 'started';
    subscriptions = [
      services.network.subscribe(handleConnectivityChange),
      services.appState.subscribe(handleAppStateChange),
    ];
    requestSync();
  }

  function stopSync() {
    lifecycleState = 'stopped';
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  }

  return {
    startSync,
    stopSync,
    requestSync,
    handleOutboxChange,
    watchWorkOrder: puller.watchWorkOrder,
  };
}
