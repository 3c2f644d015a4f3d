import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../controls/AppText';
import Banner from '../../controls/Banner';
import Button from '../../controls/Button';
import FormTextField from '../../controls/FormTextField';
import PasswordField from '../../controls/PasswordField';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import SegmentedControl from '../../controls/SegmentedControl';
import { EMAIL_RULES } from '../../core/email';
import useColors from '../../hooks/styles/useColors';
import { SPACING } from '../../themes/tokens';
import SignInHero from './controls/SignInHero';
import useSignInForm from './useSignInForm';

const METHODS = [
  { value: 'email', label: 'E-mail code' },
  { value: 'password', label: 'Password' },
];
const CODE_RULES = {
  validate: text =>
    /^\d{6}$/.test(text.replace(/[\s-]/g, '')) ||
    'Enter the six digits from the e-mail.',
};
const PASSWORD_RULES = { required: 'Enter your password.' };

/** Has a `navigation` only when it is opened over a session whose token has expired. */
const SignInScreen = ({ navigation }) => {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { form, step, changeStep, submitForm } = useSignInForm();
  const { control, formState } = form;
  const requestError = formState.errors.root?.message;
  const submitLabel = step === 'email' ? 'Send code' : 'Sign in';

  return (
    <Screen>
      {/* The keyboard scrolls the form up, and the white status bar needs a dark background. */}
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <ScreenScrollView contentStyle={styles.content}>
        <SignInHero />
        <View style={styles.form}>
          <AppText role="heading" variant="screenTitle">
            Sign in
          </AppText>
          <SegmentedControl
            label="Sign-in method"
            options={METHODS}
            value={step === 'password' ? 'password' : 'email'}
            onChange={changeStep}
          />
          <FormTextField
            control={control}
            name="email"
            rules={EMAIL_RULES}
            label="Work e-mail"
            icon="email-outline"
            hint={step === 'email' && 'We will send you a six-digit code.'}
            readOnly={step === 'code'}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            keyboardType="email-address"
            onNext={
              step === 'password' ? () => form.setFocus('password') : submitForm
            }
          />
          {step === 'code' && (
            <FormTextField
              control={control}
              name="code"
              rules={CODE_RULES}
              label="Six-digit code"
              icon="shield-key-outline"
              hint="If this address has an account, the code is on its way. It works for 10 minutes."
              autoFocus
              autoComplete="one-time-code"
              keyboardType="number-pad"
              onSubmitEditing={submitForm}
            />
          )}
          {step === 'password' && (
            <PasswordField
              control={control}
              name="password"
              rules={PASSWORD_RULES}
              label="Password"
              autoComplete="current-password"
              hint="No password, or forgot it? Sign in with an e-mail code."
              onSubmitEditing={submitForm}
            />
          )}
          {requestError && (
            <Banner
              isInline
              tone="danger"
              icon="alert-circle-outline"
              message={requestError}
            />
          )}
          <Button
            label={requestError ? 'Retry' : submitLabel}
            isBusy={formState.isSubmitting}
            onPress={submitForm}
          />
          {step === 'code' && (
            <Button
              variant="text"
              label="Get a new code"
              onPress={() => changeStep('email')}
            />
          )}
          {navigation && (
            <Button
              variant="text"
              label="Not now"
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.footer}
        >
          No account? Ask your branch for an invitation.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { padding: 0, gap: 0 },
  form: { flexGrow: 2, gap: SPACING.lg, padding: SPACING.xl },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
    textAlign: 'center',
  },
});

export default SignInScreen;
