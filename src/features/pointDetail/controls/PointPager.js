import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import PointMarker from '../../../components/PointMarker';
import AppText from '../../../controls/AppText';
import IconButton from '../../../controls/IconButton';
import { formatShortPointName } from '../../../core/points';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../../../themes/tokens';

/** Names the point `summaries[index]`, between buttons that select its neighbors. */
const PointPager = ({ summaries, index, onSelect }) => {
  const styles = useStyles();
  const { point, level, isChecked } = summaries[index];
  const previousPoint = summaries[index - 1]?.point;
  const nextPoint = summaries[index + 1]?.point;

  return (
    <View style={styles.pager}>
      <PointMarker
        number={point.order}
        level={level}
        isChecked={isChecked}
        size={SIZES.touchTarget}
      />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="cardTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatShortPointName(point)}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >{`${index + 1} of ${summaries.length}`}</AppText>
      </View>
      <IconButton
        icon="chevron-left"
        label="Previous point"
        color="primary"
        disabled={!previousPoint}
        onPress={() => onSelect(previousPoint.id)}
      />
      <IconButton
        icon="chevron-right"
        label="Next point"
        color="primary"
        disabled={!nextPoint}
        onPress={() => onSelect(nextPoint.id)}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  // Aligned to the top, so that a long name does not move the buttons.
  pager: {
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.md },
}));

export default PointPager;
