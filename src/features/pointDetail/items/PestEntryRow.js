import { StyleSheet, View } from 'react-native';
import PestLevelChip from '../../../components/PestLevelChip';
import AppText from '../../../controls/AppText';
import IconButton from '../../../controls/IconButton';
import ListRow from '../../../controls/ListRow';
import { describePests } from '../../../core/pestEntries';
import { canDeleteRecord } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useNow from '../../../hooks/useNow';
import useSaveEdit from '../../../hooks/useSaveEdit';
import useUser from '../../../hooks/useUser';
import { SPACING } from '../../../themes/tokens';
import { formatDateTime } from '../../../utils/dates';

/** @param {{ entry: import('../../../api/schema').PestEntry }} props */
const PestEntryRow = ({ workOrderId, entry, isReadOnly }) => {
  const user = useUser();
  const nowMs = useNow();
  const requestConfirmation = useConfirmation();
  const saveEdit = useSaveEdit();

  const [handleDelete] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this entry?',
      message: `“${describePests([entry])}” will be removed from this point.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveEdit({
        type: 'pestEntry.delete',
        workOrderId,
        recordId: entry.id,
      });
    }
  });

  return (
    <View>
      <ListRow
        title={entry.species}
        subtitle={formatDateTime(entry.createdAt, nowMs)}
        trailing={
          <>
            <PestLevelChip level={entry.level} />
            {!isReadOnly && canDeleteRecord(entry, user) && (
              <IconButton
                icon="trash-can-outline"
                label={`Delete ${entry.species}`}
                color="textSecondary"
                style={styles.deleteButton}
                onPress={handleDelete}
              />
            )}
          </>
        }
      />
      {entry.note !== '' && (
        <AppText selectable variant="secondary" style={styles.note}>
          {entry.note}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  deleteButton: { marginHorizontal: -SPACING.md },
  note: { marginTop: -SPACING.sm, marginBottom: SPACING.md },
});

export default PestEntryRow;
