import RepeatVisitSection from '../../components/RepeatVisitSection';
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
import useWorkOrder from '../../hooks/useWorkOrder';
import { formatDateTime } from '../../utils/dates';

const DISPLAYED_FIELDS = [
  'addressLabel',
  'clientName',
  'completedAt',
  'isCompletionPending',
  'licenseId',
  'notes',
  'scheduledAt',
  'startedAt',
  'status',
  'treatmentTypeId',
];

const InfoScreen = ({ route }) => {
  const workOrder = useWorkOrder(route.params.workOrderId, DISPLAYED_FIELDS);
  const treatmentType = useReferenceRecord(
    'treatmentTypes',
    workOrder.treatmentTypeId,
  );
  const license = useReferenceRecord('licenses', workOrder.licenseId);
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
      <SectionTitle>From the branch</SectionTitle>
      <RowCard>
        <DetailRow label="Client" value={workOrder.clientName} />
        <DetailRow label="Address" value={workOrder.addressLabel} />
        {license && <DetailRow label="License" value={license.number} />}
        {deviceLabels.length > 0 && (
          <DetailRow label="Devices" value={deviceLabels.join('\n')} />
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
      </RowCard>
      {workOrder.notes !== '' && (
        <>
          <SectionTitle>Notes</SectionTitle>
          <Card>
            <AppText selectable>{workOrder.notes}</AppText>
          </Card>
        </>
      )}
      <RepeatVisitSection workOrderId={route.params.workOrderId} />
    </ScreenScrollView>
  );
};

export default InfoScreen;
