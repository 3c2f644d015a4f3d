import { useState } from 'react';
import { addLateRecords, dismissLateRecords } from '../../api/lateRecordsApi';
import {
  GAS_DISMISSAL_WARNING,
  hasGasRecord,
} from '../../core/rejectedGasRecords';
import useAction from '../../hooks/useAction';
import useConfirmation from '../../hooks/useConfirmation';
import useReferenceData from '../../hooks/useReferenceData';
import useSession from '../../hooks/useSession';
import useWorkOrder from '../../hooks/useWorkOrder';
import { formatCount } from '../../utils/text';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';

const DISMISSAL_MESSAGE =
  'A dismissed record stays in the history, but can no longer be added to the order.';

/** Adds or dismisses `entries`, which are oldest first. `errorsById` explains the refused ones. */
const useLateRecordActions = (workOrderId, entries, refetchEntries) => {
  const { api, sync } = useSession();
  const workOrder = useWorkOrder(workOrderId, ['productApplications']);
  const { products } = useReferenceData();
  const requestConfirmation = useConfirmation();
  const [errorsById, setErrorsById] = useState({});
  const subject = formatCount(entries.length, 'record');

  const sendDecision = async sendIds => {
    try {
      return await sendIds(
        api,
        workOrderId,
        entries.map(entry => entry.id),
      );
    } finally {
      // The chunks before a failed one were applied.
      sync.requestSync();
      await refetchEntries();
    }
  };

  const [addEntries, isAdding] = useAction(async () => {
    const refusals = await sendDecision(addLateRecords);
    setErrorsById({
      ...errorsById,
      ...Object.fromEntries(refusals.map(({ id, error }) => [id, error])),
    });
    if (refusals.length > 0) {
      showErrorToast(`${refusals.length} of ${subject} could not be added.`);
    } else {
      showSuccessToast(`${subject} added`);
    }
  });

  const [dismissEntries, isDismissing] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Dismiss ${subject}?`,
      message: hasGasRecord(entries, { workOrder, products })
        ? `${DISMISSAL_MESSAGE} ${GAS_DISMISSAL_WARNING}`
        : DISMISSAL_MESSAGE,
      confirmLabel: `Dismiss ${subject}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendDecision(dismissLateRecords);
      showSuccessToast(`${subject} dismissed`);
    }
  });

  return { addEntries, isAdding, dismissEntries, isDismissing, errorsById };
};

export default useLateRecordActions;
