import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import PhotoImage from '../../../components/PhotoImage';
import { projectPosition } from '../../../core/planViewport';

// The photo is laid out and decoded once at this size, and a transform does the zooming.
const LONG_SIDE_PX = 1024;

/** The photo, whole and undistorted, in the middle of the plan. The report draws it the same way. */
const PlanBackground = ({ photoId, widthM, heightM, viewport }) => {
  const layoutScale = LONG_SIDE_PX / Math.max(widthM, heightM);
  const width = widthM * layoutScale;
  const height = heightM * layoutScale;
  const animatedStyle = useAnimatedStyle(() => {
    const center = projectPosition({ x: 0.5, y: 0.5 }, viewport.get());
    return {
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { scale: viewport.get().scale / layoutScale },
      ],
    };
  });

  return (
    <Animated.View
      testID="plan-background"
      style={[styles.background, { width, height }, animatedStyle]}
    >
      <PhotoImage
        photoId={photoId}
        variant="content"
        resizeMode="contain"
        style={styles.photo}
      />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  background: { position: 'absolute', opacity: 0.6 },
  photo: { flex: 1, backgroundColor: 'transparent' },
});

export default memo(PlanBackground);
