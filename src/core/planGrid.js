import { clampPosition } from './planViewport';

const MIN_GRID_CELL_PX = 14;
// The largest ratio of one round length to the one before it.
const MAX_LENGTH_RATIO = 2.5;

/** Returns the smallest of ..., 0.5, 1, 2, 5, 10, ... that is at least `minLength`. */
function getRoundLength(minLength) {
  'worklet';
  const magnitude = 10 ** Math.floor(Math.log10(minLength));
  const multiple = [1, 2, 5].find(value => value * magnitude >= minLength);
  return (multiple ?? 10) * magnitude;
}

/** @param {number} scale Pixels per meter. */
export function getGridStepM(scale) {
  'worklet';
  return getRoundLength(MIN_GRID_CELL_PX / scale);
}

/** Returns a round length that is at most `maxWidthPx` wide. */
export function getScaleBarLengthM(scale, maxWidthPx) {
  'worklet';
  return getRoundLength(maxWidthPx / MAX_LENGTH_RATIO / scale);
}

/** The plan's far edge counts as a grid line, because `sideM` need not be a multiple of `stepM`. */
function snapCoordinate(coordinate, sideM, stepM) {
  'worklet';
  const gridLine = (Math.round((coordinate * sideM) / stepM) * stepM) / sideM;
  return 1 - coordinate < Math.abs(gridLine - coordinate) ? 1 : gridLine;
}

/** Returns the nearest intersection of the visible grid that is on the plan. */
export function snapPosition({ x, y }, { scale, widthM, heightM }) {
  'worklet';
  const stepM = getGridStepM(scale);
  return clampPosition({
    x: snapCoordinate(x, widthM, stepM),
    y: snapCoordinate(y, heightM, stepM),
  });
}

export function constrainPosition(position, viewport, isSnapping) {
  'worklet';
  return isSnapping
    ? snapPosition(position, viewport)
    : clampPosition(position);
}

/** Moves `position` by one cell of the visible grid. Each axis of `direction` is -1, 0 or 1. */
export function stepPosition({ x, y }, direction, { scale, widthM, heightM }) {
  const stepM = getGridStepM(scale);
  return clampPosition({
    x: x + (direction.x * stepM) / widthM,
    y: y + (direction.y * stepM) / heightM,
  });
}
