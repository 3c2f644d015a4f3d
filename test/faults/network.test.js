import { POLL_INTERVAL_MS } from '../../src/controllers/sync/syncController';
import { getErrorMessage } from '../../src/core/errorMessages';
import { selectPendingCount } from '../../src/store/outboxSelectors';
import { COORDINATOR } from '../support/factories';
import {
  delayResponse,
  interceptRequests,
  isAnyRequest,
  isPush,
  loseResponse,
  respondWithError,
  respondWithHtml,
} from '../support/networkFaults';
import { openSyncPhone, repeatTask } from '../support/syncPhone';

test('mutable request: an edit after a lost response is a second mutation', async () => {
  const phone = await openSyncPhone();
  await phone.saveSiteData({ areaM2: 10 });
  await phone.runFaultySync(isPush, loseResponse);

  await phone.saveSiteData({ areaM2: 12 });
  await phone.runSync();

  expect(phone.server.data.mutationLog).toHaveLength(2);
  expect(phone.getServerOrder().siteData.areaM2).toBe(12);
});

test('non-atomic write: three failures after the insert leave one reading', async () => {
  const phone = await openSyncPhone();
  await phone.addReadings(1);
  const failAfterInsert = async (forwardRequest, request) => {
    await forwardRequest();
    return respondWithError(500)(forwardRequest, request);
  };

  await repeatTask(3, () => phone.runFaultySync(isPush, failAfterInsert));
  await phone.runSync();

  expect(phone.getServerOrder().readings).toHaveLength(1);
  expect(phone.getEntries()).toEqual([]);
});

test('acknowledged before commit: a failed commit leaves the mutation queued', async () => {
  const phone = await openSyncPhone();
  await phone.addReadings(1);

  await phone.runFaultySync(isPush, respondWithError(500));

  expect(phone.getEntryStates()).toEqual(['pending']);
});

test('misclassified error: moving a deleted point gives the reason and keeps the session', async () => {
  const phone = await openSyncPhone();
  const [point] = phone.workOrder.points;
  await phone.saveEdit({
    type: 'point.update',
    recordId: point.id,
    record: point,
    values: { x: 0.1, y: 0.1 },
  });
  await phone.session.api.sendRequest(
    'DELETE',
    `/work-orders/${phone.workOrder.id}/points/${point.id}`,
  );

  await phone.runSync();

  expect(getErrorMessage(phone.getEntries()[0].error)).toBe(
    'This was deleted on another phone.',
  );
  expect(phone.getState().sync.isSignInRequired).toBe(false);
  expect(phone.getView().points).toEqual([]);
});

test('access changed offline: readings and photos reach the server and show the reason', async () => {
  const phone = await openSyncPhone();
  await phone.addReadings(1);
  const photoId = await phone.addPhoto();
  phone.assignOrder(COORDINATOR);

  await phone.runSync();

  expect(phone.getEntries().map(entry => getErrorMessage(entry.error))).toEqual(
    Array(2).fill(expect.stringContaining('This order was reassigned.')),
  );
  expect(phone.server.data.mutationLog.map(entry => entry.type)).toEqual([
    'reading.create',
    'photo.create',
  ]);
  expect(phone.server.data.photoFiles).toHaveProperty(photoId);
});

test('pull overwrites unsent work: edits stay visible and counted while pushes fail', async () => {
  const phone = await openSyncPhone();
  await phone.saveSiteData({ areaM2: 12 });
  phone.server.updateWorkOrder(phone.workOrder.id, { notes: 'Gate code 12' });

  await phone.runFaultySync(isPush, respondWithError(500));

  expect(phone.getView()).toMatchObject({
    notes: 'Gate code 12',
    siteData: { areaM2: 12 },
  });
  expect(selectPendingCount(phone.getState())).toBe(1);
});

test.each([200, 302, 401, 403])(
  'unreliable connectivity signal: a captive portal with status %i takes nothing from the queue',
  async status => {
    const phone = await openSyncPhone();
    await phone.addReadings(1);
    await phone.addPhoto();

    await phone.runFaultySync(isAnyRequest, respondWithHtml(status));

    expect(phone.getEntryStates()).toEqual(['pending', 'pending']);
    expect(phone.getState().sync.isSignInRequired).toBe(false);
  },
);

test('unreliable connectivity signal: the timer syncs while NetInfo is stuck on offline', async () => {
  const phone = await openSyncPhone();
  phone.services.network.subscribe = listener => {
    listener(false);
    return () => {};
  };
  const portal = interceptRequests(
    phone.server,
    isAnyRequest,
    respondWithHtml(200),
  );
  await phone.addReadings(1);
  phone.session.sync.startSync();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  portal.restoreNetwork();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(phone.getServerOrder().readings).toHaveLength(1);
});

test('slow push: a batch that the server applies after the timeout is applied once', async () => {
  const phone = await openSyncPhone();
  await phone.addReadings(8);

  await phone.runFaultySync(isPush, delayResponse(15000));
  await phone.runSync();

  expect(phone.server.data.mutationLog).toHaveLength(8);
  expect(phone.getEntries()).toEqual([]);
});
