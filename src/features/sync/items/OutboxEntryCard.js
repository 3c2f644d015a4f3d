import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import Card from '../../../controls/Card';
import { getErrorMessage } from '../../../core/errorMessages';
import { describeMutation } from '../../../core/mutationDescriptions';
import { isPending, isUpload } from '../../../core/outboxRules';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { SPACING } from '../../../themes/tokens';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import UploadThumbnail from '../controls/UploadThumbnail';
import useEntryActions from '../useEntryActions';

/** @param {{ entry: import('../../../core/outboxRules').OutboxEntry }} props */
const OutboxEntryCard = ({ entry }) => {
  const navigation = useNavigation();
  const { getNowMs } = useSession();
  const workOrder =
    useWorkOrder(entry.mutation.workOrderId, ['code', 'clientName']) ??
    entry.mutation.localFields;
  const { title, detail } = describeMutation(entry.mutation);
  const description = joinDetails([title, detail]);
  const { handleResend, handleDismiss } = useEntryActions([entry], {
    title: 'Dismiss this change?',
    message: `“${description}” will be removed from this phone and not sent again.`,
    confirmLabel: 'Dismiss change',
  });
  const { type, workOrderId, recordId } = entry.mutation;

  return (
    <Card>
      <View style={styles.header}>
        {isUpload(entry) && (
          <UploadThumbnail key={recordId} photoId={recordId} />
        )}
        <View style={styles.text}>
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
      </View>
      {!isPending(entry) && (
        <>
          <Banner
            isInline
            tone="danger"
            icon="alert-circle-outline"
            message={getErrorMessage(entry.error)}
          />
          {type === 'workOrder.create' && (
            <Button
              icon="pencil-outline"
              label="Edit order"
              onPress={() =>
                navigation.navigate('WorkOrderForm', {
                  editedWorkOrderId: workOrderId,
                })
              }
            />
          )}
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

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

export default memo(OutboxEntryCard);
