import { makeStyles } from '@rneui/themed';
import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../src/controls/AppText';
import IconButton from '../../src/controls/IconButton';
import TextField from '../../src/controls/TextField';
import Touchable from '../../src/controls/Touchable';
import { RADII, SIZES } from '../../src/themes/tokens';

const TEXT_FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DD HH:mm' };
const DAY_WIDTH_PCT = 14.28;

/** Stands in for the inline picker of iOS: a month grid, and a text field for any other value. */
const FakeDateTimePicker = ({ mode, value, onChange }) => {
  const styles = useStyles();
  const date = dayjs(value);
  const [text, setText] = useState(date.format(TEXT_FORMATS[mode]));
  const days = Array.from(
    { length: date.daysInMonth() },
    (_, index) => index + 1,
  );

  const handleChangeText = newText => {
    setText(newText);
    if (dayjs(newText).format(TEXT_FORMATS[mode]) === newText) {
      onChange(dayjs(newText).toDate());
    }
  };
  const selectDate = newDate =>
    handleChangeText(newDate.format(TEXT_FORMATS[mode]));

  return (
    <View>
      <TextField
        label="Picked date"
        value={text}
        onChangeText={handleChangeText}
      />
      <View style={styles.month}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => selectDate(date.subtract(1, 'month'))}
        />
        <AppText variant="cardTitle">{date.format('MMMM YYYY')}</AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => selectDate(date.add(1, 'month'))}
        />
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${date.date(1).day() * DAY_WIDTH_PCT}%` }} />
        {days.map(day => (
          <Touchable
            key={day}
            style={[styles.day, day === date.date() && styles.selectedDay]}
            onPress={() => selectDate(date.date(day))}
          >
            <AppText color={day === date.date() ? 'onPrimary' : 'textPrimary'}>
              {day}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  month: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  day: {
    width: `${DAY_WIDTH_PCT}%`,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  selectedDay: { backgroundColor: colors.primary },
}));

export default FakeDateTimePicker;
