import { screen, waitFor } from '@testing-library/react-native';
import { buildWorkOrder } from '../../support/factories';
import {
  enterText,
  openWorkOrder,
  pressButton,
  renderApp,
  renderWorkOrder,
} from '../../support/renderApp';

const WORK_ORDER = buildWorkOrder();

async function restartWithUnsentEdit() {
  const app = await renderWorkOrder(WORK_ORDER, 'Site');
  await app.setConditions({ isOffline: true });
  await enterText('Surface area', '132');
  await app.restartApp();
  return app;
}

test('shows an unsent edit after a restart without a signal', async () => {
  await restartWithUnsentEdit();

  await openWorkOrder(WORK_ORDER, 'Site');

  expect(screen.getByLabelText('Surface area')).toHaveDisplayValue('132');
});

test('sends an edit from before a restart when the signal returns', async () => {
  const { server, setConditions } = await restartWithUnsentEdit();

  await setConditions({ isOffline: false });

  await waitFor(() =>
    expect(server.getWorkOrder(WORK_ORDER.id).siteData.areaM2).toBe(132),
  );
});

test('opens the saved work on Retry after storage could not be read', async () => {
  const { services, restartApp } = await renderApp();
  jest
    .spyOn(services.storage, 'getMany')
    .mockRejectedValueOnce(new Error('database is locked'));
  await restartApp();

  await pressButton('Retry');

  expect(await screen.findByText('Choose a license')).toBeOnTheScreen();
});

test('asks for a sign-in when the keychain cannot be read', async () => {
  const { services, restartApp } = await renderApp();
  jest
    .spyOn(services.keychain, 'getCredentials')
    .mockRejectedValue(new Error('decryption failed'));

  await restartApp();

  expect(screen.getByLabelText('Work e-mail')).toBeOnTheScreen();
});
