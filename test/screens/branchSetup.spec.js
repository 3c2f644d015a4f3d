import { COORDINATOR, test } from './support/fixtures';

test('a new branch', async ({ apiServer, phone, inspectState }) => {
  await phone.signInWithCode(await apiServer.createBranch());
  await inspectState('coordinator-start', 'Manage branch');
  await phone.pressButton('Manage branch');
  await inspectState('overview-empty', 'Get your branch started');
  await phone.openTab('Orders');
  await inspectState('orders-empty', 'No open orders');
  await phone.openTab('Licenses');
  await inspectState('licenses-empty', 'No licenses yet');
  await phone.openTab('Setup');
  await phone.pressButton(/^Products/);
  await inspectState('products-empty', 'No products yet');
});

test('team and licenses', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(COORDINATOR);
  await phone.pressButton('Manage branch');
  await phone.openTab('Team');
  await inspectState('team', 'Data deletion requests');
  await phone.pressButton('Remove data and mark done');
  await inspectState('erasure-confirmation', 'Remove data');
  await phone.pressButton('Cancel');
  await phone.pressButton(/^Maya Okafor/);
  await inspectState('member', 'Deactivate');
  await phone.pressButton('Close');
  await phone.pressButton('Invite');
  await inspectState('invite-form', 'Send invitation');
  await phone.pressButton('Back');

  await phone.openTab('Licenses');
  await inspectState('licenses', 'Rodenticide');
  await phone.pressButton('New license');
  await inspectState('license-form', 'Save license');
  await phone.pressButton(/^Expiry date:/);
  await inspectState('date-picker', 'Done');
});

test('setup', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(COORDINATOR);
  await phone.pressButton('Manage branch');
  await phone.openTab('Setup');
  await inspectState('setup', 'Treatments');
  await phone.pressButton(/^Branch details/);
  await inspectState('branch-form', 'Branch name');
  await phone.pressButton(/^Time zone:/);
  await inspectState('time-zones', 'This phone’s time zone');
  await phone.pressButton('Close');
  await phone.pressButton('Back');

  await phone.pressButton(/^Treatment types/);
  await inspectState('treatment-types', 'New treatment type');
  await phone.pressButton(/^Phosphine/);
  await inspectState('treatment-type-form', 'Devices used');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.pressButton(/^Treatment profiles/);
  await inspectState('profiles', 'New profile');
  await phone.pressButton(/^Bed bug heat/);
  await inspectState('profile-form', 'Setpoint');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.pressButton(/^Products/);
  await inspectState('products', 'New product');
  await phone.pressButton(/^Demophos/);
  await inspectState('product-form', 'Concentration');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.pressButton(/^Export/);
  await inspectState('export', 'Share CSV file');
});
