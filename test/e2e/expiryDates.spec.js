import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const LOCAL_TIMES = [
  ['Pacific/Pago_Pago', '2027-01-08T00:15:00-11:00'],
  ['Pacific/Pago_Pago', '2027-01-08T23:45:00-11:00'],
  ['Pacific/Tongatapu', '2027-01-08T00:15:00+13:00'],
  ['Pacific/Tongatapu', '2027-01-08T23:45:00+13:00'],
];

for (const [timezoneId, localTime] of LOCAL_TIMES) {
  test.describe(`at ${localTime}`, () => {
    test.use({ timezoneId });

    test('a picked expiry date is unchanged on the server and on screen', async ({
      phone,
      branch,
    }) => {
      const { user, sendRequest } = branch.coordinator;
      await phone.page.clock.setSystemTime(localTime);
      await phone.signInWithCode(user.email);
      await phone.pressButton('Manage branch');
      await phone.openTab('Licenses');
      await phone.pressButton('New license');
      await phone.enterText('License type', 'Fumigation');
      await phone.enterText('License number', 'FUM-1');

      await phone.pickDate('Expiry date', '2099-03-31');
      await phone.pressButton('Save license');

      await expect
        .poll(() => sendRequest('GET', '/licenses'))
        .toMatchObject({ items: [{ expiresAt: '2099-03-31' }] });
      await expect(phone.getByText('Expires 31 Mar 2099')).toBeVisible();
    });
  });
}
