import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../themes/tokens';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

// FlashList would otherwise keep a row that is added at the top out of view.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

const Separator = () => <View style={styles.separator} />;

/** A FlashList of cards, with the spacing of ScreenScrollView. */
const ScreenList = ({ hasFloatingButton = false, ...listProps }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = hasFloatingButton
    ? FLOATING_BUTTON_CLEARANCE
    : SPACING.lg + insets.bottom;

  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  header: { paddingBottom: SPACING.sm },
  separator: { height: SPACING.md },
});

export default ScreenList;
