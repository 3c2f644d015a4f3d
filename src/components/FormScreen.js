import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import BottomBar from '../controls/BottomBar';
import Button from '../controls/Button';
import FieldError from '../controls/FieldError';
import Screen from '../controls/Screen';
import ScreenScrollView from '../controls/ScreenScrollView';
import { SPACING } from '../themes/tokens';
import ConnectionRequiredBanner from './ConnectionRequiredBanner';
import ScreenHeader from './ScreenHeader';

/** The layout of a form that useFormSubmission saves. An `isOnlineOnly` form bypasses the outbox. */
const FormScreen = ({
  title,
  subtitle,
  control,
  submitLabel,
  isOnlineOnly = false,
  onSubmit,
  children,
}) => {
  const { errors, isSubmitting } = useFormState({ control });
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        isOfflineBannerHidden={isOnlineOnly}
      />
      <ScreenScrollView contentStyle={styles.content}>
        {children}
      </ScreenScrollView>
      <BottomBar>
        {isOnlineOnly && <ConnectionRequiredBanner />}
        {hasErrors && (
          <FieldError
            message={errors.root?.message ?? 'Check the marked fields.'}
          />
        )}
        <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
      </BottomBar>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });

export default FormScreen;
