import { useState } from 'react';
import Button from '../../../controls/Button';
import { isWorkOrderOpen } from '../../../core/workOrders';
import useIsReadOnly from '../../../hooks/useIsReadOnly';
import useUser from '../../../hooks/useUser';
import useWorkOrder from '../../../hooks/useWorkOrder';
import ProblemSheet from './ProblemSheet';

/** Shown to the assignee of an open work order. */
const ReportProblemButton = ({ workOrderId }) => {
  const user = useUser();
  const workOrder = useWorkOrder(workOrderId, [
    'assigneeId',
    'problemReason',
    'status',
  ]);
  const isReadOnly = useIsReadOnly(workOrderId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canReport =
    workOrder.assigneeId === user.id &&
    isWorkOrderOpen(workOrder) &&
    !isReadOnly;

  return (
    <>
      {canReport && (
        <Button
          variant="text"
          icon="flag-outline"
          label={
            workOrder.problemReason ? 'Update the problem' : 'Report a problem'
          }
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ProblemSheet
          workOrderId={workOrderId}
          initialReason={workOrder.problemReason ?? ''}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ReportProblemButton;
