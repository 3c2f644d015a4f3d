import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import Banner from '../controls/Banner';
import Button from '../controls/Button';
import FormTextField from '../controls/FormTextField';
import Sheet from '../controls/Sheet';
import { getErrorMessage } from '../core/errorMessages';
import { MAX_POINT_COUNT, MAX_POINT_LABEL_LENGTH } from '../core/limits';
import { hasPosition } from '../core/planGeometry';
import { buildPointEdit } from '../core/points';
import { buildTextRules } from '../core/textRules';
import useAction from '../hooks/useAction';
import useSaveEdit from '../hooks/useSaveEdit';
import useSheetDiscardGuard from '../hooks/useSheetDiscardGuard';
import useWorkOrder from '../hooks/useWorkOrder';
import { findById } from '../utils/arrays';

/**
 * Renames the point `pointId` or, without one, adds a named point that has no coordinates.
 *
 * @param {{ pointId?: string, onSaved?: (pointId: string) => void }} props
 */
const PointNameSheet = ({ workOrderId, pointId, onSaved, onClose }) => {
  const { points } = useWorkOrder(workOrderId, ['points']);
  const saveEdit = useSaveEdit();
  // A second tap can arrive after the save and before the sheet unmounts.
  const isSaved = useRef(false);
  const point = findById(points, pointId);
  const isOnPlan = Boolean(point) && hasPosition(point);
  const title = pointId ? 'Rename point' : 'Add point';
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { label: point?.label ?? '' },
  });
  const closeProps = useSheetDiscardGuard({
    hasUnsavedInput: formState.isDirty,
    onClose,
  });

  const buildEdit = label =>
    pointId
      ? {
          type: 'point.update',
          workOrderId,
          recordId: pointId,
          record: point,
          values: { label },
        }
      : buildPointEdit({ workOrderId, points, label });

  const [handleSave, isSaving] = useAction(
    handleSubmit(async ({ label }) => {
      const edit = buildEdit(label.trim());
      if (!isSaved.current && (await saveEdit(edit))) {
        isSaved.current = true;
        onClose();
        onSaved?.(pointId ?? edit.payload.id);
      }
    }),
  );

  if (!pointId && !isSaving && points.length >= MAX_POINT_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Banner
          isInline
          tone="warning"
          icon="alert-circle-outline"
          message={getErrorMessage({ code: 'too_many_points' })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={
        point ? `Point ${point.order}` : 'A room, a trap or a bait station'
      }
      footer={
        <Button label="Save" isBusy={isSaving} onPress={() => handleSave()} />
      }
      {...closeProps}
    >
      <FormTextField
        autoFocus
        control={control}
        name="label"
        label="Name"
        placeholder="For example, Loading dock"
        rules={buildTextRules({
          maxLength: MAX_POINT_LABEL_LENGTH,
          requiredMessage: isOnPlan
            ? undefined
            : 'Enter a name for this point.',
        })}
        onSubmitEditing={() => handleSave()}
      />
    </Sheet>
  );
};

export default PointNameSheet;
