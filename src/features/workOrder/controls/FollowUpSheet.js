import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { scheduleFollowUp } from '../../../api/seriesApi';
import AssignmentFields from '../../../components/AssignmentFields';
import Button from '../../../controls/Button';
import DateTimeField from '../../../controls/DateTimeField';
import FieldError from '../../../controls/FieldError';
import FilterChip from '../../../controls/FilterChip';
import FormField from '../../../controls/FormField';
import Sheet from '../../../controls/Sheet';
import { getErrorMessage } from '../../../core/errorMessages';
import { calculateFollowUpTime } from '../../../core/followUps';
import { REPEAT_INTERVALS } from '../../../core/repeatIntervals';
import useAction from '../../../hooks/useAction';
import useReferenceData from '../../../hooks/useReferenceData';
import useSession from '../../../hooks/useSession';
import useToday from '../../../hooks/useToday';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { SPACING } from '../../../themes/tokens';
import { formatDate, getCalendarDate } from '../../../utils/dates';
import { generateId } from '../../../utils/ids';
import { showSuccessToast } from '../../../utils/toasts';

const FollowUpSheet = ({ workOrderId, onClose }) => {
  const { api, sync, getNowMs } = useSession();
  const workOrder = useWorkOrder(workOrderId, [
    'assigneeId',
    'licenseId',
    'scheduledAt',
  ]);
  const { branch } = useReferenceData();
  const today = useToday();
  // One id per sheet makes a retry after a lost response idempotent.
  const [id] = useState(generateId);

  const getPresetTime = interval =>
    calculateFollowUpTime({
      scheduledAt: workOrder.scheduledAt,
      interval,
      nowMs: getNowMs(),
    });

  const validateTime = scheduledAt =>
    getCalendarDate(scheduledAt, branch.timeZone) >= today ||
    'Choose today or a later date.';

  const form = useForm({
    mode: 'onChange',
    defaultValues: { ...workOrder, scheduledAt: getPresetTime('month') },
  });
  const selectedTime = form.watch('scheduledAt');
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: values => scheduleFollowUp(api, workOrderId, { id, ...values }),
    onSuccess: visit => {
      showSuccessToast(
        `${visit.code} is scheduled for ${formatDate(visit.scheduledAt)}`,
      );
      onClose();
      sync.requestSync();
    },
  });
  const [handleSchedule] = useAction(
    form.handleSubmit(values => mutate(values)),
  );

  const handleSelectPreset = interval => {
    form.setValue('scheduledAt', getPresetTime(interval));
    form.trigger();
  };

  return (
    <Sheet
      title="Schedule follow-up"
      subtitle="The site details, plan and points carry over."
      footer={
        <>
          <FieldError message={error && getErrorMessage(error)} />
          <Button
            label="Schedule"
            isBusy={isPending || isSuccess}
            onPress={() => handleSchedule()}
          />
        </>
      }
      onClose={onClose}
    >
      <View style={styles.presets}>
        {Object.entries(REPEAT_INTERVALS).map(
          ([interval, { followUpLabel }]) => (
            <FilterChip
              key={interval}
              label={followUpLabel}
              isSelected={selectedTime === getPresetTime(interval)}
              onPress={() => handleSelectPreset(interval)}
            />
          ),
        )}
      </View>
      <FormField
        component={DateTimeField}
        control={form.control}
        name="scheduledAt"
        label="Date and time"
        minimumDate={new Date(getNowMs())}
        rules={{ validate: validateTime, deps: 'licenseId' }}
      />
      <AssignmentFields
        form={form}
        workOrders={[{ status: 'pending', scheduledAt: selectedTime }]}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default FollowUpSheet;
