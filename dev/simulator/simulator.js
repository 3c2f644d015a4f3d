/** The switches of the simulator panel, by section. Each is false at the start. */
export const SIMULATOR_SWITCHES = {
  Phone: {
    isOffline: 'No signal',
    isInBackground: 'App in the background',
    isStorageFull: 'Storage full',
  },
  Permissions: {
    isCameraDenied: 'Camera denied',
    isBluetoothDenied: 'Bluetooth denied',
  },
  Devices: {
    isBluetoothOff: 'Bluetooth off',
    isOutOfRange: 'Out of range (drops the link)',
    isNeverStable: 'Readings never stabilize',
    isRising: 'Readings rise slowly',
    isAerated: 'Aerated air (PH₃ at 0.1 ppm)',
    hasDeviceError: 'Error E12',
    isBatteryLow: 'Low battery',
    isUnitUnresponsive: 'Unit does not confirm commands',
  },
};

/** The buttons of the simulator panel, by section. Each sets its name to true. */
export const SIMULATOR_ACTIONS = {
  Devices: { finishTreatment: 'Finish the running treatment' },
};

/** The conditions that the fakes obey. The panel and the tests change them. */
export function createSimulator(initialState = {}) {
  const listeners = new Set();
  let state = initialState;

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener(changes));
  }

  function subscribeToState(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Calls `listener(value)` whenever the switch `name` is set. */
  function subscribeToSwitch(name, listener) {
    return subscribeToState(changes => {
      if (name in changes) {
        listener(changes[name]);
      }
    });
  }

  return {
    getState: () => state,
    setState,
    subscribeToState,
    subscribeToSwitch,
  };
}
