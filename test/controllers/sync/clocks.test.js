import { NOW } from '../../support/factories';
import { interceptRequests, isPull } from '../../support/networkFaults';
import { buildCompletableOrder, openSyncPhone } from '../../support/syncPhone';

const YEAR_AGO = '2026-01-08T09:00:00.000Z';
const YEAR_AHEAD = '2028-01-08T09:00:00.000Z';

function getLastEditTime(phone) {
  return phone.getEntries().at(-1).mutation.payload.areaM2.editedAt;
}

test.each([YEAR_AGO, YEAR_AHEAD])(
  'dates an edit by the stored offset of the last pull when the clock says %s',
  async phoneTime => {
    const phone = await openSyncPhone();
    jest.setSystemTime(new Date(phoneTime));
    interceptRequests(phone.server, isPull, async forwardRequest => {
      const page = await (await forwardRequest()).json();
      return Response.json({ ...page, serverTime: NOW });
    });
    await phone.runSync();
    await phone.restartApp();

    await phone.saveSiteData({ areaM2: 12 });

    expect(getLastEditTime(phone)).toBe(NOW);
  },
);

test('dates an edit 1 ms after a displayed value that is ahead of the clock', async () => {
  const siteData = { areaM2: 1, fieldEditedAt: { areaM2: YEAR_AHEAD } };
  const phone = await openSyncPhone({
    workOrders: [buildCompletableOrder({ siteData })],
  });

  await phone.saveSiteData({ areaM2: 12 });

  expect(getLastEditTime(phone)).toBe('2028-01-08T09:00:00.001Z');
});

test('dates an edit after a queued one that its screen has not rendered', async () => {
  const phone = await openSyncPhone();
  const record = phone.getView().siteData;
  await phone.saveSiteData({ areaM2: 10 });
  jest.setSystemTime(new Date(YEAR_AGO));

  await phone.saveEdit({
    type: 'siteData.update',
    record,
    values: { areaM2: 12 },
  });

  expect(getLastEditTime(phone)).toBe('2027-01-08T09:00:00.001Z');
});

test('keeps the queue order when the clock goes back across a restart', async () => {
  const phone = await openSyncPhone();
  await phone.addReadings(10);
  jest.setSystemTime(new Date(YEAR_AGO));
  await phone.restartApp();
  await phone.saveSiteData({ areaM2: 12 });

  await phone.runSync();

  expect(phone.server.data.mutationLog.map(entry => entry.type)).toEqual([
    ...Array(10).fill('reading.create'),
    'siteData.update',
  ]);
});
