import { StyleSheet, View } from 'react-native';
import HistoryEntryText from '../../../components/HistoryEntryText';
import Card from '../../../controls/Card';
import IconBadge from '../../../controls/IconBadge';
import StatusChip from '../../../controls/StatusChip';
import { SPACING } from '../../../themes/tokens';

// By the part of a mutation type before its dot.
const ICONS = {
  aeration: 'weather-windy',
  clearance: 'shield-check-outline',
  lateRecords: 'tray-arrow-down',
  pestEntry: 'bug-outline',
  photo: 'camera-outline',
  plan: 'floor-plan',
  point: 'map-marker-outline',
  productApplication: 'flask-outline',
  reading: 'gauge',
  siteData: 'warehouse',
  treatmentRun: 'heat-wave',
  workOrder: 'clipboard-text-outline',
};
const LATE_RECORD_CHIPS = {
  open: { tone: 'warning', label: 'Arrived late, not added yet' },
  added: { tone: 'primary', label: 'Arrived late, added' },
  dismissed: { tone: 'neutral', label: 'Arrived late, dismissed' },
};
const CORRECTION_CHIP = {
  tone: 'warning',
  label: 'Correction after completion',
};
// These follow a completion without changing what was recorded.
const NON_CORRECTION_TYPES = [
  'lateRecords.dismiss',
  'workOrder.resolveProblem',
  'workOrder.review',
  'workOrder.scheduleFollowUp',
];

function getChipProps({ type, lateRecordState, isAfterCompletion }) {
  if (lateRecordState) {
    return LATE_RECORD_CHIPS[lateRecordState];
  }
  return isAfterCompletion && !NON_CORRECTION_TYPES.includes(type)
    ? CORRECTION_CHIP
    : null;
}

const HistoryEntryCard = ({ entry, nowMs }) => {
  const chipProps = getChipProps(entry);

  return (
    <Card accessible style={styles.card}>
      <IconBadge
        icon={ICONS[entry.type.split('.')[0]]}
        tone={chipProps?.tone}
      />
      <HistoryEntryText entry={entry} nowMs={nowMs}>
        {chipProps && (
          <View style={styles.chip}>
            <StatusChip {...chipProps} />
          </View>
        )}
      </HistoryEntryText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACING.md },
  chip: { marginTop: SPACING.xs },
});

export default HistoryEntryCard;
