import { useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import FieldError from '../../../controls/FieldError';
import { SPACING } from '../../../themes/tokens';
import SiteField from './SiteField';

// Fits the longest label at the default text size.
const MIN_FIELD_WIDTH = 90;

const SiteFieldError = ({ control, name }) => {
  const { errors } = useFormState({ control, name });

  return <FieldError message={errors[name]?.message} />;
};

/** Fields side by side if they fit, with their errors at full width below. */
const SiteFieldRow = ({ form, names, ...fieldProps }) => {
  const minWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {names.map(name => (
          <SiteField
            key={name}
            form={form}
            name={name}
            style={[styles.field, { flexBasis: minWidth }]}
            {...fieldProps}
          />
        ))}
      </View>
      {names.map(name => (
        <SiteFieldError key={name} control={form.control} name={name} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.md,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});

export default SiteFieldRow;
