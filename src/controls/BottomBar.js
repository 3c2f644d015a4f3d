import { makeStyles } from '@rneui/themed';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../themes/tokens';

/** Holds a screen's primary action above the safe area and the keyboard. */
const BottomBar = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: SPACING.md + insets.bottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default BottomBar;
