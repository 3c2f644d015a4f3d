import {
  createTreatmentProfile,
  updateTreatmentProfile,
} from '../../api/treatmentProfilesApi';
import ArchivedField from '../../components/ArchivedField';
import FormScreen from '../../components/FormScreen';
import FormDecimalField from '../../controls/FormDecimalField';
import FormDurationField from '../../controls/FormDurationField';
import FormField from '../../controls/FormField';
import FormTextField from '../../controls/FormTextField';
import SelectField from '../../controls/SelectField';
import { formatDecimalField, parseDecimalField } from '../../core/decimalRules';
import { DEVICE_TYPES } from '../../core/deviceTypes';
import {
  formatDurationField,
  parseDurationField,
} from '../../core/durationInput';
import { listOptions } from '../../core/formValues';
import { MAX_MEASURED_MAGNITUDE, MAX_UNIT_LENGTH } from '../../core/limits';
import { buildNameRules, buildTextRules } from '../../core/textRules';
import useReferenceRecord from '../../hooks/useReferenceRecord';
import useSetupForm from '../../hooks/useSetupForm';

const NAME_RULES = buildNameRules('Enter a name, such as Bed bug heat.');
const UNIT_RULES = buildTextRules({
  maxLength: MAX_UNIT_LENGTH,
  requiredMessage: 'Enter the unit, such as °C.',
});
const NEW_PROFILE = {
  name: '',
  deviceType: 'treatment_unit',
  params: { setpoint: null, unit: '°C', durationMin: null },
};

function buildFormValues({ name, deviceType, params, isArchived }) {
  return {
    name,
    deviceType,
    setpoint: formatDecimalField(params.setpoint),
    unit: params.unit,
    duration: formatDurationField(params.durationMin),
    isArchived,
  };
}

function parseValues({
  name,
  deviceType,
  setpoint,
  unit,
  duration,
  isArchived,
}) {
  const params = {
    durationMin: parseDurationField(duration),
    setpoint: parseDecimalField(setpoint),
    unit: unit.trim(),
  };
  return { name: name.trim(), deviceType, params, isArchived };
}

const TreatmentProfileFormScreen = ({ route }) => {
  const profile = useReferenceRecord(
    'treatmentProfiles',
    route.params?.recordId,
  );
  const { form, submitForm } = useSetupForm({
    record: profile,
    createRecord: createTreatmentProfile,
    updateRecord: updateTreatmentProfile,
    defaultValues: buildFormValues(profile ?? NEW_PROFILE),
    parseValues,
    successMessage: 'Profile saved',
  });
  const { control } = form;

  return (
    <FormScreen
      isOnlineOnly
      title={profile ? 'Edit treatment profile' : 'New treatment profile'}
      control={control}
      submitLabel="Save profile"
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Name"
        onNext={() => form.setFocus('setpoint')}
      />
      <FormField
        component={SelectField}
        control={control}
        name="deviceType"
        label="Device"
        options={listOptions(DEVICE_TYPES)}
      />
      <FormDecimalField
        control={control}
        name="setpoint"
        label="Setpoint"
        min={-MAX_MEASURED_MAGNITUDE}
        max={MAX_MEASURED_MAGNITUDE}
        requiredMessage="Enter the value that the device must hold."
        onNext={() => form.setFocus('unit')}
      />
      <FormTextField
        control={control}
        name="unit"
        rules={UNIT_RULES}
        label="Unit"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => form.setFocus('duration.amount')}
      />
      <FormDurationField control={control} name="duration" label="Duration" />
      {profile && (
        <ArchivedField
          control={control}
          hint="Technicians can no longer launch it."
        />
      )}
    </FormScreen>
  );
};

export default TreatmentProfileFormScreen;
