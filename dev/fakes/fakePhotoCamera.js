import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

/** A camera that is pointed at the `{ sourceUri, width, height }` that `createImage` returns. */
export function createFakePhotoCamera(createImage) {
  const FakePhotoCamera = ({ ref, isActive, onReady }) => {
    const [image] = useState(createImage);

    useImperativeHandle(ref, () => ({ takePhoto: async () => image }));
    useEffect(() => {
      onReady();
    }, [onReady]);

    return (
      isActive && (
        <Image
          aria-label="Camera preview"
          source={{ uri: image.sourceUri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )
    );
  };

  return FakePhotoCamera;
}
