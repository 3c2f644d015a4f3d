import { act, render } from '@testing-library/react-native';
import encodeQR from 'qr';
import {
  Camera,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';
import { decodePixels } from '../../src/services/qrScanner/decodeSnapshot';
import AndroidQrScanner, {
  SNAPSHOT_INTERVAL_MS,
} from '../../src/services/qrScanner/QrScanner.android';
import IosQrScanner from '../../src/services/qrScanner/QrScanner.ios';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(() => ({ hasTorch: true })),
  useObjectOutput: jest.fn(),
}));

const SIDE_PX = 400;
const MODULE_PX = 7;
const CODE = 'DEV1|gas_meter|GM-20417|Gerät 7';

/** Draws `text` as a rotated gray QR code with sensor noise, in RGBA. */
function drawFrame(text, angleDeg = 0) {
  const modules = text === null ? [] : encodeQR(text, 'raw');
  const [sin, cos] = [Math.sin, Math.cos].map(getRatio =>
    getRatio((angleDeg * Math.PI) / 180),
  );
  const getModuleIndex = offsetPx =>
    Math.floor(offsetPx / MODULE_PX + modules.length / 2);
  const pixels = new Uint8Array(4 * SIDE_PX ** 2).fill(255);
  for (let index = 0; index < SIDE_PX ** 2; index++) {
    const x = (index % SIDE_PX) - SIDE_PX / 2;
    const y = Math.floor(index / SIDE_PX) - SIDE_PX / 2;
    const isDark =
      modules[getModuleIndex(x * sin + y * cos)]?.[
        getModuleIndex(x * cos - y * sin)
      ];
    pixels.fill(
      (isDark ? 60 : 180) + ((index * 7919) % 23),
      4 * index,
      4 * index + 3,
    );
  }
  return { width: SIDE_PX, height: SIDE_PX, buffer: pixels.buffer };
}

function buildSnapshot(frame) {
  const image = {
    width: 1080,
    height: 1920,
    cropAsync: jest.fn(async () => image),
    resizeAsync: async () => image,
    toRawPixelDataAsync: async () => frame,
    dispose: jest.fn(),
  };
  return image;
}

const getCameraProps = () => Camera.mock.lastCall[0];

test.each([0, 17, 90, 200])(
  'decodes the pixels of a code rotated by %d°',
  angleDeg => {
    expect(decodePixels(drawFrame(CODE, angleDeg))).toBe(CODE);
  },
);

test('returns null for pixels without a code', () => {
  expect(decodePixels(drawFrame(null))).toBeNull();
});

test('on Android, decodes the central square once the preview is ready', async () => {
  const onScan = jest.fn();
  const snapshot = buildSnapshot(drawFrame(CODE));
  render(<AndroidQrScanner isActive onScan={onScan} />);
  getCameraProps().ref.current = {
    takeSnapshot: jest
      .fn(async () => snapshot)
      .mockImplementationOnce(() => {
        throw new Error('Camera Preview is not yet ready!');
      }),
  };

  await jest.advanceTimersByTimeAsync(2 * SNAPSHOT_INTERVAL_MS);

  expect(snapshot.cropAsync).toHaveBeenCalledWith(0, 420, 1080, 1500);
  expect(onScan.mock.calls).toEqual([[CODE]]);
});

test('on iOS, reports the text of each scanned code', () => {
  const onScan = jest.fn();
  render(<IosQrScanner isActive onScan={onScan} />);

  useObjectOutput.mock.lastCall[0].onObjectsScanned([
    { value: undefined },
    { value: CODE },
  ]);

  expect(onScan.mock.calls).toEqual([[CODE]]);
});

test.each([
  [true, 'on'],
  [false, undefined],
])(
  'a started camera with hasTorch=%s gets torchMode=%s',
  (hasTorch, expectedMode) => {
    useCameraDevice.mockReturnValue({ hasTorch });
    render(<IosQrScanner isActive isTorchOn />);

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe(expectedMode);
  },
);
