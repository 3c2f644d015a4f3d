import { useNavigation } from '@react-navigation/native';
import Header from '../controls/Header';
import SyncBanner from './SyncBanner';
import SyncIndicator from './SyncIndicator';

/** The header of a pushed screen: Back, the titles, and the state of sync. */
const ScreenHeader = ({ title, subtitle }) => {
  const navigation = useNavigation();

  return (
    <>
      <Header
        title={title}
        subtitle={subtitle}
        trailing={<SyncIndicator />}
        onBack={() => navigation.goBack()}
      />
      <SyncBanner />
    </>
  );
};

export default ScreenHeader;
