import { useForm } from 'react-hook-form';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import FormTextField from '../../../controls/FormTextField';
import Sheet from '../../../controls/Sheet';
import { formatDeviceName } from '../../../core/devices';
import { buildNameRules } from '../../../core/textRules';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';
import useSheetDiscardGuard from '../../../hooks/useSheetDiscardGuard';

const MODEL_RULES = buildNameRules(
  'Enter the model that is printed on the device.',
);

/** Edits a paired device's model, disconnects it or forgets it. */
const DeviceSheet = ({ device, hasOpenRun, onClose }) => {
  const { devices } = useSession();
  const requestConfirmation = useConfirmation();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { model: device.model },
  });
  const closeProps = useSheetDiscardGuard({
    hasUnsavedInput: formState.isDirty,
    onClose,
  });

  const [handleSave, isSaving] = useAction(
    handleSubmit(async ({ model }) => {
      if (model.trim() !== device.model) {
        await devices.saveModel(device.id, model.trim());
      }
      onClose();
    }),
  );
  const handleDisconnect = () => {
    devices.disconnectDevice(device.id);
    onClose();
  };
  const [handleForget] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Forget this device?',
      message: `To use ${formatDeviceName(
        device,
      )} again, scan its QR code. Its readings and treatments are kept.`,
      confirmLabel: 'Forget',
      isDestructive: true,
    });
    if (isConfirmed) {
      await devices.forgetDevice(device.id);
    }
  });

  const footer = formState.isDirty ? (
    <Button label="Save" isBusy={isSaving} onPress={() => handleSave()} />
  ) : (
    <>
      {device.status === 'connected' && (
        <Button
          variant="outline"
          icon="bluetooth-off"
          label="Disconnect"
          onPress={handleDisconnect}
        />
      )}
      <Button
        variant="danger"
        icon="link-off"
        label="Forget device"
        onPress={handleForget}
      />
    </>
  );

  return (
    <Sheet
      title={formatDeviceName(device)}
      subtitle={`Bluetooth name: ${device.bleName}`}
      footer={footer}
      {...closeProps}
    >
      <FormTextField
        control={control}
        name="model"
        label="Model"
        rules={MODEL_RULES}
        onSubmitEditing={() => handleSave()}
      />
      {hasOpenRun && (
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message="Disconnecting or forgetting the unit does not stop its treatment."
        />
      )}
    </Sheet>
  );
};

export default DeviceSheet;
