import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { addFumigant, recordFumigation } from './support/fumigationSteps';

async function typeClearanceReading(phone, valueText) {
  await phone.pressButton(/Intake pit/);
  await phone.pressButton('Type a reading');
  await phone.enterText('Value', valueText);
  await phone.enterText('Instrument', 'Detector tube');
  await phone.pressButton('Save');
}

test('takes a fumigation from product to clearance offline, and then to the PDF', async ({
  branch,
  phone,
}) => {
  const technician = await branch.addTechnician();
  const workOrder = await branch.addWorkOrder(technician);
  await addFumigant(branch);
  await phone.signInWithCode(technician.email);
  await phone.openWorkOrder(workOrder.clientName);
  await phone.setConditions({ isOffline: true });

  await recordFumigation(phone);
  await phone.pressButton('Start aeration');
  await phone.pressButton('Start now');
  await phone.pressButton('Check for clearance');
  await typeClearanceReading(phone, '2');
  await phone.getByText('Above the limit').waitFor();
  await typeClearanceReading(phone, '0.1');
  await phone.pressButton('Issue clearance');
  await phone.pressButton('Confirm clearance');
  await phone.getByRole('heading', 'Treatment record').waitFor();
  await phone.pressButton('Back');
  await phone.completeOrder();

  await phone.setConditions({ isOffline: false });
  await phone.getByText('No open orders').waitFor();
  await phone.pressButton(/^Completed orders/);
  await phone.pressButton(new RegExp(workOrder.clientName));
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Share report'),
  ]);

  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  expect(await branch.getSnapshot(workOrder)).toMatchObject({
    status: 'completed',
    clearedBy: technician.id,
  });
});
