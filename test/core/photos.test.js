import { calculatePhotoSize } from '../../src/core/photos';

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [640, 480, { width: 640, height: 480 }],
])('resizes %i by %i to %o', (width, height, expectedSize) => {
  expect(calculatePhotoSize({ width, height })).toEqual(expectedSize);
});
