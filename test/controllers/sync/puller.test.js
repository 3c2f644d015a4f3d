import { selectDraft } from '../../../src/store/workOrderSelectors';
import { buildWorkOrder, COORDINATOR } from '../../support/factories';
import {
  interceptRequests,
  isPull,
  isPush,
  loseRequest,
  recordRequests,
  waitUnlessAborted,
} from '../../support/networkFaults';
import { openSyncPhone, repeatTask } from '../../support/syncPhone';

function saveDraft({ session, workOrder }) {
  return session.siteData.saveDraft({
    workOrderId: workOrder.id,
    name: 'humidityPct',
    text: '140',
  });
}

test('keeps an acknowledged entry in the view until a pull succeeds', async () => {
  const phone = await openSyncPhone();
  await phone.saveSiteData({ areaM2: 12 });

  await phone.runFaultySync(isPull, loseRequest);

  expect(phone.getEntryStates()).toEqual(['acknowledged']);
  expect(phone.getView().siteData.areaM2).toBe(12);
});

test('shows an edit at every moment until its entry is removed', async () => {
  const phone = await openSyncPhone();
  await phone.saveSiteData({ areaM2: 12 });
  const displayedAreas = new Set();
  phone.session.store.subscribe(() =>
    displayedAreas.add(phone.getView().siteData.areaM2),
  );

  await phone.runSync();

  expect([...displayedAreas]).toEqual([12]);
  expect(phone.getEntries()).toEqual([]);
});

test('sends the version of each stored order', async () => {
  const phone = await openSyncPhone();
  const pulls = recordRequests(phone.server, isPull);

  await phone.runSync();

  const { id, version } = phone.workOrder;
  expect((await pulls[0].json()).knownVersions).toEqual({ [id]: version });
});

test('fetches a completed order while it is watched', async () => {
  const phone = await openSyncPhone({
    workOrders: [buildWorkOrder({ status: 'completed' })],
  });

  phone.session.sync.watchWorkOrder(phone.workOrder.id);
  await phone.runSync();

  expect(phone.getView().status).toBe('completed');
});

test('keeps a reassigned order that has outbox entries', async () => {
  const phone = await openSyncPhone();
  await phone.saveSiteData({ areaM2: 12 });
  phone.assignOrder(COORDINATOR);

  await phone.runFaultySync(isPush, loseRequest);

  expect(phone.getView()).toMatchObject({
    isRemoved: true,
    siteData: { areaM2: 12 },
  });
});

test('still shows accepted work on a reassigned order that it keeps', async () => {
  const phone = await openSyncPhone();
  await phone.saveSiteData({ areaM2: 12 });
  await phone.runFaultySync(isPull, loseRequest);
  await phone.addReadings(1);
  phone.assignOrder(COORDINATOR);

  await phone.runSync();

  expect(phone.getView().siteData.areaM2).toBe(12);
});

test('removes a reassigned order without entries, and its draft', async () => {
  const phone = await openSyncPhone();
  await saveDraft(phone);
  phone.assignOrder(COORDINATOR);

  await phone.runSync();

  const keys = await phone.services.storage.getAllKeys();
  expect(keys.filter(key => key.includes(phone.workOrder.id))).toEqual([]);
  expect(selectDraft(phone.getState(), phone.workOrder.id)).toEqual({});
});

test('keeps the draft of an open order', async () => {
  const phone = await openSyncPhone();
  await saveDraft(phone);

  await phone.runSync();

  expect(selectDraft(phone.getState(), phone.workOrder.id)).toEqual({
    humidityPct: '140',
  });
});

test.each([
  [20, 1000],
  [2, 30000],
])(
  'fetches %i orders on a link that takes %i ms for each',
  async (orderCount, snapshotDurationMs) => {
    const phone = await openSyncPhone({ workOrders: [] });
    phone.server.data.workOrders = Array.from({ length: orderCount }, () =>
      buildWorkOrder(),
    );
    interceptRequests(phone.server, isPull, async (forwardRequest, request) => {
      const page = await (await forwardRequest()).json();
      await waitUnlessAborted(
        page.snapshots.length * snapshotDurationMs,
        request.signal,
      );
      return Response.json(page);
    });

    await repeatTask(3, () => phone.runSyncWhileTimePasses());

    expect(Object.keys(phone.getState().serverData.snapshots)).toHaveLength(
      orderCount,
    );
  },
);
