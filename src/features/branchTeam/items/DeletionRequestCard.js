import { completeDeletionRequest } from '../../../api/deletionRequestsApi';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import IconText from '../../../controls/IconText';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useIsOnline from '../../../hooks/useIsOnline';
import useReferenceData from '../../../hooks/useReferenceData';
import useSession from '../../../hooks/useSession';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { showSuccessToast } from '../../../utils/toasts';

/** @param {{ request: import('../../../api/schema').DeletionRequest }} props */
const DeletionRequestCard = ({ request, onOpenOrders }) => {
  const { api, sync } = useSession();
  const { branch } = useReferenceData();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const { userName, openOrderCount } = request;
  const orderWarning =
    openOrderCount > 0 &&
    `${userName} still has ${formatCount(openOrderCount, 'open order')}.`;

  const [eraseUser, isErasing] = useAction(async () => {
    const retentionPeriod = formatCount(branch.retentionYears, 'year');
    const paragraphs = [
      orderWarning,
      'Their name, e-mail, sign-in and license numbers are erased for good. Work still on their phone can no longer arrive.',
      `Site records stay without their name. Product records keep their name and license number for ${retentionPeriod}.`,
    ];
    const isConfirmed = await requestConfirmation({
      title: `Remove the data of ${userName}?`,
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: 'Remove data',
      isDestructive: true,
    });
    if (isConfirmed) {
      await completeDeletionRequest(api, request.id);
      sync.requestSync();
      showSuccessToast('Data removed');
    }
  });

  return (
    <Card>
      <CardHeader
        icon="account-remove-outline"
        tone="warning"
        title={userName}
        subtitle={`Asked on ${formatDate(request.createdAt)}`}
      />
      {orderWarning && (
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message={orderWarning}
          actionLabel="View"
          onAction={onOpenOrders}
        />
      )}
      {!isOnline && (
        <IconText icon="wifi-off" color="warning">
          Removing data needs a connection.
        </IconText>
      )}
      <Button
        variant="danger"
        label="Remove data and mark done"
        isBusy={isErasing}
        onPress={eraseUser}
      />
    </Card>
  );
};

export default DeletionRequestCard;
