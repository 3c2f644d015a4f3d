import { useNavigation } from '@react-navigation/native';
import LateGasBanner from '../../../components/LateGasBanner';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import useLateRecords from '../../../hooks/useLateRecords';
import { formatCount, formatList } from '../../../utils/text';

const LateRecordsNotice = ({ workOrderId }) => {
  const navigation = useNavigation();
  const { data: entries = [] } = useLateRecords(workOrderId);
  const authorNames = new Set(entries.map(entry => entry.authorName));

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
