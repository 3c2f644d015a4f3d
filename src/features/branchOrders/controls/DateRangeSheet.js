import dayjs from 'dayjs';
import { useState } from 'react';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import ChipRow from '../../../controls/ChipRow';
import DateTimeField from '../../../controls/DateTimeField';
import FilterChip from '../../../controls/FilterChip';
import Sheet from '../../../controls/Sheet';
import useNow from '../../../hooks/useNow';

const PRESETS = [
  { label: 'Today', fromOffsetDays: 0, toOffsetDays: 0 },
  { label: 'Tomorrow', fromOffsetDays: 1, toOffsetDays: 1 },
  { label: 'Next 7 days', fromOffsetDays: 0, toOffsetDays: 6 },
  { label: 'Last 30 days', fromOffsetDays: -29, toOffsetDays: 0 },
];

const DateRangeSheet = ({ range, onChange, onClose }) => {
  const nowMs = useNow();
  const [fromDate, setFromDate] = useState(range.fromDate);
  const [toDate, setToDate] = useState(range.toDate);
  const isReversed = Boolean(fromDate && toDate) && toDate < fromDate;

  const getDate = offsetDays =>
    dayjs(nowMs).add(offsetDays, 'day').format('YYYY-MM-DD');
  const applyRange = newRange => {
    onClose();
    onChange(newRange);
  };

  return (
    <Sheet
      title="Scheduled dates"
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label="Any date"
            onPress={() => applyRange({ fromDate: null, toDate: null })}
          />
          <Button
            label="Show orders"
            disabled={isReversed}
            onPress={() => applyRange({ fromDate, toDate })}
          />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <ChipRow>
        {PRESETS.map(({ label, fromOffsetDays, toOffsetDays }) => {
          const preset = {
            fromDate: getDate(fromOffsetDays),
            toDate: getDate(toOffsetDays),
          };
          return (
            <FilterChip
              key={label}
              label={label}
              isSelected={
                preset.fromDate === fromDate && preset.toDate === toDate
              }
              onPress={() => applyRange(preset)}
            />
          );
        })}
      </ChipRow>
      <DateTimeField
        mode="date"
        label="From"
        value={fromDate}
        onChange={setFromDate}
      />
      <DateTimeField
        mode="date"
        label="To"
        value={toDate}
        error={isReversed && 'Choose a day on or after the first one.'}
        onChange={setToDate}
      />
    </Sheet>
  );
};

export default DateRangeSheet;
