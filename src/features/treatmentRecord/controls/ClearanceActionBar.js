import BottomBar from '../../../controls/BottomBar';
import Button from '../../../controls/Button';
import IconText from '../../../controls/IconText';
import { listClearanceBlockers } from '../../../core/clearance';
import { getErrorMessage } from '../../../core/errorMessages';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useReferenceRecord from '../../../hooks/useReferenceRecord';
import useSession from '../../../hooks/useSession';
import useUser from '../../../hooks/useUser';
import { selectWorkOrder } from '../../../store/workOrderSelectors';
import { showErrorToast, showSuccessToast } from '../../../utils/toasts';

function getRefusalMessage(workOrder, user) {
  if (workOrder.assigneeId !== user.id) {
    return getErrorMessage({ code: 'not_license_holder' });
  }
  return workOrder.hasRejectedGasRecord
    ? 'First send the gas record that was not accepted.'
    : null;
}

const ClearanceActionBar = ({ workOrder, isBlocked, onIssued }) => {
  const { edits, store, getNowMs } = useSession();
  const user = useUser();
  const license = useReferenceRecord('licenses', workOrder.licenseId);
  const requestConfirmation = useConfirmation();
  const refusalMessage = getRefusalMessage(workOrder, user);

  const [handleIssue] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Clear this site for entry?',
      message: `You, ${user.displayName}, confirm under license ${license.number} that every point at ${workOrder.addressLabel} is within the label’s limit.`,
      confirmLabel: 'Confirm clearance',
    });
    if (!isConfirmed) {
      return;
    }
    // A reading can expire or arrive while the dialog is open.
    const currentWorkOrder = selectWorkOrder(store.getState(), workOrder.id);
    if (listClearanceBlockers(currentWorkOrder, getNowMs()).length > 0) {
      showErrorToast(getErrorMessage({ code: 'clearance_blocked' }));
      return;
    }
    await edits.saveEdit({
      type: 'clearance.issue',
      workOrderId: workOrder.id,
    });
    showSuccessToast('Clearance issued');
    onIssued();
  });

  return (
    <BottomBar>
      {refusalMessage && (
        <IconText icon="lock-outline">{refusalMessage}</IconText>
      )}
      <Button
        icon="shield-check-outline"
        label="Issue clearance"
        disabled={isBlocked || refusalMessage !== null}
        onPress={handleIssue}
      />
    </BottomBar>
  );
};

export default ClearanceActionBar;
