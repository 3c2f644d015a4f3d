import { isValidDeviceText } from './deviceText';
import { DEVICE_TYPES } from './deviceTypes';
import { MAX_NAME_LENGTH } from './limits';

const PREFIX = 'DEV1';
const FIELD_COUNT = 4;

/**
 * Parses `DEV1|<deviceType>|<serial>|<bleName>`. Any other text gives null.
 *
 * @returns {{ deviceType: string, serial: string, bleName: string } | null}
 */
export function parseDeviceQrCode(text) {
  const fields = text.split('|').map(field => field.trim());
  const [prefix, deviceType, serial, bleName] = fields;
  const isValid =
    fields.length === FIELD_COUNT &&
    prefix === PREFIX &&
    Object.hasOwn(DEVICE_TYPES, deviceType) &&
    isValidDeviceText(serial, MAX_NAME_LENGTH) &&
    isValidDeviceText(bleName, MAX_NAME_LENGTH);
  return isValid ? { deviceType, serial, bleName } : null;
}
