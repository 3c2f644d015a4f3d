/** SVG path data in canvas pixels, so that lines keep their width and stay crisp at any zoom. */
import { MIN_OUTLINE_VERTEX_COUNT } from '../../../core/completion';
import { RECTANGLE_OUTLINE } from '../../../core/planGeometry';
import { getGridStepM } from '../../../core/planGrid';
import { projectPosition } from '../../../core/planViewport';

/** Returns every `lineInterval`th grid line that crosses the canvas. */
export function buildGridPath({ x, y, scale, canvas }, lineInterval) {
  'worklet';
  const stepPx = getGridStepM(scale) * scale * lineInterval;
  let path = '';
  for (let lineX = x % stepPx; lineX <= canvas.width; lineX += stepPx) {
    path += `M${lineX.toFixed(1)} 0V${canvas.height}`;
  }
  for (let lineY = y % stepPx; lineY <= canvas.height; lineY += stepPx) {
    path += `M0 ${lineY.toFixed(1)}H${canvas.width}`;
  }
  return path;
}

export function buildOutlinePath(outline, viewport) {
  'worklet';
  const commands = outline.map((vertex, index) => {
    const { x, y } = projectPosition(vertex, viewport);
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return (
    commands.join('') + (outline.length >= MIN_OUTLINE_VERTEX_COUNT ? 'Z' : '')
  );
}

/** Returns the canvas with the plan as a hole, under the even-odd fill rule. */
export function buildExteriorPath(viewport) {
  'worklet';
  const { width, height } = viewport.canvas;
  return `M0 0H${width}V${height}H0Z${buildOutlinePath(
    RECTANGLE_OUTLINE,
    viewport,
  )}`;
}
