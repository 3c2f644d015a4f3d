import { appendSample, summarizeTrace } from '../../core/stabilization';

export const SAMPLE_TIMEOUT_MS = 15000;
export const STABILIZATION_TIMEOUT_MS = 180000;
/** How long an instant reading waits after its first sample for the device's other quantities. */
const INSTANT_COLLECTION_MS = 750;
const MAX_QUANTITY_COUNT = 8;

/**
 * @typedef {object} MeasurementState
 * @property {'measuring' | 'done' | 'unstable' | 'failed' | 'idle'} status
 * @property {import('../../core/stabilization').Trace[]} traces One for each quantity.
 * @property {object[]} readings What can be saved, once the status is `done` or `unstable`.
 * @property {{ code: string, deviceCode?: string } | null} error
 * @property {number} elapsedMs
 */

/**
 * Turns the events of one device into the result of one reading. Its state is kept outside the
 * Redux store, so that a sample renders only the components that subscribe to it.
 */
export function createMeasurement({ deviceId, mode, getNowMs, onEnd }) {
  const listeners = new Set();
  const traces = new Map();
  const createdAtMs = Date.now();
  /** @type {MeasurementState} */
  let state = {
    status: 'measuring',
    traces: [],
    readings: [],
    error: null,
    elapsedMs: 0,
  };
  let isSampling = false;
  let sampleTimer = null;
  let resultTimer = null;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function endMeasurement(changes) {
    if (state.status !== 'measuring') {
      return;
    }
    isSampling = false;
    clearTimeout(sampleTimer);
    clearTimeout(resultTimer);
    setState(changes);
    onEnd(state.status);
  }

  function failMeasurement(error) {
    endMeasurement({ status: 'failed', traces: [], error });
  }

  function cancelMeasurement() {
    endMeasurement({ status: 'idle', traces: [] });
  }

  function summarizeTraces() {
    return state.traces.map(trace => summarizeTrace(trace, Date.now()));
  }

  function finishMeasurement() {
    const takenAt = new Date(getNowMs()).toISOString();
    const readings = summarizeTraces().map(summary => ({
      ...summary,
      isUnstable: mode === 'stabilized' && summary.isUnstable,
      source: 'device',
      deviceId,
      mode,
      takenAt,
    }));
    const isUnstable = readings.some(reading => reading.isUnstable);
    endMeasurement({ status: isUnstable ? 'unstable' : 'done', readings });
  }

  function restartSampleTimer() {
    clearTimeout(sampleTimer);
    sampleTimer = setTimeout(
      () => failMeasurement({ code: 'sample_timeout' }),
      SAMPLE_TIMEOUT_MS,
    );
  }

  /** Samples that arrive before this call belong to an earlier reading. */
  function startSampling() {
    isSampling = true;
    restartSampleTimer();
    if (mode === 'stabilized') {
      resultTimer = setTimeout(finishMeasurement, STABILIZATION_TIMEOUT_MS);
    }
  }

  function handleSample(sample) {
    const trace = traces.get(sample.quantity);
    const isAccepted = trace
      ? mode === 'stabilized'
      : traces.size < MAX_QUANTITY_COUNT;
    if (!isAccepted) {
      return;
    }
    restartSampleTimer();
    traces.set(sample.quantity, appendSample(trace, sample, Date.now()));
    setState({
      traces: [...traces.values()],
      elapsedMs: Date.now() - createdAtMs,
    });

    if (mode === 'instant') {
      resultTimer ??= setTimeout(finishMeasurement, INSTANT_COLLECTION_MS);
    } else if (!summarizeTraces().some(summary => summary.isUnstable)) {
      finishMeasurement();
    }
  }

  function handleEvent(event) {
    if (event.type === 'sample' && isSampling) {
      handleSample(event);
    } else if (event.type === 'error') {
      failMeasurement({ code: 'device_error', deviceCode: event.code });
    } else if (event.type === 'disconnected') {
      failMeasurement({ code: 'device_disconnected' });
    }
  }

  function subscribeToState(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    subscribeToState,
    startSampling,
    handleEvent,
    failMeasurement,
    cancelMeasurement,
  };
}
