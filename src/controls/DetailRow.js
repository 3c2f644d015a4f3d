import { StyleSheet, View } from 'react-native';
import { SPACING } from '../themes/tokens';
import AppText from './AppText';

/** `value` moves under `label` when both do not fit on one line. */
const DetailRow = ({ label, value }) => (
  <View style={styles.row}>
    <AppText variant="secondary" color="textSecondary">
      {label}
    </AppText>
    <AppText selectable variant="bodyMedium">
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

export default DetailRow;
