import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { View } from 'react-native';
import WaitingNotice from '../../../components/WaitingNotice';
import WorkOrderCard from '../../../components/WorkOrderCard';
import Icon from '../../../controls/Icon';
import IconButton from '../../../controls/IconButton';
import IconText from '../../../controls/IconText';
import { isWorkOrderOpen } from '../../../core/workOrders';
import useNow from '../../../hooks/useNow';
import useReferenceRecord from '../../../hooks/useReferenceRecord';
import { SIZES, SPACING } from '../../../themes/tokens';
import { formatDateTime } from '../../../utils/dates';

/** While `isSelecting`, a press toggles the row instead of opening it. */
const OrderRow = ({
  workOrder,
  isSelecting,
  isSelected,
  onOpen,
  onEdit,
  onToggle,
}) => {
  const styles = useStyles();
  const nowMs = useNow();
  const assignee = useReferenceRecord('users', workOrder.assigneeId);
  const { id, code, clientName, status, problemReason } = workOrder;
  const isOpen = isWorkOrderOpen(workOrder);
  const pressProps = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        disabled: !isOpen,
        onPress: () => onToggle(id),
      }
    : {
        onPress: () => onOpen(id),
        onLongPress: isOpen ? () => onToggle(id) : undefined,
      };

  // The edit button is beside the card, because a screen reader skips a button inside another.
  return (
    <View>
      <WorkOrderCard
        workOrder={workOrder}
        timeLabel={formatDateTime(workOrder.scheduledAt, nowMs)}
        style={isSelected && styles.selectedCard}
        {...pressProps}
      >
        {isOpen && Boolean(problemReason) && (
          <IconText icon="flag-outline" color="danger">
            Problem reported
          </IconText>
        )}
        {workOrder.isWaiting && <WaitingNotice />}
        <View style={styles.footer}>
          <View style={styles.assignee}>
            <IconText icon="account-outline">{assignee?.displayName}</IconText>
          </View>
          {isSelecting && isOpen && (
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color="primary"
            />
          )}
        </View>
      </WorkOrderCard>
      {!isSelecting && status !== 'cancelled' && (
        <IconButton
          icon="pencil-outline"
          label={`Edit ${code ?? clientName}`}
          color="primary"
          style={styles.editButton}
          onPress={() => onEdit(id)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  selectedCard: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  footer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    marginBottom: -SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  assignee: { flex: 1, paddingRight: SPACING.xxl },
  editButton: { position: 'absolute', right: SPACING.xs, bottom: 0 },
}));

export default memo(OrderRow);
