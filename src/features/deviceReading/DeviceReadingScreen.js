import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenHeader from '../../components/ScreenHeader';
import BottomBar from '../../controls/BottomBar';
import Button from '../../controls/Button';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SegmentedControl from '../../controls/SegmentedControl';
import { formatPointName } from '../../core/points';
import useConfirmation from '../../hooks/useConfirmation';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import useIsReadOnly from '../../hooks/useIsReadOnly';
import useServices from '../../hooks/useServices';
import { showSuccessToast } from '../../utils/toasts';
import ClearanceLimitBanner from './controls/ClearanceLimitBanner';
import ManualReadingSheet from './controls/ManualReadingSheet';
import MeasureButton from './controls/MeasureButton';
import MeasurementCard from './controls/MeasurementCard';
import MeasurementSaveButtons from './controls/MeasurementSaveButtons';
import ReadingTargetCard from './controls/ReadingTargetCard';
import useMeasurement from './useMeasurement';
import useReadingTarget from './useReadingTarget';

const MODE_OPTIONS = [
  { value: 'instant', label: 'Instant' },
  { value: 'stabilized', label: 'Stabilized' },
];
const DISCARD_DIALOG = {
  title: 'Discard this reading?',
  message: 'The measured value has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

const DeviceReadingScreen = ({ route }) => {
  const { workOrderId } = route.params;
  const { keepAwake } = useServices();
  const requestConfirmation = useConfirmation();
  const isReadOnly = useIsReadOnly(workOrderId);
  const target = useReadingTarget(route.params);
  const { mode, device, point, nextPoint } = target;
  const { measurement, status, hasResult, startMeasurement, resetMeasurement } =
    useMeasurement();
  const [isTyping, setIsTyping] = useState(false);
  const leaveScreen = useDiscardGuard(hasResult, DISCARD_DIALOG);

  useFocusEffect(keepAwake.acquireLock);

  const changeTarget = changes => {
    resetMeasurement();
    target.changeChoice(changes);
  };
  const handleChange = async changes => {
    if (!hasResult || (await requestConfirmation(DISCARD_DIALOG))) {
      changeTarget(changes);
    }
  };
  const handleMeasure = () => {
    // Defaults can change with a sync or a connection; what is being measured must not.
    target.changeChoice({ deviceId: device.id, pointId: point.id });
    startMeasurement(device.id, mode);
  };
  const handleType = () => {
    target.changeChoice({ pointId: point.id });
    setIsTyping(true);
  };
  const handleSaved = ({ shouldAdvance }) => {
    showSuccessToast(`Saved on ${formatPointName(point)}`);
    if (shouldAdvance) {
      changeTarget({ pointId: nextPoint.id });
    } else {
      setIsTyping(false);
      leaveScreen();
    }
  };
  const saveProps = {
    workOrderId,
    point,
    hasNextPoint: Boolean(nextPoint),
    onSaved: handleSaved,
  };
  const canMeasure = Boolean(point) && device?.status === 'connected';

  return (
    <Screen>
      <ScreenHeader
        title="Take reading"
        subtitle={point && formatPointName(point)}
      />
      <ReadOnlyBanner workOrderId={workOrderId} />
      <ScreenScrollView>
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={newMode =>
            newMode !== mode && handleChange({ mode: newMode })
          }
        />
        <ClearanceLimitBanner
          workOrderId={workOrderId}
          measurement={measurement}
        />
        <MeasurementCard
          measurement={measurement}
          mode={mode}
          onCancel={resetMeasurement}
          onRepeat={canMeasure ? handleMeasure : resetMeasurement}
        />
        <ReadingTargetCard
          workOrderId={workOrderId}
          target={target}
          isReadOnly={isReadOnly}
          onChange={handleChange}
        />
        {point && !isReadOnly && status !== 'measuring' && !hasResult && (
          <Button
            variant="text"
            icon="keyboard-outline"
            label="Type a reading"
            onPress={handleType}
          />
        )}
      </ScreenScrollView>
      {!isReadOnly && (
        <BottomBar>
          {point && (status === 'measuring' || hasResult) ? (
            <MeasurementSaveButtons measurement={measurement} {...saveProps} />
          ) : (
            <MeasureButton
              workOrderId={workOrderId}
              device={device}
              disabled={!point}
              onMeasure={handleMeasure}
            />
          )}
        </BottomBar>
      )}
      {isTyping && point && (
        <ManualReadingSheet {...saveProps} onClose={() => setIsTyping(false)} />
      )}
    </Screen>
  );
};

export default DeviceReadingScreen;
