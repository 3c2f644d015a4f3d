import { useController } from 'react-hook-form';
import CheckboxRow from './CheckboxRow';

/** A CheckboxRow bound to react-hook-form. */
const FormCheckboxRow = ({ control, name, ...rowProps }) => {
  const { field } = useController({ control, name });

  return (
    <CheckboxRow value={field.value} onChange={field.onChange} {...rowProps} />
  );
};

export default FormCheckboxRow;
