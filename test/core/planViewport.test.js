import fc from 'fast-check';
import {
  fitViewport,
  panViewport,
  projectPosition,
  revealPosition,
  unprojectLocation,
  zoomViewport,
} from '../../src/core/planViewport';
import {
  assertProperty,
  buildNumberArbitrary,
  buildPositionMatcher,
  positionArbitrary,
  sizeArbitrary,
} from '../support/planArbitraries';

const CANVAS = { width: 400, height: 500 };
const INSETS = { left: 20, top: 20, right: 20, bottom: 20 };
const FITTED_VIEWPORT = fitViewport(
  { widthM: 20, heightM: 15 },
  CANVAS,
  INSETS,
);

const offsetArbitrary = fc.record({
  x: buildNumberArbitrary(-5000, 5000),
  y: buildNumberArbitrary(-5000, 5000),
});
const viewportArbitrary = fc
  .tuple(sizeArbitrary, buildNumberArbitrary(0.1, 100), offsetArbitrary)
  .map(([size, factor, offset]) =>
    panViewport(
      zoomViewport(fitViewport(size, CANVAS, INSETS), factor, { x: 0, y: 0 }),
      offset,
    ),
  );

function isOnCanvas({ x, y }) {
  return x >= 0 && x <= CANVAS.width && y >= 0 && y <= CANVAS.height;
}

test('unprojecting reverses projecting at any zoom and pan', () => {
  assertProperty(positionArbitrary, viewportArbitrary, (position, viewport) => {
    const location = projectPosition(position, viewport);

    expect(unprojectLocation(location, viewport)).toEqual(
      buildPositionMatcher(position),
    );
  });
});

test('fitting shows every position', () => {
  assertProperty(positionArbitrary, sizeArbitrary, (position, size) => {
    const viewport = fitViewport(size, CANVAS, INSETS);

    expect(isOnCanvas(projectPosition(position, viewport))).toBe(true);
  });
});

test('zooming in keeps the position at the focus in its location', () => {
  assertProperty(
    positionArbitrary,
    viewportArbitrary,
    buildNumberArbitrary(1, 50),
    (position, viewport, factor) => {
      const focus = projectPosition(position, viewport);

      const zoomed = zoomViewport(viewport, factor, focus);

      expect(projectPosition(position, zoomed)).toEqual(
        buildPositionMatcher(focus),
      );
    },
  );
});

test('revealing brings any position onto the canvas', () => {
  assertProperty(positionArbitrary, viewportArbitrary, (position, viewport) => {
    const revealed = revealPosition(viewport, position, 10);

    expect(isOnCanvas(projectPosition(position, revealed))).toBe(true);
  });
});

test('panning stops while the plan is still in sight', () => {
  const viewport = panViewport(FITTED_VIEWPORT, { x: 9000, y: -9000 });

  expect(isOnCanvas(projectPosition({ x: 0, y: 1 }, viewport))).toBe(true);
});

test.each([
  [0.001, 9],
  [1000, 200],
])('zooming by %d stops at %d pixels per meter', (factor, expectedScale) => {
  expect(zoomViewport(FITTED_VIEWPORT, factor, { x: 0, y: 0 }).scale).toBe(
    expectedScale,
  );
});
