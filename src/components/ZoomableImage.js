import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import MediaButton from '../controls/MediaButton';
import { SPACING } from '../themes/tokens';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

/** Keeps the image over the whole frame. `x` and `y` are offsets from the frame's center. */
function clampOffsets({ scale, x, y }, frame) {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales by `factor` and keeps the pixel under `focus`, a point of the frame, where it is. */
function zoomAtPoint(transform, frame, factor, focus) {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  const x = focusX + (transform.x - focusX) * ratio;
  const y = focusY + (transform.y - focusY) * ratio;
  return clampOffsets({ scale, x, y }, frame);
}

/** Fills its parent. A pinch, a double tap and two buttons zoom; a drag pans. */
const ZoomableImage = ({ uri, label = 'Photo' }) => {
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const applyZoom = (factor, focus) => {
    'worklet';
    transform.set(zoomAtPoint(transform.get(), frame.get(), factor, focus));
  };
  const zoomAtCenter = factor =>
    applyZoom(factor, { x: frame.get().width / 2, y: frame.get().height / 2 });

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(event => {
      applyZoom(event.scaleChange, { x: event.focalX, y: event.focalY });
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(event => {
      const { scale, x, y } = transform.get();
      transform.set(
        clampOffsets(
          { scale, x: x + event.changeX, y: y + event.changeY },
          frame.get(),
        ),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SPACING.xl)
    .onEnd(event => {
      const { scale } = transform.get();
      applyZoom(scale > 1 ? 1 / scale : ZOOM_STEP, event);
    });

  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const handleLayout = ({ nativeEvent: { layout } }) =>
    frame.set({ width: layout.width, height: layout.height });

  return (
    <View style={styles.frame} onLayout={handleLayout}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View testID="photo-zoom" style={[styles.fill, imageStyle]}>
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMethod="scale"
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <MediaButton
          icon="minus"
          label="Zoom out"
          onPress={() => zoomAtCenter(1 / ZOOM_STEP)}
        />
        <MediaButton
          icon="plus"
          label="Zoom in"
          onPress={() => zoomAtCenter(ZOOM_STEP)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
});

export default ZoomableImage;
