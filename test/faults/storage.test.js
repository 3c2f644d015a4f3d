import { buildPoint } from '../support/factories';
import { buildCompletableOrder, openSyncPhone } from '../support/syncPhone';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** Fails the write with `failingIndex`, counted from this call. */
function failWrite(storage, failingIndex) {
  let writeCount = 0;
  for (const name of ['setMany', 'removeMany']) {
    const write = storage[name];
    storage[name] = argument =>
      writeCount++ === failingIndex
        ? Promise.reject(new Error('disk I/O error'))
        : write(argument);
  }
}

test('storage value limit: 5,000 mutations and a 200-point order load after a restart', async () => {
  const points = Array.from({ length: 200 }, (_, index) =>
    buildPoint({ order: index + 1 }),
  );
  const phone = await openSyncPhone({
    workOrders: [buildCompletableOrder({ points: [points[0]] })],
  });
  const { storage } = phone.services;
  const { setMany } = storage;
  storage.setMany = values =>
    Object.values(values).some(value => value.length > MAX_VALUE_BYTES)
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : setMany(values);
  phone.server.updateWorkOrder(phone.workOrder.id, { points });
  await phone.runSync();
  await phone.addReadings(5000);

  await phone.restartApp();

  expect(phone.getEntries()).toHaveLength(5000);
  expect(phone.getView().points).toHaveLength(200);
});

test.each([
  ['an error', () => Promise.reject(new Error('Storage cannot be read'))],
  ['no values', async keys => Object.fromEntries(keys.map(key => [key, null]))],
])(
  'storage value limit: a read that returns %s never becomes an empty queue',
  async (_, getMany) => {
    const phone = await openSyncPhone();
    await phone.addReadings(1);
    phone.services.storage.getMany = getMany;

    await expect(phone.restartApp()).rejects.toThrow(/^Storage/);
  },
);

test('ignored write error: a refused edit is reported and not shown', async () => {
  const phone = await openSyncPhone();
  await phone.saveSiteData({ areaM2: 10 });
  failWrite(phone.services.storage, 0);

  const save = phone.saveSiteData({ areaM2: 12 });

  await expect(save).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(phone.getView().siteData.areaM2).toBe(10);
});

test('ignored write error: a refused photo is reported and not shown', async () => {
  const phone = await openSyncPhone();
  phone.simulator.setState({ isStorageFull: true });

  const save = phone.addPhoto();

  await expect(save).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(phone.getView().photos).toEqual(phone.workOrder.photos);
});

test.each([0, 1, 2, 3, 4, 5])(
  'ignored write error: the failure of write %i of a sync is reported and loses nothing',
  async failingIndex => {
    const phone = await openSyncPhone();
    await phone.saveSiteData({ areaM2: 12 });
    failWrite(phone.services.storage, failingIndex);

    await phone.runSync();
    const { errorCode } = phone.getState().sync;
    await phone.restartApp();

    expect(errorCode).toBe('storage_write_failed');
    expect(phone.getView().siteData.areaM2).toBe(12);
  },
);
