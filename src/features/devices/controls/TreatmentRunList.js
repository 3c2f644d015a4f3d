import { shallowEqual, useSelector } from 'react-redux';
import OpenRunControls from '../../../components/OpenRunControls';
import TreatmentRunSummary from '../../../components/TreatmentRunSummary';
import Card from '../../../controls/Card';
import SectionTitle from '../../../controls/SectionTitle';
import { isRunOpen } from '../../../core/treatmentRuns';
import useReferenceData from '../../../hooks/useReferenceData';
import useSession from '../../../hooks/useSession';
import { selectOpenRun } from '../../../store/deviceSelectors';
import { findById } from '../../../utils/arrays';
import { sortByTime } from '../../../utils/dates';

/** The order's runs, newest first, except those that the card of one of `devices` shows. */
const TreatmentRunList = ({ runs, devices, isReadOnly }) => {
  const { getNowMs } = useSession();
  const branchDevices = useReferenceData().devices;
  const shownRunIds = useSelector(
    state => devices.map(({ id }) => selectOpenRun(state, id, getNowMs())?.id),
    shallowEqual,
  );
  const listedRuns = sortByTime(
    runs.filter(run => !shownRunIds.includes(run.id)),
    'startedAt',
    'descending',
  );

  return (
    <>
      {listedRuns.length > 0 && (
        <SectionTitle>Treatments on this order</SectionTitle>
      )}
      {listedRuns.map(run => (
        <Card key={run.id}>
          <TreatmentRunSummary
            run={run}
            deviceSerial={findById(branchDevices, run.deviceId)?.serial}
          />
          {isRunOpen(run) && !isReadOnly && <OpenRunControls run={run} />}
        </Card>
      ))}
    </>
  );
};

export default TreatmentRunList;
