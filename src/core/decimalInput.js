const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const EASTERN_ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SIGN_AND_DIGITS = /^([+-]?)([\d., ]*\d[\d., ]*)$/;
// Groups of three, or of two before the last as in India, with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;

/**
 * Reads a number as people type it. Text with two possible values is an error, never a guess.
 *
 * @param {string} text
 * @param {string} locale Decides only whether "1,500" or "1.500" is a decimal fraction.
 * @returns {{ value: number | null } | { errorCode: 'invalid_number' | 'ambiguous_number' }}
 */
export function parseDecimalInput(text, locale) {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') {
    return { value: null };
  }
  const match = normalizedText.match(SIGN_AND_DIGITS);
  if (!match) {
    return { errorCode: 'invalid_number' };
  }

  const [, sign, digits] = match;
  const separator = findDecimalSeparator(digits);
  if (
    separator &&
    separator !== getDecimalSeparator(locale) &&
    GROUPED_INTEGER.test(digits)
  ) {
    return { errorCode: 'ambiguous_number' };
  }

  const [integer, fraction = ''] = separator
    ? digits.split(separator)
    : [digits];
  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  const magnitude = Number(
    `${integer.replace(/\D/g, '')}.${fraction.replaceAll(' ', '')}`,
  );
  if (!isValidInteger || !Number.isFinite(magnitude)) {
    return { errorCode: 'invalid_number' };
  }
  return { value: sign === '-' && magnitude > 0 ? -magnitude : magnitude };
}

/** Returns text without grouping that parseDecimalInput reads back as `value`. */
export function formatDecimalInput(value, locale) {
  if (value === null) {
    return '';
  }
  return value
    .toLocaleString('en-US', {
      useGrouping: false,
      maximumSignificantDigits: 15,
    })
    .replace('.', getDecimalSeparator(locale));
}

/**
 * Parses `text` and checks its range. Empty text gives a null value.
 *
 * @returns {{ value: number | null } | { error: string }} `error` is text for the user.
 */
export function validateDecimalInput(text, locale, { min, max, rangeMessage }) {
  const { value, errorCode } = parseDecimalInput(text, locale);
  if (errorCode === 'ambiguous_number') {
    const parts = normalizeCharacters(text).split(/[.,]/);
    const fraction = formatDecimalInput(Number(parts.join('.')), locale);
    return {
      error: `This could mean two numbers. Type ${parts.join(
        '',
      )} or ${fraction}.`,
    };
  }
  if (errorCode) {
    return {
      error: `Enter a number, such as ${formatDecimalInput(12.5, locale)}.`,
    };
  }
  if (value !== null && (value < min || value > max)) {
    return { error: rangeMessage };
  }
  return { value };
}

function normalizeCharacters(text) {
  return (
    text
      // NFKC would turn the ² of "12²" into a digit.
      .replace(/[²³¹]/g, '^')
      .normalize('NFKC')
      .replace(/[\u061c\u200b-\u200f]/g, '')
      .replace(EASTERN_ARABIC_DIGITS, digit => digit.charCodeAt(0) % 16)
      .replaceAll('\u066b', '.')
      .replace(MINUS_SIGNS, '-')
      .replace(/(\d)['’\u066c](?=\d)/g, '$1 ')
      .replace(/\s+/g, ' ')
      .replace(/ ?([+.,-]) ?/g, '$1')
      .trim()
  );
}

/** The last separator is the decimal one, unless it repeats. */
function findDecimalSeparator(digits) {
  const separator = digits.match(/[.,]/g)?.at(-1);
  return separator &&
    digits.indexOf(separator) === digits.lastIndexOf(separator)
    ? separator
    : null;
}

function getDecimalSeparator(locale) {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}
