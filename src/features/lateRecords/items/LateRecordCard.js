import { StyleSheet } from 'react-native';
import HistoryEntryText from '../../../components/HistoryEntryText';
import Card from '../../../controls/Card';
import FieldError from '../../../controls/FieldError';
import Icon from '../../../controls/Icon';
import IconButton from '../../../controls/IconButton';
import Touchable from '../../../controls/Touchable';
import { getErrorMessage } from '../../../core/errorMessages';
import { SPACING } from '../../../themes/tokens';
import { joinDetails } from '../../../utils/text';
import LatePhotoThumbnail from './LatePhotoThumbnail';

function describeRefusal(error) {
  const reason =
    error.code === 'record_not_found'
      ? 'The point or photo that it belongs to is not on the order. Add that first.'
      : getErrorMessage(error);
  return `Not added. ${reason}`;
}

const LateRecordCard = ({
  workOrderId,
  entry,
  nowMs,
  error,
  isSelected,
  onToggle,
  onOpen,
}) => (
  <Card style={styles.card}>
    <IconButton
      role="checkbox"
      aria-checked={isSelected}
      icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isSelected ? 'primary' : 'textSecondary'}
      label={joinDetails([entry.title, entry.detail])}
      onPress={onToggle}
    />
    <Touchable style={styles.content} onPress={onOpen}>
      <HistoryEntryText entry={entry} nowMs={nowMs}>
        {error && <FieldError message={describeRefusal(error)} />}
      </HistoryEntryText>
      {entry.type === 'photo.create' && (
        <LatePhotoThumbnail workOrderId={workOrderId} entry={entry} />
      )}
      <Icon name="chevron-right" />
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: SPACING.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingLeft: 0,
  },
});

export default LateRecordCard;
