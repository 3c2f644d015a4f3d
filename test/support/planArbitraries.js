import fc from 'fast-check';
import { MAX_PLAN_SIDE_M, MIN_PLAN_SIDE_M } from '../../src/core/limits';

const SEED = 20270108;

/** Checks a property with a fixed seed. The last argument is the predicate. */
export function assertProperty(...args) {
  fc.assert(fc.property(...args), { seed: SEED });
}

/** Evenly distributed, unlike fc.double, most of whose values are tiny. */
export function buildNumberArbitrary(min, max) {
  return fc
    .integer({ min: min * 1000, max: max * 1000 })
    .map(value => value / 1000);
}

export const positionArbitrary = fc.record({
  x: buildNumberArbitrary(0, 1),
  y: buildNumberArbitrary(0, 1),
});

export const sizeArbitrary = fc.record({
  widthM: buildNumberArbitrary(MIN_PLAN_SIDE_M, MAX_PLAN_SIDE_M),
  heightM: buildNumberArbitrary(MIN_PLAN_SIDE_M, MAX_PLAN_SIDE_M),
});

export function buildPositionMatcher({ x, y }) {
  return { x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) };
}
