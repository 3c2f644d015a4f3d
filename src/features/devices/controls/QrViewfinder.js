import { useIsFocused } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CameraProblem from '../../../components/CameraProblem';
import AppText from '../../../controls/AppText';
import Banner from '../../../controls/Banner';
import BottomBar from '../../../controls/BottomBar';
import Button from '../../../controls/Button';
import useCameraPermission from '../../../hooks/useCameraPermission';
import useIsAppActive from '../../../hooks/useIsAppActive';
import useServices from '../../../hooks/useServices';
import { RADII } from '../../../themes/tokens';

/** The camera with its frame and torch, or the reason why it cannot run. */
const QrViewfinder = ({ isCodeUnsupported, onScan }) => {
  const styles = useStyles();
  const { QrScanner } = useServices();
  const { status, requestPermission, openSettings } = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (status === 'denied') {
    return (
      <CameraProblem
        isDenied
        deniedHint="Allow Pestmark to use the camera in your phone’s settings, so that it can read the QR code."
      >
        <Button icon="refresh" label="Retry" onPress={requestPermission} />
        <Button
          variant="outline"
          icon="cog-outline"
          label="Open settings"
          onPress={openSettings}
        />
      </CameraProblem>
    );
  }
  if (hasFailed) {
    return (
      <CameraProblem>
        <Button
          icon="refresh"
          label="Retry"
          onPress={() => setHasFailed(false)}
        />
      </CameraProblem>
    );
  }
  return (
    <>
      <View style={styles.camera}>
        {status === 'granted' && (
          <QrScanner
            isActive={isFocused && isAppActive}
            isTorchOn={isTorchOn}
            onScan={onScan}
            onError={() => setHasFailed(true)}
          />
        )}
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.frame} />
        </View>
      </View>
      <BottomBar>
        {isCodeUnsupported && (
          <Banner
            isInline
            tone="danger"
            icon="alert-circle-outline"
            message="Not a supported device"
          />
        )}
        <AppText color="textSecondary" style={styles.hint}>
          Hold the QR code in the frame.
        </AppText>
        <Button
          variant="outline"
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </BottomBar>
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  camera: { flex: 1, backgroundColor: colors.media },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: { textAlign: 'center' },
  frame: {
    width: '64%',
    aspectRatio: 1,
    borderRadius: RADII.sheet,
    borderWidth: 3,
    borderColor: colors.onMedia,
  },
}));

export default QrViewfinder;
