import { useForm } from 'react-hook-form';
import { setPassword } from '../../api/profileApi';
import FormScreen from '../../components/FormScreen';
import IconText from '../../controls/IconText';
import PasswordField from '../../controls/PasswordField';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../core/limits';
import useFormSubmission from '../../hooks/useFormSubmission';
import useSession from '../../hooks/useSession';
import useUser from '../../hooks/useUser';
import { countCharacters } from '../../utils/text';

const PASSWORD_RULES = {
  validate: password => {
    const length = countCharacters(password);
    if (length < MIN_PASSWORD_LENGTH) {
      return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
    }
    return (
      length <= MAX_PASSWORD_LENGTH ||
      `Use at most ${MAX_PASSWORD_LENGTH} characters.`
    );
  },
};

const PasswordFormScreen = () => {
  const { api, sync } = useSession();
  const user = useUser();
  const form = useForm({ defaultValues: { password: '' } });
  const { submitForm } = useFormSubmission(form, {
    successMessage: 'Password saved',
    saveValues: async ({ password }) => {
      await setPassword(api, password);
      sync.requestSync();
    },
  });

  return (
    <FormScreen
      isOnlineOnly
      title={user.hasPassword ? 'Change password' : 'Set a password'}
      control={form.control}
      submitLabel="Save password"
      onSubmit={submitForm}
    >
      <PasswordField
        control={form.control}
        name="password"
        rules={PASSWORD_RULES}
        label="New password"
        hint={`${MIN_PASSWORD_LENGTH} characters or more. A few words work well.`}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />

      <IconText icon="cellphone-lock">
        Saving signs you out on your other phones.
      </IconText>
      <IconText icon="email-outline">
        If you forget it, sign in with an e-mail code.
      </IconText>
    </FormScreen>
  );
};

export default PasswordFormScreen;
