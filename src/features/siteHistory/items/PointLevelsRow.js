import { memo } from 'react';
import { StyleSheet } from 'react-native';
import PestLevelCell from '../../../components/PestLevelCell';
import { describeLevel } from '../../../core/pestEntries';
import { formatPointName } from '../../../core/points';
import { RADII, SPACING, TYPOGRAPHY } from '../../../themes/tokens';
import GridRow, { VISIT_COLUMN_WIDTH } from './GridRow';

function describeLevels(levels, visitDates) {
  return levels
    .map((level, index) => `${visitDates[index]}: ${describeLevel(level)}`)
    .reverse()
    .join('; ');
}

/** @param {{ point: import('../../../api/schema').TrendPoint, visitDates: string[] }} props */
const PointLevelsRow = ({ point, visitDates, scrollX }) => {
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
        <PestLevelCell key={index} level={level} style={styles.cell} />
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
  },
});

export default memo(PointLevelsRow);
