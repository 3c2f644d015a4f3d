import ConnectButton from '../../../components/ConnectButton';
import BottomBar from '../../../controls/BottomBar';
import Button from '../../../controls/Button';
import IconText from '../../../controls/IconText';
import { formatDeviceName } from '../../../core/devices';
import { formatTreatmentParams } from '../../../core/treatmentRuns';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';

/** Launch, or the step that must come before it. `profile` is absent until one is chosen. */
const LaunchBar = ({ workOrderId, device, profile, onLaunched }) => {
  const { devices, edits } = useSession();
  const { status } = useWorkOrder(workOrderId, ['status']);
  const requestConfirmation = useConfirmation();

  const [handleStartOrder, isStartingOrder] = useAction(() =>
    edits.saveEdit({ type: 'workOrder.start', workOrderId }),
  );
  const [handleLaunch, isLaunching] = useAction(async () => {
    const name = formatDeviceName(device);
    const params = formatTreatmentParams(profile.params);
    const isConfirmed = await requestConfirmation({
      title: `Launch ${profile.name}?`,
      message: `${name} will start now: ${params}. Make sure that nobody is in the treated area.`,
      confirmLabel: 'Launch now',
    });
    if (isConfirmed) {
      onLaunched(
        await devices.launchTreatment({
          workOrderId,
          deviceId: device.id,
          profile,
        }),
      );
    }
  });

  if (status !== 'in_progress') {
    return (
      <BottomBar>
        <IconText icon="information-outline">
          A treatment needs an order that is in progress.
        </IconText>
        {status === 'pending' && (
          <Button
            icon="play"
            label="Start the order"
            isBusy={isStartingOrder}
            onPress={handleStartOrder}
          />
        )}
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {device.status === 'connected' ? (
        <Button
          icon="play"
          label="Launch"
          disabled={!profile}
          isBusy={isLaunching}
          onPress={handleLaunch}
        />
      ) : (
        <ConnectButton device={device} />
      )}
    </BottomBar>
  );
};

export default LaunchBar;
