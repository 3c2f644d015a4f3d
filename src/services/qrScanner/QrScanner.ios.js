import { useObjectOutput } from 'react-native-vision-camera';
import ScannerCamera from './ScannerCamera';

// A new array would make useObjectOutput create a new output.
const OBJECT_TYPES = ['qr'];

/** Calls `onScan(text)` for every frame that shows a QR code. */
const QrScanner = ({ onScan, ...cameraProps }) => {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: codes =>
      codes.filter(code => code.value).forEach(code => onScan(code.value)),
  });

  return <ScannerCamera outputs={[output]} {...cameraProps} />;
};

export default QrScanner;
