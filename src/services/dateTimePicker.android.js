import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

function openDialog(options) {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

/** Android has one dialog for the date and another for the time. Resolves with null if cancelled. */
async function openDialogs({ mode, value, minimumDate }) {
  const date = await openDialog({
    mode: 'date',
    value,
    minimumDate,
  });
  return date && mode === 'datetime'
    ? openDialog({ mode: 'time', value: date })
    : date;
}

export const dateTimePicker = { openDialogs };
