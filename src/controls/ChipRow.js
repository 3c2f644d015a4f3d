import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../themes/tokens';

/** Chips that scroll sideways, out to the edges of a container that has the screen margin. */
const ChipRow = ({ children }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.row}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

export default ChipRow;
