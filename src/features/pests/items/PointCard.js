import { StyleSheet, View } from 'react-native';
import NoPestsButton from '../../../components/NoPestsButton';
import PointMarker from '../../../components/PointMarker';
import AppText from '../../../controls/AppText';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import Divider from '../../../controls/Divider';
import Icon from '../../../controls/Icon';
import Touchable from '../../../controls/Touchable';
import {
  describeLevel,
  describePests,
  getHighestLevel,
} from '../../../core/pestEntries';
import {
  describeFindings,
  formatPointName,
  formatShortPointName,
} from '../../../core/points';
import { listPointVisits } from '../../../core/previousVisits';
import { SPACING } from '../../../themes/tokens';
import { joinDetails } from '../../../utils/text';
import LevelTrend from './LevelTrend';

/** @param {{ summary: import('../../../core/points').PointSummary }} props */
const PointCard = ({
  workOrderId,
  summary,
  previousVisits,
  isReadOnly,
  onOpen,
  onAddPest,
}) => {
  const { point, level, isChecked } = summary;
  const hasPests = level > 0;
  const findingsText = describeFindings(summary);
  const visits = listPointVisits(previousVisits, point);
  const lastPests = describePests(visits[0]?.findings ?? []);
  const lastTimeText = lastPests && `Last time: ${lastPests}`;
  const trendLevels = visits
    .map(visit => getHighestLevel(visit.findings))
    .reverse();
  const hasTrend = visits.slice(1).some(visit => visit.findings.length > 0);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinDetails([
          formatPointName(point),
          findingsText,
          lastTimeText,
          hasTrend &&
            `Trend, oldest visit first: ${trendLevels
              .map(describeLevel)
              .join(', ')}`,
        ])}
        style={styles.summary}
        onPress={onOpen}
      >
        <PointMarker number={point.order} level={level} isChecked={isChecked} />
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{formatShortPointName(point)}</AppText>
          {/* One line until a pest is found, so that "No pests" never changes the card's height. */}
          <AppText
            variant="secondary"
            color={isChecked ? 'textPrimary' : 'textSecondary'}
            numberOfLines={hasPests ? undefined : 1}
          >
            {findingsText}
          </AppText>
          {Boolean(lastTimeText) && (
            <AppText variant="secondary" color="textSecondary">
              {lastTimeText}
            </AppText>
          )}
          {hasTrend && <LevelTrend levels={trendLevels} />}
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      {!isReadOnly && (
        <>
          <Divider />
          <View style={styles.actions}>
            <View style={styles.fill}>
              {!hasPests && (
                <NoPestsButton
                  variant="text"
                  workOrderId={workOrderId}
                  point={point}
                  disabled={level === 0}
                />
              )}
            </View>
            <Button
              variant="text"
              icon="bug-outline"
              label="Add pest"
              aria-label={`Add pest at point ${point.order}`}
              style={styles.fill}
              onPress={onAddPest}
            />
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  actions: { flexDirection: 'row' },
  fill: { flex: 1 },
});

export default PointCard;
