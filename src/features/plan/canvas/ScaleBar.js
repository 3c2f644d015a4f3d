import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '../../../controls/AppText';
import { getScaleBarLengthM } from '../../../core/planGrid';
import { clampValue } from '../../../core/planViewport';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../themes/tokens';
import { formatLength } from '../planText';
import { BUTTON_ROW_WIDTH } from './CanvasButtons';

const NARROW_WIDTH_PX = 64;
const FULL_WIDTH_PX = 128;
const RESERVED_WIDTH_PX = BUTTON_ROW_WIDTH + SPACING.xl;

/** Re-renders only when the zoom reaches the next round length. */
const ScaleBar = ({ viewport }) => {
  const styles = useStyles();
  const [lengthM, setLengthM] = useState(0);
  const animatedStyle = useAnimatedStyle(() => ({
    width: lengthM * viewport.get().scale,
  }));

  useAnimatedReaction(
    () => {
      const { scale, canvas } = viewport.get();
      const maxWidthPx = clampValue(
        canvas.width - RESERVED_WIDTH_PX,
        NARROW_WIDTH_PX,
        FULL_WIDTH_PX,
      );
      return getScaleBarLengthM(scale, maxWidthPx);
    },
    (newLengthM, previousLengthM) => {
      if (newLengthM !== previousLengthM) {
        scheduleOnRN(setLengthM, newLengthM);
      }
    },
  );

  return (
    <View style={styles.container}>
      {lengthM > 0 && (
        <AppText
          variant="tabSelected"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {formatLength(lengthM)}
        </AppText>
      )}
      <Animated.View style={[styles.bar, animatedStyle]} />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: SPACING.xs,
    backgroundColor: colors.surface,
    alignItems: 'center',
  },
  bar: {
    height: 6,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.textPrimary,
  },
}));

export default ScaleBar;
