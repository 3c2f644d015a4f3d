import { useController } from 'react-hook-form';

/** Binds a `component` that takes `value`, `error` and `onChange` to react-hook-form. */
const FormField = ({
  component: Field,
  control,
  name,
  rules,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
};

export default FormField;
