// Control characters and unpaired surrogates, which the server would remove.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

/** Returns the start of `text` in a form that the server stores unchanged. */
export function cleanDeviceText(text, maxLength) {
  const characters = [...text.replace(UNPRINTABLE_CHARACTERS, '').trim()];
  return characters.slice(0, maxLength).join('').trim();
}

/** Returns whether `value`, once trimmed, is text that the server stores unchanged. */
export function isValidDeviceText(value, maxLength) {
  return (
    typeof value === 'string' &&
    value.trim() !== '' &&
    value.trim() === cleanDeviceText(value, maxLength)
  );
}
