import fc from 'fast-check';
import {
  hasLockedReading,
  isApplicationLocked,
  listClearanceBlockers,
} from '../../src/core/clearance';
import { applyRejectedGasRecords } from '../../src/core/rejectedGasRecords';
import { buildWorkOrderView } from '../../src/core/workOrderView';
import { buildWorkOrder, NOW, TECHNICIAN } from '../support/factories';
import {
  buildAeratedOrder,
  buildApplication,
  buildClearedOrder,
  buildFumigatedOrder,
  buildGasReading,
  buildInstant,
  buildProduct,
  POINT,
} from '../support/fumigation';

const UNDER_GAS = {
  underGasSince: buildInstant('06:00'),
  clearedAt: null,
  clearedBy: null,
};

function buildMutation(type, record = {}, editedAt = NOW) {
  return { type, editedAt, recordId: record.id, payload: record };
}

function applyMutation(snapshot, type, record) {
  return buildWorkOrderView(snapshot, [buildMutation(type, record)]);
}

describe('a product application', () => {
  test('of a fumigant puts the order under gas', () => {
    const view = applyMutation(
      buildWorkOrder({ status: 'in_progress' }),
      'productApplication.create',
      buildApplication(),
    );

    expect(view).toMatchObject(UNDER_GAS);
  });

  test('of another product keeps the clearance', () => {
    const snapshot = buildClearedOrder();
    const application = buildApplication({
      product: buildProduct({ fumigant: null }),
    });

    const view = applyMutation(
      snapshot,
      'productApplication.create',
      application,
    );

    expect(view.clearedAt).toBe(snapshot.clearedAt);
  });

  test('of a second fumigant withdraws the aeration and the clearance', () => {
    const view = applyMutation(
      buildClearedOrder(),
      'productApplication.create',
      buildApplication({ appliedAt: NOW }),
    );

    expect(view).toMatchObject({
      ...UNDER_GAS,
      aerationStartedAt: null,
      lastAeratedAt: buildInstant('07:00'),
    });
  });

  test('that is deleted ends the time under gas', () => {
    const snapshot = buildFumigatedOrder();

    const view = applyMutation(
      snapshot,
      'productApplication.delete',
      snapshot.productApplications[0],
    );

    expect(view.underGasSince).toBeNull();
  });
});

test.each([
  ['without a fumigant', buildWorkOrder()],
  ['a second time', buildAeratedOrder()],
  [
    'before the application',
    buildFumigatedOrder({
      productApplications: [
        buildApplication({ appliedAt: buildInstant('10:00') }),
      ],
    }),
  ],
])('aeration does not start %s', (_name, snapshot) => {
  expect(applyMutation(snapshot, 'aeration.start')).toEqual(snapshot);
});

describe('a clearance', () => {
  test('is issued on a qualifying reading', () => {
    const snapshot = buildAeratedOrder({
      readings: [buildGasReading(0.1, '08:00')],
    });

    const view = applyMutation(snapshot, 'clearance.issue');

    expect(view).toMatchObject({
      underGasSince: null,
      clearedAt: NOW,
      clearedBy: TECHNICIAN.id,
    });
  });

  test('is not issued over a high reading', () => {
    const snapshot = buildAeratedOrder({
      readings: [buildGasReading(2, '08:00')],
    });

    expect(applyMutation(snapshot, 'clearance.issue')).toMatchObject(UNDER_GAS);
  });

  test('is withdrawn by a later high reading', () => {
    const view = applyMutation(
      buildClearedOrder(),
      'reading.create',
      buildGasReading(2, '08:45'),
    );

    expect(view).toMatchObject(UNDER_GAS);
  });

  test('is kept when a high reading that it superseded arrives', () => {
    const view = applyMutation(
      buildClearedOrder(),
      'reading.create',
      buildGasReading(2, '07:30'),
    );

    expect(view.underGasSince).toBeNull();
  });

  test('is withdrawn when its reading is deleted', () => {
    const snapshot = buildClearedOrder();

    expect(
      applyMutation(snapshot, 'reading.delete', snapshot.readings[0]),
    ).toMatchObject(UNDER_GAS);
  });

  test('is withdrawn when the last point is deleted', () => {
    expect(
      applyMutation(buildClearedOrder(), 'point.delete', POINT),
    ).toMatchObject(UNDER_GAS);
  });

  test('that is withdrawn reopens a completed order', () => {
    const snapshot = buildClearedOrder({
      status: 'completed',
      completedAt: NOW,
      reviewedAt: NOW,
    });

    const view = applyMutation(
      snapshot,
      'reading.create',
      buildGasReading(2, '08:45'),
    );

    expect(view).toMatchObject({
      status: 'in_progress',
      completedAt: null,
      reviewedAt: null,
    });
  });
});

describe('a rejected record', () => {
  test.each([
    [
      'productApplication.create',
      buildWorkOrder({ status: 'cancelled' }),
      buildApplication(),
    ],
    ['reading.create', buildClearedOrder(), buildGasReading(2, '08:45')],
  ])('of type %s puts the order under gas', (type, snapshot, record) => {
    const view = applyRejectedGasRecords(snapshot, [
      buildMutation(type, record),
    ]);

    expect(view).toMatchObject({ ...UNDER_GAS, status: snapshot.status });
  });

  test('no longer counts once a coordinator has added it', () => {
    const snapshot = buildClearedOrder();
    const mutation = buildMutation(
      'productApplication.create',
      snapshot.productApplications[0],
    );

    expect(applyRejectedGasRecords(snapshot, [mutation])).toEqual(snapshot);
  });
});

describe('a replay', () => {
  const STEP_MS = 10000;
  const buildReadingStep = value => (_view, takenAt) =>
    ['reading.create', { ...buildGasReading(value, '09:00'), takenAt }];
  // Each returns the type and record of a mutation, or false if the phone would not offer it.
  const STEPS = {
    apply: (_view, appliedAt) => [
      'productApplication.create',
      buildApplication({ appliedAt }),
    ],
    applyBackdated: () => ['productApplication.create', buildApplication()],
    aerate: view =>
      view.underGasSince && !view.aerationStartedAt && ['aeration.start'],
    measureLow: buildReadingStep(0.1),
    measureHigh: buildReadingStep(2),
    clear: (view, instant) =>
      !view.clearedAt &&
      listClearanceBlockers(view, Date.parse(instant)).length === 0 && [
        'clearance.issue',
      ],
    deleteApplication: view => {
      const application = view.productApplications.at(-1);
      return (
        application &&
        !isApplicationLocked(view, application) && [
          'productApplication.delete',
          application,
        ]
      );
    },
    deleteReading: view => {
      const reading = view.readings.at(-1);
      return (
        reading &&
        !hasLockedReading(view, [reading]) && ['reading.delete', reading]
      );
    },
  };

  function buildQueue(snapshot, stepNames) {
    return stepNames.reduce((queue, name, index) => {
      const instant = new Date(Date.parse(NOW) + index * STEP_MS).toISOString();
      const [type, record] =
        STEPS[name](buildWorkOrderView(snapshot, queue), instant) || [];
      return type ? [...queue, buildMutation(type, record, instant)] : queue;
    }, []);
  }

  test('over a snapshot that includes some or all of the queue gives the same view', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(
          buildFumigatedOrder(),
          buildAeratedOrder(),
          buildClearedOrder(),
        ),
        fc.array(fc.constantFrom(...Object.keys(STEPS)), {
          maxLength: 20,
          size: 'max',
        }),
        fc.nat(20),
        (snapshot, stepNames, includedCount) => {
          const queue = buildQueue(snapshot, stepNames);
          const laterSnapshot = buildWorkOrderView(
            snapshot,
            queue.slice(0, includedCount),
          );

          expect(buildWorkOrderView(laterSnapshot, queue)).toEqual(
            buildWorkOrderView(snapshot, queue),
          );
        },
      ),
      { numRuns: 500 },
    );
  });
});
