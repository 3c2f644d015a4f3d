import { generateId } from '../../../src/utils/ids';
import { buildRejection, createOrder, prepareOrder } from './contractOrder';
import { MUTATION_CASES } from './mutationCases';

const HOUR_MS = 60 * 60 * 1000;
const COMPLETION_TYPES = MUTATION_CASES['workOrder.review'].prerequisites;

export function defineRuleTests(branch) {
  test.each([
    ['workOrder.cancel', 409, 'invalid_status', ['workOrder.start']],
    ['workOrder.complete', 409, 'invalid_status', []],
    ['workOrder.complete', 409, 'work_order_incomplete', ['workOrder.start']],
    ['workOrder.review', 409, 'invalid_status', []],
    ['workOrder.update', 409, 'work_order_cancelled', ['workOrder.cancel']],
    ['siteData.update', 409, 'work_order_cancelled', ['workOrder.cancel']],
    ['siteData.update', 409, 'work_order_completed', COMPLETION_TYPES],
    ['point.update', 409, 'record_deleted', ['point.create', 'point.delete']],
    ['reading.create', 409, 'record_deleted', ['point.create', 'point.delete']],
    ['pestEntry.create', 404, 'record_not_found', []],
    ['photo.update', 404, 'record_not_found', []],
    ['treatmentRun.update', 404, 'record_not_found', []],
    ['treatmentRun.create', 409, 'invalid_status', ['device.create']],
    ['treatmentRun.create', 422, 'unknown_reference', ['workOrder.start']],
    ['productApplication.create', 409, 'invalid_status', []],
    ['aeration.start', 409, 'not_under_gas', ['workOrder.start']],
    [
      'clearance.issue',
      409,
      'clearance_blocked',
      ['workOrder.start', 'productApplication.create'],
    ],
  ])('%s gets %i %s after %j', async (type, statusCode, code, earlierTypes) => {
    const order = await createOrder(branch, earlierTypes);

    const result = await order.sendCase(type);

    expect(result).toMatchObject(buildRejection(statusCode, code));
  });

  test.each([
    ['license.create', 'holderId', 'unknown_reference'],
    ['workOrder.create', 'licenseId', 'unknown_reference'],
    ['workOrder.create', 'treatmentTypeId', 'unknown_reference'],
    ['device.create', 'id', 'invalid_device_id'],
  ])('%s with a random %s gets 422 %s', async (type, name, code) => {
    const changes = { [name]: generateId() };

    const result = await prepareOrder(branch).sendCase(type, { changes });

    expect(result).toMatchObject(buildRejection(422, code));
  });

  test('a technician cannot delete the coordinator’s point', async () => {
    const order = await createOrder(branch);
    await order.sendCase('point.create', { user: branch.coordinator });

    const result = await order.sendCase('point.delete');

    expect(result).toMatchObject(buildRejection(403, 'not_record_owner'));
  });

  test('pasted text: a NUL character does not fail the edit', async () => {
    const order = await createOrder(branch);

    const result = await order.sendCase('siteData.update', {
      changes: { accessNotes: 'Gate\u0000 2' },
    });

    expect(result.error).toBeNull();
  });

  test('a create never overwrites', async () => {
    const order = await createOrder(branch, ['point.create']);

    await order.sendCase('point.create', { changes: { label: 'Other' } });

    expect((await order.getState()).points).toMatchObject([{ label: 'Pit' }]);
  });

  test.each(['point', 'photo'])(
    'a delete wins over a later create of its %s',
    async recordType => {
      const order = await createOrder(branch, [`${recordType}.delete`]);

      const result = await order.sendCase(`${recordType}.create`);

      expect(result.error).toBeNull();
      expect(await order.getState()).toMatchObject({ points: [], photos: [] });
    },
  );

  test.each([
    [-1, 10],
    [0, 12],
  ])(
    'an edit dated %i ms after the stored one leaves the area at %i',
    async (offsetMs, expectedArea) => {
      const order = await createOrder(branch);
      const editedAtMs = Date.now() - HOUR_MS;
      await order.sendCase('siteData.update', {
        changes: { areaM2: 10 },
        editedAtMs,
      });

      await order.sendCase('siteData.update', {
        changes: { areaM2: 12 },
        editedAtMs: editedAtMs + offsetMs,
      });

      expect((await order.getState()).siteData.areaM2).toBe(expectedArea);
    },
  );

  test('an edit from a clock that is ahead does not block the next one', async () => {
    const order = await createOrder(branch);
    await order.sendCase('siteData.update', {
      editedAtMs: Date.now() + HOUR_MS,
    });

    await order.sendCase('siteData.update', { changes: { areaM2: 12 } });

    expect((await order.getState()).siteData.areaM2).toBe(12);
  });

  test('a finished run does not return to running', async () => {
    const { prerequisites } = MUTATION_CASES['treatmentRun.update'];
    const order = await createOrder(branch, [
      ...prerequisites,
      'treatmentRun.update',
    ]);

    await order.sendCase('treatmentRun.update', {
      changes: { state: 'running' },
    });

    expect((await order.getState()).treatmentRuns[0].state).toBe('finished');
  });
}
