export function encodeUtf8(text) {
  return new TextEncoder().encode(text);
}

/** Throws a URIError if `bytes` are not UTF-8. Hermes has no TextDecoder. */
export function decodeUtf8(bytes) {
  return decodeURIComponent(
    Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`).join(
      '',
    ),
  );
}
