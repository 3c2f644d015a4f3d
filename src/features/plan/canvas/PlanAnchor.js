import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

// Large enough for the widest label.
const ANCHOR_SIZE = 96;

/** Centers `children` on a position. Only the shared value `itemScale` changes their size. */
const PlanAnchor = ({ id, x, y, layer, itemScale, children }) => {
  const { widthPx, heightPx, dragPositions } = layer;
  // Stays undefined while another item is dragged, so that a drag updates one view.
  const dragPosition = useDerivedValue(() => dragPositions.get()[id]);
  const animatedStyle = useAnimatedStyle(() => {
    const position = dragPosition.get() ?? { x, y };
    return {
      transform: [
        { translateX: position.x * widthPx.get() },
        { translateY: position.y * heightPx.get() },
        { scale: itemScale?.get() ?? 1 },
      ],
    };
  });

  return (
    <Animated.View
      testID={`plan-item-${id}`}
      style={[styles.anchor, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default PlanAnchor;
