import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import Card from '../../../controls/Card';
import Icon from '../../../controls/Icon';
import IconText from '../../../controls/IconText';
import { formatPointName } from '../../../core/points';
import { formatMeasurement, listReadingLabels } from '../../../core/quantities';
import { SPACING } from '../../../themes/tokens';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatLimit, REASON_MESSAGES } from '../clearanceText';

/** @param {{ check: import('../../../core/clearance').PointCheck }} props */
const PointCheckCard = ({ check, nowMs, onPress }) => {
  const { point, limit, reading, reason } = check;

  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{formatPointName(point)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          <AppText variant="sheetTitle">
            {reading ? formatMeasurement(reading) : '–'}
          </AppText>
          {`  limit ${formatLimit(limit)}`}
        </AppText>
        {reading && (
          <AppText variant="secondary" color="textSecondary">
            {joinDetails([
              formatDateTime(reading.takenAt, nowMs),
              ...listReadingLabels(reading),
              reading.instrument,
            ])}
          </AppText>
        )}
        {reason ? (
          <IconText
            icon="alert-circle"
            color={reason === 'aboveLimit' ? 'danger' : 'warning'}
          >
            {REASON_MESSAGES[reason]}
          </IconText>
        ) : (
          <IconText icon="check-circle" color="success">
            Within the limit
          </IconText>
        )}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs },
});

export default PointCheckCard;
