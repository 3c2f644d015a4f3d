import { StyleSheet, View } from 'react-native';
import AppText from '../controls/AppText';
import IconButton from '../controls/IconButton';
import StatusChip from '../controls/StatusChip';
import { formatMeasurement, listReadingLabels } from '../core/quantities';
import useReferenceRecord from '../hooks/useReferenceRecord';
import { SPACING } from '../themes/tokens';
import { formatDateTime } from '../utils/dates';
import { joinDetails } from '../utils/text';

const MODE_LABELS = { instant: 'Instant', stabilized: 'Stabilized' };

/** @param {{ reading: import('../api/schema').Reading }} props */
const ReadingRow = ({ reading, nowMs, canDelete, onDelete }) => {
  const device = useReferenceRecord('devices', reading.deviceId);
  const measurement = formatMeasurement(reading);
  const hasMode = reading.source === 'device' && !reading.isUnstable;

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <View style={styles.value}>
          <AppText variant="bodyStrong">{measurement}</AppText>
          {listReadingLabels(reading).map(label => (
            <StatusChip key={label} label={label} tone="warning" />
          ))}
        </View>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([
            formatDateTime(reading.takenAt, nowMs),
            hasMode && MODE_LABELS[reading.mode],
            device?.serial ?? reading.instrument,
          ])}
        </AppText>
      </View>
      {canDelete && (
        <IconButton
          icon="trash-can-outline"
          label={`Delete reading ${measurement}`}
          color="textSecondary"
          style={styles.button}
          onPress={onDelete}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  button: { marginRight: -SPACING.md },
});

export default ReadingRow;
