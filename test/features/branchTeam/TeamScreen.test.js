import { screen } from '@testing-library/react-native';
import { INVALID_EMAIL_MESSAGE } from '../../../src/core/email';
import { findById } from '../../../src/utils/arrays';
import { generateId } from '../../../src/utils/ids';
import {
  buildWorkOrder,
  COORDINATOR,
  NOW,
  TECHNICIAN,
} from '../../support/factories';
import { enterText, openTab, pressButton } from '../../support/renderApp';
import { renderBranch, waitForSync } from '../../support/renderBranch';

async function sendInvitation(email) {
  await pressButton('Invite');
  await enterText('Name', 'Ana Silva');
  await enterText('Work e-mail', email);
  await pressButton('Send invitation');
}

function buildDeletionRequest(user) {
  return { id: generateId(), userId: user.id, state: 'open', createdAt: NOW };
}

test('lists an invited technician', async () => {
  await renderBranch('Team');

  await sendInvitation(' Ana@Example.com ');

  expect(
    await screen.findByRole('button', { name: /Ana Silva/ }),
  ).toHaveTextContent(/Technician.*Invited.*ana@example.com/);
});

test.each([
  ['malformed', 'ana.example.com', INVALID_EMAIL_MESSAGE],
  ['duplicate', TECHNICIAN.email, 'Someone already uses this e-mail address.'],
])(
  'keeps a %s e-mail address and says what is wrong',
  async (_kind, email, expectedMessage) => {
    await renderBranch('Team');

    await sendInvitation(email);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(email);
  },
);

test('says that an invitation needs a connection', async () => {
  const { setConditions } = await renderBranch('Team');
  await setConditions({ isOffline: true });

  await sendInvitation('ana@example.com');

  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
});

test('lists the team offline', async () => {
  const { setConditions } = await renderBranch('Overview');
  await setConditions({ isOffline: true });

  await openTab('Team');

  expect(await screen.findByText('Test Technician')).toBeOnTheScreen();
});

test('deactivates a technician after a warning about unsent work', async () => {
  const { server } = await renderBranch('Team');
  await pressButton(/Test Technician/);
  await pressButton('Deactivate');
  await screen.findByText(/Work still on their phone cannot arrive/);

  await pressButton('Deactivate');

  expect(findById(server.data.users, TECHNICIAN.id).isActive).toBe(false);
});

test('reactivates a technician', async () => {
  const { server } = await renderBranch('Team', {
    users: [COORDINATOR, { ...TECHNICIAN, isActive: false }],
  });
  await pressButton(/Test Technician/);

  await pressButton('Reactivate');

  expect(findById(server.data.users, TECHNICIAN.id).isActive).toBe(true);
});

test('does not offer to deactivate the last coordinator', async () => {
  await renderBranch('Team');

  await pressButton(/Test Coordinator/);

  expect(await screen.findByText(/last coordinator/)).toBeOnTheScreen();
  expect(screen.queryByText('Deactivate')).not.toBeOnTheScreen();
});

test('warns about open orders before an erasure', async () => {
  await renderBranch('Team', {
    workOrders: [buildWorkOrder()],
    deletionRequests: [buildDeletionRequest(TECHNICIAN)],
  });

  await pressButton('Remove data and mark done');

  expect(
    screen.getByText(/still has 1 open order.*erased for good/),
  ).toBeOnTheScreen();
});

test('an erasure removes the person and their request from the list', async () => {
  await renderBranch('Team', {
    deletionRequests: [buildDeletionRequest(TECHNICIAN)],
  });
  await pressButton('Remove data and mark done');

  await pressButton('Remove data');
  await waitForSync();

  expect(screen.queryByText('Test Technician')).not.toBeOnTheScreen();
  expect(screen.queryByText('Data deletion requests')).not.toBeOnTheScreen();
});

test('says why the last coordinator cannot be erased', async () => {
  await renderBranch('Team', {
    deletionRequests: [buildDeletionRequest(COORDINATOR)],
  });
  await pressButton('Remove data and mark done');

  await pressButton('Remove data');

  expect(await screen.findByText(/last coordinator/)).toBeOnTheScreen();
});
