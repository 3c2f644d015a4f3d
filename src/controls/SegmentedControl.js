import { makeStyles } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, RADII, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MIN_SEGMENT_WIDTH_WITH_ICON = 108;

/** @param {{ label: string, options: { value: string, label: string, icon?: string }[] }} props */
const SegmentedControl = ({ label, options, value, disabled, onChange }) => {
  const styles = useStyles();
  const [hasIcons, setHasIcons] = useState(true);

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setHasIcons(layout.width / options.length >= MIN_SEGMENT_WIDTH_WITH_ICON);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.track}
      onLayout={handleLayout}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {hasIcons && option.icon && (
                <Icon name={option.icon} color={color} size={SIZES.iconSmall} />
              )}
              <AppText
                variant="labelStrong"
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.neutralTint,
  },
  target: { flex: 1, minHeight: SIZES.touchTarget, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.surface },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default SegmentedControl;
