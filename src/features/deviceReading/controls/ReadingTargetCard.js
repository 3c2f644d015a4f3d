import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import PointNameSheet from '../../../components/PointNameSheet';
import Button from '../../../controls/Button';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import OptionSheet from '../../../controls/OptionSheet';
import RowCard from '../../../controls/RowCard';
import { CONNECTION_LABELS, formatDeviceName } from '../../../core/devices';
import { DEVICE_TYPES } from '../../../core/deviceTypes';
import { formatPointName } from '../../../core/points';
import { formatMeasurement } from '../../../core/quantities';
import useSession from '../../../hooks/useSession';
import useTreatmentType from '../../../hooks/useTreatmentType';
import { formatDateTime, sortByTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import PointSheet from './PointSheet';

function describeConnection({ status, batteryPct }) {
  return joinDetails([
    CONNECTION_LABELS[status],
    batteryPct !== null && `Battery\u00a0${batteryPct}\u00a0%`,
  ]);
}

function describeLastReading(readings, nowMs) {
  const reading = sortByTime(readings, 'takenAt').at(-1);
  if (!reading) {
    return 'No readings yet';
  }
  return joinDetails([
    `Last: ${formatMeasurement(reading)}`,
    formatDateTime(reading.takenAt, nowMs),
  ]);
}

/** The rows that choose the device and the point. */
const ReadingTargetCard = ({ workOrderId, target, isReadOnly, onChange }) => {
  const navigation = useNavigation();
  const { getNowMs } = useSession();
  const { requiresPlan } = useTreatmentType(workOrderId);
  const [sheetName, setSheetName] = useState(null);
  const { devices, device, pointSummaries, point, pointReadings } = target;

  const closeSheet = () => setSheetName(null);
  const handleScan = () => {
    closeSheet();
    navigation.navigate('ScanDevice', { workOrderId });
  };
  const handleAddPoint = () => {
    if (requiresPlan) {
      closeSheet();
      navigation.popTo('WorkOrder', { workOrderId, screen: 'Plan' });
    } else {
      setSheetName('newPoint');
    }
  };

  return (
    <>
      <RowCard>
        <ListRow
          leading={
            <IconBadge
              icon={device ? DEVICE_TYPES[device.deviceType].icon : 'bluetooth'}
            />
          }
          title={device ? formatDeviceName(device) : 'No device paired'}
          subtitle={
            device ? describeConnection(device) : 'Scan the code on a meter'
          }
          disabled={isReadOnly}
          onPress={device ? () => setSheetName('device') : handleScan}
        />
        <ListRow
          leading={<IconBadge icon="map-marker-outline" />}
          title={point ? formatPointName(point) : 'No point chosen'}
          subtitle={
            point
              ? describeLastReading(pointReadings, getNowMs())
              : 'Add or choose one first'
          }
          disabled={isReadOnly}
          onPress={
            pointSummaries.length > 0
              ? () => setSheetName('point')
              : handleAddPoint
          }
        />
      </RowCard>
      {sheetName === 'device' && (
        <OptionSheet
          title="Device"
          options={devices.map(option => ({
            value: option.id,
            label: formatDeviceName(option),
            detail: describeConnection(option),
          }))}
          value={device.id}
          footer={
            <Button
              variant="outline"
              icon="qrcode-scan"
              label="Scan QR"
              onPress={handleScan}
            />
          }
          onChange={deviceId =>
            deviceId !== device.id && onChange({ deviceId })
          }
          onClose={closeSheet}
        />
      )}
      {sheetName === 'point' && (
        <PointSheet
          options={pointSummaries.map(summary => ({
            value: summary.point.id,
            label: formatPointName(summary.point),
            detail: describeLastReading(summary.readings, getNowMs()),
          }))}
          value={point?.id}
          onAddPoint={handleAddPoint}
          onChange={pointId => pointId !== point?.id && onChange({ pointId })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'newPoint' && (
        <PointNameSheet
          workOrderId={workOrderId}
          onSaved={pointId => onChange({ pointId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default ReadingTargetCard;
