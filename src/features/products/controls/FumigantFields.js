import FormDecimalField from '../../../controls/FormDecimalField';
import FormTextField from '../../../controls/FormTextField';
import { MAX_MEASURED_MAGNITUDE, MAX_UNIT_LENGTH } from '../../../core/limits';
import { buildTextRules } from '../../../core/textRules';

const FumigantFields = ({ form }) => {
  const { control, setFocus } = form;

  return (
    <>
      <FormTextField
        control={control}
        name="gas"
        label="Gas"
        hint="Its formula as your gas meter shows it, such as PH3 for phosphine."
        autoCapitalize="characters"
        autoCorrect={false}
        rules={buildTextRules({
          maxLength: MAX_UNIT_LENGTH,
          requiredMessage: 'Enter the gas, such as PH3.',
        })}
        onNext={() => setFocus('clearanceLimit')}
      />
      <FormDecimalField
        control={control}
        name="clearanceLimit"
        label="Clearance limit"
        hint="From the label: the most that may remain when people go back in."
        min={0}
        max={MAX_MEASURED_MAGNITUDE}
        requiredMessage="Enter the limit from the label."
        onNext={() => setFocus('limitUnit')}
      />
      <FormTextField
        control={control}
        name="limitUnit"
        label="Unit of the limit"
        hint="Only readings in this unit count toward clearance."
        autoCapitalize="none"
        autoCorrect={false}
        rules={buildTextRules({
          maxLength: MAX_UNIT_LENGTH,
          requiredMessage: 'Enter the unit, such as ppm.',
        })}
      />
    </>
  );
};

export default FumigantFields;
