import { StyleSheet, View } from 'react-native';
import ProfileButton from '../../../components/ProfileButton';
import SyncBanner from '../../../components/SyncBanner';
import SyncIndicator from '../../../components/SyncIndicator';
import AppText from '../../../controls/AppText';
import HomeHeader from '../../../controls/HomeHeader';
import Icon from '../../../controls/Icon';
import SearchField from '../../../controls/SearchField';
import Touchable from '../../../controls/Touchable';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '../../../themes/tokens';
import { joinDetails } from '../../../utils/text';

const TEXT_PROPS = {
  color: 'onHeader',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

const WorkOrderListHeader = ({
  license,
  searchText,
  onChangeSearchText,
  onChangeLicense,
}) => (
  <HomeHeader
    leading={
      <Touchable
        accessibilityHint="Choose another license"
        onPress={onChangeLicense}
      >
        <AppText variant="screenTitle" {...TEXT_PROPS}>
          Work orders
        </AppText>
        <View style={styles.license}>
          <AppText
            variant="secondary"
            style={styles.licenseText}
            {...TEXT_PROPS}
          >
            {joinDetails([license?.type, license?.number])}
          </AppText>
          <Icon name="chevron-down" color="onHeader" size={SIZES.iconMedium} />
        </View>
      </Touchable>
    }
    trailing={
      <>
        <SyncIndicator />
        <ProfileButton />
      </>
    }
  >
    <SearchField
      placeholder="Search by code or client"
      value={searchText}
      onChangeText={onChangeSearchText}
    />
    <SyncBanner isInline />
  </HomeHeader>
);

const styles = StyleSheet.create({
  license: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  licenseText: { flexShrink: 1 },
});

export default WorkOrderListHeader;
