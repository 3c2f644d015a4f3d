import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import useColors from '../hooks/styles/useColors';
import { PEST_LEVEL_COLORS } from '../themes/palettes';
import { MAX_BAR_FONT_SCALE } from '../themes/tokens';

/** A level as a number on its color, or a dash for null. One native view, as a grid has hundreds. */
const PestLevelCell = ({ level, style }) => {
  const colors = useColors();
  const { fill, text } = PEST_LEVEL_COLORS[level] ?? {
    fill: colors.background,
    text: colors.textSecondary,
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.cell, style, { backgroundColor: fill, color: text }]}
    >
      {level ?? '–'}
    </Text>
  );
};

const styles = StyleSheet.create({ cell: { textAlign: 'center' } });

export default memo(PestLevelCell);
