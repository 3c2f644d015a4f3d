import { openAuthPhone } from '../support/authPhone';
import { COORDINATOR, TECHNICIAN } from '../support/factories';
import {
  delayResponse,
  interceptRequests,
  isAnyRequest,
  isPull,
  isPush,
  loseRequest,
  loseResponse,
  recordRequests,
} from '../support/networkFaults';

test('compound retry failure: a lost response and an expired token give 3 readings, then completion', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(3);
  await phone.completeOrder();
  await phone.runFaultySync(isPush, loseResponse);
  phone.expireTokens();
  await phone.runSync();

  await phone.signIn(TECHNICIAN);

  expect(phone.server.data.mutationLog.map(entry => entry.type)).toEqual([
    ...Array(3).fill('reading.create'),
    'workOrder.complete',
  ]);
  expect(phone.getServerOrder().status).toBe('completed');
});

test('queue treated as cache: 40 mutations survive the clearing of every cache', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(40);

  await phone.auth.signOut();
  await phone.signIn(TECHNICIAN);

  expect(phone.getServerOrder().readings).toHaveLength(40);
});

test('keystore read failure: 500 mutations arrive after the next sign-in', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(500);
  await phone.services.keychain.clearCredentials();
  await phone.restartApp();

  await phone.signIn(TECHNICIAN);

  expect(phone.getServerOrder().readings).toHaveLength(500);
});

test('keystore read failure: another user’s sign-in leaves only the first user’s outbox', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(1);
  await phone.services.keychain.clearCredentials();
  await phone.restartApp();

  await phone.signIn(COORDINATOR);

  expect(await phone.listStoredKinds(TECHNICIAN)).toEqual(['outbox']);
});

test('shared phone: the next user sees and sends nothing of one who left during a request', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(2);
  await phone.addPhoto();
  const slowLink = interceptRequests(
    phone.server,
    isAnyRequest,
    delayResponse(5000),
  );
  await jest.advanceTimersByTimeAsync(1000);
  slowLink.restoreNetwork();
  const laterPushes = recordRequests(phone.server, isPush);

  await phone.auth.signOut();
  await phone.signIn(COORDINATOR);
  await jest.advanceTimersByTimeAsync(120000);

  expect(slowLink.requests).toHaveLength(1);
  expect(laterPushes).toEqual([]);
  expect(phone.server.data.photoFiles).toEqual({});
  expect(phone.getEntries()).toEqual([]);
  expect(phone.getView()).toBeNull();
});

test('database restore: an acknowledged entry that the backup lacks is sent again', async () => {
  const phone = await openAuthPhone();
  await phone.addReadings(1);
  await phone.runFaultySync(isPull, loseRequest);
  Object.assign(phone.server.data, {
    workOrders: [phone.workOrder],
    mutationLog: [],
  });
  phone.expireTokens();

  await phone.signIn(TECHNICIAN);

  expect(phone.getServerOrder().readings).toHaveLength(1);
});
