import {
  EDIT_DEBOUNCE_MS,
  POLL_INTERVAL_MS,
} from '../../../src/controllers/sync/syncController';
import { calculateBackoffMs } from '../../../src/core/backoff';
import {
  delayResponse,
  getPath,
  interceptRequests,
  isPull,
  isPush,
  loseRequest,
  recordRequests,
} from '../../support/networkFaults';
import { openSyncPhone, repeatTask } from '../../support/syncPhone';

async function openStartedPhone() {
  const phone = await openSyncPhone();
  phone.session.sync.startSync();
  await phone.runSync();
  return phone;
}

afterEach(() => jest.restoreAllMocks());

test('pushes, pulls and uploads one photo, and repeats while work remains', async () => {
  const phone = await openSyncPhone();
  await repeatTask(2, () => phone.addPhoto());
  await phone.addReadings(2);
  const requests = recordRequests(
    phone.server,
    ({ method }) => method === 'POST',
  );

  await phone.runSync();

  expect(requests.map(getPath)).toEqual([
    '/sync/push',
    '/sync/pull',
    '/photos',
    '/sync/pull',
    '/photos',
    '/sync/pull',
  ]);
});

test('starts no second loop while a request is active', async () => {
  const phone = await openSyncPhone();
  const { requests } = interceptRequests(
    phone.server,
    isPull,
    delayResponse(5000),
  );

  phone.runSync();
  phone.runSync();
  await jest.advanceTimersByTimeAsync(4000);

  expect(requests).toHaveLength(1);
});

test('sends a burst of edits in one push, after the debounce', async () => {
  const phone = await openStartedPhone();
  const pushes = recordRequests(phone.server, isPush);

  await repeatTask(3, async () => {
    await phone.addReadings(1);
    await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS - 1);
  });
  await jest.advanceTimersByTimeAsync(1);

  expect(pushes.map(getPath)).toEqual(['/sync/push']);
});

test.each([
  ['foregrounding', { isInBackground: false }, 0],
  ['a new connection', { isOffline: false }, 0],
  ['the timer', {}, POLL_INTERVAL_MS],
])('%s triggers a sync', async (_, conditions, durationMs) => {
  const phone = await openStartedPhone();
  const pulls = recordRequests(phone.server, isPull);

  phone.simulator.setState(conditions);
  await jest.advanceTimersByTimeAsync(durationMs);

  expect(pulls).toHaveLength(1);
});

test.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 1, 8000],
  [5000, 0, 30000],
  [5000, 1, 60000],
])(
  'after %i failures with the jitter %i, backs off for %i ms',
  (failureCount, jitter, expectedMs) => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(jitter);

    expect(calculateBackoffMs(failureCount)).toBe(expectedMs);
  },
);

test('still retries after an hour of failures', async () => {
  const phone = await openStartedPhone();
  const outage = interceptRequests(phone.server, isPush, loseRequest);
  await phone.addReadings(1);
  await jest.advanceTimersByTimeAsync(60 * POLL_INTERVAL_MS);

  outage.restoreNetwork();
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(outage.requests.length).toBeGreaterThan(50);
  expect(phone.getServerOrder().readings).toHaveLength(1);
});

test('pauses after status 401 and deletes nothing', async () => {
  const phone = await openStartedPhone();
  const pushes = recordRequests(phone.server, isPush);
  phone.server.data.userIdsByToken = {};

  await phone.addReadings(1);
  await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL_MS);

  expect(phone.getState().sync.isSignInRequired).toBe(true);
  expect(pushes).toHaveLength(1);
  expect(phone.getView().readings).toHaveLength(1);
});
