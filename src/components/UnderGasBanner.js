import Banner from '../controls/Banner';
import useNow from '../hooks/useNow';
import { formatDuration } from '../utils/dates';

/** Under a header it warns against entry. With `isInline` it gives the time under gas. */
const UnderGasBanner = ({ underGasSince, isInline = false }) => {
  const nowMs = useNow();
  const message = isInline
    ? `Under gas for ${formatDuration(nowMs - Date.parse(underGasSince))}`
    : 'Under gas. Not cleared for entry.';

  return (
    <Banner
      isInline={isInline}
      tone="danger"
      icon="alert-octagon"
      message={message}
    />
  );
};

export default UnderGasBanner;
