import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildPatch } from '../../src/core/patches';
import { test } from './support/fixtures';

const OUTLINE = [
  { x: 0.1, y: 0.1 },
  { x: 0.9, y: 0.1 },
  { x: 0.9, y: 0.9 },
];

/** Adds a monthly order that lacks only a photo and its one point's findings. */
async function addRecurringOrder(branch, technician) {
  const { sendRequest } = branch.coordinator;
  const { id } = await branch.addWorkOrder(technician, {
    clientName: 'Corner Bakery',
    treatmentTypeName: 'Monitoring visit',
    repeatInterval: 'month',
  });
  const sendPatch = (resource, values) =>
    sendRequest(
      'PATCH',
      `/work-orders/${id}/${resource}`,
      buildPatch(values, null, Date.now()),
    );

  await sendPatch('site-data', { areaM2: 96 });
  await sendPatch('plan', { widthM: 20, heightM: 15, outline: OUTLINE });
  await sendRequest('POST', `/work-orders/${id}/points`, {
    id: randomUUID(),
    label: 'Flour store',
    x: 0.7,
    y: 0.3,
  });
}

test('a completed recurring order gives the next visit its plan and findings, offline', async ({
  branch,
  phone,
}) => {
  const technician = await branch.addTechnician();
  await addRecurringOrder(branch, technician);
  await phone.signInWithCode(technician.email);
  await phone.openWorkOrder('Corner Bakery');
  await phone.pressButton('Start');
  await phone.openTab('Photos');
  await phone.takePhoto();
  await phone.openTab('Pests');
  await phone.pressButton('Add pest at point 1');
  await phone.getByRole('checkbox', 'House mouse').click();
  await phone.getByRole('radio', '3 High').click();
  await phone.pressButton('Save');

  await phone.completeOrder();
  await phone.getByRole('button', /WO-1002/).waitFor();
  await phone.setConditions({ isOffline: true });
  await phone.pressButton(/WO-1002/);

  await phone.openTab('Plan');
  await expect(phone.getByRole('img', /3 corners, 1 point/)).toBeVisible();
  await phone.openTab('Pests');
  await expect(phone.getByText('Last time: House mouse, high')).toBeVisible();
});
