import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { INVALID_EMAIL_MESSAGE } from '../../core/email';
import { getErrorMessage } from '../../core/errorMessages';
import useAction from '../../hooks/useAction';
import useAuth from '../../hooks/useAuth';
import useBackButton from '../../hooks/useBackButton';

/** The state of the sign-in form. `step` is 'email', 'code' or 'password'. */
const useSignInForm = () => {
  const { requestCode, signIn, session } = useAuth();
  const [step, setStep] = useState('email');
  const form = useForm({
    defaultValues: {
      email: session?.store.getState().signedInUser.email ?? '',
      code: '',
      password: '',
    },
  });

  const showError = error => {
    if (error.code === 'invalid_code' || error.code === 'invalid_password') {
      form.setError(step, { message: getErrorMessage(error) });
    } else if (error.details?.fields?.[0].field === 'email') {
      form.setError('email', { message: INVALID_EMAIL_MESSAGE });
    } else {
      form.setError('root', { message: getErrorMessage(error) });
    }
  };

  const submitStep = async ({ email, ...secrets }) => {
    if (step === 'email') {
      await requestCode(email.trim());
      form.setValue('code', '');
      setStep('code');
    } else {
      await signIn({ email: email.trim(), [step]: secrets[step] });
    }
  };

  const changeStep = nextStep => {
    form.clearErrors();
    setStep(nextStep);
  };

  useBackButton(() => changeStep('email'), { isEnabled: step === 'code' });

  const [submitForm] = useAction(() =>
    form.handleSubmit(values => submitStep(values).catch(showError))(),
  );
  return { form, step, changeStep, submitForm };
};

export default useSignInForm;
