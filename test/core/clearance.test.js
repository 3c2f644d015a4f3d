import {
  hasLockedReading,
  isApplicationLocked,
  listClearanceBlockers,
  listPointChecks,
} from '../../src/core/clearance';
import clearanceCases from '../fixtures/clearanceCases.json';
import {
  buildAeratedOrder,
  buildApplication,
  buildFumigatedOrder,
  buildGasReading,
  buildInstant,
  buildProduct,
} from '../support/fumigation';

const { cases, defaultReading, defaultWorkOrder, now } = clearanceCases;

describe.each(cases)('$name', testCase => {
  const fields = { ...defaultWorkOrder, ...testCase.workOrder };
  const readings = fields.readings.map(reading => ({
    ...defaultReading,
    ...reading,
  }));
  const workOrder = { ...fields, readings };

  test('lists the blockers', () => {
    expect(listClearanceBlockers(workOrder, Date.parse(now))).toEqual(
      testCase.expectedBlockers,
    );
  });

  test('checks every point', () => {
    const checks = listPointChecks(workOrder, Date.parse(now));

    expect(
      checks.map(({ point, limit, reading, reason }) => ({
        pointId: point.id,
        gas: limit.gas,
        readingId: reading?.id ?? null,
        reason,
      })),
    ).toEqual(testCase.expectedChecks);
  });
});

test.each([
  ['a high reading before aeration', false, buildFumigatedOrder(), 400],
  ['a high reading after aeration', true, buildAeratedOrder(), 400],
  ['a reading at the limit', false, buildAeratedOrder(), 0.3],
  [
    'a high reading after another application reset the aeration',
    true,
    buildAeratedOrder({ aerationStartedAt: null }),
    400,
  ],
])('%s is locked: %s', (_name, expected, workOrder, value) => {
  expect(hasLockedReading(workOrder, [buildGasReading(value, '06:30')])).toBe(
    expected,
  );
});

test.each([
  ['a fumigant from before aeration', true, {}],
  [
    'a fumigant from after aeration',
    false,
    { appliedAt: buildInstant('08:00') },
  ],
  [
    'a product that is not a fumigant',
    false,
    { product: buildProduct({ fumigant: null }) },
  ],
])('%s is locked: %s', (_name, expected, fields) => {
  expect(
    isApplicationLocked(buildAeratedOrder(), buildApplication(fields)),
  ).toBe(expected);
});
