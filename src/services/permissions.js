import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

function listAndroidBluetoothPermissions() {
  if (Platform.Version >= ANDROID_12_API_LEVEL) {
    return [
      PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
      PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
    ];
  }
  return [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

async function requestPermissions(names) {
  const results = await requestMultiple(names);
  return names.every(name => results[name] === RESULTS.GRANTED);
}

async function requestBluetooth() {
  if (Platform.OS === 'android') {
    return requestPermissions(listAndroidBluetoothPermissions());
  }
  // iOS answers "unavailable" while Bluetooth is off, which is not a refusal.
  return (await request(PERMISSIONS.IOS.BLUETOOTH)) !== RESULTS.BLOCKED;
}

/** Each request resolves with whether the permission is granted. */
export const permissions = {
  requestCamera: () =>
    requestPermissions([
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    ]),
  requestBluetooth,
  openSettings: () => openSettings('application'),
};
