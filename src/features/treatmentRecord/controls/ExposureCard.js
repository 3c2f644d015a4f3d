import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import Card from '../../../controls/Card';
import IconText from '../../../controls/IconText';
import LineChart from '../../../controls/LineChart';
import ProgressBar from '../../../controls/ProgressBar';
import StatusChip from '../../../controls/StatusChip';
import { evaluateExposure, getTargetSeconds } from '../../../core/exposure';
import {
  describeExposureTarget,
  formatSeconds,
} from '../../../core/exposureText';
import { formatPointName } from '../../../core/points';
import { getQuantityName } from '../../../core/quantities';
import { isWorkOrderOpen } from '../../../core/workOrders';
import { SPACING } from '../../../themes/tokens';

function getChipProps(workOrder, isReached) {
  if (isReached) {
    return { tone: 'success', icon: 'check', label: 'Reached' };
  }
  return isWorkOrderOpen(workOrder) && !workOrder.aerationStartedAt
    ? { tone: 'primary', icon: 'timer-sand', label: 'Not reached yet' }
    : { tone: 'warning', icon: 'alert-outline', label: 'Not reached' };
}

/** The worst point is last, so that it is drawn on top. */
function buildSeries({ points, worst }) {
  return [...points.filter(item => item !== worst), worst].map(item => ({
    isMuted: item !== worst,
    points: item.readings.map(({ takenAt, value }) => ({
      x: Date.parse(takenAt),
      y: value,
    })),
  }));
}

function describeLongestGap({ worst, longestGapSeconds }) {
  if (longestGapSeconds === null) {
    return worst.readings.length === 0
      ? 'It has no readings.'
      : 'It has only one reading.';
  }
  const gap =
    longestGapSeconds < 60 ? 'under 1 min' : formatSeconds(longestGapSeconds);
  return `Longest gap between its readings: ${gap}`;
}

const ExposureCard = ({ workOrder, target }) => {
  const exposure = evaluateExposure(workOrder, target);
  const holdSeconds = exposure?.worst.holdDurationSeconds ?? 0;
  const hasReadings = exposure?.points.some(
    ({ readings }) => readings.length > 0,
  );
  const chipProps = getChipProps(workOrder, exposure?.isReached);
  const quantityLabel = `${getQuantityName(target.quantity)} in ${target.unit}`;

  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.header}>
          <AppText role="heading" variant="bodyStrong">
            Exposure
          </AppText>
          <StatusChip {...chipProps} />
        </View>
        <AppText variant="secondary" color="textSecondary">
          <AppText variant="screenTitle">{formatSeconds(holdSeconds)}</AppText>
          {` of ${describeExposureTarget(target)}`}
        </AppText>
        <ProgressBar
          label="Exposure"
          tone={chipProps.tone}
          progress={Math.min(1, holdSeconds / getTargetSeconds(target))}
        />
      </View>
      {hasReadings ? (
        <>
          <LineChart
            label={`${quantityLabel} at every point, against the target`}
            series={buildSeries(exposure)}
            threshold={target.threshold}
          />
          <View>
            <AppText variant="secondary" color="textSecondary">
              Shortest exposure:{' '}
              <AppText variant="labelStrong" color="primary">
                {formatPointName(exposure.worst.point)}
              </AppText>
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {describeLongestGap(exposure)}
            </AppText>
          </View>
        </>
      ) : (
        <IconText icon="chart-line">{`No readings of ${quantityLabel}. Every point needs at least two.`}</IconText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});

export default memo(ExposureCard);
