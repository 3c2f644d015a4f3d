import { useSelector } from 'react-redux';
import Banner from '../controls/Banner';
import {
  CONFIRMATION_TIMEOUT_MS,
  isStartUnconfirmed,
} from '../core/treatmentRuns';
import useNow from '../hooks/useNow';
import { selectStopSentAtMs } from '../store/deviceSelectors';
import ConnectButton from './ConnectButton';
import RunResolutionButtons from './RunResolutionButtons';
import StopTreatmentButton from './StopTreatmentButton';

const RENDER_INTERVAL_MS = 1000;
const WAITING = { tone: 'primary', icon: 'timer-sand' };
const UNCONFIRMED = { tone: 'danger', icon: 'alert-outline' };

function getCommandNotice(run, stopSentAtMs, nowMs) {
  if (stopSentAtMs !== null) {
    return nowMs - stopSentAtMs >= CONFIRMATION_TIMEOUT_MS
      ? { ...UNCONFIRMED, message: 'Stop not confirmed. Check the unit.' }
      : { ...WAITING, message: 'Waiting for the unit to stop.' };
  }
  if (run.state === 'sent') {
    return isStartUnconfirmed(run, nowMs)
      ? { ...UNCONFIRMED, message: 'Start not confirmed. Check the unit.' }
      : { ...WAITING, message: 'Waiting for the unit to confirm.' };
  }
  return null;
}

/** The notices and actions of an open run. `device` is absent if this phone has not paired it. */
const OpenRunControls = ({ run, device }) => {
  const nowMs = useNow(RENDER_INTERVAL_MS);
  const stopSentAtMs = useSelector(state => selectStopSentAtMs(state, run));
  const notice = getCommandNotice(run, stopSentAtMs, nowMs);
  const isConnected = device?.status === 'connected';
  const canResolve =
    !device?.isTreating &&
    (run.state === 'running' || isStartUnconfirmed(run, nowMs));

  return (
    <>
      {notice && <Banner isInline {...notice} />}
      {isConnected && <StopTreatmentButton device={device} />}
      {device && !isConnected && (
        <>
          <Banner
            isInline
            tone="warning"
            icon="bluetooth-off"
            message={
              notice ? 'Not connected.' : 'connection lost — device continues'
            }
          />
          <ConnectButton variant="outline" device={device} />
        </>
      )}
      {canResolve && <RunResolutionButtons run={run} />}
    </>
  );
};

export default OpenRunControls;
