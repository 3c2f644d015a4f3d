import ShareReportButton from '../../../components/ShareReportButton';
import BottomBar from '../../../controls/BottomBar';
import Button from '../../../controls/Button';
import { describeMissedTarget } from '../../../core/exposureText';
import { getConfirmedStatus } from '../../../core/workOrders';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useSession from '../../../hooks/useSession';

const AERATION_MESSAGE =
  'Only readings taken from now on count toward clearance. The fumigant and any reading above its limit can no longer be deleted.';

/** The next step of the treatment, if there is one. */
const TreatmentActionBar = ({
  workOrder,
  treatmentType,
  isReadOnly,
  onRecordProduct,
  onOpenClearance,
}) => {
  const { edits } = useSession();
  const requestConfirmation = useConfirmation();

  const [handleStartAeration] = useAction(async () => {
    const exposureWarning = describeMissedTarget(workOrder, treatmentType);
    const isConfirmed = await requestConfirmation({
      title: 'Start aeration now?',
      message: exposureWarning
        ? `${exposureWarning}\n\n${AERATION_MESSAGE}`
        : AERATION_MESSAGE,
      confirmLabel: 'Start now',
    });
    if (isConfirmed) {
      await edits.saveEdit({
        type: 'aeration.start',
        workOrderId: workOrder.id,
      });
    }
  });

  const renderButton = () => {
    if (getConfirmedStatus(workOrder) === 'completed') {
      return <ShareReportButton workOrderId={workOrder.id} />;
    }
    if (isReadOnly || workOrder.hasRejectedGasRecord) {
      return null;
    }
    if (workOrder.productApplications.length === 0) {
      return (
        <Button
          icon="plus"
          label="Record a product"
          onPress={onRecordProduct}
        />
      );
    }
    if (!workOrder.underGasSince) {
      return null;
    }
    return workOrder.aerationStartedAt ? (
      <Button label="Check for clearance" onPress={onOpenClearance} />
    ) : (
      <Button
        variant="outline"
        label="Start aeration"
        onPress={handleStartAeration}
      />
    );
  };

  const button = renderButton();
  return button && <BottomBar>{button}</BottomBar>;
};

export default TreatmentActionBar;
