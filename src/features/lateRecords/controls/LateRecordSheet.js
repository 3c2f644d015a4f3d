import ReadingRow from '../../../components/ReadingRow';
import AppText from '../../../controls/AppText';
import DetailList from '../../../controls/DetailList';
import Sheet from '../../../controls/Sheet';
import { getApplicationDetails } from '../../../core/products';
import useNow from '../../../hooks/useNow';
import { formatDateTime } from '../../../utils/dates';

const LateRecordSheet = ({ entry, onClose }) => {
  const nowMs = useNow();
  const { type, payload, editedAt } = entry;
  const applicationDetails = type === 'productApplication.create' && {
    ...getApplicationDetails(payload),
    Applied: formatDateTime(payload.appliedAt ?? editedAt, nowMs),
  };

  return (
    <Sheet title={entry.title} onClose={onClose}>
      {entry.detail !== '' && <AppText selectable>{entry.detail}</AppText>}
      {type === 'reading.create' && (
        <ReadingRow reading={{ takenAt: editedAt, ...payload }} nowMs={nowMs} />
      )}
      <DetailList
        details={{
          ...applicationDetails,
          'Recorded by': entry.authorName,
          Recorded: formatDateTime(editedAt, nowMs),
          Arrived: formatDateTime(entry.receivedAt, nowMs),
        }}
      />
    </Sheet>
  );
};

export default LateRecordSheet;
