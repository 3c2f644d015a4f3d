import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../controls/Button';
import StatusChip from '../../../controls/StatusChip';
import { MAX_AREA_M2 } from '../../../core/limits';
import {
  calculateOutlineArea,
  isOutlineClosed,
} from '../../../core/planGeometry';
import useAction from '../../../hooks/useAction';
import useSession from '../../../hooks/useSession';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { selectDraft } from '../../../store/workOrderSelectors';
import { showErrorToast } from '../../../utils/toasts';
import { formatArea, roundArea } from '../planText';
import PanelHeader from './PanelHeader';
import usePanelStyles from './usePanelStyles';

const CopyAreaButton = ({ workOrderId, areaM2 }) => {
  const styles = usePanelStyles();
  const session = useSession();
  const { siteData } = useWorkOrder(workOrderId, ['siteData']);
  const hasDraft = useSelector(
    state => 'areaM2' in selectDraft(state, workOrderId),
  );
  const [handleCopy] = useAction(() =>
    areaM2 > MAX_AREA_M2
      ? showErrorToast(
          `The site form takes an area of up to ${formatArea(MAX_AREA_M2)}.`,
        )
      : session.siteData.saveValue({
          workOrderId,
          name: 'areaM2',
          value: areaM2,
        }),
  );

  if (siteData.areaM2 === areaM2 && !hasDraft) {
    return (
      <View>
        <StatusChip tone="success" icon="check" label="Matches Site" />
      </View>
    );
  }
  return (
    <Button
      variant="text"
      label="Copy to Site"
      style={styles.headerButton}
      onPress={handleCopy}
    />
  );
};

/** The outline's area, or what to do to get one. */
const OutlineHeader = ({ workOrderId, plan }) => {
  if (!isOutlineClosed(plan.outline)) {
    return (
      <PanelHeader
        title="Draw the outline"
        subtitle={
          plan.outline.length === 0
            ? 'Tap each corner in turn, or pick a shape.'
            : 'Tap the next corner.'
        }
      />
    );
  }
  const areaM2 = calculateOutlineArea(plan);
  if (areaM2 === null) {
    return (
      <PanelHeader
        title="The outline crosses itself"
        titleColor="danger"
        subtitle="Add, move or delete a corner to fix it."
      />
    );
  }
  return (
    <PanelHeader
      title={formatArea(areaM2)}
      subtitle="Tap to add, drag to move."
    >
      <CopyAreaButton workOrderId={workOrderId} areaM2={roundArea(areaM2)} />
    </PanelHeader>
  );
};

export default OutlineHeader;
