import dayjs from 'dayjs';
import { useState } from 'react';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import DateRangeFields from '../../../controls/DateRangeFields';
import Sheet from '../../../controls/Sheet';
import useNow from '../../../hooks/useNow';
import { isDateRangeReversed } from '../../../utils/dates';

function listPresets(nowMs) {
  const getDate = offsetDays =>
    dayjs(nowMs).add(offsetDays, 'day').format('YYYY-MM-DD');
  return [
    { label: 'Today', fromDate: getDate(0), toDate: getDate(0) },
    { label: 'Tomorrow', fromDate: getDate(1), toDate: getDate(1) },
    { label: 'Next 7 days', fromDate: getDate(0), toDate: getDate(6) },
    { label: 'Last 30 days', fromDate: getDate(-29), toDate: getDate(0) },
  ];
}

const DateRangeSheet = ({
  initialRange: { fromDate, toDate },
  onChange,
  onClose,
}) => {
  const presets = listPresets(useNow());
  const [range, setRange] = useState({ fromDate, toDate });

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
            disabled={isDateRangeReversed(range)}
            onPress={() => applyRange(range)}
          />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <DateRangeFields
        range={range}
        presets={presets}
        onChange={setRange}
        onSelectPreset={applyRange}
      />
    </Sheet>
  );
};

export default DateRangeSheet;
