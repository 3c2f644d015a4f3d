import { screen } from '@testing-library/react-native';
import { buildLicense } from '../../support/factories';
import { pickDate, pressButton } from '../../support/renderApp';
import { renderBranch, waitForSync } from '../../support/renderBranch';

const EXPIRED_LICENSE = buildLicense({ expiresAt: '2027-01-07' });

async function renewLicense() {
  await pressButton(/FUM-1/);
  await pickDate('Expiry date', '2029-01-07');
  await pressButton('Save license');
}

test('a renewal changes the same license', async () => {
  const { server } = await renderBranch('Licenses', {
    licenses: [EXPIRED_LICENSE],
  });

  await renewLicense();
  await waitForSync();

  expect(server.data.licenses).toMatchObject([
    { id: EXPIRED_LICENSE.id, expiresAt: '2029-01-07' },
  ]);
});

test('shows an offline renewal as active and waiting', async () => {
  const { setConditions } = await renderBranch('Licenses', {
    licenses: [EXPIRED_LICENSE],
  });
  await setConditions({ isOffline: true });

  await renewLicense();

  expect(
    await screen.findByRole('button', { name: /FUM-1/ }),
  ).toHaveTextContent(/Active.*Waiting to send/);
});

test('requires an expiry date', async () => {
  await renderBranch('Licenses');
  await pressButton('New license');

  await pressButton('Save license');

  expect(screen.getByText('Choose the expiry date.')).toBeOnTheScreen();
});
