import { useNavigation } from '@react-navigation/native';
import LateGasBanner from '../../../components/LateGasBanner';
import Banner from '../../../controls/Banner';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import useLateRecords from '../../../hooks/useLateRecords';
import { formatCount, formatList } from '../../../utils/text';

const LateRecordsNotice = ({ workOrderId }) => {
  const navigation = useNavigation();
  const {
    data: entries = [],
    isLoadingError,
    refetch,
  } = useLateRecords(workOrderId);
  const authorNames = new Set(entries.map(entry => entry.authorName));

  // An absent notice would imply that no late record, such as a fumigant, is waiting.
  if (isLoadingError) {
    return (
      <Banner
        isInline
        tone="warning"
        icon="cloud-alert-outline"
        message="Could not check for late field records."
        actionLabel="Retry"
        onAction={() => refetch()}
      />
    );
  }
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <LateGasBanner isInline workOrderId={workOrderId} entries={entries} />
      <RowCard>
        <ListRow
          leading={<IconBadge icon="tray-arrow-down" tone="warning" />}
          title="Late field records"
          subtitle={`${formatCount(entries.length, 'record')} from ${formatList(
            [...authorNames],
          )}`}
          onPress={() => navigation.navigate('LateRecords', { workOrderId })}
        />
      </RowCard>
    </>
  );
};

export default LateRecordsNotice;
