import fc from 'fast-check';
import {
  buildCircleOutline,
  calculateDistanceM,
  calculateMedianSpacingM,
  calculateOutlineArea,
  canFitPositions,
  convertPosition,
  isOutlineSelfCrossing,
  RECTANGLE_OUTLINE,
} from '../../src/core/planGeometry';
import {
  assertProperty,
  buildNumberArbitrary,
  positionArbitrary,
  sizeArbitrary,
} from '../support/planArbitraries';

const SIZE = { widthM: 10, heightM: 10 };
const radiiArbitrary = fc.array(buildNumberArbitrary(0.05, 0.5), {
  minLength: 3,
  maxLength: 40,
});

/** Reads "x,y x,y ..." in meters on a plan of SIZE. */
function parseOutline(text) {
  return text.split(' ').map(pair => {
    const [x, y] = pair.split(',');
    return { x: x / SIZE.widthM, y: y / SIZE.heightM };
  });
}

/** Vertices at equal angles around the center never form a crossing. */
function buildStarOutline(radii) {
  return radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return {
      x: 0.5 + radius * Math.cos(angle),
      y: 0.5 + radius * Math.sin(angle),
    };
  });
}

test('calculates the area of an L shape', () => {
  const outline = parseOutline('0,0 6,0 6,3 4,3 4,8 0,8');

  expect(calculateOutlineArea({ outline, ...SIZE })).toBeCloseTo(38);
});

test.each([
  ['two vertices', '0,0 5,5'],
  ['crossing edges', '0,0 5,5 5,0 0,5'],
])('gives no area for %s', (_name, text) => {
  expect(
    calculateOutlineArea({ outline: parseOutline(text), ...SIZE }),
  ).toBeNull();
});

test.each([
  ['a triangle', '0,0 5,0 0,5', false],
  ['a U shape with collinear edges', '0,0 3,0 3,5 6,5 6,0 9,0 9,9 0,9', false],
  ['a vertex in a straight wall', '0,0 3,1 9,3 9,9', false],
  ['a vertex on its neighbor', '0,0 5,0 5,0 5,5 0,5', false],
  ['a crossing by the closing edge', '0,0 5,0 0,5 5,5', true],
  ['a vertex on another edge', '0,0 9,3 9,9 3,1 0,9', true],
])('%s (%s) is self-crossing: %s', (_name, text, expected) => {
  expect(isOutlineSelfCrossing(parseOutline(text))).toBe(expected);
});

test('the area of the rectangle is the width times the height', () => {
  assertProperty(sizeArbitrary, size => {
    expect(
      calculateOutlineArea({ outline: RECTANGLE_OUTLINE, ...size }),
    ).toBeCloseTo(size.widthM * size.heightM);
  });
});

test('the area of a star is the sum of its triangles', () => {
  assertProperty(radiiArbitrary, sizeArbitrary, (radii, size) => {
    const sine = Math.sin((2 * Math.PI) / radii.length);
    const expectedFraction = radii.reduce(
      (sum, radius, index) => sum + (radius * radii.at(index - 1) * sine) / 2,
      0,
    );

    const areaM2 = calculateOutlineArea({
      outline: buildStarOutline(radii),
      ...size,
    });

    expect(areaM2).toBeCloseTo(expectedFraction * size.widthM * size.heightM);
  });
});

test('the area does not depend on the direction of drawing', () => {
  assertProperty(radiiArbitrary.map(buildStarOutline), outline => {
    expect(
      calculateOutlineArea({ outline: outline.toReversed(), ...SIZE }),
    ).toBeCloseTo(calculateOutlineArea({ outline, ...SIZE }));
  });
});

test('the area of the circle is that of a true circle', () => {
  assertProperty(sizeArbitrary, size => {
    const expectedM2 = Math.PI * (Math.min(size.widthM, size.heightM) / 2) ** 2;

    const areaM2 = calculateOutlineArea({
      outline: buildCircleOutline(size),
      ...size,
    });

    expect(areaM2 / expectedM2).toBeCloseTo(1, 6);
  });
});

test('the coordinates of the circle are from 0 to 1', () => {
  assertProperty(sizeArbitrary, size => {
    const coordinates = buildCircleOutline(size).flatMap(Object.values);

    expect(coordinates.filter(value => value < 0 || value > 1)).toEqual([]);
  });
});

test('converting positions that fit another size keeps their distance', () => {
  assertProperty(
    positionArbitrary,
    positionArbitrary,
    sizeArbitrary,
    sizeArbitrary,
    (start, end, oldSize, newSize) => {
      fc.pre(canFitPositions([start, end], oldSize, newSize));

      const newStart = convertPosition(start, oldSize, newSize);
      const newEnd = convertPosition(end, oldSize, newSize);

      expect(calculateDistanceM(newStart, newEnd, newSize)).toBeCloseTo(
        calculateDistanceM(start, end, oldSize),
      );
    },
  );
});

test.each([
  ['no position', [], Infinity],
  ['one position', [0], Infinity],
  ['evenly spaced positions', [0, 0.5, 1], 5],
  ['one close pair among five', [0, 0.01, 0.5, 0.75, 1], 2.5],
])('calculates the median spacing of %s', (_name, xValues, expected) => {
  const positions = xValues.map(x => ({ x, y: 0 }));

  expect(calculateMedianSpacingM(positions, SIZE)).toBe(expected);
});
