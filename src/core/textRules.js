import { formatNumber } from '../utils/numbers';

/** Returns the react-hook-form rules of a text field. Without `requiredMessage` it is optional. */
export function buildTextRules({ maxLength, requiredMessage }) {
  return {
    validate: text => {
      const { length } = [...text.trim()];
      if (length === 0 && requiredMessage) {
        return requiredMessage;
      }
      return (
        length <= maxLength ||
        `Shorten this to ${formatNumber(maxLength)} characters.`
      );
    },
  };
}
