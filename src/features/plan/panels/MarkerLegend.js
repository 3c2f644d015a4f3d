import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PointMarker from '../../../components/PointMarker';
import AppText from '../../../controls/AppText';
import { PEST_LEVEL_LABELS } from '../../../core/pestEntries';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../../../themes/tokens';

const MARKER_STATES = [
  ...PEST_LEVEL_LABELS.map((label, level) => ({ label, level })),
  { label: 'Readings only', isChecked: true },
  { label: 'Not checked', isChecked: false },
];

const MarkerLegend = () => (
  <View role="list" aria-label="Marker colors" style={styles.legend}>
    {MARKER_STATES.map(({ label, ...markerProps }) => (
      <View key={label} role="listitem" style={styles.entry}>
        <PointMarker size={SIZES.iconSmall} {...markerProps} />
        <AppText
          variant="tab"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

export default memo(MarkerLegend);
