import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Banner from '../controls/Banner';
import Button from '../controls/Button';
import FormTextField from '../controls/FormTextField';
import Sheet from '../controls/Sheet';
import { describePests, PEST_ENTRY_RULES } from '../core/pestEntries';
import { formatPointName } from '../core/points';
import { findRepeatableFinding } from '../core/previousVisits';
import useAction from '../hooks/useAction';
import useRecentSpecies from '../hooks/useRecentSpecies';
import useSavePestEntry from '../hooks/useSavePestEntry';
import useSheetDiscardGuard from '../hooks/useSheetDiscardGuard';
import useWorkOrder from '../hooks/useWorkOrder';
import { findById } from '../utils/arrays';
import { generateId } from '../utils/ids';
import PestLevelField from './PestLevelField';
import SpeciesField from './SpeciesField';

/** @param {{ initialFinding?: import('../api/schema').PestFinding }} props */
const PestEntrySheet = ({ workOrderId, pointId, initialFinding, onClose }) => {
  const workOrder = useWorkOrder(workOrderId, [
    'points',
    'pestEntries',
    'previousVisits',
  ]);
  const savePestEntry = useSavePestEntry(workOrderId);
  const [recentSpecies, saveRecentSpecies] = useRecentSpecies(workOrder);
  // One id per sheet makes a second tap on Save idempotent.
  const [id] = useState(generateId);
  const [point] = useState(() => findById(workOrder.points, pointId));
  const [lastFinding] = useState(() => findRepeatableFinding(workOrder, point));
  // Remounts the species field, which clears its search.
  const [speciesFieldKey, setSpeciesFieldKey] = useState(0);
  const isPointDeleted = !findById(workOrder.points, pointId);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { species: '', level: null, note: '', ...initialFinding },
  });
  const closeProps = useSheetDiscardGuard({
    hasUnsavedInput: formState.isDirty,
    onClose,
  });

  const [handleSave, isSaving] = useAction(
    handleSubmit(async values => {
      if (await savePestEntry({ id, pointId, ...values })) {
        onClose();
        // The entry is saved, so a failure to store the suggestion must not report "Not saved".
        await Promise.allSettled([saveRecentSpecies(values.species)]);
      }
    }),
  );

  const handleRepeat = () => {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('species', lastFinding.species, options);
    setValue('level', lastFinding.level, options);
    setSpeciesFieldKey(speciesFieldKey + 1);
  };

  return (
    <Sheet
      title="Add pest"
      subtitle={formatPointName(point)}
      footer={
        <Button
          label="Save"
          disabled={isPointDeleted}
          isBusy={isSaving}
          onPress={() => handleSave()}
        />
      }
      {...closeProps}
    >
      {isPointDeleted && (
        <Banner
          isInline
          tone="danger"
          icon="alert-circle-outline"
          message="This point was deleted on another phone."
        />
      )}
      {lastFinding && !initialFinding && (
        <Banner
          isInline
          tone="primary"
          icon="history"
          message={describePests([lastFinding])}
          actionLabel="Same as last visit"
          onAction={handleRepeat}
        />
      )}
      <SpeciesField
        key={speciesFieldKey}
        control={control}
        recentSpecies={recentSpecies}
      />
      <PestLevelField control={control} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        rules={PEST_ENTRY_RULES.note}
      />
    </Sheet>
  );
};

export default PestEntrySheet;
