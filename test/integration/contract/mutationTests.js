import { MUTATION_ROUTES } from '../../../src/api/mutationRoutes';
import { buildRejection, createOrder, prepareOrder } from './contractOrder';
import {
  COORDINATOR_CASES,
  FIELD_CASES,
  MUTATION_CASES,
} from './mutationCases';

export function defineMutationTests(branch) {
  function arrangeCase(type) {
    return type === 'workOrder.create'
      ? prepareOrder(branch)
      : createOrder(branch, MUTATION_CASES[type].prerequisites);
  }

  test.each(Object.keys(MUTATION_CASES))(
    '%s is applied through its route',
    async type => {
      const order = await arrangeCase(type);

      const result = await order.sendCase(type);

      expect(result.error).toBeNull();
      expect(await order.getState()).toMatchObject(
        MUTATION_CASES[type].expected,
      );
    },
  );

  test.each(Object.keys(MUTATION_ROUTES))(
    '%s is applied through a push',
    async type => {
      const order = await arrangeCase(type);
      const mutation = order.buildMutation(type);

      const results = await order.pushBatch([mutation]);

      expect(results).toEqual([
        { mutationId: mutation.mutationId, statusCode: 200, error: null },
      ]);
      expect(await order.getState()).toMatchObject(
        MUTATION_CASES[type].expected,
      );
    },
  );

  test.each([
    ...Object.keys(FIELD_CASES),
    'device.update',
    'license.update',
    'workOrder.cancel',
    'workOrder.resolveProblem',
    'workOrder.review',
    'workOrder.update',
  ])('%s of something that does not exist gets 404', async type => {
    const result = await prepareOrder(branch).sendCase(type);

    expect(result).toMatchObject(buildRejection(404, 'not_found'));
  });

  describe('on a reassigned order', () => {
    let order;
    let outsider;

    beforeAll(async () => {
      order = await createOrder(branch);
      await order.reassignToColleague();
      outsider = await branch.addSignedInTechnician();
    });

    test.each(Object.keys(FIELD_CASES))(
      '%s by the former assignee gets 403',
      async type => {
        const result = await order.sendCase(type);

        expect(result).toMatchObject(
          buildRejection(403, 'work_order_reassigned'),
        );
      },
    );

    test.each(Object.keys(FIELD_CASES))(
      '%s by a technician who never had it gets 404',
      async type => {
        const result = await order.sendCase(type, { user: outsider });

        expect(result).toMatchObject(buildRejection(404, 'not_found'));
      },
    );

    test.each(Object.keys(COORDINATOR_CASES))(
      '%s by its technician gets 403',
      async type => {
        const result = await order.sendCase(type, { user: branch.colleague });

        expect(result).toMatchObject(buildRejection(403, 'coordinator_only'));
      },
    );
  });

  test.each([
    ['device.create', { deviceType: 'toaster' }],
    ['device.update', { batteryPct: 101 }],
    ['license.create', { expiresAt: 'next year' }],
    ['license.update', { number: ' ' }],
    ['pestEntry.create', { level: 1.5 }],
    ['photo.create', { caption: 'x'.repeat(201) }],
    ['photo.update', { caption: 'x'.repeat(201) }],
    ['plan.update', { outline: [{ x: 2, y: 0 }] }],
    ['point.create', { x: -0.1 }],
    ['point.update', { order: 2 }],
    ['productApplication.create', { amount: 0 }],
    ['reading.create', { value: 'high' }],
    ['siteData.update', { humidityPct: 140 }],
    ['treatmentRun.create', { profileId: undefined }],
    ['treatmentRun.update', { state: 'paused' }],
    ['workOrder.create', { clientName: '' }],
    ['workOrder.reportProblem', { reason: '' }],
    ['workOrder.update', { status: 'completed' }],
  ])('%s with an invalid value gets 422', async (type, changes) => {
    const result = await prepareOrder(branch).sendCase(type, { changes });

    expect(result).toMatchObject(buildRejection(422, 'invalid_input'));
  });
}
