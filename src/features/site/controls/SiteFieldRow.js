import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import FieldError from '../../../controls/FieldError';
import { SPACING } from '../../../themes/tokens';
import SiteField from './SiteField';

const SiteFieldError = ({ control, name }) => {
  const { errors } = useFormState({ control, name });

  return <FieldError message={errors[name]?.message} />;
};

/** Fields side by side, with their errors at full width below. */
const SiteFieldRow = ({ form, names, ...fieldProps }) => (
  <View style={styles.container}>
    <View style={styles.row}>
      {names.map(name => (
        <SiteField
          key={name}
          form={form}
          name={name}
          style={styles.field}
          {...fieldProps}
        />
      ))}
    </View>
    {names.map(name => (
      <SiteFieldError key={name} control={form.control} name={name} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  field: { flex: 1 },
});

export default SiteFieldRow;
