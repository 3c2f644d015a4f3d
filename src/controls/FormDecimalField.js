import { buildDecimalRules } from '../core/decimalRules';
import { getDecimalKeyboardType } from '../utils/keyboards';
import FormTextField from './FormTextField';

/**
 * A number from `min` to `max`. The form holds its text: see formatDecimalField and
 * parseDecimalField. Without `requiredMessage` it is optional.
 */
const FormDecimalField = ({
  min,
  max,
  isInteger,
  rangeMessage,
  requiredMessage,
  ...fieldProps
}) => (
  <FormTextField
    rules={buildDecimalRules({
      min,
      max,
      isInteger,
      rangeMessage,
      requiredMessage,
    })}
    keyboardType={getDecimalKeyboardType({ canBeNegative: min < 0 })}
    {...fieldProps}
  />
);

export default FormDecimalField;
