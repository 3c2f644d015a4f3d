import { useNavigation } from '@react-navigation/native';
import Header from '../controls/Header';
import SyncBanner from './SyncBanner';
import SyncIndicator from './SyncIndicator';

/**
 * The header of a pushed screen: Back, the titles, and the state of sync. A screen that shows a
 * banner of its own sets `isOfflineBannerHidden`; the sync indicator still shows the connection.
 */
const ScreenHeader = ({ title, subtitle, isOfflineBannerHidden }) => {
  const navigation = useNavigation();

  return (
    <>
      <Header
        title={title}
        subtitle={subtitle}
        trailing={<SyncIndicator />}
        onBack={() => navigation.goBack()}
      />
      <SyncBanner isOfflineBannerHidden={isOfflineBannerHidden} />
    </>
  );
};

export default ScreenHeader;
