import decodeQR from 'qr/decode.js';
import { decodeUtf8 } from '../../utils/utf8';

const DECODED_SIDE_PX = 400;

/** Returns the text of the QR code in RGBA pixels, or null if they hold none. */
export function decodePixels({ width, height, buffer }) {
  try {
    return decodeQR(
      { width, height, data: new Uint8Array(buffer) },
      { textDecoder: decodeUtf8 },
    );
  } catch {
    // decodeQR throws for every frame without a readable code.
    return null;
  }
}

/** Decodes the central square of a react-native-nitro-image `snapshot`, then frees its bitmaps. */
export async function decodeSnapshot(snapshot) {
  const side = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - side) / 2);
  const top = Math.floor((snapshot.height - side) / 2);
  let square;
  let resizedSquare;
  try {
    square = await snapshot.cropAsync(left, top, left + side, top + side);
    resizedSquare = await square.resizeAsync(DECODED_SIDE_PX, DECODED_SIDE_PX);
    return decodePixels(await resizedSquare.toRawPixelDataAsync());
  } finally {
    [snapshot, square, resizedSquare].forEach(image => image?.dispose());
  }
}
