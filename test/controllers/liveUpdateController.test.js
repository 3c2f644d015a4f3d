import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createSimulator } from '../../dev/simulator/simulator';
import {
  createLiveUpdateController,
  IDLE_TIMEOUT_MS,
  READY_TIMEOUT_MS,
} from '../../src/controllers/liveUpdateController';

const FIRST_BACKOFF_MS = 1000;
const READY = { data: '{"type":"ready"}' };
const HEARTBEAT = { data: '{"type":"heartbeat"}' };

async function startController() {
  const sockets = [];
  const simulator = createSimulator();
  const sync = { requestSync: jest.fn() };
  const services = await createFakeServices({
    simulator,
    apiBaseUrl: 'https://localhost',
    openSocket: url => {
      sockets.push({ url, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  });
  const controller = createLiveUpdateController({
    services,
    token: 'test-token',
    sync,
  });
  controller.startLiveUpdates();
  return { controller, simulator, sockets, sync };
}

beforeEach(() => {
  jest.clearAllTimers();
  // Removes the jitter from the backoff.
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  Math.random.mockRestore();
});

test('sends the token in the first message and not in the URL', async () => {
  const { sockets } = await startController();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://localhost/updates');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"test-token"}');
});

test.each(['ready', 'changed'])('syncs on a "%s" message', async type => {
  const { sockets, sync } = await startController();

  sockets[0].onmessage({ data: JSON.stringify({ type }) });

  expect(sync.requestSync).toHaveBeenCalledTimes(1);
});

test.each([1006, 4408])('reconnects after close code %i', async code => {
  const { sockets } = await startController();

  sockets[0].onclose({ code });
  jest.advanceTimersByTime(FIRST_BACKOFF_MS);

  expect(sockets).toHaveLength(2);
});

test('waits longer after a second failure', async () => {
  const { sockets } = await startController();
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(FIRST_BACKOFF_MS);

  sockets[1].onclose({ code: 1006 });
  jest.advanceTimersByTime(FIRST_BACKOFF_MS);

  expect(sockets).toHaveLength(2);
});

test('reconnects when "ready" does not arrive', async () => {
  const { sockets } = await startController();

  jest.advanceTimersByTime(READY_TIMEOUT_MS + FIRST_BACKOFF_MS);

  expect(sockets).toHaveLength(2);
});

test('does not sync on a heartbeat', async () => {
  const { sockets, sync } = await startController();

  sockets[0].onmessage(HEARTBEAT);

  expect(sync.requestSync).not.toHaveBeenCalled();
});

test('keeps a socket that gets heartbeats', async () => {
  const { sockets } = await startController();
  sockets[0].onmessage(READY);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  sockets[0].onmessage(HEARTBEAT);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test('reconnects when the heartbeats stop', async () => {
  const { sockets } = await startController();
  sockets[0].onmessage(READY);

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + FIRST_BACKOFF_MS);

  expect(sockets).toHaveLength(2);
});

test('syncs instead of reconnecting after close code 4401', async () => {
  const { sockets, sync } = await startController();

  sockets[0].onclose({ code: 4401 });
  jest.runOnlyPendingTimers();

  expect(sync.requestSync).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('stays closed in the background, even when the signal returns', async () => {
  const { simulator, sockets } = await startController();

  simulator.setState({ isInBackground: true });
  simulator.setState({ isOffline: false });
  jest.runOnlyPendingTimers();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test.each(['isInBackground', 'isOffline'])(
  'reconnects at once when %s ends',
  async name => {
    const { simulator, sockets } = await startController();
    simulator.setState({ [name]: true });

    simulator.setState({ [name]: false });

    expect(sockets).toHaveLength(2);
  },
);

test('stays closed once it is stopped', async () => {
  const { controller, simulator, sockets } = await startController();

  controller.stopLiveUpdates();
  simulator.setState({ isInBackground: false });

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
