import { useController, useWatch } from 'react-hook-form';
import FormDecimalField from '../controls/FormDecimalField';
import FormDurationField from '../controls/FormDurationField';
import SelectField from '../controls/SelectField';
import { MAX_MEASURED_MAGNITUDE } from '../core/limits';
import { getQuantityName, QUANTITIES } from '../core/quantities';

/** Edits the `exposureTarget` of `form`. `emptyLabel` names the choice of having none. */
const ExposureTargetFields = ({ form, emptyLabel }) => {
  const { control } = form;
  const { field: quantityField } = useController({
    control,
    name: 'exposureTarget.quantity',
  });
  const unit = useWatch({ control, name: 'exposureTarget.unit' });
  const quantity = quantityField.value;
  const options = [
    ...new Set([null, ...Object.keys(QUANTITIES), quantity]),
  ].map(value => ({
    value,
    label: value ? getQuantityName(value) : emptyLabel,
  }));

  const handleChangeQuantity = newQuantity => {
    if (newQuantity !== quantity) {
      form.setValue('exposureTarget.unit', QUANTITIES[newQuantity]?.unit ?? '');
      quantityField.onChange(newQuantity);
    }
  };

  return (
    <>
      <SelectField
        label="Exposure target"
        hint="What every point must reach, and for how long."
        options={options}
        value={quantity}
        onChange={handleChangeQuantity}
      />
      {quantity !== null && (
        <>
          <FormDecimalField
            control={control}
            name="exposureTarget.threshold"
            label="At least"
            unit={unit}
            min={-MAX_MEASURED_MAGNITUDE}
            max={MAX_MEASURED_MAGNITUDE}
            requiredMessage="Enter the level to reach."
          />
          <FormDurationField
            control={control}
            name="exposureTarget.duration"
            label="Held for"
          />
        </>
      )}
    </>
  );
};

export default ExposureTargetFields;
