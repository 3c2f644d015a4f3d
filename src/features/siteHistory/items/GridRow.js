import { makeStyles } from '@rneui/themed';
import { Animated, View } from 'react-native';
import AppText from '../../../controls/AppText';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../../../themes/tokens';

export const VISIT_COLUMN_WIDTH = 54;
const TITLE_COLUMN_WIDTH = 140;

export function getGridWidth(visitCount) {
  return TITLE_COLUMN_WIDTH + visitCount * VISIT_COLUMN_WIDTH + SPACING.lg;
}

/** A row whose `title` stays at the left edge while `children` scroll under it by `scrollX`. */
const GridRow = ({ title, titleColor, scrollX, children, ...viewProps }) => {
  const styles = useStyles();

  return (
    <View style={styles.row} {...viewProps}>
      <Animated.View
        style={[styles.title, { transform: [{ translateX: scrollX }] }]}
      >
        <AppText
          variant="label"
          color={titleColor}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
      </Animated.View>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    height: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {
    zIndex: 1,
    width: TITLE_COLUMN_WIDTH,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default GridRow;
