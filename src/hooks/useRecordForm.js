import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { pickChangedFields } from '../core/formValues';
import { generateId } from '../utils/ids';
import useFormSubmission from './useFormSubmission';

/**
 * The state of a form that creates a record or, if `isEditing`, updates one. An update has only
 * the fields that the user changed, so it cannot undo a concurrent edit of another field.
 *
 * @param {{ parseValues: (formValues: object) => object }} options Converts to the API's fields.
 */
const useRecordForm = ({
  isEditing,
  defaultValues,
  parseValues,
  onCreate,
  onUpdate,
  successMessage,
}) => {
  const form = useForm({ defaultValues });
  const [initialValues] = useState(defaultValues);
  // The same for every try, so that a retry after a lost response creates no duplicate.
  const [newId] = useState(generateId);

  const saveValues = async formValues => {
    const fields = parseValues(formValues);
    if (!isEditing) {
      await onCreate({ id: newId, ...fields });
      return;
    }
    const changedFields = pickChangedFields(fields, parseValues(initialValues));
    if (Object.keys(changedFields).length > 0) {
      await onUpdate(changedFields);
    }
  };

  return { form, ...useFormSubmission(form, { saveValues, successMessage }) };
};

export default useRecordForm;
