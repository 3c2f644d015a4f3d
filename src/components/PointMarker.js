import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import useColors from '../hooks/styles/useColors';
import { PEST_LEVEL_COLORS } from '../themes/palettes';
import { FONTS, RADII } from '../themes/tokens';

const POINT_MARKER_SIZE = 36;

const FONT_SIZE_RATIO = 0.42;
const THREE_DIGIT_FONT_SIZE_RATIO = 0.34;

/** A point's number in the color of its state. `level` and `isChecked` are those of its PointSummary. */
const PointMarker = ({
  number,
  level = null,
  isChecked = level !== null,
  size = POINT_MARKER_SIZE,
}) => {
  const colors = useColors();
  const colorsWithoutLevel = isChecked
    ? { fill: colors.primary, text: colors.onPrimary }
    : { fill: colors.surface, text: colors.textSecondary };
  const { fill, text } = PEST_LEVEL_COLORS[level] ?? colorsWithoutLevel;
  const borderColor = isChecked ? colors.onMedia : colors.textSecondary;
  const fontSize =
    size * (number < 100 ? FONT_SIZE_RATIO : THREE_DIGIT_FONT_SIZE_RATIO);

  return (
    <View
      aria-hidden
      style={[
        styles.marker,
        !isChecked && styles.unchecked,
        { width: size, height: size, borderColor, backgroundColor: fill },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.number, { color: text, fontSize }]}
      >
        {number}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
  },
  unchecked: { borderStyle: 'dashed' },
  number: { fontFamily: FONTS.bold },
});

export default memo(PointMarker);
