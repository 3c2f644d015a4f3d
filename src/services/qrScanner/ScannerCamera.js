import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

/** The back camera, filling its parent. */
const ScannerCamera = ({ isTorchOn, ...cameraProps }) => {
  const device = useCameraDevice('back');
  const [isStarted, setIsStarted] = useState(false);

  if (!device) {
    return null;
  }
  // Setting a torch mode, even "off", fails on a camera that is stopped or has no torch.
  const canSetTorch = isStarted && cameraProps.isActive && device.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device={device}
      torchMode={canSetTorch ? torchMode : undefined}
      style={StyleSheet.absoluteFill}
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      {...cameraProps}
    />
  );
};

export default ScannerCamera;
