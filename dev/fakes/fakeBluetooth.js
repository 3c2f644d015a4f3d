import DeviceError from '../../src/core/DeviceError';
import { createFakeDevice, PACKET_BYTES } from './fakeDevice';
import { FAKE_DEVICE_MODELS } from './fakeDeviceModels';

export const ADVERTISING_INTERVAL_MS = 400;
const DEFAULT_MTU = 23;

/** The stand-in for services/bluetooth.js. `devices` holds the fake devices, by serial. */
export function createFakeBluetooth(simulator) {
  const devices = Object.fromEntries(
    FAKE_DEVICE_MODELS.map(model => [
      model.serial,
      createFakeDevice({ model, simulator }),
    ]),
  );
  let scanTimer = null;

  function isReachable() {
    const { isBluetoothOff, isOutOfRange } = simulator.getState();
    return !isBluetoothOff && !isOutOfRange;
  }

  async function requirePoweredOn() {
    if (simulator.getState().isBluetoothOff) {
      throw new DeviceError('bluetooth_off');
    }
  }

  function startScan({ onPeripheral }) {
    scanTimer = setInterval(() => {
      Object.keys(devices)
        .filter(serial => isReachable() && !devices[serial].isConnected())
        .forEach(serial => onPeripheral({ id: serial, names: [serial] }));
    }, ADVERTISING_INTERVAL_MS);
  }

  function createLink(peripheralId, central) {
    const device = devices[peripheralId];
    return {
      async openLink() {
        device.acceptLink(central);
        return { mtu: DEFAULT_MTU };
      },
      async writeBytes(bytes) {
        if (!device.isConnected() || bytes.length > PACKET_BYTES) {
          throw new DeviceError('device_disconnected');
        }
        device.receiveBytes(bytes);
      },
      closeLink: device.dropLink,
    };
  }

  simulator.subscribeToState(() => {
    if (!isReachable()) {
      Object.values(devices).forEach(device => device.dropLink());
    }
  });

  return {
    devices,
    requirePoweredOn,
    startScan,
    stopScan: () => clearInterval(scanTimer),
    createLink,
  };
}
