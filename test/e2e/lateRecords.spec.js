import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { addFumigant, recordFumigation } from './support/fumigationSteps';

function reassignWorkOrder(branch, workOrder, technician) {
  const editedAt = new Date().toISOString();
  return branch.coordinator.sendRequest(
    'PATCH',
    `/work-orders/${workOrder.id}`,
    {
      assigneeId: { value: technician.id, editedAt },
      licenseId: { value: technician.license.id, editedAt },
    },
  );
}

test('a coordinator adds the offline work of a technician whose order was reassigned', async ({
  branch,
  phone,
  createPhone,
}) => {
  const technician = await branch.addTechnician();
  const workOrder = await branch.addWorkOrder(technician);
  await addFumigant(branch);
  await phone.signInWithCode(technician.email);
  await phone.openWorkOrder(workOrder.clientName);
  await phone.setConditions({ isOffline: true });
  await recordFumigation(phone);
  await reassignWorkOrder(
    branch,
    workOrder,
    await branch.addTechnician('Test Colleague'),
  );
  await phone.setConditions({ isOffline: false });
  await phone.getByText('5 changes did not go through.').waitFor();

  const coordinatorPhone = await createPhone();
  await coordinatorPhone.signInWithCode(branch.coordinator.user.email);
  await coordinatorPhone.pressButton('Manage branch');
  await coordinatorPhone.openTab('Orders');
  await coordinatorPhone.pressButton(new RegExp(workOrder.clientName));
  await coordinatorPhone.getByText(/This site may be under gas/).waitFor();
  await coordinatorPhone.pressButton(/^Late field records/);
  await coordinatorPhone.pressButton(/^Added a photo/);
  await coordinatorPhone.pressButton('Zoom in');
  await coordinatorPhone.pressButton('Close');
  await coordinatorPhone.pressButton('Add 5 records');
  await coordinatorPhone.getByText('No late records left').waitFor();

  expect(await branch.getSnapshot(workOrder)).toMatchObject({
    underGasSince: expect.any(String),
    siteData: { volumeM3: 790 },
    photos: [{ createdBy: technician.id }],
    points: [{ label: 'Intake pit' }],
    productApplications: [{ applicatorName: technician.displayName }],
  });
});
