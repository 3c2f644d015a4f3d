import Button from '../controls/Button';
import { formatDeviceName } from '../core/devices';
import useAction from '../hooks/useAction';
import useConfirmation from '../hooks/useConfirmation';
import useSession from '../hooks/useSession';

const StopTreatmentButton = ({ device }) => {
  const { devices } = useSession();
  const requestConfirmation = useConfirmation();

  const [handleStop, isStopping] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Stop the treatment?',
      message: `${formatDeviceName(
        device,
      )} will stop now, before the treatment is complete.`,
      confirmLabel: 'Stop now',
      cancelLabel: 'Keep running',
      isDestructive: true,
    });
    if (isConfirmed) {
      await devices.stopTreatment(device.id);
    }
  });

  return (
    <Button
      variant="danger"
      icon="stop"
      label="Stop treatment"
      isBusy={isStopping}
      onPress={handleStop}
    />
  );
};

export default StopTreatmentButton;
