import Button from '../controls/Button';
import EmptyState from '../controls/EmptyState';
import { getErrorMessage } from '../core/errorMessages';
import useServices from '../hooks/useServices';

const TITLES = {
  bluetooth_denied: 'Bluetooth access is off',
  bluetooth_off: 'Bluetooth is off',
  location_off: 'Location is off',
};

/** Why a device could not be connected, with the remedy. */
const ConnectionProblem = ({ error, onRetry }) => {
  const { permissions } = useServices();

  return (
    <EmptyState
      icon="bluetooth-off"
      tone="warning"
      title={TITLES[error.code] ?? 'Could not connect'}
      hint={getErrorMessage(error)}
    >
      <Button icon="refresh" label="Retry" onPress={() => onRetry()} />
      {error.code === 'bluetooth_denied' && (
        <Button
          variant="outline"
          icon="cog-outline"
          label="Open settings"
          onPress={() => permissions.openSettings()}
        />
      )}
    </EmptyState>
  );
};

export default ConnectionProblem;
