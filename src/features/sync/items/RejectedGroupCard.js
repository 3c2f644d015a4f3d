import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import { isUpload } from '../../../core/outboxRules';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { formatCount, joinDetails } from '../../../utils/text';
import useEntryActions from '../useEntryActions';

/** Acts on all the rejected `entries` of one work order, or of the branch. */
const RejectedGroupCard = ({ entries }) => {
  const workOrder = useWorkOrder(entries[0].mutation.workOrderId, [
    'code',
    'clientName',
  ]);
  const changes = formatCount(entries.length, 'change');
  const photoCount = entries.filter(isUpload).length;
  const subject =
    photoCount > 0
      ? `They include ${formatCount(photoCount, 'photo')}, and`
      : 'They';
  const { handleResend, handleDismiss } = useEntryActions(entries, {
    title: `Dismiss ${changes}?`,
    message: `${subject} will be removed from this phone and not sent again.`,
    confirmLabel: `Dismiss ${changes}`,
  });

  return (
    <Card>
      <CardHeader
        icon="clipboard-alert-outline"
        tone="danger"
        title={workOrder?.clientName ?? 'Your branch'}
        subtitle={joinDetails([workOrder?.code, changes])}
      />
      <ButtonRow>
        <Button variant="text" label="Dismiss all" onPress={handleDismiss} />
        <Button
          variant="outline"
          label="Send all again"
          onPress={handleResend}
        />
      </ButtonRow>
    </Card>
  );
};

export default RejectedGroupCard;
