import { test } from './support/fixtures';
import { addLargeWorkOrder, LONG_TEXTS } from './support/largeWorkOrder';

test('long names, 30 photos and 200 points', async ({
  apiServer,
  branch,
  phone,
  inspectState,
}) => {
  const technician = await branch.addTechnician(LONG_TEXTS.technician);
  await phone.page.setContent(
    '<body style="background: linear-gradient(tan, sienna); height: 100vh">',
  );
  const jpeg = await phone.page.screenshot({ type: 'jpeg' });
  await addLargeWorkOrder({ apiServer, branch, technician, jpeg });
  await phone.signInWithCode(technician.email);

  await phone.pressButton('Profile');
  await inspectState('profile', 'Privacy');
  await phone.pressButton('Back');
  await phone.pressButton(/^Fumigation/);
  await inspectState('list', LONG_TEXTS.client);
  await phone.pressButton(new RegExp(LONG_TEXTS.client));
  await inspectState('info', 'From the branch');
  await phone.pressButton('Complete');
  await inspectState('completion', 'Keep working');
  await phone.pressButton('Close');

  await phone.openTab('Pests');
  await inspectState('pests', 'Found on this visit');
  await phone.pressButton(/^Point 1 /);
  await inspectState('point', '1 of 200');
  await phone.pressButton('Back');
  await phone.openTab('Photos');
  await inspectState('photos', '30 of 30 photos');
  await phone.pressButton(/^Photo 2 /);
  await inspectState('photo-viewer', 'Photo 2 of 30');
  await phone.pressButton('Close');
  await phone.openTab('Plan');
  await inspectState('plan', /Tap a point/);
});
