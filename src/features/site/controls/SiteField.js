import TextField from '../../../controls/TextField';
import { SITE_FIELDS } from '../../../core/siteFields';
import { getDecimalKeyboardType } from '../../../utils/keyboards';
import useSiteField from '../useSiteField';

const FIELD_NAMES = Object.keys(SITE_FIELDS);

const SiteField = ({ form, workOrderId, name, ...fieldProps }) => {
  const { label, unit, min } = SITE_FIELDS[name];
  const inputProps = useSiteField({ form, workOrderId, name });
  const nextName = FIELD_NAMES[FIELD_NAMES.indexOf(name) + 1];

  return (
    <TextField
      label={label}
      unit={unit}
      keyboardType={
        unit ? getDecimalKeyboardType({ canBeNegative: min < 0 }) : 'default'
      }
      autoCorrect={!unit}
      onNext={nextName && (() => form.setFocus(nextName))}
      {...inputProps}
      {...fieldProps}
    />
  );
};

export default SiteField;
