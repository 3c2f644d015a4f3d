import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../themes/tokens';

// Keeps a focused field and its error above a BottomBar that sits on the keyboard.
const KEYBOARD_CLEARANCE = 2 * SIZES.control + SPACING.xxl;

/** The scrolling body of a screen, with the screen margin and a gap between its children. */
const ScreenScrollView = ({ contentStyle, ...scrollProps }) => {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SPACING.lg + insets.bottom },
        contentStyle,
      ]}
      {...scrollProps}
    />
  );
};

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});

export default ScreenScrollView;
