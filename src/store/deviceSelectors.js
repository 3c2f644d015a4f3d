import { createSelector } from '@reduxjs/toolkit';
import { isRunOpen } from '../core/treatmentRuns';
import { findById } from '../utils/arrays';
import { getCalendarDate, sortByTime } from '../utils/dates';
import { DISCONNECTED } from './deviceSlice';
import { selectReferenceData } from './referenceSelectors';
import { selectReadOnlyReason, selectWorkOrders } from './workOrderSelectors';

const NO_PAIRINGS = [];

/** Returns what this phone remembers of each paired device. */
export function selectPairings(state) {
  return state.localData.preferences.pairings ?? NO_PAIRINGS;
}

/** Returns the paired devices, each with its `model` and the state of its connection. */
export const selectPairedDevices = createSelector(
  [
    selectPairings,
    state => selectReferenceData(state).devices,
    state => state.devices,
  ],
  (pairings, branchDevices, connections) =>
    pairings.map(pairing => {
      const connection = connections[pairing.id] ?? DISCONNECTED;
      return {
        ...pairing,
        ...connection,
        batteryPct: connection.batteryPct ?? pairing.batteryPct,
        model: findById(branchDevices, pairing.id)?.model ?? pairing.bleName,
      };
    }),
);

export function selectPairedDevice(state, deviceId) {
  return findById(selectPairedDevices(state), deviceId);
}

/**
 * Returns the device's latest open run in any work order that the server still lets the user
 * change. An unsent Complete waits for later changes, so its work order counts.
 */
export function selectOpenRun(state, deviceId, nowMs) {
  const timeZone = selectReferenceData(state).branch?.timeZone;
  const canUpdateRun = run =>
    [null, 'completionPending'].includes(
      selectReadOnlyReason(
        state,
        run.workOrderId,
        getCalendarDate(nowMs, timeZone),
      ),
    );
  const openRuns = selectWorkOrders(state)
    .flatMap(workOrder => workOrder.treatmentRuns)
    .filter(
      run => run.deviceId === deviceId && isRunOpen(run) && canUpdateRun(run),
    );
  return sortByTime(openRuns, 'startedAt').at(-1);
}

export function getLastStopKey(deviceId) {
  return `lastStop:${deviceId}`;
}

/** Returns when this phone told the unit to stop `run`, in milliseconds, or null. */
export function selectStopSentAtMs(state, run) {
  const lastStop = state.localData.preferences[getLastStopKey(run.deviceId)];
  return lastStop?.runId === run.id ? lastStop.sentAtMs : null;
}
