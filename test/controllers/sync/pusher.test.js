import { REQUEST_TIMEOUT_MS } from '../../../src/api/client';
import { MAX_PUSH_SCOPE_COUNT } from '../../../src/controllers/outbox';
import { generateId } from '../../../src/utils/ids';
import {
  buildWorkOrder,
  COORDINATOR,
  LICENSE,
  NOW,
  PHOTO_URI,
  TECHNICIAN,
  TYPE_WITHOUT_PLAN,
} from '../../support/factories';
import {
  delayResponse,
  getPath,
  interceptRequests,
  isPush,
  loseRequest,
  recordRequests,
  respondWithError,
  respondWithHtml,
} from '../../support/networkFaults';
import {
  buildCompletableOrder,
  openSyncPhone,
  repeatTask,
} from '../../support/syncPhone';

const exceedTimeout = delayResponse(REQUEST_TIMEOUT_MS + 1000);

async function createOrder(phone, overrides) {
  const id = generateId();
  await phone.saveEdit({
    type: 'workOrder.create',
    workOrderId: id,
    payload: {
      id,
      assigneeId: TECHNICIAN.id,
      licenseId: LICENSE.id,
      treatmentTypeId: TYPE_WITHOUT_PLAN.id,
      clientName: 'New client',
      addressLabel: '2 Test Street',
      scheduledAt: NOW,
      ...overrides,
    },
  });
  return id;
}

function renewLicense(phone, expiresAt) {
  return phone.session.edits.saveEdit({
    type: 'license.update',
    recordId: LICENSE.id,
    record: LICENSE,
    values: { expiresAt },
  });
}

test.each([
  [1, /\/readings$/],
  [2, /^\/sync\/push$/],
])('sends %i queued readings to %s', async (readingCount, expectedPath) => {
  const phone = await openSyncPhone();
  const pushes = recordRequests(phone.server, isPush);
  await phone.addReadings(readingCount);

  await phone.runSync();

  expect(pushes.map(getPath)).toEqual([expect.stringMatching(expectedPath)]);
});

test('splits the edits of many work orders over several pushes', async () => {
  const phone = await openSyncPhone({ user: COORDINATOR });
  const pushes = recordRequests(phone.server, isPush);
  await repeatTask(MAX_PUSH_SCOPE_COUNT + 1, () => createOrder(phone));

  await phone.runSync();

  expect(pushes).toHaveLength(2);
});

test.each([
  ['a timeout', exceedTimeout],
  ['a network error', loseRequest],
  ['status 408', respondWithError(408)],
  ['status 429', respondWithError(429)],
  ['status 503', respondWithError(503)],
  ['HTML with status 409', respondWithHtml(409)],
  ['JSON without the mutationId', () => Response.json({})],
])('keeps an entry pending after %s', async (_, handleRequest) => {
  const phone = await openSyncPhone();
  await phone.addReadings(1);

  await phone.runFaultySync(isPush, handleRequest);

  expect(phone.getEntryStates()).toEqual(['pending']);
});

test.each([403, 404, 409, 422])(
  'marks an entry rejected after status %i',
  async status => {
    const phone = await openSyncPhone();
    await phone.addReadings(1);

    await phone.runFaultySync(isPush, respondWithError(status));

    expect(phone.getEntryStates()).toEqual(['rejected']);
  },
);

test.each([
  ['a timeout', exceedTimeout],
  ['status 413', respondWithHtml(413)],
  ['status 500', respondWithError(500)],
])('halves the batch after %s', async (_, handleRequest) => {
  const phone = await openSyncPhone();
  await phone.addReadings(8);
  await phone.runFaultySync(isPush, handleRequest);
  const pushes = recordRequests(phone.server, isPush);

  await phone.runSync();

  expect((await pushes[0].json()).mutations).toHaveLength(4);
});

test('sends other orders while one keeps failing', async () => {
  const [failingOrder, otherOrder] = [
    buildCompletableOrder(),
    buildWorkOrder(),
  ];
  const phone = await openSyncPhone({ workOrders: [failingOrder, otherOrder] });
  await phone.addReadings(1);
  await phone.saveEdit({ type: 'workOrder.start', workOrderId: otherOrder.id });
  interceptRequests(
    phone.server,
    request => isPush(request) && !request.url.includes(otherOrder.id),
    respondWithError(500),
  );

  await repeatTask(2, () => phone.runSync());

  expect(phone.server.getWorkOrder(otherOrder.id).status).toBe('in_progress');
});

test('sends a corrected license renewal before the order that needs it', async () => {
  const phone = await openSyncPhone({ user: COORDINATOR });
  await renewLicense(phone, '2032-01-01');
  const workOrderId = await createOrder(phone, {
    scheduledAt: '2031-01-01T09:00:00Z',
  });
  await renewLicense(phone, '2033-01-01');

  await phone.runSync();

  expect(phone.server.getWorkOrder(workOrderId)).toBeDefined();
});

test('holds an order back while the license renewal that it needs fails', async () => {
  const phone = await openSyncPhone({ user: COORDINATOR });
  await renewLicense(phone, '2032-01-01');
  await createOrder(phone, { scheduledAt: '2031-01-01T09:00:00Z' });
  interceptRequests(
    phone.server,
    request => isPush(request) && getPath(request) !== '/work-orders',
    respondWithError(500),
  );

  await repeatTask(3, () => phone.runSync());

  expect(phone.getEntryStates()).toEqual(['pending', 'pending']);
});

test('holds the edits and photos of a new order back while its creation fails', async () => {
  const phone = await openSyncPhone({ user: COORDINATOR });
  const workOrderId = await createOrder(phone);
  await phone.saveEdit({ type: 'workOrder.start', workOrderId });
  await phone.session.photos.addPhoto({ workOrderId, sourceUri: PHOTO_URI });
  interceptRequests(
    phone.server,
    request => ['/sync/push', '/work-orders'].includes(getPath(request)),
    respondWithError(500),
  );

  await repeatTask(3, () => phone.runSync());

  expect(phone.getEntryStates()).toEqual(['pending', 'pending', 'pending']);
});
