import { execFileSync } from 'node:child_process';
import { transformFileSync } from '@babel/core';
import { parseDecimalInput } from '../../src/core/decimalInput';

/** A process cannot change its time zone under Jest, so the conversion runs in a new one. */
function pickDateInTimeZone(timeZone, localTime) {
  const { code } = transformFileSync('src/core/pickerDates.js');
  const script = `${code}; exports.convertFromPickerDate(new Date('${localTime}'), 'date')`;
  return execFileSync(process.execPath, ['--print', script], {
    env: { TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

test.each([
  ['00:15', 'Pacific/Pago_Pago'],
  ['23:45', 'Pacific/Pago_Pago'],
  ['00:15', 'Pacific/Tongatapu'],
  ['23:45', 'Pacific/Tongatapu'],
])(
  'date taken for an instant: a date picked at %s in %s is unchanged',
  (time, timeZone) => {
    expect(pickDateInTimeZone(timeZone, `2027-03-15T${time}`)).toBe(
      '2027-03-15',
    );
  },
);

test.each(['en-US', 'de-DE'])(
  'number as typed: 1,5 is 1.5 in the locale %s',
  locale => {
    expect(parseDecimalInput('1,5', locale)).toEqual({ value: 1.5 });
  },
);
