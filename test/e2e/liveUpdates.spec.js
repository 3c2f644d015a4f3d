import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a new work order appears on the list of a signed-in technician', async ({
  branch,
  createPhone,
}) => {
  const technician = await branch.addTechnician();
  const coordinatorPhone = await createPhone();
  await coordinatorPhone.signInWithCode(branch.coordinator.user.email);
  await coordinatorPhone.pressButton('Manage branch');
  await coordinatorPhone.pressButton(/^Create the first order/);
  await coordinatorPhone.enterText('Client', 'Harbor Bakery');
  await coordinatorPhone.enterText('Address', '4 Quay Street');
  await coordinatorPhone.selectOption('Treatment', 'General inspection');
  const technicianPhone = await createPhone();
  await technicianPhone.signInWithCode(technician.email);
  await technicianPhone.pressButton(/^Fumigation/);
  await technicianPhone.getByText('No open orders').waitFor();

  await coordinatorPhone.pressButton('Create order');

  // The assertion times out long before the next poll, so only the websocket can satisfy it.
  await expect(technicianPhone.getByText('Harbor Bakery')).toBeVisible();
});
