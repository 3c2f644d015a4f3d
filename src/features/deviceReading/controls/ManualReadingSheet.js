import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import FormDecimalField from '../../../controls/FormDecimalField';
import FormField from '../../../controls/FormField';
import FormTextField from '../../../controls/FormTextField';
import SelectField from '../../../controls/SelectField';
import Sheet from '../../../controls/Sheet';
import { parseDecimalField } from '../../../core/decimalRules';
import { MAX_INSTRUMENT_LENGTH } from '../../../core/limits';
import { formatPointName } from '../../../core/points';
import { buildTextRules } from '../../../core/textRules';
import useAction from '../../../hooks/useAction';
import useSession from '../../../hooks/useSession';
import useSheetDiscardGuard from '../../../hooks/useSheetDiscardGuard';
import useTreatmentType from '../../../hooks/useTreatmentType';
import useWorkOrder from '../../../hooks/useWorkOrder';
import { sortByTime } from '../../../utils/dates';
import { listManualQuantities } from '../manualQuantities';
import SaveButtons from './SaveButtons';

const INSTRUMENT_RULES = buildTextRules({
  maxLength: MAX_INSTRUMENT_LENGTH,
  requiredMessage: 'Name the instrument that you read this from.',
});

function findLastInstrument(readings) {
  const manualReadings = readings.filter(({ source }) => source === 'manual');
  return sortByTime(manualReadings, 'takenAt').at(-1)?.instrument ?? '';
}

/** A typed reading. After "Save and next point" it stays open, with the same instrument. */
const ManualReadingSheet = ({
  workOrderId,
  point,
  hasNextPoint,
  onSaved,
  onClose,
}) => {
  const { devices } = useSession();
  const workOrder = useWorkOrder(workOrderId, [
    'readings',
    'productApplications',
    'exposureTarget',
  ]);
  const treatmentType = useTreatmentType(workOrderId);
  const [options] = useState(() =>
    listManualQuantities(workOrder, treatmentType),
  );
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    defaultValues: {
      quantityKey: options[0].value,
      valueText: '',
      instrument: findLastInstrument(workOrder.readings),
    },
  });
  const quantityKey = useWatch({ control, name: 'quantityKey' });
  const { quantity, unit, range } = options.find(
    option => option.value === quantityKey,
  );
  const closeProps = useSheetDiscardGuard({
    hasUnsavedInput: formState.isDirty,
    onClose,
  });

  const saveValues = async values => {
    await devices.saveManualReading({
      workOrderId,
      pointId: point.id,
      quantity,
      unit,
      value: parseDecimalField(values.valueText),
      instrument: values.instrument.trim(),
    });
    reset({ ...values, valueText: '' });
  };
  const [handleSave] = useAction(saveOptions =>
    handleSubmit(async values => {
      await saveValues(values);
      onSaved(saveOptions);
    })(),
  );

  return (
    <Sheet
      title="Type a reading"
      subtitle={formatPointName(point)}
      footer={<SaveButtons hasNextPoint={hasNextPoint} onSave={handleSave} />}
      {...closeProps}
    >
      <FormField
        component={SelectField}
        control={control}
        name="quantityKey"
        label="Quantity"
        options={options}
      />
      <FormDecimalField
        autoFocus
        control={control}
        name="valueText"
        label="Value"
        unit={unit}
        requiredMessage="Enter the value that you read."
        onNext={() => setFocus('instrument')}
        {...range}
      />
      <FormTextField
        control={control}
        name="instrument"
        label="Instrument"
        placeholder="For example, Detector tube"
        hint="The reading is labelled Manual wherever it appears."
        rules={INSTRUMENT_RULES}
      />
    </Sheet>
  );
};

export default ManualReadingSheet;
