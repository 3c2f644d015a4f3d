import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a deletion request ends with the technician erased and their token revoked', async ({
  branch,
  createPhone,
}) => {
  const technician = await branch.addTechnician('Maya Okafor');
  await branch.addWorkOrder(technician);
  const technicianPhone = await createPhone();
  await technicianPhone.signInWithCode(technician.email);
  const coordinatorPhone = await createPhone();
  await coordinatorPhone.signInWithCode(branch.coordinator.user.email);

  await technicianPhone.pressButton('Profile');
  await technicianPhone.pressButton('Request data deletion');
  await technicianPhone.pressButton('Send deletion request');
  await technicianPhone.getByText(/^Deletion requested on/).waitFor();
  await coordinatorPhone.pressButton('Manage branch');
  await coordinatorPhone.pressButton(/^1 data deletion request/);
  await coordinatorPhone.pressButton('Remove data and mark done');
  await coordinatorPhone.pressButton('Remove data');

  await expect(technicianPhone.getByText(/^Sign in again/)).toBeVisible();
  const { referenceData } = await branch.coordinator.sendRequest(
    'POST',
    '/sync/pull',
    {},
  );
  expect(referenceData.users).toContainEqual(
    expect.objectContaining({
      id: technician.id,
      displayName: 'Former technician',
      email: null,
    }),
  );
});
