import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import { openAuthPhone } from '../../support/authPhone';
import { TECHNICIAN } from '../../support/factories';
import {
  getPath,
  isAnyRequest,
  recordRequests,
} from '../../support/networkFaults';

test('clears the token and the snapshots, and keeps the outbox and the drafts', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(1);
  await phone.session.siteData.saveDraft({
    workOrderId: phone.workOrder.id,
    name: 'humidityPct',
    text: '140',
  });

  await phone.auth.signOut();

  expect(await phone.services.keychain.getCredentials()).toBeNull();
  expect(await phone.listStoredKinds(TECHNICIAN)).toEqual(['draft', 'outbox']);
});

test('keeps only the files of unsent photos', async () => {
  const phone = await openAuthPhone();
  await phone.addPhoto();
  await phone.runSync();
  const unsentId = await phone.addPhoto();

  await phone.auth.signOut();

  expect(
    await phone.services.files.listFiles(`photos/${TECHNICIAN.id}`),
  ).toEqual([`${unsentId}.content.jpg`]);
});

test('stops the loop', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(1);
  const requests = recordRequests(phone.server, isAnyRequest);

  await phone.auth.signOut();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(requests.map(getPath)).toEqual(['/auth/sign-out']);
});
