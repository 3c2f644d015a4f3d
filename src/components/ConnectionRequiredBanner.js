import Banner from '../controls/Banner';
import useIsOnline from '../hooks/useIsOnline';

/** While offline, warns that an action bypasses the outbox. */
const ConnectionRequiredBanner = ({ message = 'This needs a connection.' }) =>
  useIsOnline() ? null : (
    <Banner isInline tone="warning" icon="wifi-off" message={message} />
  );

export default ConnectionRequiredBanner;
