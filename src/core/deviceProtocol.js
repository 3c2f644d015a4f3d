import { decodeUtf8, encodeUtf8 } from '../utils/utf8';
import { cleanDeviceText, isValidDeviceText } from './deviceText';
import {
  MAX_MEASURED_MAGNITUDE,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
} from './limits';

/** The Nordic UART Service and its two characteristics. */
export const GATT_UUIDS = {
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};

export const MAX_LINE_BYTES = 1024;
const NEWLINE_BYTE = 0x0a;
const UNIT_STATES = ['running', 'finished', 'error'];

/**
 * @typedef {{ type: 'sample', quantity: string, unit: string, value: number }
 *   | { type: 'state', state: 'running' | 'finished' }
 *   | { type: 'error', code: string }
 *   | { type: 'battery', batteryPct: number }} DeviceMessage
 */

export function encodeLine(object) {
  return encodeUtf8(`${JSON.stringify(object)}\n`);
}

/**
 * Returns a function that takes the next bytes of one connection, and returns the JSON values of
 * the lines that they complete. Overlong and malformed lines are discarded.
 */
export function createLineDecoder() {
  let lineBytes = [];

  return function decodeLines(bytes) {
    const lines = [];
    for (const byte of bytes) {
      if (byte === NEWLINE_BYTE) {
        lines.push(lineBytes);
        lineBytes = [];
      } else if (lineBytes.length <= MAX_LINE_BYTES) {
        lineBytes.push(byte);
      }
    }
    return lines
      .filter(line => line.length <= MAX_LINE_BYTES)
      .map(parseLine)
      .filter(value => value !== null);
  };
}

function parseLine(bytes) {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch {
    return null;
  }
}

/** @returns {DeviceMessage | null} Null for a line that is not a valid message. */
export function parseMessage(line) {
  switch (line.t) {
    case 'sample':
      return parseSample(line);
    case 'state':
      return parseState(line);
    case 'err':
      return parseError(line);
    case 'bat':
      return parseBattery(line);
    default:
      return null;
  }
}

function parseSample({ q: quantity, u: unit, v: value }) {
  const isValid =
    isValidDeviceText(quantity, MAX_UNIT_LENGTH) &&
    isValidDeviceText(unit, MAX_UNIT_LENGTH) &&
    Number.isFinite(value) &&
    Math.abs(value) <= MAX_MEASURED_MAGNITUDE;
  return isValid
    ? { type: 'sample', quantity: quantity.trim(), unit: unit.trim(), value }
    : null;
}

function parseState({ s: state }) {
  if (!UNIT_STATES.includes(state)) {
    return null;
  }
  return state === 'error'
    ? { type: 'error', code: '' }
    : { type: 'state', state };
}

/** An error counts even if its code is unusable. */
function parseError({ code }) {
  const isScalar = typeof code === 'string' || typeof code === 'number';
  return {
    type: 'error',
    code: isScalar ? cleanDeviceText(String(code), MAX_NAME_LENGTH) : '',
  };
}

function parseBattery({ v: value }) {
  const isValid = Number.isFinite(value) && value >= 0 && value <= 100;
  return isValid ? { type: 'battery', batteryPct: Math.round(value) } : null;
}
