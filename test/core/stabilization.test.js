import {
  appendSample,
  countStableValues,
  getStableMean,
  getTrend,
  listTraceValues,
} from '../../src/core/stabilization';

const repeatValues = (values, count) => Array(count).fill(values).flat();
const buildRamp = (start, step) =>
  Array.from({ length: 10 }, (_, index) => start + index * step);

test.each([
  ['9 equal values', repeatValues([12], 9), null],
  ['10 values within 2 %', repeatValues([12, 12.1], 5), 12.05],
  ['values at exactly 2 %', repeatValues([0.294, 0.306], 5), 0.3],
  ['values just past 2 %', repeatValues([97.99, 102.01], 5), null],
  ['10 zeros', repeatValues([0], 10), 0],
  ['negative values', repeatValues([-20, -20.2], 5), -20.1],
  ['an outlier before the window', [99, ...repeatValues([12], 10)], 12],
  ['values whose sum has a float error', repeatValues([0.7], 10), 0.7],
])('getStableMean of %s', (_, values, expectedMean) => {
  expect(getStableMean(values)).toBe(expectedMean);
});

test('counts only the values since the last outlier', () => {
  expect(countStableValues([12, 50, 12, 12.1, 12])).toBe(3);
});

test.each([
  ['a slow rise', buildRamp(23, 0.06), 'rising'],
  ['a slow fall', buildRamp(400, -1), 'falling'],
  ['a rise below zero', buildRamp(-20, 0.06), 'rising'],
  ['a rise of 0.3 %', buildRamp(0.29, 0.0001), 'rising'],
  [
    'one sensor step at the end',
    [...repeatValues([60.87], 9), 61.19],
    'rising',
  ],
  [
    'one sensor step at the start',
    [61.19, ...repeatValues([60.87], 9)],
    'falling',
  ],
  ['a step that reverts', [...repeatValues([60.87], 8), 61.19, 60.87], null],
  ['noise', repeatValues([11.8, 12.2], 5), null],
  ['a negligible drift', buildRamp(400, 0.01), null],
  ['zeros', repeatValues([0], 10), null],
])('getTrend of %s', (_, values, expectedTrend) => {
  expect(getTrend(values)).toBe(expectedTrend);
});

test.each([
  ['continues after a gap of 2.5 s', { value: 2 }, 2500, [1, 2]],
  ['restarts after a longer gap', { value: 2 }, 2501, [2]],
  ['restarts after a change of unit', { value: 2, unit: 'ppb' }, 1000, [2]],
  ['ignores a duplicate', { value: 1 }, 10, [1]],
  ['keeps a different value that arrives early', { value: 9 }, 10, [1, 9]],
  ['keeps an equal value one second later', { value: 1 }, 1000, [1, 1]],
])('a trace %s', (_, changes, receivedAtMs, expectedValues) => {
  const sample = { quantity: 'PH3', unit: 'ppm', value: 1 };
  const trace = appendSample(undefined, sample, 0);

  const newTrace = appendSample(trace, { ...sample, ...changes }, receivedAtMs);

  expect(listTraceValues(newTrace)).toEqual(expectedValues);
});
