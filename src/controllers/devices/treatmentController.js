import DeviceError from '../../core/DeviceError';
import { MAX_TREATMENT_RUN_COUNT } from '../../core/limits';
import {
  estimateEndMs,
  isRunOpen,
  isStopIgnored,
} from '../../core/treatmentRuns';
import {
  getLastStopKey,
  selectOpenRun,
  selectStopSentAtMs,
} from '../../store/deviceSelectors';
import { updateConnection } from '../../store/deviceSlice';
import { putPreferences } from '../../store/localDataSlice';
import { StorageWriteError } from '../../store/userStorage';
import { selectWorkOrder } from '../../store/workOrderSelectors';
import { findById } from '../../utils/arrays';
import { generateId } from '../../utils/ids';
import { createSerialQueue } from '../../utils/serialQueue';

export const SAVE_RETRY_DELAY_MS = 5000;

/** Starts and stops treatments, and records what their units report. */
export function createTreatmentController({
  store,
  edits,
  pool,
  savePreference,
  getNowMs,
}) {
  // Each change to a run sees the result of the one before it.
  const runInSeries = createSerialQueue();

  function getOpenRun(deviceId) {
    return selectOpenRun(store.getState(), deviceId, getNowMs());
  }

  function isTreating(deviceId) {
    return Boolean(store.getState().devices[deviceId]?.isTreating);
  }

  /** Also true for a treatment that was started elsewhere. */
  function hasActiveTreatment(deviceId) {
    return isTreating(deviceId) || Boolean(getOpenRun(deviceId));
  }

  function checkLaunch(workOrderId, deviceId) {
    const { status, treatmentRuns } = selectWorkOrder(
      store.getState(),
      workOrderId,
    );
    if (status !== 'in_progress') {
      throw new DeviceError('invalid_status');
    }
    if (treatmentRuns.length >= MAX_TREATMENT_RUN_COUNT) {
      throw new DeviceError('too_many_treatment_runs');
    }
    if (hasActiveTreatment(deviceId)) {
      throw new DeviceError('device_busy');
    }
  }

  /**
   * The only sender of `start`. The run is stored first, and an open run refuses every other
   * launch on its unit, so the command is written at most once.
   *
   * @returns {Promise<string>} The id of the run.
   */
  function launchTreatment({ workOrderId, deviceId, profile }) {
    return runInSeries(async () => {
      checkLaunch(workOrderId, deviceId);
      const connection = pool.getConnection(deviceId);
      const payload = {
        id: generateId(),
        deviceId,
        profileId: profile.id,
        profileName: profile.name,
        params: profile.params,
        state: 'sent',
        startedAt: new Date(getNowMs()).toISOString(),
        endedAt: null,
        errorCode: null,
        endReason: null,
      };
      await edits.saveEdit({
        type: 'treatmentRun.create',
        workOrderId,
        payload,
        localFields: { workOrderId },
      });
      // A failed write may still have reached the unit, so the run stays `sent` until someone checks.
      Promise.allSettled([
        connection.sendCommand({ cmd: 'start', profile: profile.params }),
      ]);
      return payload.id;
    });
  }

  /** The stop has happened even if storage refuses it, so the store gets it in either case. */
  function recordStop(deviceId, lastStop) {
    const name = getLastStopKey(deviceId);
    store.dispatch(putPreferences({ [name]: lastStop }));
    return Promise.allSettled([savePreference(name, lastStop)]);
  }

  /** Writes before it stores, so that full storage cannot prevent a stop. The unit ends the run. */
  async function stopTreatment(deviceId) {
    const run = getOpenRun(deviceId);
    const sentAtMs = getNowMs();
    const writePromise = pool
      .getConnection(deviceId)
      .sendCommand({ cmd: 'stop' });
    // Queued now, because the unit's answer can arrive before the write is acknowledged.
    const savePromise = runInSeries(async () => {
      await writePromise;
      await recordStop(deviceId, { runId: run?.id, sentAtMs });
    });
    await Promise.all([writePromise, savePromise]);
  }

  async function updateRun({ id, workOrderId }, values) {
    const run = findById(
      selectWorkOrder(store.getState(), workOrderId).treatmentRuns,
      id,
    );
    if (isRunOpen(run)) {
      await edits.saveEdit({
        type: 'treatmentRun.update',
        workOrderId,
        recordId: id,
        record: run,
        values,
      });
    }
  }

  function endRun(run, endedAtMs, values) {
    return updateRun(run, {
      ...values,
      endedAt: new Date(endedAtMs).toISOString(),
    });
  }

  async function recordFinish(run, { receivedAtMs, wasTreating }) {
    const stopSentAtMs = selectStopSentAtMs(store.getState(), run);
    // A unit that never received this start still reports the end of its previous treatment.
    if (run.state === 'sent' && stopSentAtMs === null) {
      return;
    }
    const endedAtMs = wasTreating
      ? receivedAtMs
      : stopSentAtMs ?? estimateEndMs(run, receivedAtMs);
    const isStoppedEarly =
      stopSentAtMs !== null && !isStopIgnored(run, { stopSentAtMs, endedAtMs });
    await endRun(run, endedAtMs, {
      state: 'finished',
      endReason: isStoppedEarly ? 'stopped_early' : null,
    });
  }

  async function recordReport(report) {
    const { deviceId, runId, message, receivedAtMs } = report;
    const run = getOpenRun(deviceId);
    if (run?.id !== runId) {
      return;
    }
    if (message.type === 'error') {
      await endRun(run, estimateEndMs(run, receivedAtMs), {
        state: 'error',
        errorCode: message.code || null,
      });
    } else if (message.state === 'finished') {
      await recordFinish(run, report);
    } else if (run.state === 'sent') {
      await updateRun(run, { state: 'running' });
    }
  }

  /** A unit does not repeat its report, so one that storage refuses is tried again. */
  function queueReport(report) {
    runInSeries(() => recordReport(report)).catch(error => {
      if (error instanceof StorageWriteError) {
        setTimeout(() => queueReport(report), SAVE_RETRY_DELAY_MS);
      }
    });
  }

  function handleEvent(deviceId, message) {
    if (message.type !== 'state' && message.type !== 'error') {
      return;
    }
    const wasTreating = isTreating(deviceId);
    store.dispatch(
      updateConnection({ deviceId, isTreating: message.state === 'running' }),
    );
    const runId = getOpenRun(deviceId)?.id;
    if (runId) {
      queueReport({
        deviceId,
        runId,
        message,
        wasTreating,
        receivedAtMs: getNowMs(),
      });
    }
  }

  /** Records that the technician saw the unit running. */
  function confirmStart(run) {
    return runInSeries(() => updateRun(run, { state: 'running' }));
  }

  /** Records that the technician saw the unit idle: the run never started, or it has ended. */
  function closeRun(run) {
    return runInSeries(() => {
      if (isTreating(run.deviceId)) {
        throw new DeviceError('device_busy');
      }
      if (run.state === 'sent') {
        return endRun(run, Date.parse(run.startedAt), {
          state: 'error',
          endReason: 'not_started',
        });
      }
      const stopSentAtMs = selectStopSentAtMs(store.getState(), run);
      return endRun(run, estimateEndMs(run, getNowMs()), {
        state: 'finished',
        endReason: stopSentAtMs === null ? 'closed_manually' : 'stopped_early',
      });
    });
  }

  pool.subscribeToEvents(handleEvent);
  return {
    hasActiveTreatment,
    launchTreatment,
    stopTreatment,
    confirmStart,
    closeRun,
  };
}
