import { StyleSheet, View } from 'react-native';
import { SPACING } from '../themes/tokens';
import AppText from './AppText';

const DetailRow = ({ label, value }) => (
  <View style={styles.row}>
    <AppText variant="secondary" color="textSecondary" style={styles.label}>
      {label}
    </AppText>
    <AppText selectable variant="bodyMedium" style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1, textAlign: 'right' },
});

export default DetailRow;
