import { updateBranch } from '../../api/branchApi';
import FormScreen from '../../components/FormScreen';
import FormDecimalField from '../../controls/FormDecimalField';
import FormField from '../../controls/FormField';
import FormTextField from '../../controls/FormTextField';
import { formatDecimalField, parseDecimalField } from '../../core/decimalRules';
import { MAX_RETENTION_YEARS, MIN_RETENTION_YEARS } from '../../core/limits';
import { buildNameRules } from '../../core/textRules';
import useReferenceData from '../../hooks/useReferenceData';
import useSetupForm from '../../hooks/useSetupForm';
import TimeZoneField from './controls/TimeZoneField';

const NAME_RULES = buildNameRules('Enter the name of the branch.');

function parseValues({ name, timeZone, retentionYears }) {
  return {
    name: name.trim(),
    timeZone,
    retentionYears: parseDecimalField(retentionYears),
  };
}

const BranchFormScreen = () => {
  const { branch } = useReferenceData();
  const { form, submitForm } = useSetupForm({
    record: branch,
    updateRecord: (api, _id, patch) => updateBranch(api, patch),
    defaultValues: {
      name: branch.name,
      timeZone: branch.timeZone,
      retentionYears: formatDecimalField(branch.retentionYears),
    },
    parseValues,
    successMessage: 'Branch details saved',
  });
  const { control } = form;

  return (
    <FormScreen
      isOnlineOnly
      title="Branch details"
      control={control}
      submitLabel="Save details"
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="name"
        rules={NAME_RULES}
        label="Branch name"
        hint="Shown on invitations and service reports."
        autoCapitalize="words"
      />
      <FormField
        component={TimeZoneField}
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Decides when a license expires and an order is overdue."
      />
      <FormDecimalField
        isInteger
        control={control}
        name="retentionYears"
        label="Retention period"
        unit="years"
        hint="How long product records keep the name and license number of someone whose data was removed."
        min={MIN_RETENTION_YEARS}
        max={MAX_RETENTION_YEARS}
        requiredMessage="Enter the number of years."
      />
    </FormScreen>
  );
};

export default BranchFormScreen;
