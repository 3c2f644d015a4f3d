import dayjs from 'dayjs';
import { listHeldLicenses } from '../../core/assignment';
import {
  formatExposureTargetFields,
  parseExposureTargetFields,
} from '../../core/exposureTargetInput';
import { getOnlyId } from '../../core/formValues';
import useRecordForm from '../../hooks/useRecordForm';
import useReferenceData from '../../hooks/useReferenceData';
import useSession from '../../hooks/useSession';
import { buildOrderUpdate, selectFormEntries } from './orderEdits';

const DEFAULT_START_HOUR = 9;

/** A new order is for tomorrow morning, and a field with one possible choice has that choice. */
function buildNewOrder({ users, licenses, treatmentTypes }, nowMs) {
  const licensedUsers = users.filter(
    user => user.isActive && listHeldLicenses(licenses, user.id).length > 0,
  );
  const assigneeId = getOnlyId(licensedUsers);
  return {
    clientName: '',
    addressLabel: '',
    treatmentTypeId: getOnlyId(treatmentTypes.filter(type => !type.isArchived)),
    scheduledAt: dayjs(nowMs)
      .add(1, 'day')
      .hour(DEFAULT_START_HOUR)
      .startOf('hour'),
    assigneeId,
    licenseId: getOnlyId(listHeldLicenses(licenses, assigneeId)),
    notes: '',
    repeatInterval: null,
    exposureTarget: null,
  };
}

function buildFormValues(workOrder) {
  return {
    clientName: workOrder.clientName,
    addressLabel: workOrder.addressLabel,
    treatmentTypeId: workOrder.treatmentTypeId,
    scheduledAt: dayjs(workOrder.scheduledAt).toISOString(),
    assigneeId: workOrder.assigneeId,
    licenseId: workOrder.licenseId,
    notes: workOrder.notes,
    repeatInterval: workOrder.repeatInterval,
    exposureTarget: formatExposureTargetFields(workOrder.exposureTarget),
  };
}

function parseValues(values) {
  return {
    ...values,
    clientName: values.clientName.trim(),
    addressLabel: values.addressLabel.trim(),
    notes: values.notes.trim(),
    exposureTarget: parseExposureTargetFields(values.exposureTarget),
  };
}

/** The form that edits `workOrder`, or creates one if it is null or rejected. It saves to the outbox. */
const useWorkOrderForm = workOrder => {
  const { edits, outbox, store, getNowMs } = useSession();
  const referenceData = useReferenceData();

  const createWorkOrder = async fields => {
    // A rejected work order keeps its id, so that its field records can be sent again.
    const id = workOrder?.id ?? fields.id;
    const replacedEntries = selectFormEntries(store.getState(), id);
    await edits.saveEdit({
      type: 'workOrder.create',
      workOrderId: id,
      payload: { ...fields, id },
    });
    await outbox.dismissEntries(replacedEntries);
  };

  return useRecordForm({
    isEditing: workOrder !== null && !workOrder.isRejected,
    defaultValues: buildFormValues(
      workOrder ?? buildNewOrder(referenceData, getNowMs()),
    ),
    parseValues,
    onCreate: createWorkOrder,
    onUpdate: values => edits.saveEdit(buildOrderUpdate(workOrder, values)),
    successMessage: workOrder ? 'Order saved' : 'Order created',
  });
};

export default useWorkOrderForm;
