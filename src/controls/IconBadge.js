import { StyleSheet, View } from 'react-native';
import useColors from '../hooks/styles/useColors';
import { RADII, SIZES } from '../themes/tokens';
import Icon from './Icon';

/** @param {{ tone?: 'primary' | 'success' | 'warning' | 'danger' | 'neutral' }} props */
const IconBadge = ({ icon, tone = 'primary', isLarge = false }) => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon
        name={icon}
        color={tone}
        size={isLarge ? SIZES.iconLarge : SIZES.icon}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: SIZES.badge,
    height: SIZES.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  large: { width: SIZES.badgeLarge, height: SIZES.badgeLarge },
});

export default IconBadge;
