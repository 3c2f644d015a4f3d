import { Pressable, StyleSheet } from 'react-native';
import { OPACITY } from '../themes/tokens';

/** A Pressable that has a role and shows that it is pressed. */
const Touchable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: OPACITY.pressed } });

export default Touchable;
