import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../themes/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';

/** A black full-screen layer for the camera or a photo. It is open while it is mounted. */
const MediaOverlay = ({ title, trailing, onClose, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label="Close"
            color="onMedia"
            onPress={onClose}
          />
          <AppText
            role="heading"
            variant="cardTitle"
            color="onMedia"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {children}
      </View>
    </Overlay>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: SIZES.touchTarget },
}));

export default MediaOverlay;
