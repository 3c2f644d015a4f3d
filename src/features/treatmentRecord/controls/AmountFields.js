import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import FormDecimalField from '../../../controls/FormDecimalField';
import FormTextField from '../../../controls/FormTextField';
import IconText from '../../../controls/IconText';
import { parseDecimalField } from '../../../core/decimalRules';
import { MAX_MEASURED_MAGNITUDE, MAX_UNIT_LENGTH } from '../../../core/limits';
import { formatDose } from '../../../core/products';
import { buildTextRules } from '../../../core/textRules';
import { SPACING } from '../../../themes/tokens';
import { formatNumber } from '../../../utils/numbers';

/** The amount and its unit, with the dose that they result in. */
const AmountFields = ({ form, product, siteData, onNext }) => {
  const { control } = form;
  const [amountText, unitText] = useWatch({
    control,
    name: ['amount', 'unit'],
  });
  const amount = parseDecimalField(amountText);
  const unit = unitText.trim();
  const isFilledIn = Boolean(product) && amount > 0 && unit !== '';
  const dose = isFilledIn && formatDose({ product, amount, unit }, siteData);

  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <FormDecimalField
          control={control}
          name="amount"
          label="Amount"
          min={Number.MIN_VALUE}
          max={MAX_MEASURED_MAGNITUDE}
          requiredMessage="Enter the amount."
          rangeMessage={`Enter an amount above 0, up to ${formatNumber(
            MAX_MEASURED_MAGNITUDE,
          )}.`}
          style={styles.field}
          onNext={() => form.setFocus('unit')}
        />
        <FormTextField
          control={control}
          name="unit"
          label="Unit"
          autoCapitalize="none"
          autoCorrect={false}
          rules={buildTextRules({
            maxLength: MAX_UNIT_LENGTH,
            requiredMessage: 'Enter the unit.',
          })}
          style={styles.field}
          onNext={onNext}
        />
      </View>
      {isFilledIn && (
        <IconText icon="calculator-variant-outline">
          {dose
            ? `Resulting dose: ${dose}`
            : 'Enter the area or the volume on the Site tab to see the dose.'}
        </IconText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});

export default AmountFields;
