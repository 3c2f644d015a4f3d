import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../controls/Button';
import Sheet from '../controls/Sheet';
import { formatDeviceName } from '../core/devices';
import useAction from '../hooks/useAction';
import useSession from '../hooks/useSession';
import ConnectionProblem from './ConnectionProblem';

/** Connects a paired device, and explains a failure in a sheet. */
const ConnectButton = ({ device, variant }) => {
  const { devices } = useSession();
  const isFocused = useIsFocused();
  const [error, setError] = useState(null);
  const [handleConnect, isBusy] = useAction(() => {
    setError(null);
    return devices.connectDevice(device.id).catch(setError);
  });
  const isConnecting = isBusy || device.status === 'connecting';

  return (
    <>
      <Button
        variant={variant}
        label={isConnecting ? 'Connecting' : 'Connect'}
        isBusy={isConnecting}
        onPress={handleConnect}
      />
      {error && isFocused && (
        <Sheet title={formatDeviceName(device)} onClose={() => setError(null)}>
          <ConnectionProblem error={error} onRetry={handleConnect} />
        </Sheet>
      )}
    </>
  );
};

export default ConnectButton;
