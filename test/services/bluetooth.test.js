/** Runs the JavaScript of react-native-ble-plx on a mock of its native module. */
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';
import { GATT_UUIDS } from '../../src/core/deviceProtocol';
import { bluetooth } from '../../src/services/bluetooth';

jest.mock('react-native-ble-plx', () => {
  const resolveWith = value => jest.fn(async () => value);
  require('react-native').NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: resolveWith('PoweredOn'),
    startDeviceScan: resolveWith(),
    stopDeviceScan: resolveWith(),
    connectToDevice: resolveWith({}),
    discoverAllServicesAndCharacteristicsForDevice: resolveWith({ mtu: 185 }),
    servicesForDevice: resolveWith([]),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    writeCharacteristicForDevice: resolveWith({}),
    cancelTransaction: resolveWith(),
    cancelDeviceConnection: resolveWith({}),
  };
  return jest.requireActual('react-native-ble-plx');
});

const { BlePlx } = NativeModules;
const CLIENT_COUNT_AT_IMPORT = BlePlx.createClient.mock.calls.length;

async function connectLink() {
  const listeners = { onBytes: jest.fn(), onDisconnect: jest.fn() };
  const link = bluetooth.createLink('AA:BB', listeners);
  await link.openLink();
  return { link, ...listeners };
}

function emitNotification(value) {
  const transactionId = BlePlx.monitorCharacteristicForDevice.mock.lastCall[3];
  DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
}

test('creates no native client at import', () => {
  expect(CLIENT_COUNT_AT_IMPORT).toBe(0);
});

test.each([
  ['PoweredOff', 'bluetooth_off'],
  ['Unauthorized', 'bluetooth_denied'],
])('waits past the state Unknown and reports %s as %s', async (state, code) => {
  BlePlx.state.mockResolvedValueOnce('Unknown');
  const statePromise = bluetooth.requirePoweredOn();
  await jest.advanceTimersByTimeAsync(0);

  DeviceEventEmitter.emit('StateChangeEvent', state);

  await expect(statePromise).rejects.toMatchObject({ code });
});

describe('a scan', () => {
  afterEach(() => bluetooth.stopScan());

  test('reports the advertised name and the cached one', () => {
    const onPeripheral = jest.fn();
    bluetooth.startScan({ onPeripheral });

    DeviceEventEmitter.emit('ScanEvent', [
      null,
      { id: 'AA:BB', localName: 'GM-1', name: 'Meter' },
    ]);

    expect(onPeripheral).toHaveBeenCalledWith({
      id: 'AA:BB',
      names: ['GM-1', 'Meter'],
    });
  });

  test('reports that location services are off', () => {
    const onError = jest.fn();
    bluetooth.startScan({ onError });

    DeviceEventEmitter.emit('ScanEvent', [
      JSON.stringify({ errorCode: BleErrorCode.LocationServicesDisabled }),
      null,
    ]);

    expect(onError.mock.lastCall[0].code).toBe('location_off');
  });
});

describe('a link', () => {
  test('writes bytes as base64, with response', async () => {
    const { link } = await connectLink();

    await link.writeBytes(Uint8Array.of(0xc2, 0xb0));

    expect(BlePlx.writeCharacteristicForDevice).toHaveBeenCalledWith(
      'AA:BB',
      GATT_UUIDS.service,
      GATT_UUIDS.write,
      'wrA=',
      true,
      expect.any(String),
    );
  });

  test('passes on half a UTF-8 character as its byte', async () => {
    const { onBytes } = await connectLink();

    emitNotification('wg==');

    expect(onBytes).toHaveBeenCalledWith(Uint8Array.of(0xc2));
  });

  test('reports a disconnection', async () => {
    const { onDisconnect } = await connectLink();

    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: 'AA:BB' }]);

    expect(onDisconnect).toHaveBeenCalled();
  });

  test('reports a failed subscription as a disconnection', async () => {
    const message = JSON.stringify({
      errorCode: BleErrorCode.CharacteristicNotFound,
    });
    BlePlx.monitorCharacteristicForDevice.mockRejectedValueOnce(
      new Error(message),
    );

    const { onDisconnect } = await connectLink();
    await jest.advanceTimersByTimeAsync(0);

    expect(onDisconnect).toHaveBeenCalled();
  });

  test('does not subscribe if it is disconnected while connecting', async () => {
    BlePlx.monitorCharacteristicForDevice.mockClear();
    const link = bluetooth.createLink('AA:BB', {});

    await Promise.all([link.openLink(), link.closeLink()]);

    expect(BlePlx.monitorCharacteristicForDevice).not.toHaveBeenCalled();
  });
});
