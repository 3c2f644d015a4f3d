import CodedError from '../utils/CodedError';

/** A failure of Bluetooth, a reading or a treatment. */
export default class DeviceError extends CodedError {
  constructor(code, cause) {
    super(code, `Device operation failed with code=${code}`, { cause });
    this.name = 'DeviceError';
  }
}
