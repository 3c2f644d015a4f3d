/** A socket that never connects. */
export function createSilentSocket() {
  return { send() {}, close() {} };
}

/** Connects through `openSocket`, unless the simulator has no signal. */
export function createFakeWebSocket({ simulator, openSocket }) {
  let lastSocket = null;

  simulator.subscribeToSwitch('isOffline', isOffline => {
    if (isOffline) {
      lastSocket?.close();
    }
  });

  return {
    openSocket(url) {
      lastSocket = simulator.getState().isOffline
        ? createSilentSocket()
        : openSocket(url);
      return lastSocket;
    },
  };
}
