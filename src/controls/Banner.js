import { StyleSheet, View } from 'react-native';
import useColors from '../hooks/styles/useColors';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A full-width strip under a header or, with `isInline`, a rounded notice inside content.
 *
 * @param {{ tone: 'primary' | 'success' | 'warning' | 'danger' | 'neutral' }} props
 */
const Banner = ({
  tone,
  icon,
  message,
  actionLabel,
  onAction,
  isInline = false,
}) => {
  const colors = useColors();
  const textProps = {
    color: tone,
    maxFontSizeMultiplier: isInline ? undefined : MAX_BAR_FONT_SCALE,
  };

  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        isInline && styles.inline,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} color={tone} size={SIZES.iconMedium} />
      <AppText variant="label" style={styles.message} {...textProps}>
        {message}
      </AppText>
      {actionLabel && (
        <Touchable style={styles.action} onPress={onAction}>
          <AppText
            variant="labelStrong"
            style={styles.actionLabel}
            {...textProps}
          >
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  inline: { paddingHorizontal: SPACING.md, borderRadius: RADII.input },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    maxWidth: '40%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});

export default Banner;
