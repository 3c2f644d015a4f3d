import useFieldStyles from '../hooks/styles/useFieldStyles';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';

/** A field that shows `text` and opens a picker. */
const PickerField = ({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  hint,
  error,
  disabled,
  style,
  onPress,
}) => {
  const styles = useFieldStyles();

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        disabled={disabled}
        style={[
          styles.box,
          Boolean(error) && styles.invalid,
          disabled && styles.readOnly,
        ]}
        onPress={onPress}
      >
        <AppText
          color={text ? 'textPrimary' : 'textSecondary'}
          style={styles.value}
        >
          {text ?? placeholder}
        </AppText>
        {!disabled && <Icon name={icon} />}
      </Touchable>
    </FieldFrame>
  );
};

export default PickerField;
