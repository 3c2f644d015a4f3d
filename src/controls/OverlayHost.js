import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext } from '../context/OverlayContext';
import DoubleTapGuard from './DoubleTapGuard';

/**
 * Draws sheets and dialogs above `children`. They are not native modals, because iOS cannot
 * present one modal while another closes, and a toast cannot appear above one.
 */
const OverlayHost = ({ children }) => {
  const [overlaysById, setOverlaysById] = useState({});

  const setOverlay = useCallback((id, element) => {
    setOverlaysById(current => {
      const next = { ...current, [id]: element };
      if (element === null) {
        delete next[id];
      }
      return next;
    });
  }, []);

  const overlays = Object.entries(overlaysById);
  return (
    <OverlayContext value={setOverlay}>
      <View
        collapsable={false}
        aria-hidden={overlays.length > 0}
        style={styles.content}
      >
        {children}
      </View>
      {overlays.map(([id, element], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          style={styles.overlay}
        >
          {element}
        </View>
      ))}
      {/* Remounts when an overlay opens or closes, which puts another button under the finger. */}
      <DoubleTapGuard key={Object.keys(overlaysById).join()} />
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});

export default OverlayHost;
