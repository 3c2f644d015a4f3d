import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import useColors from '../hooks/styles/useColors';
import { SIZES } from '../themes/tokens';

/** A decorative icon. `color` is a key of the palette. */
const Icon = ({
  name,
  color = 'textSecondary',
  size = SIZES.icon,
  ...textProps
}) => {
  const colors = useColors();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      color={colors[color]}
      size={size}
      {...textProps}
    />
  );
};

export default Icon;
