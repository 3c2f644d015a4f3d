import { screen } from '@testing-library/react-native';
import { BRANCH, COORDINATOR, NOW, TECHNICIAN } from '../../support/factories';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
} from '../../support/renderApp';

async function renderProfile(options) {
  const app = await renderApp(options);
  await pressButton('Profile');
  return app;
}

async function submitName(name) {
  await pressButton('Change name');
  await enterText('Your name', name);
  await pressButton('Save name');
}

async function submitPassword(password) {
  await pressButton(/Set a password/);
  await enterText('New password', password);
  await pressButton('Save password');
}

test('shows the name, the e-mail address and the branch', async () => {
  await renderProfile();

  expect(screen.getByText(TECHNICIAN.displayName)).toBeOnTheScreen();
  expect(screen.getByText(TECHNICIAN.email)).toBeOnTheScreen();
  expect(screen.getByText(BRANCH.name)).toBeOnTheScreen();
});

test('shows a changed name', async () => {
  await renderProfile();

  await submitName(' Maya Okafor ');

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
});

test('refuses a blank name', async () => {
  await renderProfile();

  await submitName('  ');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
});

test('keeps the typed name when there is no connection', async () => {
  const { setConditions } = await renderProfile();
  await setConditions({ isOffline: true });

  await submitName('Maya Okafor');

  expect(screen.getByText(/^Cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Okafor');
});

test('sets a password', async () => {
  const { server } = await renderProfile();

  await submitPassword('three short words');

  expect(server.data.passwordsByEmail[TECHNICIAN.email]).toBe(
    'three short words',
  );
});

test.each(['123456789', '123456789 '])(
  'refuses the password "%s" as too short',
  async password => {
    await renderProfile();

    await submitPassword(password);

    expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  },
);

test('names the retention period of the branch before a deletion request', async () => {
  await renderProfile({ branch: { ...BRANCH, retentionYears: 5 } });

  await pressButton('Request data deletion');

  expect(await screen.findByText('What stays for 5 years')).toBeOnTheScreen();
});

test('shows a sent deletion request instead of the button, also after a restart', async () => {
  const { restartApp } = await renderProfile();
  await pressButton('Request data deletion');
  await pressButton('Send deletion request');

  await restartApp();
  await pressButton('Profile');

  expect(
    await screen.findByText(/^Deletion requested on Jan 8, 2027/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Request data deletion')).toBeNull();
});

test('says when a deletion request could not be sent', async () => {
  const { setConditions } = await renderProfile();
  await setConditions({ isOffline: true });
  await pressButton('Request data deletion');

  await pressButton('Send deletion request');

  expect(await screen.findByText(/^Cannot reach the server/)).toBeOnTheScreen();
});

test('does not show a coordinator the request of a technician as their own', async () => {
  const request = {
    id: 'request-1',
    userId: TECHNICIAN.id,
    state: 'open',
    createdAt: NOW,
  };

  await renderProfile({ user: COORDINATOR, deletionRequests: [request] });
  await advanceTime(1000);

  expect(screen.getByText('Request data deletion')).toBeOnTheScreen();
});
