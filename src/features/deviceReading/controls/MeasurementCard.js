import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import StatusChip from '../../../controls/StatusChip';
import { SPACING } from '../../../themes/tokens';
import { describeMeasurement } from '../measurementDescriptions';
import StabilityProgress from './StabilityProgress';
import TraceView from './TraceView';

/** The only part of the screen that renders for each sample. */
const MeasurementCard = ({ measurement, mode, onCancel, onRepeat }) => {
  const state = useSyncExternalStore(
    measurement.subscribeToState,
    measurement.getState,
  );
  const { status, traces, readings, elapsedMs } = state;
  const { chip, hint, warning } = describeMeasurement(state, mode);
  const isStabilized = mode === 'stabilized';

  return (
    <Card>
      <View aria-live="polite" style={styles.chip}>
        <StatusChip {...chip} />
      </View>
      {traces.length === 0 ? (
        <View>
          <AppText
            aria-hidden
            variant="reading"
            color="inputBorder"
            style={styles.placeholder}
          >
            – –
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.placeholder}
          >
            {hint}
          </AppText>
        </View>
      ) : (
        <View style={styles.traces}>
          {traces.map((trace, index) => (
            <TraceView
              key={trace.quantity}
              trace={trace}
              reading={readings[index]}
              hasChart={isStabilized}
              isCompact={traces.length > 1}
            />
          ))}
        </View>
      )}
      {isStabilized && traces.length > 0 && (
        <StabilityProgress
          traces={traces}
          elapsedMs={elapsedMs}
          tone={chip.tone}
        />
      )}
      {warning && (
        <Banner
          isInline
          tone={chip.tone}
          icon="alert-outline"
          message={warning}
        />
      )}
      {status === 'measuring' && (
        <Button
          variant="text"
          label="Cancel"
          style={styles.action}
          onPress={onCancel}
        />
      )}
      {readings.length > 0 && (
        <Button
          variant="text"
          icon="refresh"
          label={status === 'unstable' ? 'Retry' : 'Measure again'}
          style={styles.action}
          onPress={onRepeat}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
  placeholder: { textAlign: 'center' },
  traces: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { marginVertical: -SPACING.md },
});

export default MeasurementCard;
