import { useForm, useWatch } from 'react-hook-form';
import { formatDecimalField, parseDecimalField } from '../../core/decimalRules';
import useAction from '../../hooks/useAction';

function parseSize({ widthM, heightM }) {
  return {
    widthM: parseDecimalField(widthM),
    heightM: parseDecimalField(heightM),
  };
}

/** The form of PlanSizeFields. `size` follows the typing, and `onSave` gets it once it is valid. */
const usePlanSizeForm = ({ widthM, heightM }, onSave) => {
  const form = useForm({
    defaultValues: {
      widthM: formatDecimalField(widthM),
      heightM: formatDecimalField(heightM),
    },
  });
  const size = parseSize(useWatch({ control: form.control }));
  const [handleSave, isSaving] = useAction(() =>
    form.handleSubmit(values => onSave(parseSize(values)))(),
  );

  return { form, size, isSaving, handleSave };
};

export default usePlanSizeForm;
