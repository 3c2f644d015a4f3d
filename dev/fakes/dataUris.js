export function encodeDataUri(bytes, type) {
  const binaryText = Array.from(bytes, byte => String.fromCharCode(byte)).join(
    '',
  );
  return `data:${type};base64,${btoa(binaryText)}`;
}

export function decodeDataUri(uri) {
  const [, type, base64] = uri.match(/^data:(.*?);base64,(.*)$/);
  return new Blob(
    [Uint8Array.from(atob(base64), character => character.charCodeAt(0))],
    { type },
  );
}
