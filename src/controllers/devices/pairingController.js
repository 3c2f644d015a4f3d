import { BRANCH_SCOPE, isUnsent } from '../../core/outboxRules';
import {
  selectPairedDevice,
  selectPairings,
} from '../../store/deviceSelectors';
import { updateConnection } from '../../store/deviceSlice';
import { selectScopeEntries } from '../../store/outboxSelectors';
import { selectReferenceData } from '../../store/referenceSelectors';
import { findById } from '../../utils/arrays';
import { MINUTE_MS } from '../../utils/dates';
import { createSerialQueue } from '../../utils/serialQueue';
import { computeUuidV5 } from '../../utils/uuidV5';

const STATUS_SAVE_INTERVAL_MS = 60000;
export const STATUS_REPORT_INTERVAL_MS = 30 * MINUTE_MS;

/** Remembers the devices of this phone, and keeps the branch's record of each one current. */
export function createPairingController({
  store,
  edits,
  pool,
  savePreference,
  getNowMs,
}) {
  const runInSeries = createSerialQueue();
  const statusSavedAtMs = new Map();

  function getPairings() {
    return selectPairings(store.getState());
  }

  function getBranchDevice(deviceId) {
    return findById(selectReferenceData(store.getState()).devices, deviceId);
  }

  function updateBranchDevice(deviceId, values) {
    return edits.saveEdit({
      type: 'device.update',
      recordId: deviceId,
      record: getBranchDevice(deviceId),
      values,
    });
  }

  function updatePairing(deviceId, changes) {
    return savePreference(
      'pairings',
      getPairings().map(pairing =>
        pairing.id === deviceId ? { ...pairing, ...changes } : pairing,
      ),
    );
  }

  async function registerDevice(identity) {
    const { id, bleName } = identity;
    const branchDevice = getBranchDevice(id);
    if (!branchDevice) {
      const lastSeenAt = new Date(getNowMs()).toISOString();
      await edits.saveEdit({
        type: 'device.create',
        payload: { ...identity, model: bleName, lastSeenAt, batteryPct: null },
      });
    } else if (branchDevice.bleName !== bleName) {
      await updateBranchDevice(id, { bleName });
    }
  }

  /** Resolves with the device's id, which every phone of the branch derives from the serial. */
  function pairDevice({ deviceType, serial, bleName }) {
    const id = computeUuidV5(store.getState().signedInUser.branchId, serial);
    const identity = { id, deviceType, serial, bleName };

    return runInSeries(async () => {
      await registerDevice(identity);
      const pairing = findById(getPairings(), id);
      if (!pairing) {
        await savePreference('pairings', [
          ...getPairings(),
          { ...identity, lastSeenAt: null, batteryPct: null },
        ]);
      } else if (
        pairing.bleName !== bleName ||
        pairing.deviceType !== deviceType
      ) {
        pool.disconnectDevice(id);
        await updatePairing(id, identity);
      }
      return id;
    });
  }

  /** The branch keeps its record, because readings and runs refer to it. */
  function forgetDevice(deviceId) {
    pool.disconnectDevice(deviceId);
    return runInSeries(() =>
      savePreference(
        'pairings',
        getPairings().filter(pairing => pairing.id !== deviceId),
      ),
    );
  }

  function saveModel(deviceId, model) {
    return updateBranchDevice(deviceId, { model });
  }

  /** The outbox holds at most one report for each device, however long the phone is offline. */
  function isReportDue({ id, batteryPct }) {
    const branchDevice = getBranchDevice(id);
    const hasUnsentReport = selectScopeEntries(store.getState(), BRANCH_SCOPE)
      .filter(isUnsent)
      .some(
        ({ mutation }) =>
          mutation.type === 'device.update' && mutation.recordId === id,
      );
    if (!branchDevice || hasUnsentReport) {
      return false;
    }
    const isFirstBatteryLevel =
      branchDevice.batteryPct === null && batteryPct !== null;
    const ageMs = getNowMs() - Date.parse(branchDevice.lastSeenAt);
    return isFirstBatteryLevel || ageMs >= STATUS_REPORT_INTERVAL_MS;
  }

  async function saveStatus(deviceId) {
    const device = selectPairedDevice(store.getState(), deviceId);
    if (!device) {
      return;
    }
    const status = {
      lastSeenAt: new Date(getNowMs()).toISOString(),
      ...(device.batteryPct !== null && { batteryPct: device.batteryPct }),
    };
    await updatePairing(deviceId, status);
    if (isReportDue(device)) {
      await updateBranchDevice(deviceId, status);
    }
  }

  function handleEvent(deviceId, { type, batteryPct }) {
    const isFirstBatteryLevel =
      type === 'battery' &&
      store.getState().devices[deviceId].batteryPct === null;
    if (type === 'battery') {
      store.dispatch(updateConnection({ deviceId, batteryPct }));
    }
    const ageMs = Date.now() - (statusSavedAtMs.get(deviceId) ?? 0);
    if (
      isFirstBatteryLevel ||
      type === 'disconnected' ||
      ageMs >= STATUS_SAVE_INTERVAL_MS
    ) {
      statusSavedAtMs.set(deviceId, Date.now());
      // A failed write loses no field work, and the next status replaces it.
      Promise.allSettled([runInSeries(() => saveStatus(deviceId))]);
    }
  }

  pool.subscribeToEvents(handleEvent);
  return { pairDevice, forgetDevice, saveModel };
}
