import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { calculatePhotoSize, PHOTO_JPEG_QUALITY } from '../core/photos';

/** Resizing redraws the pixels upright and leaves the metadata behind. */
async function saveResizedJpeg(photo) {
  const original = await photo.toImageAsync();
  const { width, height } = calculatePhotoSize(original);
  const resized = await original.resizeAsync(width, height);
  const path = await resized.saveToTemporaryFileAsync(
    'jpg',
    PHOTO_JPEG_QUALITY * 100,
  );
  return { sourceUri: encodeURI(`file://${path}`), width, height };
}

/** Fills its parent. `ref.takePhoto({ flashMode })` resolves with `{ sourceUri, width, height }`. */
const PhotoCamera = ({ ref, isActive, onReady, onError }) => {
  const cameraRef = useRef(null);
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async takePhoto({ flashMode }) {
      const { hasFlash } = cameraRef.current.controller.device;
      const photo = await output.capturePhoto(
        { flashMode: hasFlash ? flashMode : 'off' },
        {},
      );
      try {
        return await saveResizedJpeg(photo);
      } finally {
        // The camera has few buffers, and stalls until they are released.
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      ref={cameraRef}
      device="back"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      isActive={isActive}
      outputs={[output]}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onError={onError}
      onStarted={onReady}
    />
  );
};

export default PhotoCamera;
