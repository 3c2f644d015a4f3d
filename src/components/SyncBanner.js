import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import Banner from '../controls/Banner';
import useIsOnline from '../hooks/useIsOnline';
import {
  selectBlockedCount,
  selectUnsentCount,
} from '../store/outboxSelectors';
import { formatCount } from '../utils/text';

/** The messages have a similar length, so that the first edit does not move the screen by a line. */
function getOfflineMessage(unsentCount) {
  if (unsentCount === 0) {
    return 'Offline. Changes are saved on this phone.';
  }
  return `Offline. ${formatCount(
    unsentCount,
    'change is',
    'changes are',
  )} saved on this phone.`;
}

/** Appears under a header when sync needs a sign-in, a connection or the user's attention. */
const SyncBanner = ({ isInline, isOfflineBannerHidden }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignInRequired = useSelector(state => state.sync.isSignInRequired);
  const unsentCount = useSelector(selectUnsentCount);
  const blockedCount = useSelector(selectBlockedCount);

  if (isSignInRequired) {
    return (
      <Banner
        isInline={isInline}
        tone="danger"
        icon="lock-outline"
        message="Sign in again to sync. Your work is safe on this phone."
        actionLabel="Sign in"
        onAction={() => navigation.navigate('SignIn')}
      />
    );
  }
  if (!isOnline && !isOfflineBannerHidden) {
    return (
      <Banner
        isInline={isInline}
        tone="warning"
        icon="wifi-off"
        message={getOfflineMessage(unsentCount)}
      />
    );
  }
  if (blockedCount > 0) {
    return (
      <Banner
        isInline={isInline}
        tone="danger"
        icon="alert-circle-outline"
        message={`${formatCount(blockedCount, 'change')} did not go through.`}
        actionLabel="See why"
        onAction={() => navigation.navigate('Sync')}
      />
    );
  }
  return null;
};

export default SyncBanner;
