import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import ProgressBar from '../../../controls/ProgressBar';
import {
  countStableValues,
  listTraceValues,
  RELATIVE_TOLERANCE,
  WINDOW_SIZE,
} from '../../../core/stabilization';
import { SPACING } from '../../../themes/tokens';

/** Returns "0:16". */
function formatElapsedTime(elapsedMs) {
  const seconds = Math.round(elapsedMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The progress of the quantity that is furthest from stable. `traces` is not empty. */
const StabilityProgress = ({ traces, elapsedMs, tone }) => {
  const count = Math.min(...traces.map(listTraceValues).map(countStableValues));
  const tolerancePct = RELATIVE_TOLERANCE * 100;

  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Stability"
        progress={count / WINDOW_SIZE}
        tone={tone}
      />
      <View style={styles.captions}>
        <AppText variant="secondary" color="textSecondary" style={styles.count}>
          {`${count} of ${WINDOW_SIZE} samples within ${tolerancePct} %`}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatElapsedTime(elapsedMs)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  captions: { flexDirection: 'row', gap: SPACING.sm },
  count: { flex: 1 },
});

export default StabilityProgress;
