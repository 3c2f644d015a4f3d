import Card from '../../../controls/Card';
import IconText from '../../../controls/IconText';
import {
  getQuantityKey,
  groupReadingsByQuantity,
} from '../../../core/quantities';
import useWorkOrder from '../../../hooks/useWorkOrder';
import ReadingHistoryCard from '../items/ReadingHistoryCard';

/** The readings of a point: one card for each quantity, or a card that says there are none. */
const ReadingHistory = ({ workOrderId, pointId }) => {
  const { readings } = useWorkOrder(workOrderId, ['readings']);
  const groups = groupReadingsByQuantity(
    readings.filter(reading => reading.pointId === pointId),
  );

  if (groups.length === 0) {
    return (
      <Card>
        <IconText icon="gauge">No readings yet</IconText>
      </Card>
    );
  }
  return groups.map(group => (
    <ReadingHistoryCard
      key={getQuantityKey(group[0])}
      workOrderId={workOrderId}
      readings={group}
    />
  ));
};

export default ReadingHistory;
