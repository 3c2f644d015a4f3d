import { fireEvent, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/client';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import { mockBackButton } from '../../support/backButton';
import { buildWorkOrder, TECHNICIAN } from '../../support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  pressElement,
  renderApp,
  renderWorkOrder,
} from '../../support/renderApp';
import {
  requestCode,
  signInWithCode,
  submitCode,
} from '../../support/signInSteps';

const PASSWORD = 'correct password';

function renderSignIn() {
  return renderApp({
    user: null,
    passwordsByEmail: { [TECHNICIAN.email]: PASSWORD },
  });
}

async function submitPassword(password) {
  await pressElement('radio', 'Password');
  await enterText('Work e-mail', TECHNICIAN.email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

test('signs in with an address and a code as they are pasted', async () => {
  const { server } = await renderSignIn();
  await requestCode(` ${TECHNICIAN.email.toUpperCase()} `);
  const code = server.data.codesByEmail[TECHNICIAN.email];

  await submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Choose a license')).toBeOnTheScreen();
});

test('signs in with a password', async () => {
  await renderSignIn();

  await submitPassword(PASSWORD);

  expect(await screen.findByText('Choose a license')).toBeOnTheScreen();
});

test.each(['', 'maya@example'])(
  'asks again for the address "%s"',
  async email => {
    await renderSignIn();

    await requestCode(email);

    expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  },
);

test.each([
  ['12345', 'Enter the six digits from the e-mail.'],
  ['654321', 'This code is wrong or has expired.'],
])('answers the code %s with "%s"', async (code, expectedMessage) => {
  const { server } = await renderSignIn();
  await requestCode(TECHNICIAN.email);
  server.data.codesByEmail[TECHNICIAN.email] = '123456';

  await submitCode(code);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['', 'Enter your password.'],
  ['wrong password', 'The e-mail or password is wrong.'],
])('answers the password "%s" with "%s"', async (password, expectedMessage) => {
  await renderSignIn();

  await submitPassword(password);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  [429, 'too_many_codes', /^Too many codes were requested/],
  [429, 'too_many_code_failures', /^Too many wrong codes/],
  [429, 'too_many_password_failures', /^Too many wrong passwords/],
  [500, 'internal_error', /^The server had a problem/],
])(
  'explains a %i response with code=%s',
  async (status, code, expectedMessage) => {
    const { server } = await renderSignIn();
    jest
      .spyOn(server, 'fetch')
      .mockResolvedValue(Response.json({ code, details: {} }, { status }));

    await requestCode(TECHNICIAN.email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('signs in with a new code after the first one was left incomplete', async () => {
  const { server } = await renderSignIn();
  await requestCode(TECHNICIAN.email);
  await submitCode('12');

  await pressButton('Get a new code');
  await signInWithCode(server, TECHNICIAN);

  expect(await screen.findByText('Choose a license')).toBeOnTheScreen();
});

test('signs in with a code after the password was left empty', async () => {
  const { server } = await renderSignIn();
  await submitPassword('');

  await pressElement('radio', 'E-mail code');
  await signInWithCode(server, TECHNICIAN);

  expect(await screen.findByText('Choose a license')).toBeOnTheScreen();
});

test('offers Retry when the server does not answer in time', async () => {
  const { server } = await renderSignIn();
  jest.spyOn(server, 'fetch').mockImplementation(waitForAbort);
  await requestCode(TECHNICIAN.email);

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(
    screen.getByText('The server is taking too long to answer.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('signs in on Retry once the server is reachable', async () => {
  const { setConditions } = await renderSignIn();
  await setConditions({ isOffline: true });
  await submitPassword(PASSWORD);
  await setConditions({ isOffline: false });

  await pressButton('Retry');

  expect(await screen.findByText('Choose a license')).toBeOnTheScreen();
});

test('sends an edit that was made with a revoked token after the next sign-in', async () => {
  const workOrder = buildWorkOrder();
  const { server } = await renderWorkOrder(workOrder, 'Site');
  server.data.userIdsByToken = {};
  await enterText('Surface area', '132');

  await pressButton('Sign in');
  await signInWithCode(server, TECHNICIAN);
  await advanceTime(POLL_INTERVAL_MS);

  expect(server.getWorkOrder(workOrder.id).siteData.areaM2).toBe(132);
});

test('requests one code when the return key is pressed twice', async () => {
  const { server } = await renderSignIn();
  jest.spyOn(server, 'fetch');
  await enterText('Work e-mail', TECHNICIAN.email);

  fireEvent(screen.getByLabelText('Work e-mail'), 'submitEditing');
  fireEvent(screen.getByLabelText('Work e-mail'), 'submitEditing');
  await advanceTime(0);

  expect(server.fetch).toHaveBeenCalledTimes(1);
});

test('the back button returns from the code to the address', async () => {
  const pressBackButton = mockBackButton();
  await renderSignIn();
  await requestCode(TECHNICIAN.email);

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
