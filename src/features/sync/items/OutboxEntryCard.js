import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../controls/AppText';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import Card from '../../../controls/Card';
import { getErrorMessage } from '../../../core/errorMessages';
import { describeMutation } from '../../../core/mutationDescriptions';
import { isPending } from '../../../core/outboxRules';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

/** @param {{ entry: import('../../../core/outboxRules').OutboxEntry }} props */
const OutboxEntryCard = ({ entry }) => {
  const { outbox, getNowMs } = useSession();
  const requestConfirmation = useConfirmation();
  const workOrder = useWorkOrder(entry.mutation.workOrderId, [
    'code',
    'clientName',
  ]);
  const { title, detail } = describeMutation(entry.mutation);

  const [handleResend] = useAction(() => outbox.resendEntries([entry]));
  const [handleDismiss] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Dismiss this change?',
      message: `“${joinDetails([
        title,
        detail,
      ])}” will be removed from this phone and not sent again.`,
      confirmLabel: 'Dismiss change',
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.dismissEntries([entry]);
    }
  });

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== '' && <AppText selectable>{detail}</AppText>}
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([
            workOrder?.code,
            workOrder?.clientName,
            formatDateTime(entry.mutation.editedAt, getNowMs()),
          ])}
        </AppText>
      </View>
      {!isPending(entry) && (
        <>
          <Banner
            isInline
            tone="danger"
            icon="alert-circle-outline"
            message={getErrorMessage(entry.error)}
          />
          <ButtonRow>
            <Button variant="text" label="Dismiss" onPress={handleDismiss} />
            <Button
              variant="outline"
              label={entry.state === 'failed' ? 'Retry' : 'Send again'}
              onPress={handleResend}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
};

export default memo(OutboxEntryCard);
