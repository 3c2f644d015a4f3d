import { StyleSheet } from 'react-native';
import { OPACITY, SIZES } from '../themes/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is read by screen readers. */
const IconButton = ({
  icon,
  label,
  color = 'textPrimary',
  disabled,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    style={[styles.button, style]}
    {...touchableProps}
  >
    <Icon name={icon} color={color} style={disabled && styles.disabled} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: OPACITY.disabled },
});

export default IconButton;
