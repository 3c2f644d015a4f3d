import { TECHNICIAN, test } from './support/fixtures';
import { suspendRequests } from './support/requests';

test('lists and read-only orders', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(TECHNICIAN);
  await inspectState('licenses', 'Rodenticide');
  await phone.pressButton('View orders');
  await inspectState('list-expired-license', 'Greenacre Farm Shop');
  await phone.pressButton(/Greenacre/);
  await inspectState('info-expired-license', /^Read-only/);
  await phone.pressButton('Back');
  await phone.pressButton(/^Work orders/);

  await phone.pressButton(/^Fumigation/);
  await inspectState('list', 'Northfield Grain Co-op');
  await phone.getByRole('searchbox', /^Search/).fill('zzzz');
  await inspectState('list-no-results', 'No orders match');
  await phone.pressButton(/^Completed orders/);
  await inspectState('completed', 'Millbrook Foods');
  await phone.pressButton(/Millbrook/);
  await inspectState('info-completed', 'Share report');
  await phone.openTab('Site');
  await inspectState('site-read-only', 'Conditions');
  await phone.pressButton('Back');

  const failRequests = await suspendRequests(phone, /sync\/pull/);
  await phone.getByRole('button', /Alder/).nth(1).click();
  await inspectState('order-loading', 'Work order');
  failRequests();
  await inspectState('order-error', 'Retry');
});

test('a visit without a connection', async ({ phone, inspectState }) => {
  await phone.signInWithPassword(TECHNICIAN);
  await phone.openWorkOrder('St Anne');
  await inspectState('info', 'From the branch');
  await phone.pressButton('Report a problem');
  await inspectState('problem', 'What went wrong?');
  await phone.pressButton('Close');

  await phone.setConditions({ isOffline: true });
  await phone.pressButton('Start');
  await phone.openTab('Site');
  await phone.enterText('Surface area', '132');
  await phone.enterText('Humidity', '140');
  await inspectState('site-invalid', /^Enter a humidity/);
  await phone.enterText('Humidity', '40');
  await phone.pressButton('Complete');
  await inspectState('completion-blocked', 'Keep working');

  await phone.pressButton(/^Add at least one photo/);
  await inspectState('photos-empty', 'No photos yet');
  await phone.setConditions({ isCameraDenied: true });
  await phone.pressButton('Take photo');
  await inspectState('camera-denied', 'Camera access is off');
  await phone.pressButton('Close');
  await phone.setConditions({ isCameraDenied: false });
  await phone.pressButton('Take photo');
  await inspectState('camera', 'Take a photo');
  await phone.pressButton('Shutter');
  await inspectState('caption', 'Add a caption');
  await phone.pressButton('Done');
  await inspectState('photos-queued', '1 of 30 photos');

  await phone.pressButton('Complete');
  await inspectState('completion-ready', 'Ready to complete');
  await phone.pressButton('Complete order');
  await inspectState('list-offline', 'Waiting to send');
  await phone.pressButton(/St Anne/);
  await inspectState('info-completion-pending', 'Back to editing');
  await phone.pressButton(/^Sync:/);
  await inspectState('sync-pending', 'No connection');
});

test('rejected changes', async ({ branch, phone, inspectState }) => {
  const { sendRequest } = branch.coordinator;
  const technician = await branch.addTechnician();
  const workOrder = await branch.addWorkOrder(technician);
  await phone.signInWithCode(technician.email);
  await phone.pressButton(/^Sync:/);
  await inspectState('sync-empty', 'Everything is sent');
  await phone.pressButton('Back');

  await phone.openWorkOrder(workOrder.clientName);
  await phone.setConditions({ isOffline: true });
  await phone.pressButton('Start');
  await phone.openTab('Site');
  await phone.enterText('Surface area', '132');
  await sendRequest('POST', `/work-orders/${workOrder.id}/cancel`);
  await phone.setConditions({ isOffline: false });
  await inspectState('site-cancelled', 'See why');
  await phone.pressButton('See why');
  await inspectState('sync-rejected', 'Send again');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await inspectState('list-empty', 'No open orders');
  await phone.pressButton(/^Completed orders/);
  await inspectState('completed-empty', 'No completed orders yet');

  await sendRequest('POST', `/users/${technician.id}/deactivate`);
  await inspectState('session-ended', /^Sign in again/);
  await phone.pressButton('Sign in');
  await inspectState('sign-in-again', 'Not now');
});
