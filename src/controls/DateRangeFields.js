import { isDateRangeReversed } from '../utils/dates';
import ChipRow from './ChipRow';
import DateTimeField from './DateTimeField';
import FilterChip from './FilterChip';

/** `range` is `{ fromDate, toDate }`, and each of `presets` is a range with a `label`. */
const DateRangeFields = ({
  range: { fromDate, toDate },
  presets,
  onChange,
  onSelectPreset = onChange,
}) => (
  <>
    <ChipRow>
      {presets.map(({ label, ...preset }) => (
        <FilterChip
          key={label}
          label={label}
          isSelected={preset.fromDate === fromDate && preset.toDate === toDate}
          onPress={() => onSelectPreset(preset)}
        />
      ))}
    </ChipRow>
    <DateTimeField
      mode="date"
      label="From"
      value={fromDate}
      onChange={date => onChange({ fromDate: date, toDate })}
    />
    <DateTimeField
      mode="date"
      label="To"
      value={toDate}
      error={
        isDateRangeReversed({ fromDate, toDate }) &&
        'Choose a day on or after the first one.'
      }
      onChange={date => onChange({ fromDate, toDate: date })}
    />
  </>
);

export default DateRangeFields;
