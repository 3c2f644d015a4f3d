import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import StatusChip from '../../../controls/StatusChip';
import { SPACING } from '../../../themes/tokens';

const VISIBLE_DURATION_MS = 2000;

/** Shows "Saved" for a moment whenever `saveCount` grows. */
const SavedNotice = ({ saveCount }) => {
  const [expiredCount, setExpiredCount] = useState(saveCount);

  useEffect(() => {
    if (saveCount === 0) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility('Saved');
    const timer = setTimeout(
      () => setExpiredCount(saveCount),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [saveCount]);

  return (
    saveCount > expiredCount && (
      <View style={styles.notice}>
        <StatusChip tone="success" icon="check" label="Saved" />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    pointerEvents: 'none',
  },
});

export default SavedNotice;
