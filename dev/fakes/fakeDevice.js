import { createLineDecoder, encodeLine } from '../../src/core/deviceProtocol';
import { splitIntoChunks } from '../../src/utils/arrays';
import { MINUTE_MS } from '../../src/utils/dates';

export const PACKET_BYTES = 20;
const RESPONSE_DELAY_MS = 600;
const SAMPLE_INTERVAL_MS = 1000;
const LOW_BATTERY_PCT = 12;
const ERROR_MESSAGE = { t: 'err', code: 'E12' };

function getSampleFactor(index, { isNeverStable, isRising }) {
  if (isNeverStable) {
    return 1 + 0.2 * Math.sin(index);
  }
  return isRising ? 1 + 0.002 * index : 1;
}

/** The firmware of one device, as docs/devices.md describes it: bytes in, bytes out. */
export function createFakeDevice({ model, simulator }) {
  const receivedCommands = [];
  let central = null;
  let decodeLines = null;
  let streamTimer = null;
  let treatmentTimer = null;
  let profile = null;
  let treatmentMessage = null;
  let scriptedValues = [];

  function sendMessage(message) {
    splitIntoChunks(encodeLine(message), PACKET_BYTES).forEach(packet =>
      central?.onBytes(packet),
    );
  }

  function sendBattery() {
    const { isBatteryLow } = simulator.getState();
    sendMessage({
      t: 'bat',
      v: isBatteryLow ? LOW_BATTERY_PCT : model.batteryPct,
    });
  }

  function sendSamples({ index, isStream }) {
    const { isAerated, hasDeviceError } = simulator.getState();
    if (hasDeviceError) {
      sendMessage(ERROR_MESSAGE);
      return;
    }
    const factor = getSampleFactor(index, simulator.getState());
    for (const sample of model.listSamples({
      index,
      isStream,
      isAerated,
      profile,
    })) {
      const value =
        scriptedValues.shift() ?? Number((sample.v * factor).toPrecision(3));
      sendMessage({ t: 'sample', ...sample, v: value });
    }
  }

  function startReading(mode) {
    clearInterval(streamTimer);
    if (mode === 'instant') {
      setTimeout(
        () => sendSamples({ index: 0, isStream: false }),
        RESPONSE_DELAY_MS,
      );
      return;
    }
    let index = 0;
    streamTimer = setInterval(
      () => sendSamples({ index: index++, isStream: true }),
      SAMPLE_INTERVAL_MS,
    );
  }

  function reportTreatment(message) {
    treatmentMessage = message;
    if (!simulator.getState().isUnitUnresponsive) {
      sendMessage(message);
    }
  }

  function endTreatment(message) {
    if (profile) {
      profile = null;
      clearTimeout(treatmentTimer);
      reportTreatment(message);
    }
  }

  function finishTreatment() {
    endTreatment({ t: 'state', s: 'finished' });
  }

  function startTreatment(newProfile) {
    if (simulator.getState().hasDeviceError) {
      reportTreatment(ERROR_MESSAGE);
      return;
    }
    if (!profile) {
      profile = newProfile;
      treatmentTimer = setTimeout(
        finishTreatment,
        profile.durationMin * MINUTE_MS,
      );
    }
    reportTreatment({ t: 'state', s: 'running' });
  }

  function handleCommand(command) {
    receivedCommands.push(command);
    if (command.cmd === 'read') {
      startReading(command.mode);
    } else if (command.cmd === 'start') {
      setTimeout(() => startTreatment(command.profile), RESPONSE_DELAY_MS);
    } else if (command.cmd === 'stop') {
      clearInterval(streamTimer);
      setTimeout(finishTreatment, RESPONSE_DELAY_MS);
    }
  }

  function acceptLink(newCentral) {
    central = newCentral;
    decodeLines = createLineDecoder();
    sendBattery();
    if (treatmentMessage) {
      reportTreatment(treatmentMessage);
    }
  }

  /** Ends the stream. A treatment continues. */
  function dropLink() {
    const lostCentral = central;
    central = null;
    clearInterval(streamTimer);
    lostCentral?.onDisconnect();
  }

  simulator.subscribeToSwitch('isBatteryLow', sendBattery);
  simulator.subscribeToSwitch('hasDeviceError', hasError => {
    if (hasError) {
      endTreatment(ERROR_MESSAGE);
    }
  });
  simulator.subscribeToSwitch('finishTreatment', finishTreatment);

  return {
    receivedCommands,
    isConnected: () => central !== null,
    acceptLink,
    dropLink,
    receiveBytes: bytes => decodeLines(bytes).forEach(handleCommand),
    sendMessage,
    /** The next samples take these values, in order. */
    scriptSamples(values) {
      scriptedValues = [...values];
    },
  };
}
