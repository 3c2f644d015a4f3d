import WorkOrderStatusChip from '../../components/WorkOrderStatusChip';
import AppText from '../../controls/AppText';
import Card from '../../controls/Card';
import CardHeader from '../../controls/CardHeader';
import DetailRow from '../../controls/DetailRow';
import RowCard from '../../controls/RowCard';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SectionTitle from '../../controls/SectionTitle';
import { DEVICE_TYPES } from '../../core/deviceTypes';
import { getTreatmentIcon } from '../../core/treatmentTypes';
import useNow from '../../hooks/useNow';
import useReferenceRecord from '../../hooks/useReferenceRecord';
import useTreatmentType from '../../hooks/useTreatmentType';
import useUser from '../../hooks/useUser';
import useWorkOrder from '../../hooks/useWorkOrder';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import CoordinatorLinks from './controls/CoordinatorLinks';
import LateRecordsNotice from './controls/LateRecordsNotice';
import ProblemNotice from './controls/ProblemNotice';
import RepeatVisitSection from './controls/RepeatVisitSection';
import ReportProblemButton from './controls/ReportProblemButton';

const DISPLAYED_FIELDS = [
  'addressLabel',
  'assigneeId',
  'clientName',
  'code',
  'completedAt',
  'isCompletionPending',
  'licenseId',
  'notes',
  'reviewedAt',
  'scheduledAt',
  'startedAt',
  'status',
];

const InfoScreen = ({ route }) => {
  const { workOrderId } = route.params;
  const workOrder = useWorkOrder(workOrderId, DISPLAYED_FIELDS);
  const treatmentType = useTreatmentType(workOrderId);
  const license = useReferenceRecord('licenses', workOrder.licenseId);
  const assignee = useReferenceRecord('users', workOrder.assigneeId);
  const isCoordinator = useUser().role === 'coordinator';
  const nowMs = useNow();
  const deviceLabels = treatmentType.deviceTypes.map(
    deviceType => DEVICE_TYPES[deviceType].label,
  );

  return (
    <ScreenScrollView>
      <Card>
        <CardHeader
          icon={getTreatmentIcon(treatmentType)}
          title={treatmentType.name}
          subtitle={formatDateTime(workOrder.scheduledAt, nowMs)}
          chip={<WorkOrderStatusChip workOrder={workOrder} />}
        />
      </Card>
      {isCoordinator && workOrder.code && (
        <LateRecordsNotice workOrderId={workOrderId} />
      )}
      <ProblemNotice workOrderId={workOrderId} canResolve={isCoordinator} />
      <SectionTitle>From the branch</SectionTitle>
      <RowCard>
        <DetailRow label="Client" value={workOrder.clientName} />
        <DetailRow label="Address" value={workOrder.addressLabel} />
        {isCoordinator && assignee && (
          <DetailRow label="Technician" value={assignee.displayName} />
        )}
        {license && <DetailRow label="License" value={license.number} />}
        {deviceLabels.length > 0 && (
          <DetailRow label="Devices" value={joinDetails(deviceLabels)} />
        )}
        {workOrder.startedAt && (
          <DetailRow
            label="Started"
            value={formatDateTime(workOrder.startedAt, nowMs)}
          />
        )}
        {workOrder.completedAt && (
          <DetailRow
            label="Finished"
            value={formatDateTime(workOrder.completedAt, nowMs)}
          />
        )}
        {isCoordinator && workOrder.reviewedAt && (
          <DetailRow
            label="Reviewed"
            value={formatDateTime(workOrder.reviewedAt, nowMs)}
          />
        )}
      </RowCard>
      {workOrder.notes !== '' && (
        <>
          <SectionTitle>Notes</SectionTitle>
          <Card>
            <AppText selectable>{workOrder.notes}</AppText>
          </Card>
        </>
      )}
      <RepeatVisitSection workOrderId={workOrderId} />
      {isCoordinator && <CoordinatorLinks workOrderId={workOrderId} />}
      <ReportProblemButton workOrderId={workOrderId} />
    </ScreenScrollView>
  );
};

export default InfoScreen;
