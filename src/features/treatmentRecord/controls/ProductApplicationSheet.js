import Button from '../../../controls/Button';
import DetailList from '../../../controls/DetailList';
import IconText from '../../../controls/IconText';
import Sheet from '../../../controls/Sheet';
import { isApplicationLocked } from '../../../core/clearance';
import {
  formatActiveIngredient,
  formatAmount,
  formatDose,
  getApplicationDetails,
} from '../../../core/products';
import { canDeleteRecord } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';
import useUser from '../../../hooks/useUser';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatLimit } from '../clearanceText';

const ProductApplicationSheet = ({
  workOrder,
  application,
  isReadOnly,
  onClose,
}) => {
  const { edits, getNowMs } = useSession();
  const user = useUser();
  const requestConfirmation = useConfirmation();
  const { product } = application;

  const [handleDelete] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this product record?',
      message: `Delete it only if ${formatAmount(application)} of ${
        product.name
      } was recorded by mistake.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await edits.saveEdit({
        type: 'productApplication.delete',
        workOrderId: workOrder.id,
        recordId: application.id,
      });
      onClose();
    }
  });

  const footer = isApplicationLocked(workOrder, application) ? (
    <IconText icon="lock-outline">
      Aeration has begun, so this record cannot be deleted.
    </IconText>
  ) : (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label="Delete record"
      onPress={handleDelete}
    />
  );

  return (
    <Sheet
      title={product.name}
      subtitle={formatDateTime(application.appliedAt, getNowMs())}
      footer={!isReadOnly && canDeleteRecord(application, user) && footer}
      onClose={onClose}
    >
      <DetailList
        details={{
          ...getApplicationDetails(application),
          'Resulting dose': formatDose(application, workOrder.siteData),
          'Active ingredient': formatActiveIngredient(product),
          Registration: product.registrationNumber,
          'Clearance limit': product.fumigant && formatLimit(product.fumigant),
          Applicator: joinDetails([
            application.applicatorName ?? 'Former technician',
            application.applicatorLicenseNumber,
          ]),
        }}
      />
    </Sheet>
  );
};

export default ProductApplicationSheet;
