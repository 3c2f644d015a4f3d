import DeviceError from '../../core/DeviceError';
import {
  createLineDecoder,
  encodeLine,
  parseMessage,
} from '../../core/deviceProtocol';
import { splitIntoChunks } from '../../utils/arrays';
import { createSerialQueue } from '../../utils/serialQueue';

export const CONNECTION_TIMEOUT_MS = 15000;
export const WRITE_TIMEOUT_MS = 10000;
const ATT_HEADER_BYTES = 3;

/**
 * One link to one device, from the scan to its end. It is never reopened, so no buffered byte
 * and no queued command can reach a later link. `onClose` is called once, whatever ends it.
 */
export function createConnection({
  bluetooth,
  scanner,
  bleName,
  onMessage,
  onClose,
}) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const decodeLines = createLineDecoder();
  const runInSeries = createSerialQueue();
  let link = null;
  let packetBytes = null;
  let closeError = null;

  function closeConnection(error = new DeviceError('device_disconnected')) {
    if (closeError) {
      return;
    }
    closeError = error;
    abortController.abort();
    link?.closeLink();
    onClose();
  }

  function requireOpen() {
    if (closeError) {
      throw closeError;
    }
  }

  function handleBytes(bytes) {
    if (!closeError) {
      decodeLines(bytes)
        .map(parseMessage)
        .filter(Boolean)
        .forEach(message => onMessage(message));
    }
  }

  /** Rejects as soon as the connection closes, and closes it if `operation` fails or times out. */
  function runOperation(operation, timeoutMs, timeoutCode) {
    return new Promise((resolve, reject) => {
      requireOpen();
      const timer = setTimeout(
        () => closeConnection(new DeviceError(timeoutCode)),
        timeoutMs,
      );
      const handleAbort = () => {
        clearTimeout(timer);
        reject(closeError);
      };
      signal.addEventListener('abort', handleAbort);
      operation().then(() => {
        clearTimeout(timer);
        signal.removeEventListener('abort', handleAbort);
        resolve();
      }, closeConnection);
    });
  }

  async function connectLink() {
    await bluetooth.requirePoweredOn();
    const peripheralId = await scanner.findPeripheral(bleName, signal);
    requireOpen();
    link = bluetooth.createLink(peripheralId, {
      onBytes: handleBytes,
      onDisconnect: () => closeConnection(),
    });
    const { mtu } = await link.openLink();
    packetBytes = mtu - ATT_HEADER_BYTES;
  }

  async function writeCommand(command) {
    for (const packet of splitIntoChunks(encodeLine(command), packetBytes)) {
      requireOpen();
      await link.writeBytes(packet);
    }
  }

  function openConnection() {
    return runOperation(connectLink, CONNECTION_TIMEOUT_MS, 'device_not_found');
  }

  /** Never retries. A failed write closes the connection: the device may hold half a line. */
  function sendCommand(command) {
    return runInSeries(() =>
      runOperation(
        () => writeCommand(command),
        WRITE_TIMEOUT_MS,
        'device_disconnected',
      ),
    );
  }

  return { openConnection, requireOpen, sendCommand, closeConnection };
}
