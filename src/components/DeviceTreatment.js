import { makeStyles } from '@rneui/themed';
import Banner from '../controls/Banner';
import useWorkOrder from '../hooks/useWorkOrder';
import { RADII, SPACING } from '../themes/tokens';
import OpenRunControls from './OpenRunControls';
import StopTreatmentButton from './StopTreatmentButton';
import TreatmentRunSummary from './TreatmentRunSummary';

const OtherOrderBanner = ({ workOrderId }) => {
  const workOrder = useWorkOrder(workOrderId, ['clientName']);

  return (
    workOrder && (
      <Banner
        isInline
        tone="primary"
        icon="information-outline"
        message={`In use for ${workOrder.clientName}.`}
      />
    )
  );
};

/** The active treatment on a device's card. Without `run`, it was not launched from this phone. */
const DeviceTreatment = ({ workOrderId, device, run }) => {
  const styles = useStyles();

  if (!run) {
    return (
      <>
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message="This unit is running a treatment that is not on your open orders."
        />
        <StopTreatmentButton device={device} />
      </>
    );
  }
  return (
    <>
      {run.workOrderId !== workOrderId && (
        <OtherOrderBanner workOrderId={run.workOrderId} />
      )}
      <TreatmentRunSummary run={run} style={styles.summary} />
      <OpenRunControls run={run} device={device} />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  summary: {
    padding: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
}));

export default DeviceTreatment;
