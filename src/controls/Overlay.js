import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext } from '../context/OverlayContext';

/**
 * Renders `children` in the OverlayHost. They see the app's providers but not the screen's, so
 * pass route parameters and the screen's `navigation` as props.
 */
const Overlay = ({ label, onRequestClose, children }) => {
  const id = useId();
  const setOverlay = useContext(OverlayContext);
  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setOverlay(id, null);
  }, [id, setOverlay]);

  useLayoutEffect(() => {
    setOverlay(
      id,
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </View>,
    );
  }, [id, setOverlay, label, onRequestClose, children]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return null;
};

export default Overlay;
