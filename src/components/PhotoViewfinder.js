import { makeStyles } from '@rneui/themed';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MediaButton from '../controls/MediaButton';
import Touchable from '../controls/Touchable';
import useAction from '../hooks/useAction';
import useIsAppActive from '../hooks/useIsAppActive';
import useServices from '../hooks/useServices';
import useSession from '../hooks/useSession';
import { OPACITY, RADII, SIZES, SPACING } from '../themes/tokens';

const FLASH_MODES = {
  auto: { icon: 'flash-auto', label: 'Flash: automatic', nextMode: 'on' },
  on: { icon: 'flash', label: 'Flash: on', nextMode: 'off' },
  off: { icon: 'flash-off', label: 'Flash: off', nextMode: 'auto' },
};

const PhotoViewfinder = ({ workOrderId, onAdded, onOpenGallery, onError }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { PhotoCamera } = useServices();
  const { photos } = useSession();
  const isAppActive = useIsAppActive();
  const cameraRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [flashMode, setFlashMode] = useState('auto');
  const flash = FLASH_MODES[flashMode];

  const [handleCapture, isCapturing] = useAction(async () => {
    const image = await cameraRef.current.takePhoto({ flashMode });
    onAdded(await photos.addPhoto({ workOrderId, ...image }));
  });
  const canCapture = isReady && !isCapturing;

  return (
    <>
      <View style={styles.preview}>
        <PhotoCamera
          ref={cameraRef}
          isActive={isAppActive}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      </View>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        <MediaButton
          icon="image-multiple-outline"
          label="Choose from gallery"
          onPress={onOpenGallery}
        />
        <Touchable
          aria-label="Shutter"
          aria-busy={isCapturing}
          disabled={!canCapture}
          style={[styles.shutter, !canCapture && styles.disabled]}
          onPress={handleCapture}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
        <MediaButton
          icon={flash.icon}
          label={flash.label}
          onPress={() => setFlashMode(flash.nextMode)}
        />
      </View>
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  preview: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xl,
  },
  shutter: {
    padding: SPACING.xs,
    borderRadius: RADII.round,
    borderWidth: SPACING.xs,
    borderColor: colors.onMedia,
  },
  shutterCenter: {
    width: SIZES.badgeLarge,
    height: SIZES.badgeLarge,
    borderRadius: RADII.round,
    backgroundColor: colors.onMedia,
  },
  disabled: { opacity: OPACITY.disabled },
}));

export default PhotoViewfinder;
