import { NEWCOMER, test } from './support/fixtures';
import { suspendRequests } from './support/requests';

test('sign-in', async ({ phone, inspectState }) => {
  await phone.openApp();
  await inspectState('sign-in', 'Send code');
  await phone.enterText('Work e-mail', 'someone@example.com');
  await phone.pressButton('Send code');
  await inspectState('sign-in-code', 'Six-digit code');
  await phone.getByRole('radio', 'Password').click();
  await phone.pressButton('Sign in');
  await inspectState('sign-in-invalid', 'Enter your password.');

  const failRequests = await suspendRequests(phone, /auth\/verify/);
  await phone.enterText('Password', 'any password');
  await phone.pressButton('Sign in');
  await inspectState('sign-in-busy', 'Sign in');
  failRequests();
  await inspectState('sign-in-error', 'Retry');
});

test('first download', async ({ phone, inspectState }) => {
  const failRequests = await suspendRequests(phone, /sync\/pull/);
  await phone.signInWithPassword(NEWCOMER);
  await inspectState('licenses-loading', 'Choose a license');
  failRequests();
  await inspectState('licenses-error', 'Retry');
});

test('profile', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(NEWCOMER);
  await inspectState(
    'licenses-empty',
    'No licenses assigned — contact your branch.',
  );
  await phone.pressButton('Profile');
  await inspectState('profile', 'Privacy');
  await phone.pressButton('Request data deletion');
  await inspectState('deletion-request', 'Delete your data?');
  await phone.pressButton('Close');
  await phone.pressButton('Change name');
  await inspectState('name-form', 'Your name');
  await phone.pressButton('Back');
  await phone.setConditions({ isOffline: true });
  await phone.pressButton('Change password');
  await inspectState('password-form-offline', 'New password');
});
