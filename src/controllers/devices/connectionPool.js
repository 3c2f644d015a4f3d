import DeviceError from '../../core/DeviceError';
import { selectPairedDevice } from '../../store/deviceSelectors';
import { updateConnection } from '../../store/deviceSlice';
import { createConnection } from './connection';
import { createScanner } from './scanner';

// Android blocks an app that starts more than five scans in 30 s.
export const RECONNECT_DELAY_MS = 7000;

/**
 * The connections to all paired devices. Listeners get each DeviceMessage, and the events
 * `{ type: 'connected' }` and `{ type: 'disconnected' }`. Connecting never sends a command.
 */
export function createConnectionPool({ services, store, shouldReconnect }) {
  const { bluetooth, permissions } = services;
  const scanner = createScanner(bluetooth);
  const entries = new Map();
  const reconnectTimers = new Map();
  const listeners = new Set();
  let isClosed = false;

  function getDevice(deviceId) {
    return selectPairedDevice(store.getState(), deviceId);
  }

  function isConnected(deviceId) {
    return getDevice(deviceId)?.status === 'connected';
  }

  function setStatus(deviceId, status) {
    store.dispatch(updateConnection({ deviceId, status }));
  }

  function emitEvent(deviceId, event) {
    listeners.forEach(listener => listener(deviceId, event));
  }

  function subscribeToEvents(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function handleClose(deviceId) {
    const wasConnected = isConnected(deviceId);
    entries.delete(deviceId);
    store.dispatch(
      updateConnection({ deviceId, status: 'disconnected', isTreating: false }),
    );
    if (wasConnected) {
      emitEvent(deviceId, { type: 'disconnected' });
    }
    reconnectTimers.set(
      deviceId,
      setTimeout(() => reconnectIfNeeded(deviceId), RECONNECT_DELAY_MS),
    );
  }

  function createEntry(deviceId) {
    const connection = createConnection({
      bluetooth,
      scanner,
      bleName: getDevice(deviceId).bleName,
      onMessage: message => emitEvent(deviceId, message),
      onClose: () => handleClose(deviceId),
    });
    const openPromise = connection.openConnection().then(() => {
      connection.requireOpen();
      setStatus(deviceId, 'connected');
      emitEvent(deviceId, { type: 'connected' });
    });
    return { connection, openPromise };
  }

  function openConnection(deviceId) {
    if (!entries.has(deviceId)) {
      clearTimeout(reconnectTimers.get(deviceId));
      entries.set(deviceId, createEntry(deviceId));
      setStatus(deviceId, 'connecting');
    }
    return entries.get(deviceId).openPromise;
  }

  /** Asks for no permission. A failure schedules the next attempt, through handleClose. */
  function reconnectIfNeeded(deviceId) {
    if (!isClosed && getDevice(deviceId) && shouldReconnect(deviceId)) {
      Promise.allSettled([openConnection(deviceId)]);
    }
  }

  /** Rejects with a DeviceError. Calls for a device that is already connecting share one attempt. */
  async function connectDevice(deviceId) {
    if (!(await permissions.requestBluetooth())) {
      throw new DeviceError('bluetooth_denied');
    }
    if (isClosed || !getDevice(deviceId)) {
      throw new DeviceError('device_disconnected');
    }
    await openConnection(deviceId);
  }

  function disconnectDevice(deviceId) {
    entries.get(deviceId)?.connection.closeConnection();
    clearTimeout(reconnectTimers.get(deviceId));
  }

  /** Returns the current connection, which stays closed once its link ends. */
  function getConnection(deviceId) {
    if (!isConnected(deviceId)) {
      throw new DeviceError('device_disconnected');
    }
    return entries.get(deviceId).connection;
  }

  function closePool() {
    isClosed = true;
    [...entries.keys(), ...reconnectTimers.keys()].forEach(disconnectDevice);
  }

  return {
    connectDevice,
    reconnectIfNeeded,
    disconnectDevice,
    getConnection,
    subscribeToEvents,
    closePool,
  };
}
