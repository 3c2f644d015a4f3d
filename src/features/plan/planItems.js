/**
 * @typedef {object} PlanItem A point or an outline vertex, as something to select and move.
 * @property {string} id A point's id, or one derived from `vertexIndex`.
 * @property {number} x
 * @property {number} y
 * @property {number} [vertexIndex] Absent for a point.
 */
import { hasPosition } from '../../core/planGeometry';

export function getVertexId(vertexIndex) {
  return `vertex-${vertexIndex}`;
}

export function isVertex(item) {
  return item.vertexIndex !== undefined;
}

export function listVertexItems(outline) {
  return outline.map(({ x, y }, vertexIndex) => ({
    id: getVertexId(vertexIndex),
    x,
    y,
    vertexIndex,
  }));
}

export function listPointItems(points) {
  return points.filter(hasPosition).map(({ id, x, y }) => ({ id, x, y }));
}
