import { buildRejection, createOrder } from './contractOrder';

export function defineSyncTests(branch) {
  function pullChanges({ api }, body = {}) {
    return api.sendRequest('POST', '/sync/pull', { body });
  }

  test('a repeated mutation gets its stored result before any rule', async () => {
    const order = await createOrder(branch);
    const mutation = order.buildMutation('siteData.update');
    await order.sendMutation(mutation);
    await order.reassignToColleague();

    const [result] = await order.pushBatch([mutation]);

    expect(result.statusCode).toBe(200);
  });

  test('an invalid entry does not stop the rest of a push', async () => {
    const order = await createOrder(branch);

    const results = await order.pushBatch([
      order.buildMutation('siteData.update', { changes: { areaM2: -1 } }),
      { ...order.buildMutation('workOrder.start'), type: 'unknown.type' },
      order.buildMutation('workOrder.start'),
    ]);

    expect(results).toMatchObject([
      buildRejection(422, 'invalid_input'),
      buildRejection(422, 'invalid_input'),
      { statusCode: 200 },
    ]);
  });

  test('a push applies a device before the entries that reference it', async () => {
    const order = await createOrder(branch, ['workOrder.start']);

    const results = await order.pushBatch([
      order.buildMutation('treatmentRun.create'),
      order.buildMutation('device.create'),
    ]);

    expect(results.map(result => result.statusCode)).toEqual([200, 200]);
  });

  test('a push of 201 entries gets 422', async () => {
    const order = await createOrder(branch);

    const push = order.pushBatch(
      Array(201).fill(order.buildMutation('workOrder.start')),
    );

    await expect(push).rejects.toMatchObject({ status: 422 });
  });

  test('a pull omits what the phone already has', async () => {
    const technician = await branch.addSignedInTechnician();
    await branch.addWorkOrder(technician);
    const {
      snapshots: [{ id, version }],
      referenceDataHash,
    } = await pullChanges(technician);

    const page = await pullChanges(technician, {
      knownVersions: { [id]: version },
      referenceDataHash,
    });

    expect(page).toMatchObject({
      snapshots: [],
      removedWorkOrderIds: [],
      referenceData: null,
      hasMore: false,
    });
  });

  test('a pull returns at most pageSize snapshots', async () => {
    await createOrder(branch);
    await createOrder(branch);

    const page = await pullChanges(branch.technician, { pageSize: 1 });

    expect(page.snapshots).toHaveLength(1);
    expect(page.hasMore).toBe(true);
  });

  test('a pull lists a reassigned order as removed', async () => {
    const order = await createOrder(branch);
    await order.reassignToColleague();

    const page = await pullChanges(branch.technician, {
      requestedWorkOrderIds: [order.id],
    });

    expect(page.removedWorkOrderIds).toEqual([order.id]);
  });
}
