import { makeStyles } from '@rneui/themed';
import { TextInput } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { calculateDistanceM, listEdges } from '../../../core/planGeometry';
import { RADII, SPACING, TYPOGRAPHY } from '../../../themes/tokens';
import { formatNumber } from '../../../utils/numbers';

// Unlike that of a Text, the content of a TextInput can change without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);
const DECIMAL_SEPARATOR = formatNumber(1.5).charAt(1);

/** The lengths of the edges at a dragged vertex, at the top where the hand does not cover them. */
const DragReadout = ({ viewport, dragPositions, vertices }) => {
  const styles = useStyles();
  const edges = listEdges(vertices);
  const text = useDerivedValue(() => {
    const positions = dragPositions.get();
    return edges
      .filter(({ start, end }) => start.id in positions || end.id in positions)
      .map(({ start, end }) =>
        calculateDistanceM(
          positions[start.id] ?? start,
          positions[end.id] ?? end,
          viewport.get(),
        ),
      )
      .map(lengthM => `${lengthM.toFixed(1).replace('.', DECIMAL_SEPARATOR)} m`)
      .join(' · ');
  });
  const animatedProps = useAnimatedProps(() => ({ text: text.get() }));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: text.get() ? 1 : 0,
  }));

  return (
    <Animated.View style={[styles.pill, animatedStyle]}>
      <AnimatedTextInput
        readOnly
        aria-disabled
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={styles.text}
      />
    </Animated.View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
  text: {
    ...TYPOGRAPHY.bodyStrong,
    width: 184,
    height: 36,
    padding: 0,
    textAlign: 'center',
    color: colors.onPrimary,
  },
}));

export default DragReadout;
