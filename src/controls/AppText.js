import { Text } from 'react-native';
import useColors from '../hooks/styles/useColors';
import { TYPOGRAPHY } from '../themes/tokens';

/** `variant` is a key of TYPOGRAPHY and `color` a key of the palette. */
const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}) => {
  const colors = useColors();

  return (
    <Text
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
