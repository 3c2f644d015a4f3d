import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DURATION_UNITS } from '../core/durationInput';
import { listOptions } from '../core/formValues';
import { MAX_DURATION_MIN } from '../core/limits';
import { SPACING } from '../themes/tokens';
import FormDecimalField from './FormDecimalField';
import SegmentedControl from './SegmentedControl';

/** An amount and its unit. See formatDurationField and parseDurationField. */
const FormDurationField = ({ control, name, label }) => {
  const { field: unitField } = useController({
    control,
    name: `${name}.unit`,
    rules: { deps: `${name}.amount` },
  });
  const { minuteCount } = DURATION_UNITS[unitField.value];
  const maxDayCount = MAX_DURATION_MIN / DURATION_UNITS.days.minuteCount;

  return (
    <View style={styles.field}>
      <FormDecimalField
        control={control}
        name={`${name}.amount`}
        label={label}
        unit={unitField.value}
        min={1 / minuteCount}
        max={MAX_DURATION_MIN / minuteCount}
        requiredMessage="Enter a duration."
        rangeMessage={`Enter a duration from 1 minute to ${maxDayCount} days.`}
      />
      <SegmentedControl
        label="Unit of time"
        options={listOptions(DURATION_UNITS)}
        value={unitField.value}
        onChange={unitField.onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });

export default FormDurationField;
