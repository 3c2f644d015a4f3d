import { StyleSheet } from 'react-native';
import Button from '../../controls/Button';
import EmptyState from '../../controls/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../controls/FloatingButton';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import { sortDevices } from '../../core/devices';
import { isRunOpen } from '../../core/treatmentRuns';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import usePairedDevices from '../../hooks/usePairedDevices';
import useTreatmentType from '../../hooks/useTreatmentType';
import useWorkOrder from '../../hooks/useWorkOrder';
import TreatmentRunList from './controls/TreatmentRunList';
import DeviceCard from './items/DeviceCard';

const DevicesScreen = ({ navigation, route }) => {
  const { workOrderId } = route.params;
  const pairedDevices = sortDevices(
    usePairedDevices(),
    useTreatmentType(workOrderId),
  );
  const { treatmentRuns } = useWorkOrder(workOrderId, ['treatmentRuns']);
  const isReadOnly = useIsReadOnly(workOrderId);
  // A unit that still treats a read-only work order must remain stoppable.
  const hasOpenRun = ({ id }) =>
    treatmentRuns.some(run => run.deviceId === id && isRunOpen(run));
  const devices = isReadOnly ? pairedDevices.filter(hasOpenRun) : pairedDevices;
  const scanButtonProps = {
    icon: 'qrcode-scan',
    label: 'Scan QR',
    onPress: () => navigation.navigate('ScanDevice', { workOrderId }),
  };

  if (devices.length === 0 && treatmentRuns.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="bluetooth"
          title={isReadOnly ? 'No treatments' : 'No devices paired'}
          hint={
            isReadOnly
              ? 'No treatment was launched on this order.'
              : 'Switch on a meter or a treatment unit, then scan the QR code on it.'
          }
        >
          {!isReadOnly && <Button {...scanButtonProps} />}
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <Screen>
      <ScreenScrollView contentStyle={styles.content}>
        {devices.map(device => (
          <DeviceCard
            key={device.id}
            workOrderId={workOrderId}
            device={device}
            isReadOnly={isReadOnly}
          />
        ))}
        <TreatmentRunList
          runs={treatmentRuns}
          devices={devices}
          isReadOnly={isReadOnly}
        />
      </ScreenScrollView>
      {!isReadOnly && <FloatingButton {...scanButtonProps} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});

export default DevicesScreen;
