import { useState } from 'react';
import ChipRow from '../../../controls/ChipRow';
import FilterChip from '../../../controls/FilterChip';
import OptionSheet from '../../../controls/OptionSheet';
import { listOptions } from '../../../core/formValues';
import { listUserOptions } from '../../../core/users';
import useReferenceData from '../../../hooks/useReferenceData';
import { findById } from '../../../utils/arrays';
import { formatDate } from '../../../utils/dates';
import { getOrderCategory, ORDER_CATEGORIES } from '../orderFilters';
import DateRangeSheet from './DateRangeSheet';

function describeDateRange({ fromDate, toDate }) {
  if (!fromDate) {
    return toDate ? `Until ${formatDate(toDate)}` : 'Dates';
  }
  if (!toDate) {
    return `From ${formatDate(fromDate)}`;
  }
  return fromDate === toDate
    ? formatDate(fromDate)
    : `${formatDate(fromDate)} – ${formatDate(toDate)}`;
}

/** `onChange` gets only the filters that changed. */
const OrderFilterChips = ({ filters, onChange }) => {
  const { users } = useReferenceData();
  const [sheetName, setSheetName] = useState(null);
  const category = getOrderCategory(filters);
  const assignee = findById(users, filters.assigneeId);
  const handleClose = () => setSheetName(null);

  return (
    <>
      <ChipRow>
        <FilterChip
          isSelected
          icon="filter-variant"
          label={ORDER_CATEGORIES[category].label}
          onPress={() => setSheetName('category')}
        />
        <FilterChip
          icon="account-outline"
          label={assignee?.displayName ?? 'Technician'}
          isSelected={Boolean(assignee)}
          onPress={() => setSheetName('assignee')}
        />
        <FilterChip
          icon="calendar-outline"
          label={describeDateRange(filters)}
          isSelected={Boolean(filters.fromDate || filters.toDate)}
          onPress={() => setSheetName('dates')}
        />
      </ChipRow>
      {sheetName === 'category' && (
        <OptionSheet
          title="Status"
          options={listOptions(ORDER_CATEGORIES)}
          value={category}
          onChange={value => onChange({ category: value })}
          onClose={handleClose}
        />
      )}
      {sheetName === 'assignee' && (
        <OptionSheet
          title="Technician"
          options={[
            { value: null, label: 'Everyone' },
            ...listUserOptions(users),
          ]}
          value={assignee?.id ?? null}
          onChange={assigneeId => onChange({ assigneeId })}
          onClose={handleClose}
        />
      )}
      {sheetName === 'dates' && (
        <DateRangeSheet
          initialRange={filters}
          onChange={onChange}
          onClose={handleClose}
        />
      )}
    </>
  );
};

export default OrderFilterChips;
