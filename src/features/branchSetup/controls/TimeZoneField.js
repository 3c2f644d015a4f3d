import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listTimeZones } from '../../../api/branchApi';
import ErrorState from '../../../controls/ErrorState';
import IconText from '../../../controls/IconText';
import PickerField from '../../../controls/PickerField';
import RadioRow from '../../../controls/RadioRow';
import RowGroup from '../../../controls/RowGroup';
import SearchField from '../../../controls/SearchField';
import Sheet from '../../../controls/Sheet';
import SkeletonList from '../../../controls/SkeletonList';
import useSession from '../../../hooks/useSession';
import {
  formatTimeZone,
  getPhoneTimeZone,
  searchTimeZones,
} from '../timeZones';

const MAX_RESULT_COUNT = 20;

const TimeZoneSearch = ({ value, onSelect }) => {
  const { api } = useSession();
  const [searchText, setSearchText] = useState('');
  // Hermes has no Intl.supportedValuesOf, so the server lists the names.
  const { data, error, refetch } = useQuery({
    queryKey: ['timeZones'],
    queryFn: () => listTimeZones(api),
    staleTime: 'static',
  });

  if (!data) {
    return error ? (
      <ErrorState
        title="The time zones could not be loaded"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <SkeletonList cardCount={1} />
    );
  }

  const phoneTimeZone = getPhoneTimeZone();
  const matches =
    searchText.trim() === ''
      ? data.items.filter(timeZone => [value, phoneTimeZone].includes(timeZone))
      : searchTimeZones(data.items, searchText);
  return (
    <>
      <SearchField
        placeholder="Search by city"
        value={searchText}
        onChangeText={setSearchText}
      />
      <RowGroup role="radiogroup" aria-label="Time zones">
        {matches.slice(0, MAX_RESULT_COUNT).map(timeZone => (
          <RadioRow
            key={timeZone}
            isSelected={timeZone === value}
            title={formatTimeZone(timeZone)}
            subtitle={timeZone === phoneTimeZone && 'This phone’s time zone'}
            onPress={() => onSelect(timeZone)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && (
        <IconText icon="magnify">
          Try the capital or the nearest large city.
        </IconText>
      )}
      {matches.length > MAX_RESULT_COUNT && (
        <IconText icon="magnify">Keep typing to narrow the list.</IconText>
      )}
    </>
  );
};

const TimeZoneField = ({ label, value, onChange, ...fieldProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = timeZone => {
    setIsOpen(false);
    onChange(timeZone);
  };

  return (
    <>
      <PickerField
        label={label}
        text={formatTimeZone(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <TimeZoneSearch value={value} onSelect={handleSelect} />
        </Sheet>
      )}
    </>
  );
};

export default TimeZoneField;
