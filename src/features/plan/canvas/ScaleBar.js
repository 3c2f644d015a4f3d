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
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../themes/tokens';
import { formatLength } from '../planText';

const MAX_WIDTH_PX = 80;

/** Re-renders only when the zoom reaches the next round length. */
const ScaleBar = ({ viewport }) => {
  const styles = useStyles();
  const [lengthM, setLengthM] = useState(0);
  const animatedStyle = useAnimatedStyle(() => ({
    width: lengthM * viewport.get().scale,
  }));

  useAnimatedReaction(
    () => getScaleBarLengthM(viewport.get().scale, MAX_WIDTH_PX),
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
