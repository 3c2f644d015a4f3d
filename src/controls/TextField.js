import { useState } from 'react';
import { TextInput, View } from 'react-native';
import useColors from '../hooks/styles/useColors';
import useFieldStyles from '../hooks/styles/useFieldStyles';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';

/**
 * `isInvalid` marks the box when the error is shown elsewhere. `trailing` takes an IconButton.
 * `onNext` gives the keyboard a Next key.
 */
const TextField = ({
  label,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  unit,
  trailing,
  style,
  onNext,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const nextKeyProps = onNext && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };

  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };
  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={unit}
          placeholderTextColor={colors.textSecondary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...nextKeyProps}
          {...inputProps}
        />
        {Boolean(unit) && <AppText color="textSecondary">{unit}</AppText>}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
};

export default TextField;
