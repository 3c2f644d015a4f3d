import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** @param {{ label: string, options: { value: string, label: string, icon?: string }[] }} props */
const SegmentedControl = ({ label, options, value, disabled, onChange }) => {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon name={option.icon} color={color} size={SIZES.iconSmall} />
              )}
              <AppText variant="labelStrong" color={color} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.neutralTint,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.surface },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default SegmentedControl;
