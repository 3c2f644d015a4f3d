import { makeStyles } from '@rneui/themed';
import { ActivityIndicator } from 'react-native';
import useColors from '../hooks/styles/useColors';
import { RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  danger: 'danger',
  text: 'primary',
};

/** @param {{ variant?: 'primary' | 'outline' | 'danger' | 'text' }} props */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const contentColor = disabled ? 'textSecondary' : CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && (
        <Icon name={icon} color={contentColor} size={SIZES.iconMedium} />
      )}
      <AppText variant="bodyStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary },
  danger: { borderWidth: 1, borderColor: colors.danger },
  text: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  disabled: {
    backgroundColor: colors.neutralTint,
    borderColor: colors.neutralTint,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default Button;
