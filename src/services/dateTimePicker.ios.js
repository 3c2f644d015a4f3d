import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';

const InlinePicker = ({ onChange, ...pickerProps }) => (
  <DateTimePicker
    display="inline"
    style={styles.picker}
    onValueChange={(_event, date) => onChange(date)}
    {...pickerProps}
  />
);

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export const dateTimePicker = { InlinePicker };
