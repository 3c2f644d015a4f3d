import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import DeviceError from '../core/DeviceError';
import { GATT_UUIDS } from '../core/deviceProtocol';

const DEFAULT_MTU = 23;
// Android negotiates only on request. A whole start command then fits in one write.
const REQUESTED_MTU = 185;
// Android 14 can negotiate 517, but one write carries at most 512 bytes.
const MAX_MTU = 515;
const TRANSIENT_STATES = [State.Unknown, State.Resetting];
const STATE_ERROR_CODES = {
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unauthorized]: 'bluetooth_denied',
  [State.Unsupported]: 'bluetooth_unsupported',
};
const ERROR_CODES = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetooth_denied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

let manager = null;

/** Created on first use, because iOS asks for the Bluetooth permission at that moment. */
function getManager() {
  manager ??= new BleManager();
  return manager;
}

function convertError(error) {
  return new DeviceError(
    ERROR_CODES[error.errorCode] ?? 'device_disconnected',
    error,
  );
}

function throwDeviceError(error) {
  throw convertError(error);
}

function waitForKnownState() {
  return new Promise(resolve => {
    const subscription = getManager().onStateChange(state => {
      if (!TRANSIENT_STATES.includes(state)) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
}

async function requirePoweredOn() {
  const state = await waitForKnownState();
  if (state !== State.PoweredOn) {
    throw new DeviceError(STATE_ERROR_CODES[state]);
  }
}

function startScan({ onPeripheral, onError }) {
  const handleError = error => onError(convertError(error));
  getManager()
    .startDeviceScan(
      null,
      { scanMode: ScanMode.LowLatency },
      (error, device) => {
        if (error) {
          handleError(error);
        } else {
          onPeripheral({
            id: device.id,
            names: [device.localName, device.name],
          });
        }
      },
    )
    .catch(handleError);
}

/** Never rejects: a scan that cannot be stopped has already ended. */
function stopScan() {
  return Promise.allSettled([getManager().stopDeviceScan()]);
}

function createLink(peripheralId, { onBytes, onDisconnect }) {
  const subscriptions = [];
  let isCancelled = false;

  /** An error ends the subscription, which leaves the link useless. */
  function handleNotification(error, characteristic) {
    if (error) {
      onDisconnect();
    } else {
      onBytes(
        Uint8Array.from(atob(characteristic.value ?? ''), character =>
          character.charCodeAt(0),
        ),
      );
    }
  }

  async function openLink() {
    await getManager().connectToDevice(peripheralId, {
      requestMTU: REQUESTED_MTU,
    });
    const { mtu } =
      await getManager().discoverAllServicesAndCharacteristicsForDevice(
        peripheralId,
      );
    if (!isCancelled) {
      subscriptions.push(
        getManager().onDeviceDisconnected(peripheralId, () => onDisconnect()),
        getManager().monitorCharacteristicForDevice(
          peripheralId,
          GATT_UUIDS.service,
          GATT_UUIDS.notify,
          handleNotification,
        ),
      );
    }
    return { mtu: Math.min(mtu ?? DEFAULT_MTU, MAX_MTU) };
  }

  function writeBytes(bytes) {
    return getManager().writeCharacteristicWithResponseForDevice(
      peripheralId,
      GATT_UUIDS.service,
      GATT_UUIDS.write,
      btoa(String.fromCharCode(...bytes)),
    );
  }

  /** Also cancels a connection attempt. Never rejects: the link may already be lost. */
  function closeLink() {
    isCancelled = true;
    subscriptions.forEach(subscription => subscription.remove());
    return Promise.allSettled([
      getManager().cancelDeviceConnection(peripheralId),
    ]);
  }

  return {
    openLink: () => openLink().catch(throwDeviceError),
    writeBytes: bytes => writeBytes(bytes).catch(throwDeviceError),
    closeLink,
  };
}

/** Moves bytes. Framing, timeouts and reconnection are in controllers/devices/. */
export const bluetooth = { requirePoweredOn, startScan, stopScan, createLink };
