import { useRef } from 'react';
import useAction from '../../../hooks/useAction';
import useSession from '../../../hooks/useSession';
import SaveButtons from './SaveButtons';

const MeasurementSaveButtons = ({
  workOrderId,
  point,
  measurement,
  hasNextPoint,
  onSaved,
}) => {
  const { devices } = useSession();
  // The buttons can still be tapped while the screen slides away.
  const savedMeasurement = useRef(null);
  const { status, readings } = measurement.getState();

  const [handleSave] = useAction(async options => {
    if (savedMeasurement.current !== measurement) {
      await devices.saveReadings({ workOrderId, pointId: point.id, readings });
      savedMeasurement.current = measurement;
      onSaved(options);
    }
  });

  return (
    <SaveButtons
      saveLabel={status === 'unstable' ? 'Save as unstable' : 'Save'}
      hasNextPoint={hasNextPoint}
      disabled={readings.length === 0}
      onSave={handleSave}
    />
  );
};

export default MeasurementSaveButtons;
