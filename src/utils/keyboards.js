import { Platform } from 'react-native';

/** Neither decimal pad has a minus key, and on iOS "numeric" has none either. */
export function getDecimalKeyboardType({ canBeNegative }) {
  if (!canBeNegative) {
    return 'decimal-pad';
  }
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}
