import { TECHNICIAN, test } from './support/fixtures';

test('points and findings', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(TECHNICIAN);
  await phone.openWorkOrder('St Anne');
  await phone.openTab('Pests');
  await inspectState('empty', 'No points yet');
  await phone.pressButton('Add point');
  await inspectState('point-name', 'Name');
  await phone.pressButton('Close');
  await phone.pressButton('Back');

  await phone.pressButton(/Northfield/);
  await phone.openTab('Pests');
  await inspectState('list', 'Found on this visit');
  await phone.pressButton(/Roof vent/);
  await inspectState('point', 'Readings');
  await phone.pressButton('Delete Indian meal moth');
  await inspectState('entry-deletion', 'Delete this entry?');
  await phone.pressButton('Cancel');
  await phone.pressButton('Add pest');
  await phone.pressButton('Save');
  await inspectState('entry-invalid', /^Choose a level/);
  await phone.pressButton('Close');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.getByRole('searchbox', /^Search/).fill('Alder');
  await phone.pressButton(/Alder/);
  await phone.openTab('Pests');
  await inspectState('list-repeat-visit', /^Last time/);
  await phone.pressButton(/Flour store/);
  await inspectState('point-repeat-visit', 'Earlier visits');
  await phone.pressButton('Add pest');
  await phone.pressButton('Same as last visit');
  await inspectState('entry', 'Species');
});
