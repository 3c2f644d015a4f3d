import { StyleSheet, View } from 'react-native';
import AppText from '../../controls/AppText';
import Banner from '../../controls/Banner';
import Button from '../../controls/Button';
import Card from '../../controls/Card';
import CardHeader from '../../controls/CardHeader';
import EmptyState from '../../controls/EmptyState';
import Screen from '../../controls/Screen';
import ScreenList from '../../controls/ScreenList';
import {
  listClearanceBlockers,
  listGasLimits,
  listPointChecks,
  MAX_READING_AGE_MS,
} from '../../core/clearance';
import { listIssuedChecks } from '../../core/issuedClearance';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import useNow from '../../hooks/useNow';
import useWorkOrder from '../../hooks/useWorkOrder';
import { SPACING } from '../../themes/tokens';
import { formatDateTime, formatDuration } from '../../utils/dates';
import { BLOCKER_MESSAGES, describeLimits } from './clearanceText';
import ClearanceActionBar from './controls/ClearanceActionBar';
import TreatmentHeader from './controls/TreatmentHeader';
import PointCheckCard from './items/PointCheckCard';

const READING_HINT = `Each point’s latest reading must be from after aeration began and at most ${formatDuration(
  MAX_READING_AGE_MS,
)} old. Tap a point to measure it.`;

const ClearanceScreen = ({ navigation, route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId);
  const isReadOnly = useIsReadOnly(workOrderId);
  const nowMs = useNow();

  const { clearedAt } = workOrder;
  const checks = clearedAt
    ? listIssuedChecks(workOrder)
    : listPointChecks(workOrder, nowMs);
  const blockers = clearedAt ? [] : listClearanceBlockers(workOrder, nowMs);
  const passedCount = checks.filter(check => !check.reason).length;
  const canMeasure = !isReadOnly && !clearedAt;
  const openReading = pointId =>
    navigation.navigate('DeviceReading', { workOrderId, pointId });

  const header = (
    <View style={styles.header}>
      <Card>
        {clearedAt ? (
          <CardHeader
            icon="shield-check-outline"
            tone="success"
            title="Cleared for entry"
            subtitle={formatDateTime(clearedAt, nowMs)}
          />
        ) : (
          <CardHeader
            icon="weather-windy"
            title={`${passedCount} of ${checks.length} checks passed`}
            subtitle={describeLimits(listGasLimits(workOrder))}
          />
        )}
        {canMeasure && (
          <AppText variant="secondary" color="textSecondary">
            {READING_HINT}
          </AppText>
        )}
      </Card>
      {blockers
        .filter(name => name in BLOCKER_MESSAGES)
        .map(name => (
          <Banner
            key={name}
            isInline
            tone="warning"
            icon="alert-outline"
            message={BLOCKER_MESSAGES[name]}
          />
        ))}
    </View>
  );

  return (
    <Screen>
      <TreatmentHeader title="Clearance" workOrder={workOrder} />
      <ScreenList
        data={checks}
        keyExtractor={({ point, limit }) =>
          `${point.id} ${limit.gas} ${limit.unit}`
        }
        renderItem={({ item }) => (
          <PointCheckCard
            check={item}
            nowMs={nowMs}
            onPress={canMeasure ? () => openReading(item.point.id) : undefined}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="map-marker-outline"
            title="No points measured"
            hint="Clearance needs a reading at one point or more."
          >
            {canMeasure && (
              <Button
                variant="outline"
                label="Take reading"
                onPress={() => openReading()}
              />
            )}
          </EmptyState>
        }
      />
      {canMeasure && (
        <ClearanceActionBar
          workOrder={workOrder}
          isBlocked={blockers.length > 0}
          onIssued={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingVertical: SPACING.xs },
});

export default ClearanceScreen;
