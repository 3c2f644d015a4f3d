/**
 * @typedef {{ x: number, y: number }} Position Fractions of the plan's width and height, from 0 to
 * 1, with the origin at the top left.
 */
import { MIN_OUTLINE_VERTEX_COUNT } from './completion';

const CIRCLE_VERTEX_COUNT = 36;
// Absorbs floating-point error, in the units of a Position.
const EPSILON = 1e-12;

export const RECTANGLE_OUTLINE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Returns a regular polygon that has the area of the largest circle that fits the plan. */
export function buildCircleOutline({ widthM, heightM }) {
  const stepAngle = (2 * Math.PI) / CIRCLE_VERTEX_COUNT;
  // The area of a polygon with its vertices on a circle, relative to that of the circle.
  const areaRatio = Math.sin(stepAngle) / stepAngle;
  const radiusM = Math.min(widthM, heightM) / 2 / Math.sqrt(areaRatio);
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    // Half a step turns an edge to each side of the plan, so that every vertex is on the plan.
    const angle = (index + 0.5) * stepAngle;
    return {
      x: 0.5 + (radiusM * Math.sin(angle)) / widthM,
      y: 0.5 - (radiusM * Math.cos(angle)) / heightM,
    };
  });
}

export function hasPosition(point) {
  return typeof point.x === 'number';
}

export function isSamePosition(first, second) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y) < EPSILON;
}

export function isOutlineClosed(outline) {
  return outline.length >= MIN_OUTLINE_VERTEX_COUNT;
}

/** Edge `i` starts at vertex `i`. The last edge of a closed outline ends at the first vertex. */
export function listEdges(outline) {
  const starts = isOutlineClosed(outline) ? outline : outline.slice(0, -1);
  return starts.map((start, index) => ({
    start,
    end: outline[(index + 1) % outline.length],
  }));
}

export function getMidpoint(start, end) {
  'worklet';
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

export function calculateDistanceM(start, end, { widthM, heightM }) {
  'worklet';
  return Math.hypot((end.x - start.x) * widthM, (end.y - start.y) * heightM);
}

/** Returns the median distance to the nearest other position, or Infinity for fewer than two. */
export function calculateMedianSpacingM(positions, size) {
  const calculateSpacingM = position =>
    Math.min(
      ...positions
        .filter(other => other !== position)
        .map(other => calculateDistanceM(position, other, size)),
    );
  const spacingsM = positions.map(calculateSpacingM).sort((a, b) => a - b);
  return spacingsM[Math.floor(spacingsM.length / 2)] ?? Infinity;
}

/** Returns whether two edges that are not neighbors cross or touch. */
export function isOutlineSelfCrossing(outline) {
  const edges = listEdges(outline).filter(
    ({ start, end }) => !isSamePosition(start, end),
  );
  return edges.some((edge, index) =>
    edges
      .slice(index + 2, index === 0 ? -1 : undefined)
      .some(otherEdge => hasIntersection(edge, otherEdge)),
  );
}

/** Returns the area in m², or null if the outline is not closed or crosses itself. */
export function calculateOutlineArea({ outline, widthM, heightM }) {
  if (!isOutlineClosed(outline) || isOutlineSelfCrossing(outline)) {
    return null;
  }
  const shoelaceSum = listEdges(outline).reduce(
    (sum, { start, end }) => sum + start.x * end.y - end.x * start.y,
    0,
  );
  return (Math.abs(shoelaceSum) / 2) * widthM * heightM;
}

/** Returns the position on a plan of `newSize` that is as many meters from the top left. */
export function convertPosition({ x, y }, oldSize, newSize) {
  return {
    x: Math.min(1, (x * oldSize.widthM) / newSize.widthM),
    y: Math.min(1, (y * oldSize.heightM) / newSize.heightM),
  };
}

/** Returns whether `positions` lie within a plan of `newSize` without being rescaled. */
export function canFitPositions(positions, oldSize, newSize) {
  return positions.every(
    ({ x, y }) =>
      x <= newSize.widthM / oldSize.widthM + EPSILON &&
      y <= newSize.heightM / oldSize.heightM + EPSILON,
  );
}

/** Returns 1 or -1 for the side of the edge's line that `position` is on, or 0 if it is on it. */
function getOrientation({ start, end }, position) {
  const crossProduct =
    (end.x - start.x) * (position.y - start.y) -
    (end.y - start.y) * (position.x - start.x);
  return Math.abs(crossProduct) < EPSILON ? 0 : Math.sign(crossProduct);
}

function isOnOneSide(edge, { start, end }) {
  return getOrientation(edge, start) * getOrientation(edge, end) > 0;
}

function hasOverlap(first, second, axis) {
  const getMin = ({ start, end }) => Math.min(start[axis], end[axis]);
  const getMax = ({ start, end }) => Math.max(start[axis], end[axis]) + EPSILON;
  return getMin(first) <= getMax(second) && getMin(second) <= getMax(first);
}

function hasIntersection(first, second) {
  return (
    !isOnOneSide(first, second) &&
    !isOnOneSide(second, first) &&
    hasOverlap(first, second, 'x') &&
    hasOverlap(first, second, 'y')
  );
}
