import { Platform } from 'react-native';
import { request, requestMultiple } from 'react-native-permissions';
import { permissions } from '../../src/services/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  [
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])(
  'asks for the Bluetooth permissions of Android API level %d',
  async (apiLevel, expectedNames) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    await permissions.requestBluetooth();

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedNames);
  },
);

test.each([
  ['granted', true],
  ['blocked', false],
  // The answer while Bluetooth is off.
  ['unavailable', true],
])(
  'takes the iOS Bluetooth status %s as %s',
  async (status, expectedResult) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    request.mockResolvedValueOnce(status);

    expect(await permissions.requestBluetooth()).toBe(expectedResult);
  },
);
