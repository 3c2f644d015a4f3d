import AppText from '../controls/AppText';
import CardHeader from '../controls/CardHeader';
import Icon from '../controls/Icon';
import StatusChip from '../controls/StatusChip';
import { isBatteryLow } from '../core/devices';
import { DEVICE_TYPES } from '../core/deviceTypes';
import { SIZES } from '../themes/tokens';

const BatteryLevel = ({ device }) => {
  const isLow = isBatteryLow(device);
  const color = isLow ? 'danger' : 'textSecondary';

  return (
    <AppText variant="secondary" color={color}>
      {' '}
      <Icon
        name={isLow ? 'battery-alert-variant-outline' : 'battery-80'}
        color={color}
        size={SIZES.iconSmall}
      />
      {`\u00a0${device.batteryPct}\u00a0%`}
    </AppText>
  );
};

/** The top of a paired device's card. */
const DeviceHeader = ({ device }) => {
  const { label, icon } = DEVICE_TYPES[device.deviceType];
  const isConnected = device.status === 'connected';
  const hasOwnModel = device.model !== device.serial;

  return (
    <CardHeader
      icon={icon}
      tone={isConnected ? 'primary' : 'neutral'}
      title={label}
      subtitle={
        <>
          {hasOwnModel && `${device.model}\n`}
          {device.serial}
          {device.batteryPct !== null && <BatteryLevel device={device} />}
        </>
      }
      chip={
        isConnected && (
          <StatusChip
            tone="success"
            icon="bluetooth-connect"
            label="Connected"
          />
        )
      }
    />
  );
};

export default DeviceHeader;
