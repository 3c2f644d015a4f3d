import { describeMissedTarget } from '../../src/core/exposureText';
import { buildTreatmentType } from '../support/factories';
import { buildFumigatedOrder, buildGasReading } from '../support/fumigation';

const TYPE_WITH_TARGET = buildTreatmentType({
  exposureTarget: {
    quantity: 'PH3',
    unit: 'ppm',
    threshold: 300,
    durationMin: 60,
  },
});

test('warns of a missed exposure target', () => {
  const readings = [
    buildGasReading(400, '07:00'),
    buildGasReading(400, '07:59'),
  ];

  expect(
    describeMissedTarget(buildFumigatedOrder({ readings }), TYPE_WITH_TARGET),
  ).toMatch(/59\smin of 1\sh at 300 ppm/);
});

test('does not warn of a reached exposure target', () => {
  const readings = [
    buildGasReading(400, '07:00'),
    buildGasReading(400, '08:00'),
  ];

  expect(
    describeMissedTarget(buildFumigatedOrder({ readings }), TYPE_WITH_TARGET),
  ).toBeNull();
});
