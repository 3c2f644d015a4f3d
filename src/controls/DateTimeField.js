import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  convertFromPickerDate,
  convertToPickerDate,
} from '../core/pickerDates';
import useColors from '../hooks/styles/useColors';
import useAction from '../hooks/useAction';
import useNow from '../hooks/useNow';
import useServices from '../hooks/useServices';
import { formatDate, formatDateTime } from '../utils/dates';
import Button from './Button';
import PickerField from './PickerField';
import Sheet from './Sheet';

/**
 * `value` is null, YYYY-MM-DD for mode="date", or an ISO instant for mode="datetime".
 * Android applies `minimumDate` to the day only.
 *
 * @param {{ mode?: 'date' | 'datetime', minimumDate?: Date }} props
 */
const DateTimeField = ({
  label,
  mode = 'datetime',
  value,
  minimumDate,
  onChange,
  ...fieldProps
}) => {
  const { InlinePicker, openDialogs } = useServices().dateTimePicker;
  const colors = useColors();
  const nowMs = useNow();
  const [sheetDate, setSheetDate] = useState(null);
  const pickerProps = { mode, minimumDate };
  const formatValue = mode === 'date' ? formatDate : formatDateTime;

  const handlePick = date => {
    setSheetDate(null);
    onChange(convertFromPickerDate(date, mode));
  };
  const [openPicker] = useAction(async () => {
    const initialDate = convertToPickerDate(value, mode);
    if (InlinePicker) {
      setSheetDate(initialDate);
      return;
    }
    Keyboard.dismiss();
    const date = await openDialogs({ ...pickerProps, value: initialDate });
    if (date) {
      handlePick(date);
    }
  });

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        text={value ? formatValue(value, nowMs) : undefined}
        onPress={openPicker}
        {...fieldProps}
      />
      {sheetDate && (
        <Sheet
          hasUnsavedInput
          title={label}
          footer={<Button label="Done" onPress={() => handlePick(sheetDate)} />}
          onClose={() => setSheetDate(null)}
        >
          <InlinePicker
            accentColor={colors.primary}
            value={sheetDate}
            onChange={setSheetDate}
            {...pickerProps}
          />
        </Sheet>
      )}
    </>
  );
};

export default DateTimeField;
