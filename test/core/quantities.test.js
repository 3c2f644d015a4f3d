import { describeMutation } from '../../src/core/mutationDescriptions';
import {
  formatMeasuredValue,
  formatReading,
  groupReadingsByQuantity,
} from '../../src/core/quantities';
import { buildReading } from '../support/factories';

test.each([
  [0.304, '0.304'],
  [0.004, '0.004'],
  [0.3000001, '0.3000001'],
  [299.96, '299.96'],
  [1250, '1,250'],
  [-0, '0'],
])('shows %d as %s', (value, expectedText) => {
  expect(formatMeasuredValue(value)).toBe(expectedText);
});

test.each([
  ['ph₃', '12 ppm PH₃'],
  ['SO2F2', '12 ppm SO2F2'],
  ['constructor', '12 ppm constructor'],
])('names the quantity %s', (quantity, expectedText) => {
  expect(formatReading(buildReading({ quantity }))).toBe(expectedText);
});

test('does not group readings in different units', () => {
  const readings = [
    buildReading({ unit: 'ppm' }),
    buildReading({ unit: 'ppb' }),
  ];

  expect(groupReadingsByQuantity(readings)).toHaveLength(2);
});

test('describes a queued reading without rounding it', () => {
  const payload = buildReading({ value: 0.304, isUnstable: true });

  expect(describeMutation({ type: 'reading.create', payload }).detail).toBe(
    '0.304 ppm PH₃ · Unstable',
  );
});
