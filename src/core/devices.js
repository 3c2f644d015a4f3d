import { DEVICE_TYPES } from './deviceTypes';

const LOW_BATTERY_PCT = 20;

export const CONNECTION_LABELS = {
  connected: 'Connected',
  connecting: 'Connecting',
  disconnected: 'Not connected',
};

/** Returns "Gas meter GM-20417". */
export function formatDeviceName({ deviceType, serial }) {
  return `${DEVICE_TYPES[deviceType].label} ${serial}`;
}

export function isBatteryLow({ batteryPct }) {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

/** Returns null if `treatmentType` allows the device's type. */
export function getDeviceTypeWarning({ deviceType }, treatmentType) {
  if (treatmentType.deviceTypes.includes(deviceType)) {
    return null;
  }
  const label = DEVICE_TYPES[deviceType].label.toLowerCase();
  return `${treatmentType.name} does not use a ${label}.`;
}

/** Puts the devices that `treatmentType` allows first, and a treatment unit before the meters. */
export function sortDevices(devices, { deviceTypes }) {
  const isAllowed = device => deviceTypes.includes(device.deviceType);
  const isUnit = device => device.deviceType === 'treatment_unit';
  return [...devices].sort(
    (a, b) => isAllowed(b) - isAllowed(a) || isUnit(b) - isUnit(a),
  );
}
