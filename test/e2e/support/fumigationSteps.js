export function addFumigant(branch) {
  return branch.coordinator.sendRequest('POST', '/products', {
    name: 'Test tablets',
    registrationNumber: 'REG-1',
    activeIngredient: 'Test phosphide',
    activeIngredientPct: 56,
    defaultUnit: 'kg',
    fumigant: { gas: 'PH3', clearanceLimit: 0.3, unit: 'ppm' },
  });
}

/**
 * Starts the open work order and records a photo, a point, the volume and the fumigant. It ends on
 * the treatment record.
 */
export async function recordFumigation(phone) {
  await phone.pressButton('Start');

  await phone.openTab('Photos');
  await phone.takePhoto();

  await phone.openTab('Pests');
  await phone.pressButton('Add point');
  await phone.enterText('Name', 'Intake pit');
  await phone.pressButton('Save');

  await phone.openTab('Site');
  await phone.enterText('Volume', '790');
  await phone.pressButton(/^Treatment record/);
  await phone.pressButton('Record a product');
  await phone.selectOption('Product', /Test tablets/);
  await phone.enterText('Amount', '3.55');
  await phone.pressButton('Save');
  await phone.getByText('Under gas. Not cleared for entry.').waitFor();
}
