import { calculateBackoffMs } from '../core/backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;
export const READY_TIMEOUT_MS = 10000;
// The server sends a heartbeat every 20 seconds.
export const IDLE_TIMEOUT_MS = 45000;

/** Keeps a websocket open while the app is in front, and syncs when the server reports a change. */
export function createLiveUpdateController({ services, token, sync }) {
  const url = `${services.apiBaseUrl.replace(/^http/, 'ws')}/updates`;
  let socket = null;
  let isAppActive = true;
  let failureCount = 0;
  let timer;
  let subscriptions = [];

  function closeSocket() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function openSocket() {
    closeSocket();
    socket = services.webSocket.openSocket(url);
    // In a message, because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    timer = setTimeout(scheduleReconnection, READY_TIMEOUT_MS);
  }

  function scheduleReconnection() {
    closeSocket();
    failureCount += 1;
    timer = setTimeout(openSocket, calculateBackoffMs(failureCount));
  }

  /** "ready" needs a sync as much as "changed" does: changes before it were not reported. */
  function handleMessage({ data }) {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
    failureCount = 0;
    if (JSON.parse(data).type !== 'heartbeat') {
      sync.requestSync();
    }
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      stopLiveUpdates();
      // The sync gets a 401, which asks the user to sign in.
      sync.requestSync();
    } else {
      scheduleReconnection();
    }
  }

  function handleAppStateChange(isActive) {
    isAppActive = isActive;
    if (isActive) {
      openSocket();
    } else {
      closeSocket();
    }
  }

  /** After a change of network, the old socket can be dead without having closed. */
  function handleConnectivityChange(isConnected) {
    if (isConnected && isAppActive) {
      openSocket();
    }
  }

  function startLiveUpdates() {
    subscriptions = [
      services.appState.subscribe(handleAppStateChange),
      services.network.subscribe(handleConnectivityChange),
    ];
    openSocket();
  }

  function stopLiveUpdates() {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
    closeSocket();
  }

  return { startLiveUpdates, stopLiveUpdates };
}
