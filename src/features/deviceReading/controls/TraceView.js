import { StyleSheet, View } from 'react-native';
import AppText from '../../../controls/AppText';
import LineChart from '../../../controls/LineChart';
import { formatMeasuredValue, getQuantityName } from '../../../core/quantities';
import {
  countStableValues,
  getToleranceRange,
  listTraceValues,
} from '../../../core/stabilization';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../themes/tokens';

const CHART_HEIGHT = 116;
const MAX_LARGE_VALUE_LENGTH = 6;

function getStableBand(trace) {
  const values = listTraceValues(trace);
  const count = countStableValues(values);
  if (count < 2) {
    return undefined;
  }
  return {
    ...getToleranceRange(values.slice(-count)),
    fromX: trace.samples.at(-count).receivedAtMs,
  };
}

/** One quantity's value over its samples. `reading` is the final value, once there is one. */
const TraceView = ({ trace, reading, hasChart, isCompact }) => {
  const name = getQuantityName(trace.quantity);
  const valueText = formatMeasuredValue(
    (reading ?? trace.samples.at(-1)).value,
  );
  const isLarge = !isCompact && valueText.length <= MAX_LARGE_VALUE_LENGTH;
  const points = trace.samples.map(({ receivedAtMs, value }) => ({
    x: receivedAtMs,
    y: value,
  }));

  return (
    <View style={styles.column}>
      <View accessible style={styles.value}>
        <AppText
          variant={isLarge ? 'reading' : 'display'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {valueText}
        </AppText>
        <AppText
          variant={isCompact ? 'bodyMedium' : 'sheetTitle'}
          color="textSecondary"
        >
          {trace.unit}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary" style={styles.name}>
        {name}
      </AppText>
      {hasChart && (
        <LineChart
          label={`${name} samples`}
          series={[{ points, isLive: true }]}
          band={getStableBand(trace)}
          hasAxisLabels={false}
          height={CHART_HEIGHT}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 0 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
  name: { marginBottom: SPACING.sm, textAlign: 'center' },
});

export default TraceView;
