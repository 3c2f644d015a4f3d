import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import FormScreen from '../../components/FormScreen';
import ChipRow from '../../controls/ChipRow';
import DateTimeField from '../../controls/DateTimeField';
import FilterChip from '../../controls/FilterChip';
import FormField from '../../controls/FormField';
import FormTextField from '../../controls/FormTextField';
import SelectField from '../../controls/SelectField';
import { getOnlyId } from '../../core/formValues';
import { buildNameRules } from '../../core/textRules';
import { listUserOptions } from '../../core/users';
import useRecordForm from '../../hooks/useRecordForm';
import useReferenceData from '../../hooks/useReferenceData';
import useSession from '../../hooks/useSession';
import { SPACING } from '../../themes/tokens';
import { findById } from '../../utils/arrays';

const TYPE_RULES = buildNameRules('Enter the type, such as Fumigation.');
const NUMBER_RULES = buildNameRules('Enter the number on the license.');

function parseValues(values) {
  return { ...values, type: values.type.trim(), number: values.number.trim() };
}

/** Edits the license `licenseId`, or creates one, optionally for `holderId`. */
const LicenseFormScreen = ({ route }) => {
  const { licenseId, holderId } = route.params ?? {};
  const { edits } = useSession();
  const { users, licenses } = useReferenceData();
  const license = findById(licenses, licenseId);
  const holders = users.filter(user =>
    license ? user.id === license.holderId : user.isActive,
  );
  const knownTypes = [...new Set(licenses.map(({ type }) => type))].sort();

  const { form, submitForm } = useRecordForm({
    isEditing: Boolean(license),
    defaultValues: {
      holderId: holderId ?? getOnlyId(holders),
      type: license?.type ?? '',
      number: license?.number ?? '',
      expiresAt: license?.expiresAt ?? null,
    },
    parseValues,
    onCreate: payload => edits.saveEdit({ type: 'license.create', payload }),
    onUpdate: values =>
      edits.saveEdit({
        type: 'license.update',
        recordId: licenseId,
        record: license,
        values,
      }),
    successMessage: 'License saved',
  });
  const { control } = form;
  const typeText = useWatch({ control, name: 'type' });

  return (
    <FormScreen
      title={license ? 'Edit license' : 'New license'}
      control={control}
      submitLabel="Save license"
      onSubmit={submitForm}
    >
      <FormField
        component={SelectField}
        control={control}
        name="holderId"
        rules={{ required: 'Choose who holds this license.' }}
        label="Holder"
        disabled={Boolean(license)}
        options={listUserOptions(holders)}
      />
      <View style={styles.type}>
        <FormTextField
          control={control}
          name="type"
          rules={TYPE_RULES}
          label="License type"
          onNext={() => form.setFocus('number')}
        />
        {!license && (
          <ChipRow>
            {knownTypes.map(type => (
              <FilterChip
                key={type}
                label={type}
                isSelected={type === typeText}
                onPress={() =>
                  form.setValue('type', type, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            ))}
          </ChipRow>
        )}
      </View>
      <FormTextField
        control={control}
        name="number"
        rules={NUMBER_RULES}
        label="License number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        component={DateTimeField}
        control={control}
        name="expiresAt"
        rules={{ required: 'Choose the expiry date.' }}
        mode="date"
        label="Expiry date"
        hint={
          license
            ? 'To renew, choose the new date. Its orders stay with it.'
            : 'The license is valid through this day.'
        }
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({ type: { gap: SPACING.xs } });

export default LicenseFormScreen;
