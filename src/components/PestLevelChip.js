import { StyleSheet, View } from 'react-native';
import AppText from '../controls/AppText';
import { PEST_LEVEL_LABELS } from '../core/pestEntries';
import { PEST_LEVEL_COLORS } from '../themes/palettes';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../themes/tokens';

const PestLevelChip = ({ level }) => {
  const { fill, text } = PEST_LEVEL_COLORS[level];

  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      <AppText
        variant="chip"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ color: text }}
      >
        {`${level} ${PEST_LEVEL_LABELS[level]}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
});

export default PestLevelChip;
