import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import ConnectionProblem from '../../components/ConnectionProblem';
import EmptyState from '../../controls/EmptyState';
import Header from '../../controls/Header';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import { parseDeviceQrCode } from '../../core/deviceQrCode';
import { formatDeviceName, getDeviceTypeWarning } from '../../core/devices';
import useColors from '../../hooks/styles/useColors';
import useConfirmation from '../../hooks/useConfirmation';
import useSession from '../../hooks/useSession';
import useTreatmentType from '../../hooks/useTreatmentType';
import QrViewfinder from './controls/QrViewfinder';

const ScanDeviceScreen = ({ navigation, route }) => {
  const { devices } = useSession();
  const colors = useColors();
  const treatmentType = useTreatmentType(route.params.workOrderId);
  const requestConfirmation = useConfirmation();
  // The camera reports one code many times before the next render.
  const hasValidCode = useRef(false);
  const [isCodeUnsupported, setIsCodeUnsupported] = useState(false);
  const [attempt, setAttempt] = useState(null);

  const leaveScreen = () => navigation.isFocused() && navigation.goBack();

  const connectScannedDevice = async identity => {
    setAttempt({ identity, error: null });
    try {
      await devices.connectDevice(await devices.pairDevice(identity));
      leaveScreen();
    } catch (error) {
      setAttempt({ identity, error });
    }
  };

  const confirmDeviceType = async identity => {
    const message = getDeviceTypeWarning(identity, treatmentType);
    return (
      !message ||
      requestConfirmation({
        title: 'Not meant for this treatment',
        message,
        confirmLabel: 'Connect anyway',
      })
    );
  };

  const handleScan = async text => {
    if (hasValidCode.current) {
      return;
    }
    const identity = parseDeviceQrCode(text);
    setIsCodeUnsupported(!identity);
    if (!identity) {
      return;
    }
    hasValidCode.current = true;
    if (await confirmDeviceType(identity)) {
      await connectScannedDevice(identity);
    } else {
      leaveScreen();
    }
  };

  return (
    <Screen>
      <Header title="Scan QR" onBack={leaveScreen} />
      {attempt ? (
        <ScreenScrollView>
          {attempt.error ? (
            <ConnectionProblem
              error={attempt.error}
              onRetry={() => connectScannedDevice(attempt.identity)}
            />
          ) : (
            <EmptyState
              icon="bluetooth-connect"
              title={`Connecting to ${formatDeviceName(attempt.identity)}`}
              hint="Keep it switched on and close to this phone."
            >
              <ActivityIndicator
                aria-hidden
                size="large"
                color={colors.primary}
              />
            </EmptyState>
          )}
        </ScreenScrollView>
      ) : (
        <QrViewfinder
          isCodeUnsupported={isCodeUnsupported}
          onScan={handleScan}
        />
      )}
    </Screen>
  );
};

export default ScanDeviceScreen;
