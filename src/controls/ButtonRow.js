import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../themes/tokens';

/** Buttons that share a line, and stack when their labels do not fit. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map(button => (
      <View key={button.key} style={styles.cell}>
        {button}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});

export default ButtonRow;
