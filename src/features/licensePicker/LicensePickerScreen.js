import { StyleSheet, View } from 'react-native';
import ProfileButton from '../../components/ProfileButton';
import SyncBanner from '../../components/SyncBanner';
import SyncIndicator from '../../components/SyncIndicator';
import AppText from '../../controls/AppText';
import BottomBar from '../../controls/BottomBar';
import BrandMark from '../../controls/BrandMark';
import Button from '../../controls/Button';
import HomeHeader from '../../controls/HomeHeader';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import useReferenceData from '../../hooks/useReferenceData';
import useUser from '../../hooks/useUser';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../themes/tokens';
import LicenseList from './pages/LicenseList';

const LicensePickerScreen = ({ navigation }) => {
  const user = useUser();
  const { branch } = useReferenceData();

  return (
    <Screen>
      <HomeHeader
        leading={
          <View style={styles.brand}>
            <BrandMark size={SPACING.xxl} />
            <AppText
              variant="cardTitle"
              color="onHeader"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              Pestmark
            </AppText>
          </View>
        }
        trailing={
          <>
            <SyncIndicator />
            <ProfileButton />
          </>
        }
      >
        <View style={styles.titles}>
          <AppText
            variant="secondary"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {branch?.name ?? user.displayName}
          </AppText>
          <AppText
            role="heading"
            variant="screenTitle"
            color="onHeader"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            Choose a license
          </AppText>
        </View>
        <SyncBanner isInline />
      </HomeHeader>
      <ScreenScrollView>
        <LicenseList
          onOpen={licenseId =>
            navigation.navigate('WorkOrderList', { licenseId })
          }
        />
      </ScreenScrollView>
      {user.role === 'coordinator' && branch && (
        <BottomBar>
          <Button
            icon="office-building-cog-outline"
            label="Manage branch"
            onPress={() => navigation.navigate('Branch')}
          />
        </BottomBar>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { paddingVertical: SPACING.xs },
});

export default LicensePickerScreen;
