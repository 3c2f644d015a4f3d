import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING, TYPOGRAPHY } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** A line of secondary text after a small icon. */
const IconText = ({ icon, color = 'textSecondary', children }) => (
  <View style={styles.row}>
    <Icon
      allowFontScaling
      name={icon}
      color={color}
      size={SIZES.iconSmall}
      style={styles.icon}
    />
    <AppText variant="secondary" color={color} style={styles.text}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { lineHeight: TYPOGRAPHY.secondary.lineHeight },
  text: { flexShrink: 1, minWidth: 0 },
});

export default IconText;
