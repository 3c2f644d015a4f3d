import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

function listBluetoothPermissions() {
  if (Platform.OS === 'ios') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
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

/** Each request resolves with whether the permission is granted. */
export const permissions = {
  requestCamera: () =>
    requestPermissions([
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.CAMERA
        : PERMISSIONS.ANDROID.CAMERA,
    ]),
  requestBluetooth: () => requestPermissions(listBluetoothPermissions()),
  openSettings: () => openSettings('application'),
};
