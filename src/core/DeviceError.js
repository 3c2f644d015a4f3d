/** A failure of Bluetooth, a reading or a treatment. `code` selects the user's message. */
export default class DeviceError extends Error {
  constructor(code, cause) {
    super(`Device operation failed with code=${code}`, { cause });
    this.name = 'DeviceError';
    this.code = code;
  }
}
