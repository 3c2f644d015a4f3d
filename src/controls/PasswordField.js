import { useState } from 'react';
import FormTextField from './FormTextField';
import IconButton from './IconButton';

const PasswordField = fieldProps => {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
