import Button from '../../../controls/Button';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowCard from '../../../controls/RowCard';
import SectionTitle from '../../../controls/SectionTitle';
import useNow from '../../../hooks/useNow';
import {
  countDaysBetween,
  formatRelativeDay,
  formatTime,
} from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatCappedCount } from '../attentionRows';

const ReviewList = ({ summary: { count, examples }, onOpen }) => {
  const nowMs = useNow();

  const describeOrder = ({ code, completedAt, pointCount }) =>
    joinDetails([
      code,
      countDaysBetween(completedAt, nowMs) === 0
        ? formatTime(completedAt)
        : formatRelativeDay(completedAt, nowMs),
      pointCount > 0 && formatCount(pointCount, 'point'),
    ]);

  return (
    <>
      <SectionTitle>Completed, to review</SectionTitle>
      <RowCard>
        {examples.map(workOrder => (
          <ListRow
            key={workOrder.id}
            leading={<IconBadge icon="check" tone="success" />}
            title={workOrder.clientName}
            subtitle={describeOrder(workOrder)}
            onPress={() => onOpen('WorkOrder', { workOrderId: workOrder.id })}
          />
        ))}
        {count > examples.length && (
          <Button
            variant="text"
            label={`See all ${formatCappedCount(count, 'order', 'orders')}`}
            onPress={() => onOpen('Orders', { category: 'unreviewed' })}
          />
        )}
      </RowCard>
    </>
  );
};

export default ReviewList;
