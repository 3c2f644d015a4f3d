import { formatNumber } from '../utils/numbers';
import { countCharacters } from '../utils/text';
import { MAX_NAME_LENGTH } from './limits';

/** Returns the user's text for `text` that exceeds `maxLength`, or null. */
export function getLengthError(text, maxLength) {
  return countCharacters(text) > maxLength
    ? `Shorten this to ${formatNumber(maxLength)} characters.`
    : null;
}

/** Returns the react-hook-form rules of a text field. Without `requiredMessage` it is optional. */
export function buildTextRules({ maxLength, requiredMessage }) {
  return {
    validate: text => {
      if (text.trim() === '' && requiredMessage) {
        return requiredMessage;
      }
      return getLengthError(text, maxLength) ?? true;
    },
  };
}

export function buildNameRules(requiredMessage) {
  return buildTextRules({ maxLength: MAX_NAME_LENGTH, requiredMessage });
}
