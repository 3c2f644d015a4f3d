import { formatNumber } from './numbers';

/** Returns "1 photo" or "3 photos". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "7", "7 and 8" or "7, 8 and 9". */
export function formatList(items) {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Counts as the server does: code points, without surrounding whitespace. */
export function countCharacters(text) {
  return [...text.trim()].length;
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
