import { shallowEqual, useSelector } from 'react-redux';
import {
  selectBlockedCount,
  selectPendingCount,
} from '../store/outboxSelectors';
import { formatCount } from '../utils/text';

function selectSyncSummary(state) {
  const { isOnline, isSignInRequired, errorCode } = state.sync;
  const blockedCount = selectBlockedCount(state);
  const pendingCount = selectPendingCount(state);

  if (isSignInRequired) {
    return {
      icon: 'cloud-lock-outline',
      tone: 'danger',
      title: 'Sign in to sync',
    };
  }
  if (blockedCount > 0) {
    const title = `${formatCount(
      blockedCount,
      'change needs',
      'changes need',
    )} attention`;
    return { icon: 'cloud-alert-outline', tone: 'danger', title };
  }
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: 'No connection',
    };
  }
  if (pendingCount > 0) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'primary',
      title: `${formatCount(pendingCount, 'change')} waiting`,
    };
  }
  if (errorCode) {
    return {
      icon: 'cloud-alert-outline',
      tone: 'warning',
      title: 'Could not check for updates',
    };
  }
  if (!state.serverData.lastPulledAt) {
    return {
      icon: 'cloud-download-outline',
      tone: 'primary',
      title: 'Downloading your work',
    };
  }
  return {
    icon: 'cloud-check-outline',
    tone: 'success',
    title: 'Everything is sent',
  };
}

/** Returns the icon, tone and title that describe the state of sync. */
const useSyncSummary = () => useSelector(selectSyncSummary, shallowEqual);

export default useSyncSummary;
