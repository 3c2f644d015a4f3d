import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { scheduleFollowUp } from '../api/seriesApi';
import Button from '../controls/Button';
import DateTimeField from '../controls/DateTimeField';
import FieldError from '../controls/FieldError';
import FilterChip from '../controls/FilterChip';
import FormField from '../controls/FormField';
import SelectField from '../controls/SelectField';
import Sheet from '../controls/Sheet';
import { getErrorMessage } from '../core/errorMessages';
import { calculateFollowUpTime } from '../core/followUps';
import { isLicenseExpired } from '../core/licenses';
import { REPEAT_INTERVALS } from '../core/repeatIntervals';
import useAction from '../hooks/useAction';
import useReferenceData from '../hooks/useReferenceData';
import useSession from '../hooks/useSession';
import useToday from '../hooks/useToday';
import useWorkOrder from '../hooks/useWorkOrder';
import { SPACING } from '../themes/tokens';
import { findById } from '../utils/arrays';
import { formatDate, getCalendarDate } from '../utils/dates';
import { generateId } from '../utils/ids';
import { joinDetails } from '../utils/text';
import { showSuccessToast } from '../utils/toasts';

/** One option per usable license, so that the assignee and the license always change together. */
function listAssigneeOptions({ licenses, users }, today) {
  return licenses
    .filter(license => !isLicenseExpired(license, today))
    .map(license => ({ license, holder: findById(users, license.holderId) }))
    .filter(({ holder }) => holder.isActive)
    .map(({ license, holder }) => ({
      value: license.id,
      label: holder.displayName,
      detail: joinDetails([license.type, license.number]),
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

const FollowUpSheet = ({ workOrderId, onClose }) => {
  const { api, sync, getNowMs } = useSession();
  const workOrder = useWorkOrder(workOrderId, ['licenseId', 'scheduledAt']);
  const referenceData = useReferenceData();
  const today = useToday();
  // One id per sheet makes a retry after a lost response idempotent.
  const [id] = useState(generateId);
  const options = listAssigneeOptions(referenceData, today);

  const findOption = licenseId =>
    options.find(option => option.value === licenseId);
  const getVisitDate = instant =>
    getCalendarDate(instant, referenceData.branch.timeZone);
  const getPresetTime = interval =>
    calculateFollowUpTime({
      scheduledAt: workOrder.scheduledAt,
      interval,
      nowMs: getNowMs(),
    });

  const validateTime = scheduledAt =>
    getVisitDate(scheduledAt) >= today || 'Choose today or a later date.';
  const validateLicense = (licenseId, { scheduledAt }) => {
    if (!findOption(licenseId)) {
      return 'Choose who makes this visit.';
    }
    const license = findById(referenceData.licenses, licenseId);
    return (
      !isLicenseExpired(license, getVisitDate(scheduledAt)) ||
      `This license expires on ${formatDate(
        license.expiresAt,
      )}. Choose another or an earlier date.`
    );
  };

  const { control, handleSubmit, setValue, trigger, watch } = useForm({
    mode: 'onChange',
    defaultValues: {
      scheduledAt: getPresetTime('month'),
      licenseId: workOrder.licenseId,
    },
  });
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: values =>
      scheduleFollowUp(api, workOrderId, {
        id,
        assigneeId: findById(referenceData.licenses, values.licenseId).holderId,
        ...values,
      }),
    onSuccess: visit => {
      showSuccessToast(
        `${visit.code} is scheduled for ${formatDate(visit.scheduledAt)}`,
      );
      onClose();
      sync.requestSync();
    },
  });
  const [handleSchedule] = useAction(handleSubmit(values => mutate(values)));

  const handleSelectPreset = interval => {
    setValue('scheduledAt', getPresetTime(interval));
    trigger();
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
              isSelected={watch('scheduledAt') === getPresetTime(interval)}
              onPress={() => handleSelectPreset(interval)}
            />
          ),
        )}
      </View>
      <FormField
        component={DateTimeField}
        control={control}
        name="scheduledAt"
        label="Date and time"
        minimumDate={new Date(getNowMs())}
        rules={{ validate: validateTime, deps: 'licenseId' }}
      />
      <FormField
        component={SelectField}
        control={control}
        name="licenseId"
        label="Assignee and license"
        options={options}
        hint={findOption(watch('licenseId'))?.detail}
        rules={{ validate: validateLicense }}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});

export default FollowUpSheet;
