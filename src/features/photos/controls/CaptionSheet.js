import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PhotoImage from '../../../components/PhotoImage';
import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';
import FormTextField from '../../../controls/FormTextField';
import Sheet from '../../../controls/Sheet';
import { MAX_CAPTION_LENGTH } from '../../../core/limits';
import { buildTextRules } from '../../../core/textRules';
import useAction from '../../../hooks/useAction';
import useSaveEdit from '../../../hooks/useSaveEdit';
import useSheetDiscardGuard from '../../../hooks/useSheetDiscardGuard';
import { RADII, SPACING } from '../../../themes/tokens';
import { countCharacters } from '../../../utils/text';

const CAPTION_RULES = buildTextRules({ maxLength: MAX_CAPTION_LENGTH });

/** Edits the caption of a saved photo. `onTakeAnother` adds a button that returns to the camera. */
const CaptionSheet = ({ workOrderId, photo, onTakeAnother, onClose }) => {
  const saveEdit = useSaveEdit();
  const { control, formState, handleSubmit, watch } = useForm({
    mode: 'onChange',
    defaultValues: { caption: photo.caption },
  });
  const { isDirty } = formState;
  const closeProps = useSheetDiscardGuard({
    hasUnsavedInput: isDirty,
    onClose,
  });
  const characterCount = countCharacters(watch('caption'));

  const saveCaption = caption =>
    saveEdit({
      type: 'photo.update',
      workOrderId,
      recordId: photo.id,
      record: photo,
      values: { caption },
    });

  const [submitCaption] = useAction(onSaved =>
    handleSubmit(async ({ caption }) => {
      if (!isDirty || (await saveCaption(caption.trim()))) {
        onClose();
        onSaved?.();
      }
    })(),
  );

  return (
    <Sheet
      title={photo.caption ? 'Edit the caption' : 'Add a caption'}
      subtitle="The photo is saved. A caption is optional."
      footer={
        <ButtonRow>
          {onTakeAnother && (
            <Button
              variant="outline"
              icon="camera-plus-outline"
              label="Take another"
              onPress={() => submitCaption(onTakeAnother)}
            />
          )}
          <Button label="Done" onPress={() => submitCaption()} />
        </ButtonRow>
      }
      {...closeProps}
    >
      <View style={styles.row}>
        <PhotoImage photoId={photo.id} style={styles.image} />
        <FormTextField
          multiline
          control={control}
          name="caption"
          rules={CAPTION_RULES}
          label="Caption"
          placeholder="For example, Gap under the loading door"
          hint={`${characterCount} of ${MAX_CAPTION_LENGTH} characters`}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          style={styles.field}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  image: { flex: 1, borderRadius: RADII.card },
  field: { flex: 2 },
});

export default CaptionSheet;
