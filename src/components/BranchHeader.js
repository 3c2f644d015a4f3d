import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../controls/AppText';
import HomeHeader from '../controls/HomeHeader';
import IconButton from '../controls/IconButton';
import { MAX_BAR_FONT_SCALE, SPACING } from '../themes/tokens';
import SyncBanner from './SyncBanner';
import SyncIndicator from './SyncIndicator';

const TEXT_PROPS = {
  color: 'onHeader',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

/** The header of a branch tab. `action` takes an IconButton. */
const BranchHeader = ({ title, subtitle, action, children }) => {
  const navigation = useNavigation();

  return (
    <HomeHeader
      leading={
        <View style={styles.row}>
          <IconButton
            icon="arrow-left"
            label="Back"
            color="onHeader"
            onPress={() => navigation.goBack()}
          />
          <View style={styles.titles}>
            <AppText role="heading" variant="screenTitle" {...TEXT_PROPS}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="secondary" {...TEXT_PROPS}>
                {subtitle}
              </AppText>
            )}
          </View>
        </View>
      }
      trailing={
        <View style={styles.actions}>
          {action}
          <SyncIndicator />
        </View>
      }
    >
      {children}
      <SyncBanner isInline />
    </HomeHeader>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', marginRight: -SPACING.md },
});

export default BranchHeader;
