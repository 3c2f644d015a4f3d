function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether `text` contains every word of `searchText`, ignoring case and accents. */
export function containsAllWords(text, searchText) {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
