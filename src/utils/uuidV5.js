/* eslint-disable no-bitwise */
import uuid from 'react-native-uuid';
import { encodeUtf8 } from './utf8';

const BLOCK_BYTES = 64;
const ROUND_COUNT = 80;
const INITIAL_HASH = [
  0x67452301, 0xefcdab89, 0x98badcfe, 0x10325476, 0xc3d2e1f0,
];
// One for each 20 rounds.
const ROUND_FUNCTIONS = [
  (b, c, d) => ((b & c) | (~b & d)) + 0x5a827999,
  (b, c, d) => (b ^ c ^ d) + 0x6ed9eba1,
  (b, c, d) => ((b & c) | (b & d) | (c & d)) + 0x8f1bbcdc,
  (b, c, d) => (b ^ c ^ d) + 0xca62c1d6,
];

/**
 * Returns the UUIDv5 of RFC 9562. The v5 of react-native-uuid returns other values, because it
 * takes the hexadecimal text of the hash for its bytes.
 */
export function computeUuidV5(namespace, name) {
  const bytes = computeSha1([...uuid.parse(namespace), ...encodeUtf8(name)]);
  bytes[6] = (bytes[6] & 0x0f) | 0x50;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  return uuid.unparse(bytes);
}

/** SHA-1 as RFC 3174 defines it. Hermes has no crypto. */
function computeSha1(bytes) {
  const blockCount = Math.ceil((bytes.length + 9) / BLOCK_BYTES);
  const paddedBytes = new Uint8Array(blockCount * BLOCK_BYTES);
  paddedBytes.set([...bytes, 0x80]);
  new DataView(paddedBytes.buffer).setUint32(
    paddedBytes.length - 4,
    bytes.length * 8,
  );

  let hash = INITIAL_HASH;
  for (let index = 0; index < blockCount; index++) {
    hash = hashBlock(
      hash,
      new DataView(paddedBytes.buffer, index * BLOCK_BYTES),
    );
  }
  return hash.flatMap(word =>
    [24, 16, 8, 0].map(shift => (word >>> shift) & 0xff),
  );
}

function hashBlock(hash, block) {
  const words = [];
  let [a, b, c, d, e] = hash;
  for (let round = 0; round < ROUND_COUNT; round++) {
    words[round] =
      round < 16
        ? block.getInt32(4 * round)
        : rotateLeft(
            words[round - 3] ^
              words[round - 8] ^
              words[round - 14] ^
              words[round - 16],
            1,
          );
    const roundValue = ROUND_FUNCTIONS[Math.floor(round / 20)](b, c, d);
    const sum = rotateLeft(a, 5) + roundValue + e + words[round];
    [a, b, c, d, e] = [sum | 0, a, rotateLeft(b, 30), c, d];
  }
  return [a, b, c, d, e].map((word, index) => (word + hash[index]) | 0);
}

function rotateLeft(word, bitCount) {
  return (word << bitCount) | (word >>> (32 - bitCount));
}
