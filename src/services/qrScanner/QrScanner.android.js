import { useEffect, useEffectEvent, useRef } from 'react';
import { decodeSnapshot } from './decodeSnapshot';
import ScannerCamera from './ScannerCamera';

export const SNAPSHOT_INTERVAL_MS = 250;

/**
 * Calls `onScan(text)` for every snapshot that shows a QR code. On Android the camera library has
 * no decoder of its own.
 */
const QrScanner = ({ isActive, onScan, ...cameraProps }) => {
  const cameraRef = useRef(null);
  const handleScan = useEffectEvent(text => onScan(text));

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let isStopped = false;
    let timer = setTimeout(scanSnapshot, SNAPSHOT_INTERVAL_MS);

    async function readCode() {
      return decodeSnapshot(await cameraRef.current.takeSnapshot());
    }

    async function scanSnapshot() {
      // takeSnapshot throws until the preview is ready.
      const text = await readCode().catch(() => null);
      if (isStopped) {
        return;
      }
      timer = setTimeout(scanSnapshot, SNAPSHOT_INTERVAL_MS);
      if (text !== null) {
        handleScan(text);
      }
    }

    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [isActive]);

  return <ScannerCamera ref={cameraRef} isActive={isActive} {...cameraProps} />;
};

export default QrScanner;
