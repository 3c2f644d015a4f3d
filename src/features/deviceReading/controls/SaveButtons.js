import Button from '../../../controls/Button';
import ButtonRow from '../../../controls/ButtonRow';

/** @param {{ onSave: (options: { shouldAdvance: boolean }) => void }} props */
const SaveButtons = ({
  saveLabel = 'Save',
  hasNextPoint,
  disabled,
  onSave,
}) => (
  <ButtonRow>
    <Button
      variant={hasNextPoint ? 'outline' : 'primary'}
      label={saveLabel}
      disabled={disabled}
      onPress={() => onSave({ shouldAdvance: false })}
    />
    {hasNextPoint && (
      <Button
        label="Save and next point"
        disabled={disabled}
        onPress={() => onSave({ shouldAdvance: true })}
      />
    )}
  </ButtonRow>
);

export default SaveButtons;
