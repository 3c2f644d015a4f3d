import { countReservedReadings } from '../../core/clearance';
import DeviceError from '../../core/DeviceError';
import { MAX_READING_COUNT } from '../../core/limits';
import { selectPairedDevice } from '../../store/deviceSelectors';
import { selectWorkOrder } from '../../store/workOrderSelectors';
import { generateId } from '../../utils/ids';
import { createMeasurement } from './measurement';

/** How long the samples of an ended reading can keep arriving. */
const DRAIN_DELAY_MS = 1200;
const POLL_INTERVAL_MS = 1000;

function waitForDrain() {
  return new Promise(resolve => setTimeout(resolve, DRAIN_DELAY_MS));
}

/** Sends the commands of a reading, and saves its result. One reading runs at a time. */
export function createReadingController({
  services,
  store,
  edits,
  pool,
  hasActiveTreatment,
  getNowMs,
}) {
  const drainPromises = new Map();
  let lastMeasurement = null;

  /**
   * `stop` ends a stream but also a treatment, which another phone may have started. A device
   * that could be treating is therefore polled, and never streams.
   */
  function canSendStop(deviceId) {
    const device = selectPairedDevice(store.getState(), deviceId);
    return (
      device.deviceType !== 'treatment_unit' && !hasActiveTreatment(deviceId)
    );
  }

  /** Asks the device for samples. Returns a function that ends the request, if one is needed. */
  function requestSamples({ deviceId, mode, sendCommand }) {
    const requestSample = () => sendCommand({ cmd: 'read', mode: 'instant' });
    if (mode === 'instant') {
      requestSample();
      return null;
    }
    if (!canSendStop(deviceId)) {
      requestSample();
      const timer = setInterval(requestSample, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
    sendCommand({ cmd: 'read', mode: 'stream' });
    return async () => {
      if (canSendStop(deviceId)) {
        await sendCommand({ cmd: 'stop' });
      }
    };
  }

  /**
   * Throws a DeviceError if the device is not connected.
   *
   * @param {'instant' | 'stabilized'} mode
   */
  function startMeasurement(deviceId, mode) {
    lastMeasurement?.cancelMeasurement();
    const connection = pool.getConnection(deviceId);
    const measurement = createMeasurement({
      deviceId,
      mode,
      getNowMs,
      onEnd: handleEnd,
    });
    const unsubscribe = pool.subscribeToEvents((sourceId, event) => {
      if (sourceId === deviceId) {
        measurement.handleEvent(event);
      }
    });
    const previousDrain = Promise.resolve(drainPromises.get(deviceId));
    let endRequest = null;

    function sendCommand(command) {
      return connection.sendCommand(command).catch(measurement.failMeasurement);
    }

    function handleEnd(status) {
      unsubscribe();
      drainPromises.set(
        deviceId,
        Promise.all([previousDrain, endRequest?.()]).then(waitForDrain),
      );
      if (status === 'done' || status === 'unstable') {
        services.vibration.vibrate();
      }
    }

    previousDrain.then(() => {
      if (measurement.getState().status === 'measuring') {
        measurement.startSampling();
        endRequest = requestSamples({ deviceId, mode, sendCommand });
      }
    });
    lastMeasurement = measurement;
    return measurement;
  }

  /** Saves all of `readings` on the point, or none. */
  async function saveReadings({ workOrderId, pointId, readings }) {
    const workOrder = selectWorkOrder(store.getState(), workOrderId);
    const remainingCount =
      MAX_READING_COUNT - workOrder.readings.length - readings.length;
    if (remainingCount < 0) {
      throw new DeviceError('too_many_readings');
    }
    if (remainingCount < countReservedReadings(workOrder)) {
      throw new DeviceError('readings_reserved');
    }
    await edits.saveEdits(
      readings.map(reading => ({
        type: 'reading.create',
        workOrderId,
        payload: { id: generateId(), pointId, instrument: '', ...reading },
      })),
    );
  }

  function saveManualReading({
    workOrderId,
    pointId,
    quantity,
    unit,
    value,
    instrument,
  }) {
    const reading = {
      source: 'manual',
      deviceId: null,
      instrument,
      mode: 'instant',
      quantity,
      unit,
      value,
      isUnstable: false,
      trend: null,
      takenAt: new Date(getNowMs()).toISOString(),
    };
    return saveReadings({ workOrderId, pointId, readings: [reading] });
  }

  return { startMeasurement, saveReadings, saveManualReading };
}
