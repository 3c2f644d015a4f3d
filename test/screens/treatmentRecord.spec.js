import { TECHNICIAN, test } from './support/fixtures';

async function openTreatmentRecord(phone) {
  await phone.openTab('Site');
  await phone.pressButton(/^Treatment record/);
}

test('a site under gas', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(TECHNICIAN);
  await phone.openWorkOrder('Northfield');
  await phone.openTab('Site');
  await inspectState('site', 'Conditions');
  await phone.pressButton(/^Treatment record/);
  await inspectState('under-gas', 'Exposure');
  await phone.pressButton(/^Demophos/);
  await inspectState('product', 'Active ingredient');
  await phone.pressButton('Close');

  await phone.setConditions({ isOffline: true });
  await phone.pressButton('Start aeration');
  await inspectState('aeration-confirmation', 'Start aeration now?');
  await phone.pressButton('Start now');
  await phone.pressButton('Check for clearance');
  await inspectState('clearance-blocked', 'Issue clearance');
});

test('a cleared site', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(TECHNICIAN);
  await phone.pressButton(/^Fumigation/);
  await phone.pressButton(/^Completed orders/);
  await phone.pressButton(/Millbrook/);
  await openTreatmentRecord(phone);
  await inspectState('cleared', 'Reached');
  await phone.pressButton(/^Cleared for entry/);
  await inspectState('clearance-issued', 'Within the limit');
});

test('the first product', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(TECHNICIAN);
  await phone.openWorkOrder('St Anne');
  await phone.setConditions({ isOffline: true });
  await phone.pressButton('Start');
  await openTreatmentRecord(phone);
  await inspectState('empty', 'No product recorded');
  await phone.pressButton('Record a product');
  await phone.selectOption('Product', /^Demophos/);
  await phone.enterText('Amount', '3.5');
  await inspectState('product-form', /^This is a fumigant/);
});
