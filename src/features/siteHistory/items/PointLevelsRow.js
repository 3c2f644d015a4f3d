import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { formatPointName } from '../../../core/points';
import useColors from '../../../hooks/styles/useColors';
import { PEST_LEVEL_COLORS } from '../../../themes/palettes';
import {
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
  TYPOGRAPHY,
} from '../../../themes/tokens';
import GridRow, { VISIT_COLUMN_WIDTH } from './GridRow';

// One native view with primitive props, because a recycled row updates a cell for every visit.
const LevelCell = memo(({ level, fill, text }) => (
  <Text
    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    style={[styles.cell, { backgroundColor: fill, color: text }]}
  >
    {level ?? '–'}
  </Text>
));

function describeLevels(levels, visitDates) {
  return levels
    .map(
      (level, index) =>
        `${visitDates[index]}: ${
          level === null ? 'no entry' : `level ${level}`
        }`,
    )
    .reverse()
    .join('; ');
}

/** @param {{ point: import('../../../api/schema').TrendPoint, visitDates: string[] }} props */
const PointLevelsRow = ({ point, visitDates, scrollX }) => {
  const colors = useColors();
  const emptyColors = { fill: colors.background, text: colors.textSecondary };
  const name = formatPointName(point);

  return (
    <GridRow
      accessible
      role="group"
      aria-label={`${name}. ${describeLevels(point.levels, visitDates)}`}
      title={point.label ? `${point.order} · ${point.label}` : name}
      scrollX={scrollX}
    >
      {point.levels.toReversed().map((level, index) => (
        <LevelCell
          key={index}
          level={level}
          {...(PEST_LEVEL_COLORS[level] ?? emptyColors)}
        />
      ))}
    </GridRow>
  );
};

const styles = StyleSheet.create({
  cell: {
    ...TYPOGRAPHY.bodyStrong,
    width: VISIT_COLUMN_WIDTH - 2 * SPACING.xs,
    marginHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    textAlign: 'center',
  },
});

export default memo(PointLevelsRow);
