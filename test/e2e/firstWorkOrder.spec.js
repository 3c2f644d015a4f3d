import { expect } from '@playwright/test';
import { signInToApi } from '../support/apiBranch';
import { test } from './support/fixtures';

const TECHNICIAN_EMAIL = 'first-technician@example.com';

async function createFirstWorkOrder(phone) {
  await phone.pressButton('Manage branch');

  await phone.pressButton(/^Invite a technician/);
  await phone.enterText('Name', 'Maya Okafor');
  await phone.enterText('Work e-mail', TECHNICIAN_EMAIL);
  await phone.pressButton('Send invitation');

  await phone.pressButton(/^Add their license/);
  await phone.selectOption('Holder', /^Maya Okafor/);
  await phone.enterText('License type', 'Fumigation');
  await phone.enterText('License number', 'FUM-1');
  await phone.pickDate('Expiry date', '2099-01-01');
  await phone.pressButton('Save license');

  await phone.pressButton(/^Create the first order/);
  await phone.enterText('Client', 'Northfield Mill');
  await phone.enterText('Address', '1 Mill Lane');
  await phone.selectOption('Treatment', 'General inspection');
  await phone.pressButton('Create order');
  await phone.getByText('Order created').waitFor();
}

async function addPhotoFromGallery(phone, { buffer, caption }) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton('Gallery');
  await (
    await fileChooser
  ).setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer });
  await phone.enterText('Caption', caption);
  await phone.pressButton('Done');
}

test('a technician completes the first work order of an empty branch offline', async ({
  apiServer,
  createPhone,
}) => {
  const coordinatorEmail = await apiServer.createBranch();
  const coordinatorPhone = await createPhone();
  await coordinatorPhone.signInWithCode(coordinatorEmail);
  await createFirstWorkOrder(coordinatorPhone);
  const phone = await createPhone();
  await phone.signInWithCode(TECHNICIAN_EMAIL);
  const jpeg = await phone.page.screenshot({ type: 'jpeg' });

  await phone.openWorkOrder('Northfield Mill');
  await phone.pressButton('Start');
  await phone.page.context().setOffline(true);
  await phone.openTab('Site');
  await phone.enterText('Surface area', '132,5');
  await phone.openTab('Photos');
  await addPhotoFromGallery(phone, { buffer: jpeg, caption: 'Café store' });
  await phone.completeOrder();
  await phone.getByText('Waiting to send').waitFor();
  await phone.page.context().setOffline(false);

  await expect(phone.getByText('No open orders')).toBeVisible();
  const { token, sendRequest } = await signInToApi(apiServer, coordinatorEmail);
  const { items } = await sendRequest('GET', '/work-orders?status=completed');
  const snapshot = await sendRequest('GET', `/work-orders/${items[0].id}`);
  expect(snapshot).toMatchObject({
    siteData: { areaM2: 132.5 },
    photos: [{ caption: 'Café store', ...phone.page.viewportSize() }],
  });
  const content = await fetch(
    `${apiServer.baseUrl}/photos/${snapshot.photos[0].id}/content`,
    { headers: { Authorization: `Bearer ${token}` } },
  );
  expect(content.headers.get('Content-Type')).toBe('image/jpeg');
});
