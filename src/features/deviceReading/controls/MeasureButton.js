import { useNavigation } from '@react-navigation/native';
import ConnectButton from '../../../components/ConnectButton';
import Button from '../../../controls/Button';

/** Measure, or the step that must come before it. */
const MeasureButton = ({ workOrderId, device, disabled, onMeasure }) => {
  const navigation = useNavigation();

  if (!device) {
    return (
      <Button
        icon="qrcode-scan"
        label="Scan QR"
        onPress={() => navigation.navigate('ScanDevice', { workOrderId })}
      />
    );
  }
  if (device.status !== 'connected') {
    return <ConnectButton key={device.id} device={device} />;
  }
  return (
    <Button
      icon="gauge"
      label="Measure"
      disabled={disabled}
      onPress={onMeasure}
    />
  );
};

export default MeasureButton;
