import { makeStyles } from '@rneui/themed';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';

const ToastBody = ({ icon, tone, message, isVisible }) => {
  const styles = useStyles();

  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isVisible, message]);

  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={[styles.toast, styles[tone]]}>
      <Icon name={icon} color={tone} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) => (
    <ToastBody
      icon="check-circle"
      tone="success"
      message={text1}
      isVisible={isVisible}
    />
  ),
  error: ({ text1, isVisible }) => (
    <ToastBody
      icon="alert-circle"
      tone="danger"
      message={text1}
      isVisible={isVisible}
    />
  ),
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
};

const useStyles = makeStyles(({ colors }) => ({
  // Over the header's title, so that it covers neither Back nor the screen's first control.
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SIZES.header,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  success: { borderColor: colors.success, backgroundColor: colors.successTint },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  message: { flex: 1 },
}));

export default ToastHost;
