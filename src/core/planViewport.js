/**
 * Maps positions on the plan (0 to 1) to locations on the canvas (pixels).
 *
 * A worklet captures what it calls when it is defined, so each one comes after those it calls.
 *
 * @typedef {object} Viewport
 * @property {number} x The canvas location of the plan's left edge.
 * @property {number} y The canvas location of the plan's top edge.
 * @property {number} scale Pixels per meter.
 * @property {number} fitScale The scale at which the whole plan is visible.
 * @property {number} widthM
 * @property {number} heightM
 * @property {{ width: number, height: number }} canvas
 */

const MIN_ZOOM = 0.5;
// The larger of these two limits applies.
const MAX_ZOOM = 4;
const MAX_PIXELS_PER_METER = 200;
const MIN_VISIBLE_PX = 64;

export function clampValue(value, min, max) {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function clampPosition({ x, y }) {
  'worklet';
  return { x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) };
}

export function projectPosition(position, viewport) {
  'worklet';
  return {
    x: viewport.x + position.x * viewport.widthM * viewport.scale,
    y: viewport.y + position.y * viewport.heightM * viewport.scale,
  };
}

/** The result is outside 0 to 1 for a `location` beside the plan. */
export function unprojectLocation(location, viewport) {
  'worklet';
  return {
    x: (location.x - viewport.x) / (viewport.widthM * viewport.scale),
    y: (location.y - viewport.y) / (viewport.heightM * viewport.scale),
  };
}

/** Moves the plan by `offset`, but never out of sight. */
export function panViewport(viewport, offset) {
  'worklet';
  const { x, y, scale, widthM, heightM, canvas } = viewport;
  return {
    ...viewport,
    x: clampValue(
      x + offset.x,
      MIN_VISIBLE_PX - widthM * scale,
      canvas.width - MIN_VISIBLE_PX,
    ),
    y: clampValue(
      y + offset.y,
      MIN_VISIBLE_PX - heightM * scale,
      canvas.height - MIN_VISIBLE_PX,
    ),
  };
}

/** Multiplies the scale by `factor`. What is at the location `focus` stays there. */
export function zoomViewport(viewport, factor, focus) {
  'worklet';
  const scale = clampValue(
    viewport.scale * factor,
    viewport.fitScale * MIN_ZOOM,
    Math.max(viewport.fitScale * MAX_ZOOM, MAX_PIXELS_PER_METER),
  );
  const growth = scale / viewport.scale - 1;
  return panViewport(
    { ...viewport, scale },
    { x: (viewport.x - focus.x) * growth, y: (viewport.y - focus.y) * growth },
  );
}

/** Returns the viewport that centers the whole plan within `insets` of the canvas. */
export function fitViewport({ widthM, heightM }, canvas, insets) {
  const { left, top, right, bottom } = insets;
  const width = Math.max(canvas.width - left - right, MIN_VISIBLE_PX);
  const height = Math.max(canvas.height - top - bottom, MIN_VISIBLE_PX);
  const scale = Math.min(width / widthM, height / heightM);
  return {
    x: left + (width - widthM * scale) / 2,
    y: top + (height - heightM * scale) / 2,
    scale,
    fitScale: scale,
    widthM,
    heightM,
    canvas,
  };
}

export function getCanvasCenter({ canvas }) {
  return { x: canvas.width / 2, y: canvas.height / 2 };
}

/** Centers `position` if it is less than `marginPx` inside the canvas. */
export function revealPosition(viewport, position, marginPx) {
  const location = projectPosition(position, viewport);
  const center = getCanvasCenter(viewport);
  const offset = { x: center.x - location.x, y: center.y - location.y };
  const isVisible =
    Math.abs(offset.x) <= center.x - marginPx &&
    Math.abs(offset.y) <= center.y - marginPx;
  return isVisible ? viewport : panViewport(viewport, offset);
}
