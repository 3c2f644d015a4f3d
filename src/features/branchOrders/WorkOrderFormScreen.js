import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import AssignmentFields from '../../components/AssignmentFields';
import ExposureTargetFields from '../../components/ExposureTargetFields';
import FormScreen from '../../components/FormScreen';
import Button from '../../controls/Button';
import DateTimeField from '../../controls/DateTimeField';
import FormField from '../../controls/FormField';
import FormTextField from '../../controls/FormTextField';
import SelectField from '../../controls/SelectField';
import { listOptions, listSelectableRecords } from '../../core/formValues';
import { MAX_NOTES_LENGTH } from '../../core/limits';
import { REPEAT_INTERVALS } from '../../core/repeatIntervals';
import { buildTextRules } from '../../core/textRules';
import useReferenceData from '../../hooks/useReferenceData';
import { findById } from '../../utils/arrays';
import CancelOrderButton from './controls/CancelOrderButton';
import ClientFields from './controls/ClientFields';
import useEditedWorkOrder from './useEditedWorkOrder';
import useWorkOrderForm from './useWorkOrderForm';

const NOTES_RULES = buildTextRules({ maxLength: MAX_NOTES_LENGTH });
const REPEAT_OPTIONS = [
  { value: null, label: 'Does not repeat' },
  ...listOptions(REPEAT_INTERVALS),
];

/** The route parameter is not named `workOrderId`, because that would wait for the snapshot. */
const WorkOrderFormScreen = ({ navigation, route }) => {
  const workOrder = useEditedWorkOrder(route.params?.editedWorkOrderId);
  const { treatmentTypes } = useReferenceData();
  const { form, submitForm, leaveScreen } = useWorkOrderForm(workOrder);
  const [isExpanded, setIsExpanded] = useState(
    Boolean(workOrder?.repeatInterval || workOrder?.exposureTarget),
  );

  const { control } = form;
  const [treatmentTypeId, scheduledAt, licenseId] = useWatch({
    control,
    name: ['treatmentTypeId', 'scheduledAt', 'licenseId'],
  });
  const isAssignmentUnchanged =
    licenseId === workOrder?.licenseId &&
    !workOrder.isRejected &&
    Date.parse(scheduledAt) === Date.parse(workOrder.scheduledAt);
  const hasTypeTarget = Boolean(
    findById(treatmentTypes, treatmentTypeId)?.exposureTarget,
  );
  const treatmentOptions = listSelectableRecords(
    treatmentTypes,
    workOrder?.treatmentTypeId,
  ).map(type => ({ value: type.id, label: type.name }));

  return (
    <FormScreen
      title={workOrder ? 'Edit order' : 'New order'}
      subtitle={workOrder?.code}
      control={control}
      submitLabel={workOrder ? 'Save order' : 'Create order'}
      onSubmit={submitForm}
    >
      <ClientFields form={form} />
      <FormField
        component={SelectField}
        control={control}
        name="treatmentTypeId"
        rules={{ required: 'Choose a treatment.' }}
        label="Treatment"
        options={treatmentOptions}
      />
      <FormField
        component={DateTimeField}
        control={control}
        name="scheduledAt"
        rules={{ onChange: () => form.clearErrors('licenseId') }}
        label="Scheduled for"
      />
      <AssignmentFields
        form={form}
        workOrders={[{ scheduledAt, status: workOrder?.status ?? 'pending' }]}
        isUnchanged={isAssignmentUnchanged}
        onAddLicense={holderId =>
          navigation.navigate('LicenseForm', { holderId })
        }
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        rules={NOTES_RULES}
        label="Notes"
        placeholder="Anything the technician should know"
      />
      {isExpanded ? (
        <>
          <FormField
            component={SelectField}
            control={control}
            name="repeatInterval"
            label="Repeat"
            hint="Completing a repeating order schedules the next visit."
            options={REPEAT_OPTIONS}
          />
          <ExposureTargetFields
            form={form}
            emptyLabel={hasTypeTarget ? 'Same as the treatment' : 'None'}
          />
        </>
      ) : (
        <Button
          variant="text"
          icon="plus"
          label="Repeat or exposure target"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {workOrder?.status === 'pending' && !workOrder.isRejected && (
        <CancelOrderButton workOrder={workOrder} onCancelled={leaveScreen} />
      )}
    </FormScreen>
  );
};

export default WorkOrderFormScreen;
