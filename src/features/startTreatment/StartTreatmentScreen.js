import { useState } from 'react';
import DeviceHeader from '../../components/DeviceHeader';
import DeviceTreatment from '../../components/DeviceTreatment';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenHeader from '../../components/ScreenHeader';
import TreatmentRunSummary from '../../components/TreatmentRunSummary';
import BottomBar from '../../controls/BottomBar';
import Button from '../../controls/Button';
import Card from '../../controls/Card';
import IconText from '../../controls/IconText';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import { formatWorkOrderName } from '../../core/workOrders';
import useOpenRun from '../../hooks/useOpenRun';
import usePairedDevices from '../../hooks/usePairedDevices';
import useWorkOrder from '../../hooks/useWorkOrder';
import { findById } from '../../utils/arrays';
import TreatmentProfilePage from './pages/TreatmentProfilePage';

const StartTreatmentScreen = ({ navigation, route }) => {
  const { workOrderId, deviceId } = route.params;
  const workOrder = useWorkOrder(workOrderId, [
    'code',
    'clientName',
    'treatmentRuns',
  ]);
  const device = findById(usePairedDevices(), deviceId);
  const openRun = useOpenRun(deviceId);
  const [launchedRunId, setLaunchedRunId] = useState(null);
  const launchedRun = findById(workOrder.treatmentRuns, launchedRunId);
  const isActive = Boolean(openRun) || device.isTreating;

  return (
    <Screen>
      <ScreenHeader
        title="Start treatment"
        subtitle={formatWorkOrderName(workOrder)}
      />
      <ReadOnlyBanner workOrderId={workOrderId} />
      {isActive || launchedRun ? (
        <>
          <ScreenScrollView>
            <Card>
              <DeviceHeader device={device} />
              {isActive ? (
                <DeviceTreatment
                  workOrderId={workOrderId}
                  device={device}
                  run={openRun}
                />
              ) : (
                <TreatmentRunSummary run={launchedRun} />
              )}
            </Card>
            {openRun?.state === 'running' && (
              <IconText icon="information-outline">
                The treatment continues when you leave this screen. Follow it on
                the Devices tab.
              </IconText>
            )}
          </ScreenScrollView>
          <BottomBar>
            <Button
              label="Back to the order"
              onPress={() => navigation.goBack()}
            />
          </BottomBar>
        </>
      ) : (
        <TreatmentProfilePage
          workOrderId={workOrderId}
          device={device}
          onLaunched={setLaunchedRunId}
        />
      )}
    </Screen>
  );
};

export default StartTreatmentScreen;
