import { makeStyles } from '@rneui/themed';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../controls/AppText';
import FieldFrame from '../controls/FieldFrame';
import Touchable from '../controls/Touchable';
import { PEST_ENTRY_RULES, PEST_LEVEL_LABELS } from '../core/pestEntries';
import { PEST_LEVEL_COLORS } from '../themes/palettes';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '../themes/tokens';

/** The `level` of a form, as one button per level. */
const PestLevelField = ({ control }) => {
  const styles = useStyles();
  const { field, fieldState } = useController({
    control,
    name: 'level',
    rules: PEST_ENTRY_RULES.level,
  });

  return (
    <FieldFrame label="Level" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Level" style={styles.row}>
        {PEST_LEVEL_LABELS.map((label, level) => {
          const { fill, text } = PEST_LEVEL_COLORS[level];
          const isSelected = level === field.value;
          const textStyle = isSelected && { color: text };
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${level} ${label}`}
              style={[
                styles.button,
                isSelected && { borderColor: fill, backgroundColor: fill },
              ]}
              onPress={() => field.onChange(level)}
            >
              <AppText variant="sheetTitle" style={textStyle}>
                {level}
              </AppText>
              <AppText
                variant="tab"
                adjustsFontSizeToFit
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={textStyle}
              >
                {label}
              </AppText>
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: isSelected ? text : fill },
                ]}
              />
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  swatch: {
    width: SPACING.xl,
    height: SPACING.xs,
    marginVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
}));

export default PestLevelField;
