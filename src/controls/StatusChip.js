import { StyleSheet, View } from 'react-native';
import useColors from '../hooks/styles/useColors';
import { RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** @param {{ tone: 'primary' | 'success' | 'warning' | 'danger' | 'neutral' }} props */
const StatusChip = ({ label, icon, tone }) => {
  const colors = useColors();

  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} color={tone} size={SIZES.iconSmall} />}
      <AppText variant="chip" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
});

export default StatusChip;
