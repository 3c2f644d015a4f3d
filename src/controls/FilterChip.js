import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const FilterChip = ({ label, count, icon, isSelected = false, onPress }) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={SIZES.iconSmall} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="labelStrong" color={color}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

export default FilterChip;
