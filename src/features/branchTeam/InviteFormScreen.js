import { useForm, useWatch } from 'react-hook-form';
import { inviteUser } from '../../api/teamApi';
import FormScreen from '../../components/FormScreen';
import FieldFrame from '../../controls/FieldFrame';
import FormField from '../../controls/FormField';
import FormTextField from '../../controls/FormTextField';
import SegmentedControl from '../../controls/SegmentedControl';
import { EMAIL_RULES, INVALID_EMAIL_MESSAGE } from '../../core/email';
import { getErrorMessage } from '../../core/errorMessages';
import { listOptions } from '../../core/formValues';
import { buildNameRules } from '../../core/textRules';
import { ROLES } from '../../core/users';
import useFormSubmission from '../../hooks/useFormSubmission';
import useSession from '../../hooks/useSession';

const NAME_RULES = buildNameRules('Enter their name.');
const ROLE_HINTS = {
  technician: 'Sees and carries out only their own orders.',
  coordinator: 'Sees every order, and manages the team and the setup.',
};

function getFieldError(error) {
  if (error.code === 'email_in_use') {
    return { name: 'email', message: getErrorMessage(error) };
  }
  const isEmailInvalid = error.details.fields?.some(
    ({ field }) => field === 'email',
  );
  return isEmailInvalid
    ? { name: 'email', message: INVALID_EMAIL_MESSAGE }
    : null;
}

const InviteFormScreen = () => {
  const { api, sync } = useSession();
  const form = useForm({
    defaultValues: { displayName: '', email: '', role: 'technician' },
  });
  const { control } = form;
  const selectedRole = useWatch({ control, name: 'role' });

  const { submitForm } = useFormSubmission(form, {
    saveValues: async ({ displayName, email, role }) => {
      await inviteUser(api, {
        displayName: displayName.trim(),
        email: email.trim(),
        role,
      });
      sync.requestSync();
    },
    successMessage: 'Invitation sent',
    getFieldError,
  });

  return (
    <FormScreen
      isOnlineOnly
      title="Invite someone"
      control={control}
      submitLabel="Send invitation"
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="displayName"
        rules={NAME_RULES}
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => form.setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        rules={EMAIL_RULES}
        label="Work e-mail"
        hint="They sign in with a code sent to this address."
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
      />
      <FieldFrame label="Role" hint={ROLE_HINTS[selectedRole]}>
        <FormField
          component={SegmentedControl}
          control={control}
          name="role"
          label="Role"
          options={listOptions(ROLES)}
        />
      </FieldFrame>
    </FormScreen>
  );
};

export default InviteFormScreen;
