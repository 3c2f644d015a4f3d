import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ConnectButton from '../../../components/ConnectButton';
import DeviceHeader from '../../../components/DeviceHeader';
import DeviceTreatment from '../../../components/DeviceTreatment';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import Card from '../../../controls/Card';
import IconButton from '../../../controls/IconButton';
import { formatDeviceName, getDeviceTypeWarning } from '../../../core/devices';
import { listDeviceProfiles } from '../../../core/treatmentRuns';
import useNow from '../../../hooks/useNow';
import useOpenRun from '../../../hooks/useOpenRun';
import useReferenceData from '../../../hooks/useReferenceData';
import useTreatmentType from '../../../hooks/useTreatmentType';
import { SPACING } from '../../../themes/tokens';
import { countDaysBetween, formatDate, formatTime } from '../../../utils/dates';
import DeviceSheet from '../controls/DeviceSheet';

function describeDisconnection(lastSeenAt, nowMs) {
  if (!lastSeenAt) {
    return 'Not connected yet.';
  }
  const isToday = countDaysBetween(lastSeenAt, nowMs) === 0;
  const lastSeenText = isToday
    ? formatTime(lastSeenAt)
    : formatDate(lastSeenAt);
  return `Not connected. Last seen ${lastSeenText}.`;
}

const DisconnectedBanner = ({ lastSeenAt }) => {
  const message = describeDisconnection(lastSeenAt, useNow());

  return (
    <Banner isInline tone="warning" icon="bluetooth-off" message={message} />
  );
};

const MainAction = ({ workOrderId, device }) => {
  const navigation = useNavigation();
  const { treatmentProfiles } = useReferenceData();
  const params = { workOrderId, deviceId: device.id };
  const canTreat =
    device.deviceType === 'treatment_unit' ||
    listDeviceProfiles(treatmentProfiles, device).length > 0;

  if (device.status !== 'connected') {
    return <ConnectButton variant="outline" device={device} />;
  }
  if (canTreat) {
    return (
      <Button
        variant="outline"
        icon="play"
        label="Start treatment"
        onPress={() => navigation.navigate('StartTreatment', params)}
      />
    );
  }
  return (
    <Button
      variant="outline"
      icon="gauge"
      label="Take reading"
      onPress={() => navigation.navigate('DeviceReading', params)}
    />
  );
};

const DeviceCard = ({ workOrderId, device, isReadOnly }) => {
  const run = useOpenRun(device.id);
  const warning = getDeviceTypeWarning(device, useTreatmentType(workOrderId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const optionsLabel = `Options for ${formatDeviceName(device)}`;
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Card>
      <DeviceHeader device={device} />
      {warning && !isReadOnly && (
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message={warning}
        />
      )}
      {run || device.isTreating ? (
        <>
          <DeviceTreatment
            workOrderId={workOrderId}
            device={device}
            run={run}
          />
          <Button
            variant="text"
            label="Options"
            aria-label={optionsLabel}
            style={styles.options}
            onPress={openSheet}
          />
        </>
      ) : (
        <>
          {device.status !== 'connected' && (
            <DisconnectedBanner lastSeenAt={device.lastSeenAt} />
          )}
          {!isReadOnly && (
            <View style={styles.actions}>
              <View style={styles.mainAction}>
                <MainAction workOrderId={workOrderId} device={device} />
              </View>
              <IconButton
                icon="dots-vertical"
                label={optionsLabel}
                color="textSecondary"
                onPress={openSheet}
              />
            </View>
          )}
        </>
      )}
      {isSheetOpen && (
        <DeviceSheet
          device={device}
          hasOpenRun={Boolean(run)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.md,
  },
  mainAction: { flex: 1 },
  options: { marginVertical: -SPACING.sm },
});

export default DeviceCard;
