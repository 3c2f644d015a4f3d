import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../core/errorMessages';
import {
  formatSiteField,
  parseSiteField,
  SITE_FIELDS,
} from '../../core/siteFields';
import useSession from '../../hooks/useSession';
import { selectDraft, selectWorkOrder } from '../../store/workOrderSelectors';
import { getLocale } from '../../utils/numbers';

const locale = getLocale();

/** Binds one field of the site form to the work order, and saves each keystroke. */
const useSiteField = ({ form, workOrderId, name }) => {
  const { control, setValue, setError } = form;
  const { siteData } = useSession();
  const savedValue = useSelector(
    state => selectWorkOrder(state, workOrderId)?.siteData[name],
  );
  const draftText = useSelector(state => selectDraft(state, workOrderId)[name]);
  const savedText = draftText ?? formatSiteField(name, savedValue, locale);

  const [isFocused, setIsFocused] = useState(false);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const valueAtFocus = useRef(savedValue);
  const { field, fieldState } = useController({
    control,
    name,
    defaultValue: savedText,
    rules: {
      validate: text => parseSiteField(name, text, locale).error ?? true,
    },
  });

  // A pull must not replace text that the user is typing or that storage refused.
  useEffect(() => {
    if (!isFocused && !hasUnsavedText) {
      setValue(name, savedText, { shouldValidate: true });
    }
  }, [isFocused, hasUnsavedText, name, savedText, setValue]);

  const saveText = text => {
    const { value, error } = parseSiteField(name, text, locale);
    if (!error) {
      return siteData.saveValue({ workOrderId, name, value });
    }
    // The start of an invalid number is a wrong value; the start of an overlong text is not.
    const previousValue = SITE_FIELDS[name].unit
      ? valueAtFocus.current
      : undefined;
    return siteData.saveDraft({ workOrderId, name, text, previousValue });
  };

  const handleChangeText = async text => {
    setHasUnsavedText(true);
    const validation = field.onChange(text);
    try {
      await saveText(text);
      setHasUnsavedText(form.getValues(name) !== text);
    } catch (error) {
      await validation;
      setError(name, { message: getErrorMessage(error) });
    }
  };

  const handleFocus = () => {
    valueAtFocus.current = savedValue;
    setIsFocused(true);
  };

  const handleBlur = () => {
    setIsFocused(false);
    if (hasUnsavedText) {
      handleChangeText(field.value);
    }
  };

  return {
    ref: field.ref,
    value: field.value,
    isInvalid: fieldState.invalid,
    onChangeText: handleChangeText,
    onFocus: handleFocus,
    onBlur: handleBlur,
  };
};

export default useSiteField;
