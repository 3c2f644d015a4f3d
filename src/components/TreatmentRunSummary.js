import { StyleSheet, View } from 'react-native';
import AppText from '../controls/AppText';
import IconText from '../controls/IconText';
import ProgressBar from '../controls/ProgressBar';
import StatusChip from '../controls/StatusChip';
import {
  describeRunState,
  formatTreatmentParams,
  getPlannedEndMs,
} from '../core/treatmentRuns';
import useNow from '../hooks/useNow';
import { SPACING } from '../themes/tokens';
import { formatDateTime, formatDuration, MINUTE_MS } from '../utils/dates';
import { joinDetails } from '../utils/text';

const RunProgress = ({ run, nowMs }) => {
  const elapsedMs = Math.max(0, nowMs - Date.parse(run.startedAt));
  const remainingMin = Math.ceil((getPlannedEndMs(run) - nowMs) / MINUTE_MS);
  const remainingText =
    remainingMin > 0
      ? `about ${formatDuration(remainingMin * MINUTE_MS)} left`
      : 'past its planned end';

  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Treatment time"
        progress={Math.min(1, elapsedMs / (run.params.durationMin * MINUTE_MS))}
      />
      <AppText variant="secondary" color="textSecondary">
        {joinDetails([`${formatDuration(elapsedMs)} elapsed`, remainingText])}
      </AppText>
    </View>
  );
};

function describeEndedRun({ startedAt, endedAt, endReason }, nowMs) {
  const duration = formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
  return joinDetails([
    formatDateTime(startedAt, nowMs),
    endReason !== 'not_started' && `ran ${duration}`,
  ]);
}

/** @param {{ run: import('../api/schema').TreatmentRun }} props */
const TreatmentRunSummary = ({ run, deviceSerial, style }) => {
  const nowMs = useNow();

  return (
    <View style={[styles.summary, style]}>
      <View style={styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.title}>
          {run.profileName}
        </AppText>
        <StatusChip {...describeRunState(run)} />
      </View>
      <AppText variant="secondary" color="textSecondary">
        {joinDetails([formatTreatmentParams(run.params), deviceSerial])}
      </AppText>
      {run.state === 'running' && <RunProgress run={run} nowMs={nowMs} />}
      {Boolean(run.endedAt) && (
        <AppText variant="secondary" color="textSecondary">
          {describeEndedRun(run, nowMs)}
        </AppText>
      )}
      {Boolean(run.errorCode) && (
        <IconText icon="alert-circle-outline" color="danger">
          {`The unit reported error ${run.errorCode}. Check the unit.`}
        </IconText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  progress: { gap: SPACING.sm, marginTop: SPACING.xs },
});

export default TreatmentRunSummary;
