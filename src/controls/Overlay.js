import { useIsFocused } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayContext } from '../context/OverlayContext';
import useBackButton from '../hooks/useBackButton';

const OverlayPortal = ({ label, onRequestClose, children }) => {
  const id = useId();
  const setOverlay = useContext(OverlayContext);
  useBackButton(onRequestClose);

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

  return null;
};

/**
 * Renders `children` in the OverlayHost while the calling screen is in front. They see the app's
 * providers but not the screen's, so pass route parameters and the screen's `navigation` as props.
 * Props reach them one render late, so a text field must keep its `value` among them: a native
 * field would undo each keystroke in between.
 */
const Overlay = props => (useIsFocused() ? <OverlayPortal {...props} /> : null);

export default Overlay;
