import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';
import useAction from '../../hooks/useAction';
import useSession from '../../hooks/useSession';

const IDLE_STATE = { status: 'idle', traces: [], readings: [] };
const IDLE_MEASUREMENT = {
  getState: () => IDLE_STATE,
  subscribeToState: () => () => {},
  cancelMeasurement: () => {},
};

/**
 * Holds the screen's measurement, and cancels it when it is replaced or the screen loses focus.
 * The caller renders again when `status` changes, not for each sample.
 */
const useMeasurement = () => {
  const { devices } = useSession();
  const [measurement, setMeasurement] = useState(IDLE_MEASUREMENT);
  const status = useSyncExternalStore(
    measurement.subscribeToState,
    () => measurement.getState().status,
  );

  useFocusEffect(
    useCallback(() => measurement.cancelMeasurement, [measurement]),
  );

  const [startMeasurement] = useAction((deviceId, mode) =>
    setMeasurement(devices.startMeasurement(deviceId, mode)),
  );

  return {
    measurement,
    status,
    hasResult: status === 'done' || status === 'unstable',
    startMeasurement,
    resetMeasurement: () => setMeasurement(IDLE_MEASUREMENT),
  };
};

export default useMeasurement;
