import { shallowEqual, useSelector } from 'react-redux';
import Banner from '../../../controls/Banner';
import { getErrorMessage } from '../../../core/errorMessages';
import useResendEntries from '../../../hooks/useResendEntries';
import { selectScopeEntries } from '../../../store/outboxSelectors';
import { formatCount } from '../../../utils/text';

/** The reason and Retry for the failed uploads of a work order, or only for that of `photoId`. */
const FailedUploadBanner = ({ workOrderId, photoId }) => {
  const failedEntries = useSelector(
    state =>
      selectScopeEntries(state, workOrderId).filter(
        entry =>
          entry.state === 'failed' &&
          (!photoId || entry.mutation.recordId === photoId),
      ),
    shallowEqual,
  );
  const handleRetry = useResendEntries(failedEntries);

  if (failedEntries.length === 0) {
    return null;
  }
  const subject = photoId
    ? 'This photo'
    : formatCount(failedEntries.length, 'photo');
  const reason = getErrorMessage(failedEntries[0].error);
  return (
    <Banner
      isInline
      tone="danger"
      icon="alert-circle-outline"
      message={`${subject} did not upload. ${reason}`}
      actionLabel="Retry"
      onAction={handleRetry}
    />
  );
};

export default FailedUploadBanner;
