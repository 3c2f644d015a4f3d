import { StyleSheet, View } from 'react-native';
import FormDecimalField from '../../../controls/FormDecimalField';
import { MAX_PLAN_SIDE_M, MIN_PLAN_SIDE_M } from '../../../core/limits';
import { SPACING } from '../../../themes/tokens';
import { formatLength } from '../planText';

const RANGE_MESSAGE = `Enter ${MIN_PLAN_SIDE_M} to ${formatLength(
  MAX_PLAN_SIDE_M,
)}.`;

const PlanSizeFields = ({ form, onSubmit }) => {
  const fieldProps = {
    control: form.control,
    unit: 'm',
    min: MIN_PLAN_SIDE_M,
    max: MAX_PLAN_SIDE_M,
    rangeMessage: RANGE_MESSAGE,
    requiredMessage: RANGE_MESSAGE,
    selectTextOnFocus: true,
    style: styles.field,
  };

  return (
    <View style={styles.row}>
      <FormDecimalField
        name="widthM"
        label="Width"
        onNext={() => form.setFocus('heightM')}
        {...fieldProps}
      />
      <FormDecimalField
        name="heightM"
        label="Height"
        onSubmitEditing={onSubmit}
        {...fieldProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});

export default PlanSizeFields;
