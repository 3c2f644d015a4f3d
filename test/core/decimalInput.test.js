import {
  formatDecimalInput,
  parseDecimalInput,
  validateDecimalInput,
} from '../../src/core/decimalInput';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'];
const RANGE = { min: -30, max: 70, rangeMessage: 'Out of range.' };

describe.each(LOCALES)('in %s', locale => {
  test.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    ['-0', 0],
    ['007', 7],
    ['+4', 4],
    ['12.5', 12.5],
    ['12,5', 12.5],
    [' 12 , 5 ', 12.5],
    [',5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['\u22125,5', -5.5],
    ['\u2013 5', -5],
    ['1 500', 1500],
    ['1\u202f500,5', 1500.5],
    ['1’500.5', 1500.5],
    ['1,500.25', 1500.25],
    ['1.500,25', 1500.25],
    ['1,000,000', 1000000],
    ['1.000.000', 1000000],
    ['1,00,000', 100000],
    ['１２．５', 12.5],
    ['\u0661\u0662\u066b\u0665', 12.5],
  ])('reads "%s" as %p', (text, value) => {
    expect(parseDecimalInput(text, locale)).toEqual({ value });
  });

  test.each([
    'abc',
    '-',
    ',',
    '1e3',
    '0x10',
    'Infinity',
    '--5',
    '5-',
    '1.2.3',
    '1,,5',
    '12 5',
    '1,5.5',
    '12²',
    '½',
  ])('refuses "%s"', text => {
    expect(parseDecimalInput(text, locale)).toEqual({
      errorCode: 'invalid_number',
    });
  });

  test.each([null, 0, -12.5, 1.125, 0.0000001, 1000000])(
    'reads its own text for %p',
    value => {
      const text = formatDecimalInput(value, locale);

      expect(parseDecimalInput(text, locale)).toEqual({ value });
    },
  );

  test('reads a number as the locale displays it', () => {
    const text = (-123456.75).toLocaleString(locale);

    expect(parseDecimalInput(text, locale)).toEqual({ value: -123456.75 });
  });
});

test.each([
  ['1.500', 'en-US', { value: 1.5 }],
  ['1,500', 'de-DE', { value: 1.5 }],
  ['1,500', 'en-US', { errorCode: 'ambiguous_number' }],
  ['1.500', 'de-DE', { errorCode: 'ambiguous_number' }],
  ['1.500', 'fr-FR', { errorCode: 'ambiguous_number' }],
])('reads "%s" in %s as %o', (text, locale, expectedResult) => {
  expect(parseDecimalInput(text, locale)).toEqual(expectedResult);
});

test.each([
  ['-30', { value: -30 }],
  ['70', { value: 70 }],
  ['', { value: null }],
  ['-30.1', { error: 'Out of range.' }],
  ['70.1', { error: 'Out of range.' }],
  ['warm', { error: 'Enter a number, such as 12.5.' }],
  ['1,500', { error: 'This could mean two numbers. Type 1500 or 1.5.' }],
])('validates "%s" as %o', (text, expectedResult) => {
  expect(validateDecimalInput(text, 'en-US', RANGE)).toEqual(expectedResult);
});
