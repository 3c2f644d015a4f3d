import { screen, waitFor } from '@testing-library/react-native';
import { POLL_INTERVAL_MS } from '../../../src/controllers/sync/syncController';
import {
  buildWorkOrder,
  COORDINATOR,
  TECHNICIAN,
} from '../../support/factories';
import { takePhoto } from '../../support/photoSteps';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderWorkOrder,
} from '../../support/renderApp';
import { signInWithCode } from '../../support/signInSteps';

const WORK_ORDER = buildWorkOrder();

async function openSignOutDialog() {
  await pressButton('Profile');
  await pressButton('Sign out');
}

async function openSignOutDialogWithUnsentPhoto() {
  const app = await renderWorkOrder(WORK_ORDER, 'Photos');
  await app.setConditions({ isOffline: true });
  await takePhoto();
  await pressButton('Back');
  await openSignOutDialog();
  return app;
}

test('removes the token from the phone and the server', async () => {
  const { server, services } = await renderApp();
  await openSignOutDialog();

  await pressButton('Sign out');

  expect(await services.keychain.getCredentials()).toBeNull();
  expect(server.data.userIdsByToken).toEqual({});
});

test('warns with the number of unsent changes', async () => {
  await openSignOutDialogWithUnsentPhoto();

  expect(screen.getByText(/^1 change has not been sent/)).toBeOnTheScreen();
});

test('sends an unsent photo when its user signs in again', async () => {
  const { server, setConditions } = await openSignOutDialogWithUnsentPhoto();
  await pressButton('Sign out');
  await setConditions({ isOffline: false });

  await signInWithCode(server, TECHNICIAN);

  await waitFor(() =>
    expect(server.getWorkOrder(WORK_ORDER.id).photos).toHaveLength(1),
  );
});

test('does not send an unsent photo as the next user', async () => {
  const { server, setConditions } = await openSignOutDialogWithUnsentPhoto();
  await pressButton('Sign out');
  await setConditions({ isOffline: false });

  await signInWithCode(server, COORDINATOR);
  await advanceTime(POLL_INTERVAL_MS);

  expect(server.data.mutationLog).toEqual([]);
});
