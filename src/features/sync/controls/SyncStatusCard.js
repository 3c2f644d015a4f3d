import { useSelector } from 'react-redux';
import Banner from '../../../controls/Banner';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import { getErrorMessage } from '../../../core/errorMessages';
import useNow from '../../../hooks/useNow';
import useSyncSummary from '../../../hooks/useSyncSummary';
import { formatDateTime } from '../../../utils/dates';

const SyncStatusCard = () => {
  const summary = useSyncSummary();
  const nowMs = useNow();
  const lastPulledAt = useSelector(state => state.serverData.lastPulledAt);
  const errorCode = useSelector(state => state.sync.errorCode);
  const subtitle = lastPulledAt
    ? `Last sync: ${formatDateTime(lastPulledAt, nowMs)}`
    : 'Not synced yet';

  return (
    <Card>
      <CardHeader {...summary} subtitle={subtitle} />
      {errorCode && (
        <Banner
          isInline
          tone="warning"
          icon="information-outline"
          message={getErrorMessage({ code: errorCode })}
        />
      )}
    </Card>
  );
};

export default SyncStatusCard;
