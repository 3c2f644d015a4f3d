import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateTimePicker } from '../../src/services/dateTimePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const value = new Date(2027, 0, 8, 9, 0);

function selectDay(dialog) {
  dialog.onValueChange({}, new Date(new Date(dialog.value).setDate(20)));
}

function selectTime(dialog) {
  dialog.onValueChange({}, new Date(new Date(dialog.value).setHours(14, 30)));
}

test('combines the day of the first dialog with the time of the second', async () => {
  DateTimePickerAndroid.open
    .mockImplementationOnce(selectDay)
    .mockImplementationOnce(selectTime);

  const date = await dateTimePicker.openDialogs({ mode: 'datetime', value });

  expect(date).toEqual(new Date(2027, 0, 20, 14, 30));
});

test('resolves with null when the time dialog is dismissed', async () => {
  DateTimePickerAndroid.open
    .mockImplementationOnce(selectDay)
    .mockImplementationOnce(dialog => dialog.onDismiss());

  const date = await dateTimePicker.openDialogs({ mode: 'datetime', value });

  expect(date).toBeNull();
});

test('resolves after one dialog for mode="date"', async () => {
  DateTimePickerAndroid.open.mockImplementationOnce(selectDay);

  const date = await dateTimePicker.openDialogs({ mode: 'date', value });

  expect(date).toEqual(new Date(2027, 0, 20, 9, 0));
});
