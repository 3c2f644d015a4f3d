import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// Android's limit for the time between the taps of a double tap.
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent and receives every touch for DOUBLE_TAP_TIMEOUT_MS after it mounts. */
const DoubleTapGuard = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // On Android, gestures pass through a transparent view unless it has a gesture of its own.
  return (
    isActive && (
      <GestureDetector gesture={Gesture.Tap()}>
        <View
          testID="double-tap-guard"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    )
  );
};

export default DoubleTapGuard;
