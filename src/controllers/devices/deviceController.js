import { selectOpenRun, selectPairings } from '../../store/deviceSelectors';
import { createConnectionPool } from './connectionPool';
import { createPairingController } from './pairingController';
import { createReadingController } from './readingController';
import { createTreatmentController } from './treatmentController';

/** Everything that the screens do with Bluetooth devices. It lives as long as the session. */
export function createDeviceController({
  services,
  store,
  edits,
  savePreference,
  getNowMs,
}) {
  const pool = createConnectionPool({
    services,
    store,
    shouldReconnect: deviceId =>
      Boolean(selectOpenRun(store.getState(), deviceId, getNowMs())),
  });
  const dependencies = {
    services,
    store,
    edits,
    pool,
    savePreference,
    getNowMs,
  };
  const pairings = createPairingController(dependencies);
  const { hasActiveTreatment, ...treatments } =
    createTreatmentController(dependencies);
  const readings = createReadingController({
    ...dependencies,
    hasActiveTreatment,
  });

  function reconnectTreatingDevices() {
    selectPairings(store.getState()).forEach(({ id }) =>
      pool.reconnectIfNeeded(id),
    );
  }

  // After a sign-in the phone has no work orders, and so no runs, until its first pull.
  if (!store.getState().serverData.lastPulledAt) {
    const unsubscribe = store.subscribe(() => {
      if (store.getState().serverData.lastPulledAt) {
        unsubscribe();
        reconnectTreatingDevices();
      }
    });
  }

  return {
    ...pairings,
    ...readings,
    ...treatments,
    connectDevice: pool.connectDevice,
    disconnectDevice: pool.disconnectDevice,
    reconnectTreatingDevices,
    closeConnections: pool.closePool,
  };
}
