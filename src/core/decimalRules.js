import { formatNumber, getLocale } from '../utils/numbers';
import {
  formatDecimalInput,
  parseDecimalInput,
  validateDecimalInput,
} from './decimalInput';

/** Returns the react-hook-form rules of a decimal field. Without `requiredMessage` it is optional. */
export function buildDecimalRules({
  min,
  max,
  isInteger = false,
  rangeMessage = `Enter a number from ${formatNumber(min)} to ${formatNumber(
    max,
  )}.`,
  requiredMessage,
}) {
  return {
    validate: text => {
      const { value, error } = validateDecimalInput(text, getLocale(), {
        min,
        max,
        rangeMessage,
      });
      if (error) {
        return error;
      }
      if (value === null) {
        return requiredMessage ?? true;
      }
      return !isInteger || Number.isInteger(value) || 'Enter a whole number.';
    },
  };
}

/** Returns the value of text that has passed its rules, or null if it is empty. */
export function parseDecimalField(text) {
  return parseDecimalInput(text, getLocale()).value;
}

export function formatDecimalField(value) {
  return formatDecimalInput(value ?? null, getLocale());
}
