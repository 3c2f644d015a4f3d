import { generateId } from '../../../src/utils/ids';
import { createOrder } from './contractOrder';

async function listIds({ api }, path) {
  const { items } = await api.sendRequest('GET', path);
  return items.map(item => item.id);
}

async function getStatus({ api }, path) {
  const { url, headers } = api.getDownloadSource(path);
  const response = await fetch(url, { headers });
  await response.arrayBuffer();
  return response.status;
}

export function defineReadTests(branch) {
  describe.each([
    ['a work order', order => `/work-orders/${order.id}`],
    ['a photo', order => `/photos/${order.ids.photo}/content`],
    ['a thumbnail', order => `/photos/${order.ids.photo}/thumbnail`],
  ])('%s', (_, getPath) => {
    test.each([
      ['technician', 200],
      ['coordinator', 200],
      ['colleague', 404],
    ])('gives the %s status %i', async (userName, expectedStatus) => {
      const order = await createOrder(branch, ['photo.create']);

      expect(await getStatus(branch[userName], getPath(order))).toBe(
        expectedStatus,
      );
    });

    test('gives a former assignee status 403', async () => {
      const order = await createOrder(branch, ['photo.create']);
      await order.reassignToColleague();

      expect(await getStatus(branch.technician, getPath(order))).toBe(403);
    });

    test('that does not exist gives status 404', async () => {
      const path = getPath({ id: generateId(), ids: { photo: generateId() } });

      expect(await getStatus(branch.coordinator, path)).toBe(404);
    });
  });

  describe('the list of work orders', () => {
    let technician;
    let startedOrder;
    let pendingOrder;

    beforeAll(async () => {
      technician = await branch.addSignedInTechnician();
      await branch.addWorkOrder(branch.colleague);
      pendingOrder = await branch.addWorkOrder(technician, {
        clientName: 'Northfield Mill',
        scheduledAt: '2040-01-02T09:00:00Z',
      });
      startedOrder = await branch.addWorkOrder(technician, {
        scheduledAt: '2040-01-01T09:00:00Z',
      });
      await technician.api.sendRequest(
        'POST',
        `/work-orders/${startedOrder.id}/start`,
      );
    });

    test('has only a technician’s own, by scheduled time', async () => {
      expect(await listIds(technician, '/work-orders')).toEqual([
        startedOrder.id,
        pendingOrder.id,
      ]);
    });

    test('has a technician’s for the coordinator, filtered by license', async () => {
      const path = `/work-orders?licenseId=${technician.license.id}`;

      expect(await listIds(branch.coordinator, path)).toEqual([
        startedOrder.id,
        pendingOrder.id,
      ]);
    });

    test.each(['status=pending', 'search=northfield'])(
      'is filtered by %s',
      async query => {
        expect(await listIds(technician, `/work-orders?${query}`)).toEqual([
          pendingOrder.id,
        ]);
      },
    );

    test('continues after its cursor', async () => {
      const { nextCursor } = await technician.api.sendRequest(
        'GET',
        '/work-orders?limit=1',
      );

      const ids = await listIds(
        technician,
        `/work-orders?cursor=${encodeURIComponent(nextCursor)}`,
      );

      expect(ids).toEqual([pendingOrder.id]);
    });
  });

  test('a technician’s list of licenses has only their own', async () => {
    expect(await listIds(branch.technician, '/licenses')).toEqual([
      branch.technician.license.id,
    ]);
  });

  test('the list of devices has those that a colleague registered', async () => {
    const order = await createOrder(branch, ['device.create']);

    expect(await listIds(branch.colleague, '/devices')).toContain(
      order.ids.device,
    );
  });
}
