import { listEdges } from './planGeometry';
import {
  clampPosition,
  clampValue,
  projectPosition,
  unprojectLocation,
} from './planViewport';

/** Gives each item a target 56 pixels across. */
export const HIT_RADIUS_PX = 28;
/** For a tap that would otherwise add something, so that items can be placed close together. */
export const NARROW_HIT_RADIUS_PX = 16;

function getDistancePx(first, second) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the item nearest to `location`, or null if none is within `radiusPx`. */
export function findNearestItem(items, location, viewport, radiusPx) {
  'worklet';
  let nearestItem = null;
  let minDistancePx = radiusPx;
  for (const item of items) {
    const distancePx = getDistancePx(projectPosition(item, viewport), location);
    if (distancePx <= minDistancePx) {
      nearestItem = item;
      minDistancePx = distancePx;
    }
  }
  return nearestItem;
}

export function isNearPlan(location, viewport) {
  const position = clampPosition(unprojectLocation(location, viewport));
  const nearestLocation = projectPosition(position, viewport);
  return getDistancePx(nearestLocation, location) <= HIT_RADIUS_PX;
}

/** Returns the index of the edge under `location`, or null. */
export function findEdgeIndex(outline, location, viewport) {
  const distancesPx = listEdges(
    outline.map(vertex => projectPosition(vertex, viewport)),
  ).map(edge => getEdgeDistancePx(edge, location));
  const minDistancePx = Math.min(...distancesPx);
  return minDistancePx <= NARROW_HIT_RADIUS_PX
    ? distancesPx.indexOf(minDistancePx)
    : null;
}

function getEdgeDistancePx({ start, end }, location) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  if (squaredLength === 0) {
    return getDistancePx(location, start);
  }
  const dotProduct =
    (location.x - start.x) * deltaX + (location.y - start.y) * deltaY;
  const fraction = clampValue(dotProduct / squaredLength, 0, 1);
  return getDistancePx(location, {
    x: start.x + fraction * deltaX,
    y: start.y + fraction * deltaY,
  });
}
