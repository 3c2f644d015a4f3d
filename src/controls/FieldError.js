import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING, TYPOGRAPHY } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';

const FieldError = ({ message }) => {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon
        allowFontScaling
        name="alert-circle"
        color="danger"
        size={SIZES.iconSmall}
        style={styles.icon}
      />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  icon: { lineHeight: TYPOGRAPHY.secondary.lineHeight },
  message: { flex: 1 },
});

export default FieldError;
