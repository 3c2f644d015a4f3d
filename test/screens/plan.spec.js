import { TECHNICIAN, test } from './support/fixtures';

async function openPlanOption(phone, name) {
  await phone.pressButton('Plan options');
  await phone.pressButton(name);
}

test('plan editor', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(TECHNICIAN);
  await phone.openWorkOrder('Northfield');
  await phone.openTab('Plan');
  await inspectState('overview', /Tap a point/);
  await phone.pressButton('Plan options');
  await inspectState('options', 'Plan size');
  await phone.pressButton(/^Plan size/);
  await inspectState('size', 'Width');
  await phone.pressButton('Close');
  await openPlanOption(phone, /^Background photo/);
  await inspectState('background', 'New photo');
  await phone.pressButton('New photo');
  await inspectState('photo-source', 'Add a photo');
  await phone.pressButton('Close');

  await openPlanOption(phone, /^Points and corners/);
  await inspectState('point-list', 'Measured from the top left');
  await phone.pressButton(/Intake pit/);
  await inspectState('point-selected', 'Take reading');
  await phone.pressButton('Edit point');
  await inspectState('point-options', 'Rename');
  await phone.pressButton('Move');
  await inspectState('point-move', 'Done');
  await phone.setConditions({ isOffline: true });
  await phone.getByRole('radio', 'Outline').click();
  await inspectState('outline-offline', 'Rectangle');

  await phone.pressButton('Back');
  await phone.pressButton(/Harbour View/);
  await phone.openTab('Plan');
  await inspectState('setup', 'How big is the site?');
  await phone.pressButton('Draw the plan');
  await inspectState('outline-empty', 'Draw the outline');
  await phone.pressButton('Circle');
  await phone.getByRole('radio', 'Add point').click();
  await inspectState('points-empty', 'Place the first point');
});
