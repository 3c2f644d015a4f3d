import { selectOwnOpenWorkOrders } from '../../../src/store/workOrderSelectors';
import { COORDINATOR, TECHNICIAN } from '../../support/factories';
import {
  isPull,
  isPush,
  loseRequest,
  loseResponse,
} from '../../support/networkFaults';
import { openSyncPhone } from '../../support/syncPhone';

/** Syncs while the work order is someone else's, then gives it back. */
async function rejectPendingEntries(phone) {
  phone.assignOrder(COORDINATOR);
  await phone.runSync();
  phone.assignOrder(TECHNICIAN);
  await phone.runSync();
}

function listQueuedAreas(phone) {
  return phone.getEntries().map(entry => entry.mutation.payload.areaM2.value);
}

describe('an edit', () => {
  test('is one write of one key under the user’s id', async () => {
    const phone = await openSyncPhone();
    const setMany = jest.spyOn(phone.services.storage, 'setMany');

    await phone.saveSiteData({ areaM2: 12 });

    expect(setMany.mock.calls).toEqual([
      [{ [`${TECHNICIAN.id}:outbox:1`]: expect.any(String) }],
    ]);
  });

  test('changes the view and not the snapshot', async () => {
    const phone = await openSyncPhone();

    await phone.saveSiteData({ areaM2: 12 });

    const { snapshots } = phone.getState().serverData;
    expect(phone.getView().siteData.areaM2).toBe(12);
    expect(snapshots[phone.workOrder.id].siteData.areaM2).toBe(1);
  });

  test('replaces an edit of its field that was never sent', async () => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 10 });

    await phone.saveSiteData({ areaM2: 12 });

    expect(listQueuedAreas(phone)).toEqual([12]);
  });

  test('keeps a pending patch that also sets another field unchanged', async () => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 10, volumeM3: 30 });

    await phone.saveSiteData({ areaM2: 12 });

    expect(listQueuedAreas(phone)).toEqual([10, 12]);
  });

  test('keeps an edit of its field that was sent without an answer', async () => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 10 });
    await phone.runFaultySync(isPush, loseRequest);

    await phone.saveSiteData({ areaM2: 12 });

    expect(listQueuedAreas(phone)).toEqual([10, 12]);
  });

  test('keeps an edit of its field that was loaded at start-up', async () => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 10 });
    await phone.restartApp();

    await phone.saveSiteData({ areaM2: 12 });

    expect(listQueuedAreas(phone)).toEqual([10, 12]);
  });

  test('removes a rejected edit of its field, even if storage cannot remove keys', async () => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 10 });
    await rejectPendingEntries(phone);
    phone.services.storage.removeMany = () =>
      Promise.reject(new Error('disk I/O error'));

    await phone.saveSiteData({ areaM2: 12 });
    await phone.restartApp();

    expect(listQueuedAreas(phone)).toEqual([12]);
  });

  test('removes only its own field from a rejected patch', async () => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 10, volumeM3: 30 });
    await rejectPendingEntries(phone);

    await phone.saveSiteData({ areaM2: 12 });

    expect(Object.keys(phone.getEntries()[0].mutation.payload)).toEqual([
      'volumeM3',
    ]);
  });

  test('removes an edit of its field whose rejection arrives later', async () => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 10 });
    phone.assignOrder(COORDINATOR);
    await phone.runFaultySync(isPush, loseResponse);
    phone.assignOrder(TECHNICIAN);

    await phone.saveSiteData({ areaM2: 12 });
    await phone.runSync();

    expect(phone.getEntries()).toEqual([]);
  });
});

describe('a rejected entry', () => {
  test('leaves the view and keeps its reason', async () => {
    const phone = await openSyncPhone();
    await phone.addReadings(1);

    await rejectPendingEntries(phone);

    expect(phone.getView().readings).toEqual([]);
    expect(phone.getEntries()).toMatchObject([
      { state: 'rejected', error: { code: 'work_order_reassigned' } },
    ]);
  });

  test('is sent again under a new mutationId', async () => {
    const phone = await openSyncPhone();
    await phone.addReadings(1);
    await rejectPendingEntries(phone);

    await phone.session.outbox.resendEntries(phone.getEntries());
    await phone.runSync();

    expect(phone.server.data.mutationLog).toHaveLength(2);
    expect(phone.getServerOrder().readings).toHaveLength(1);
  });

  test('stays dismissed after a restart', async () => {
    const phone = await openSyncPhone();
    await phone.addReadings(1);
    await rejectPendingEntries(phone);

    await phone.session.outbox.dismissEntries(phone.getEntries());
    await phone.restartApp();

    expect(phone.getEntries()).toEqual([]);
  });
});

describe('Complete', () => {
  test('is sent after the photos of its order', async () => {
    const phone = await openSyncPhone();
    await phone.addPhoto();
    await phone.completeOrder();

    await phone.runSync();

    expect(phone.server.data.mutationLog.map(entry => entry.type)).toEqual([
      'photo.create',
      'workOrder.complete',
    ]);
  });

  test('waits behind more rejected entries than a batch holds, with its order listed', async () => {
    const phone = await openSyncPhone();
    await phone.addReadings(250);
    await phone.completeOrder();

    await rejectPendingEntries(phone);

    expect(phone.getServerOrder().status).toBe('in_progress');
    expect(selectOwnOpenWorkOrders(phone.getState())).toMatchObject([
      { isCompletionPending: true },
    ]);
  });

  test('is sent once the rejected entries are dismissed', async () => {
    const phone = await openSyncPhone();
    await phone.addReadings(1);
    await phone.completeOrder();
    await rejectPendingEntries(phone);

    await phone.session.outbox.dismissEntries([phone.getEntries()[0]]);
    await phone.runSync();

    expect(phone.getServerOrder().status).toBe('completed');
  });

  test('does not wait for a second Complete', async () => {
    const phone = await openSyncPhone();
    await phone.completeOrder();
    await phone.runFaultySync(isPush, loseRequest);
    await phone.completeOrder();

    await phone.runSync();

    expect(phone.getServerOrder().status).toBe('completed');
  });

  test('is not sent after it is withdrawn', async () => {
    const phone = await openSyncPhone();
    await phone.completeOrder();

    await phone.session.edits.withdrawCompletion(phone.workOrder.id);
    await phone.runSync();

    expect(phone.getServerOrder().status).toBe('in_progress');
  });

  test('cannot be withdrawn once it is acknowledged', async () => {
    const phone = await openSyncPhone();
    await phone.completeOrder();
    const pendingEntries = phone.getEntries();
    await phone.runFaultySync(isPull, loseRequest);

    await phone.session.outbox.dismissEntries(pendingEntries);

    expect(phone.getView().status).toBe('completed');
  });

  test('reopens the order with the reason when it is rejected', async () => {
    const phone = await openSyncPhone();
    await phone.completeOrder();
    phone.server.updateWorkOrder(phone.workOrder.id, { photos: [] });

    await phone.runSync();

    expect(phone.getView().status).toBe('in_progress');
    expect(phone.getEntries()[0].error).toEqual({
      code: 'work_order_incomplete',
      details: { missing: ['photo'] },
    });
  });
});
