import {
  buildPointEdit,
  describeFindings,
  summarizePoints,
} from '../../src/core/points';
import { buildPestEntry, buildPoint, buildReading } from '../support/factories';

const point = buildPoint();
const pointId = point.id;

test.each([
  ['no records', {}, { level: null, isChecked: false }],
  [
    'only a reading',
    { readings: [buildReading({ pointId })] },
    { level: null, isChecked: true },
  ],
  [
    'two pest entries',
    { pestEntries: [3, 1].map(level => buildPestEntry({ pointId, level })) },
    { level: 3, isChecked: true },
  ],
])('summarizes a point with %s', (_, records, expectedSummary) => {
  const workOrder = {
    points: [point],
    readings: [],
    pestEntries: [],
    ...records,
  };

  expect(summarizePoints(workOrder)).toMatchObject([expectedSummary]);
});

test('describes the latest reading and the pests', () => {
  const readings = [
    buildReading({ value: 412, takenAt: '2027-01-08T10:00:00Z' }),
    buildReading({ value: 100, takenAt: '2027-01-08T09:00:00Z' }),
  ];
  const pestEntries = [buildPestEntry({ species: 'Rice weevil', level: 4 })];

  expect(describeFindings({ readings, pestEntries })).toBe(
    '412 ppm PH₃ · Rice weevil, severe',
  );
});

test('numbers a new point after the highest number', () => {
  const points = [buildPoint({ order: 7 }), buildPoint({ order: 2 })];

  expect(buildPointEdit({ points }).payload.order).toBe(8);
});
