import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

const Header = ({ title, subtitle, trailing, onBack }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: styles.text,
  };

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label="Back"
              color="onHeader"
              onPress={onBack}
            />
          )}
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="cardTitle"
            color="onHeader"
            {...textProps}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onHeaderMuted" {...textProps}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.side}>{trailing}</View>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  row: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { minWidth: SIZES.touchTarget, flexDirection: 'row' },
  titles: { flex: 1 },
  text: { textAlign: 'center' },
}));

export default Header;
