import { screen } from '@testing-library/react-native';
import { writeCurrentUser } from '../../src/store/phoneStorage';
import { TECHNICIAN } from '../support/factories';
import {
  enterText,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from '../support/renderApp';
import {
  fillOrderForm,
  renderBranch,
  waitForSync,
} from '../support/renderBranch';

test('acceptance check 2: a technician sees a new order as pending under its new license', async () => {
  const { server, services, restartApp } = await renderBranch('Licenses', {
    licenses: [],
  });
  await pressButton('New license');
  await selectOption('Holder', /Test Technician/);
  await enterText('License type', 'Structural');
  await enterText('License number', 'STR-7');
  await pickDate('Expiry date', '2028-03-31');
  await pressButton('Save license');
  await openTab('Orders');
  await pressButton('New order');
  await fillOrderForm('Millbrook Foods');
  await pressButton('Create order');
  await waitForSync();

  await services.keychain.setCredentials({
    userId: TECHNICIAN.id,
    token: server.issueToken(TECHNICIAN),
  });
  await writeCurrentUser(services.storage, TECHNICIAN);
  await restartApp();
  await pressButton(/STR-7/);

  expect(
    await screen.findByRole('button', { name: /Millbrook Foods/ }),
  ).toHaveTextContent(/Pending/);
});
