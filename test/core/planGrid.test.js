import { calculateDistanceM } from '../../src/core/planGeometry';
import {
  getGridStepM,
  getScaleBarLengthM,
  snapPosition,
} from '../../src/core/planGrid';
import {
  assertProperty,
  buildNumberArbitrary,
  positionArbitrary,
  sizeArbitrary,
} from '../support/planArbitraries';

test.each([
  [0.15, 100, 500],
  [8, 2, 10],
  [16, 1, 5],
  [200, 0.1, 0.5],
])(
  'at %d pixels per meter the grid is %d m and the scale bar %d m',
  (scale, ...expected) => {
    expect([getGridStepM(scale), getScaleBarLengthM(scale, 120)]).toEqual(
      expected,
    );
  },
);

test('snaps to the edge of a plan that ends between grid lines', () => {
  const viewport = { scale: 16, widthM: 12.3, heightM: 10 };

  expect(snapPosition({ x: 0.995, y: 0.52 }, viewport)).toEqual({
    x: 1,
    y: 0.5,
  });
});

test('snapping moves a position by less than one cell', () => {
  assertProperty(
    positionArbitrary,
    sizeArbitrary,
    buildNumberArbitrary(0.1, 200),
    (position, size, scale) => {
      const snapped = snapPosition(position, { scale, ...size });

      expect(calculateDistanceM(position, snapped, size)).toBeLessThan(
        getGridStepM(scale),
      );
    },
  );
});
