import { useState } from 'react';
import ReadingRow from '../../../components/ReadingRow';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import LineChart from '../../../controls/LineChart';
import RowGroup from '../../../controls/RowGroup';
import { hasLockedReading } from '../../../core/clearance';
import { getErrorMessage } from '../../../core/errorMessages';
import { formatReading, getQuantityName } from '../../../core/quantities';
import { canDeleteRecord } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useIsReadOnly from '../../../hooks/useIsReadOnly';
import useNow from '../../../hooks/useNow';
import useSession from '../../../hooks/useSession';
import useUser from '../../../hooks/useUser';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { showErrorToast } from '../../../utils/toasts';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 25;

/** @param {{ readings: import('../../../api/schema').Reading[] }} props One quantity, oldest first. */
const ReadingHistoryCard = ({ workOrderId, readings }) => {
  const { edits } = useSession();
  const workOrder = useWorkOrder(workOrderId, [
    'lastAeratedAt',
    'productApplications',
  ]);
  const user = useUser();
  const nowMs = useNow();
  const requestConfirmation = useConfirmation();
  const isReadOnly = useIsReadOnly(workOrderId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const name = getQuantityName(readings[0].quantity);
  const points = readings.map(({ takenAt, value }) => ({
    x: Date.parse(takenAt),
    y: value,
  }));

  const [handleDelete] = useAction(async reading => {
    if (hasLockedReading(workOrder, [reading])) {
      showErrorToast(getErrorMessage({ code: 'locked_by_aeration' }));
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reading?',
      message: `${formatReading(reading)} will be removed from this point.`,
      confirmLabel: 'Delete reading',
      isDestructive: true,
    });
    if (isConfirmed) {
      await edits.saveEdit({
        type: 'reading.delete',
        workOrderId,
        recordId: reading.id,
      });
    }
  });

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {name}
      </AppText>
      {readings.length > 1 && (
        <LineChart label={`${name} over time`} series={[{ points }]} />
      )}
      <RowGroup>
        {readings
          .slice(-rowCount)
          .reverse()
          .map(reading => (
            <ReadingRow
              key={reading.id}
              reading={reading}
              nowMs={nowMs}
              canDelete={!isReadOnly && canDeleteRecord(reading, user)}
              onDelete={() => handleDelete(reading)}
            />
          ))}
      </RowGroup>
      {readings.length > rowCount && (
        <Button
          variant="text"
          label="Show earlier readings"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
};

export default ReadingHistoryCard;
