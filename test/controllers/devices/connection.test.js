import {
  createConnection,
  WRITE_TIMEOUT_MS,
} from '../../../src/controllers/devices/connection';
import { decodeUtf8 } from '../../../src/utils/utf8';

const READ_COMMAND = { cmd: 'read', mode: 'stream' };

async function openConnection(writeBytes) {
  const link = {
    openLink: async () => ({ mtu: 23 }),
    writeBytes: jest.fn(writeBytes),
    closeLink: jest.fn(),
  };
  const connection = createConnection({
    bluetooth: { requirePoweredOn: jest.fn(), createLink: () => link },
    scanner: { findPeripheral: jest.fn() },
    onClose: jest.fn(),
  });
  await connection.openConnection();
  return { connection, link };
}

test('splits commands to the MTU without interleaving them', async () => {
  const { connection, link } = await openConnection();

  await Promise.all(
    [READ_COMMAND, { cmd: 'stop' }].map(connection.sendCommand),
  );

  expect(
    link.writeBytes.mock.calls.map(([packet]) => decodeUtf8(packet)),
  ).toEqual(['{"cmd":"read","mode"', ':"stream"}\n', '{"cmd":"stop"}\n']);
});

test.each([
  ['fails', () => Promise.reject(new Error('GATT error'))],
  ['is never acknowledged', () => new Promise(() => {})],
])(
  'writes nothing more and disconnects after a packet that %s',
  async (_, writeBytes) => {
    const { connection, link } = await openConnection(writeBytes);

    await Promise.allSettled([
      ...[READ_COMMAND, READ_COMMAND].map(connection.sendCommand),
      jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS),
    ]);

    expect(link.writeBytes).toHaveBeenCalledTimes(1);
    expect(link.closeLink).toHaveBeenCalledTimes(1);
  },
);
