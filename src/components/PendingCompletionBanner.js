import { useSelector } from 'react-redux';
import Banner from '../controls/Banner';
import {
  isPending,
  isPendingCompletion,
  isUnsent,
  isUpload,
} from '../core/outboxRules';
import useIsOnline from '../hooks/useIsOnline';
import { selectScopeEntries } from '../store/outboxSelectors';
import { formatCount } from '../utils/text';

function describeWait(entries, isOnline) {
  const blockedCount = entries.filter(entry => !isPending(entry)).length;
  if (blockedCount > 0) {
    return `Waiting for ${formatCount(
      blockedCount,
      'change',
    )} that did not go through.`;
  }
  if (!isOnline) {
    return 'Waiting for a connection.';
  }
  const uploadCount = entries.filter(isUpload).length;
  return uploadCount > 0
    ? `Waiting for ${formatCount(uploadCount, 'photo')} to upload.`
    : 'Sending…';
}

/** Says what an unsent Complete waits for. */
const PendingCompletionBanner = ({ workOrderId, ...bannerProps }) => {
  const entries = useSelector(state => selectScopeEntries(state, workOrderId));
  const isOnline = useIsOnline();
  const otherEntries = entries.filter(
    entry => isUnsent(entry) && !isPendingCompletion(entry),
  );

  return (
    <Banner
      tone="primary"
      icon="cloud-upload-outline"
      message={`Completed on this phone. ${describeWait(
        otherEntries,
        isOnline,
      )}`}
      {...bannerProps}
    />
  );
};

export default PendingCompletionBanner;
