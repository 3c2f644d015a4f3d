import { useState } from 'react';
import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import CheckboxRow from '../../../controls/CheckboxRow';
import Sheet from '../../../controls/Sheet';
import { canFitPositions, hasPosition } from '../../../core/planGeometry';
import useSheetDiscardGuard from '../../../hooks/useSheetDiscardGuard';
import PlanSizeFields from '../controls/PlanSizeFields';
import usePlanSizeForm from '../usePlanSizeForm';

function describeOutcome({ isTooSmall, isRescaled }) {
  if (isTooSmall) {
    return 'The drawing does not fit this size, so it is rescaled. Its lengths and area change.';
  }
  return isRescaled
    ? 'The drawing is rescaled. Its lengths and area change.'
    : 'The drawing is not rescaled. It keeps its lengths and area.';
}

const PlanSizeSheet = ({ plan, points, onSave, onClose }) => {
  // A background always follows the plan's size, and a drawing traced on it should too.
  const [isRescaleChosen, setIsRescaleChosen] = useState(
    Boolean(plan.backgroundPhotoId),
  );
  const { form, size, isSaving, handleSave } = usePlanSizeForm(plan, saveSize);
  const closeProps = useSheetDiscardGuard({
    hasUnsavedInput: form.formState.isDirty,
    onClose,
  });
  const positions = [...plan.outline, ...points.filter(hasPosition)];
  const isTooSmall =
    size.widthM > 0 &&
    size.heightM > 0 &&
    !canFitPositions(positions, plan, size);
  const isRescaled = isRescaleChosen || isTooSmall;

  async function saveSize(newSize) {
    if (await onSave({ size: newSize, isRescaled })) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Plan size"
      subtitle="The site as seen from above"
      footer={<Button label="Save" isBusy={isSaving} onPress={handleSave} />}
      {...closeProps}
    >
      <PlanSizeFields form={form} onSubmit={handleSave} />
      {positions.length > 0 && (
        <>
          <Banner
            isInline
            tone={isRescaled ? 'warning' : 'primary'}
            icon="information-outline"
            message={describeOutcome({ isTooSmall, isRescaled })}
          />
          <CheckboxRow
            title="Rescale the drawing"
            value={isRescaled}
            disabled={isTooSmall}
            onChange={setIsRescaleChosen}
          />
        </>
      )}
    </Sheet>
  );
};

export default PlanSizeSheet;
