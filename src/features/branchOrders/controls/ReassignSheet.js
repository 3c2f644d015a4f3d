import { useForm } from 'react-hook-form';
import AssignmentFields from '../../../components/AssignmentFields';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import Sheet from '../../../controls/Sheet';
import useAction from '../../../hooks/useAction';
import useReferenceData from '../../../hooks/useReferenceData';
import useSaveEdit from '../../../hooks/useSaveEdit';
import { findById } from '../../../utils/arrays';
import { formatCount } from '../../../utils/text';
import { showSuccessToast } from '../../../utils/toasts';
import { buildOrderUpdate } from '../orderEdits';

const ReassignSheet = ({ workOrders, onReassigned, onClose }) => {
  const saveEdit = useSaveEdit();
  const { licenses } = useReferenceData();
  const form = useForm({
    defaultValues: { assigneeId: null, licenseId: null },
  });
  const subject = formatCount(workOrders.length, 'order');
  const licenseTypes = new Set(
    workOrders.map(({ licenseId }) => findById(licenses, licenseId)?.type),
  );

  const saveAssignment = async values => {
    const edits = workOrders
      .filter(workOrder => workOrder.licenseId !== values.licenseId)
      .map(workOrder => buildOrderUpdate(workOrder, values));
    if (await saveEdit(...edits)) {
      showSuccessToast(`${subject} reassigned`);
      onReassigned();
    }
  };
  const [submitForm, isSaving] = useAction(() =>
    form.handleSubmit(saveAssignment)(),
  );

  return (
    <Sheet
      title={`Reassign ${subject}`}
      footer={
        <Button label="Reassign" isBusy={isSaving} onPress={submitForm} />
      }
      onClose={onClose}
    >
      {licenseTypes.size > 1 && (
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message="These orders are under different types of license. All will move to the one you choose."
        />
      )}
      <AssignmentFields form={form} workOrders={workOrders} />
    </Sheet>
  );
};

export default ReassignSheet;
