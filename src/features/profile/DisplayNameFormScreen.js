import { useForm } from 'react-hook-form';
import { updateDisplayName } from '../../api/profileApi';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../controls/FormTextField';
import { buildNameRules } from '../../core/textRules';
import useFormSubmission from '../../hooks/useFormSubmission';
import useSession from '../../hooks/useSession';
import useUser from '../../hooks/useUser';

const NAME_RULES = buildNameRules('Enter your name.');

const DisplayNameFormScreen = () => {
  const { api, sync, getNowMs } = useSession();
  const user = useUser();
  const form = useForm({ defaultValues: { displayName: user.displayName } });
  const { submitForm } = useFormSubmission(form, {
    successMessage: 'Name saved',
    saveValues: async ({ displayName }) => {
      const editedAt = new Date(getNowMs()).toISOString();
      await updateDisplayName(api, displayName.trim(), editedAt);
      sync.requestSync();
    },
  });

  return (
    <FormScreen
      isOnlineOnly
      title="Change name"
      control={form.control}
      submitLabel="Save name"
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        rules={NAME_RULES}
        label="Your name"
        hint="Your branch sees it, and it appears on service reports."
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
};

export default DisplayNameFormScreen;
