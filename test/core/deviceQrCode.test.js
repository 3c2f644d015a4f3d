import { parseDeviceQrCode } from '../../src/core/deviceQrCode';

test.each([
  'DEV1|gas_meter|GM-1|Meter 1',
  ' \tDEV1|gas_meter|GM-1|Meter 1\r\n',
  'DEV1 | gas_meter | GM-1 | Meter 1',
])('parses %j', text => {
  expect(parseDeviceQrCode(text)).toEqual({
    deviceType: 'gas_meter',
    serial: 'GM-1',
    bleName: 'Meter 1',
  });
});

test.each([
  ['other text', 'HELLO'],
  ['empty text', ''],
  ['another version', 'DEV2|gas_meter|1|a'],
  ['an unknown type', 'DEV1|toString|1|a'],
  ['a missing field', 'DEV1|gas_meter|1'],
  ['an extra field', 'DEV1|gas_meter|1|a|b'],
  ['a blank serial', 'DEV1|gas_meter| |a'],
  ['a control character', 'DEV1|gas_meter|1\u00002|a'],
  ['an unpaired surrogate', 'DEV1|gas_meter|1\ud800|a'],
  ['an overlong serial', `DEV1|gas_meter|${'1'.repeat(121)}|a`],
  ['an overlong name', `DEV1|gas_meter|1|${'a'.repeat(121)}`],
])('returns null for %s', (_, text) => {
  expect(parseDeviceQrCode(text)).toBeNull();
});
