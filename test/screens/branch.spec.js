import { COORDINATOR, test } from './support/fixtures';
import { suspendRequests } from './support/requests';

test.beforeEach(({ phone }) => phone.signInWithPassword(COORDINATOR));

test('orders', async ({ phone, inspectState }) => {
  await phone.pressButton('Manage branch');
  await inspectState('overview', 'Needs attention');
  await phone.openTab('Orders');
  await inspectState('orders', 'Greenacre Farm Shop');
  await phone.getByRole('checkbox', 'Dates').click();
  await inspectState('orders-dates', 'Scheduled dates');
  await phone.pressButton('Close');
  await phone.pressButton('Select orders');
  await phone.getByRole('checkbox', /Greenacre/).click();
  await inspectState('orders-selection', '1 selected');
  await phone.pressButton(/^Reassign/);
  await inspectState('reassignment', 'Reassign 1 order');
  await phone.pressButton('Close');
  await phone.pressButton('Stop selecting');
  await phone.getByRole('searchbox', /^Search/).fill('zzzz');
  await inspectState('orders-no-results', 'No orders match');

  await phone.pressButton('New order');
  await inspectState('order-form', 'Create order');
  await phone.pressButton('Create order');
  await phone.enterText('Client', 'North');
  await inspectState('order-form-invalid', 'Northfield Grain Co-op');
  await phone.pressButton('Back');
  await inspectState('order-form-discard', 'Discard');
});

test('review', async ({ phone, inspectState }) => {
  await phone.pressButton('Manage branch');
  await phone.pressButton(/^Millbrook/);
  await inspectState('review', 'Mark as reviewed');
  await phone.pressButton('Schedule follow-up');
  await inspectState('follow-up', 'Date and time');
  await phone.pressButton('Close');
  await phone.pressButton('History');
  await inspectState('history', /^Maya Okafor ·/);
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.pressButton(/problem reported/);
  await inspectState('problem', 'Resolve');
  await phone.pressButton('Back');
  await phone.pressButton(/late field records/);
  await phone.pressButton(/^Late field records/);
  await inspectState('late-records', 'Select none');
  await phone.pressButton(/Racking beside/);
  await inspectState('late-photo', /^Racking beside/);
  await phone.pressButton('Close');
  await phone.pressButton(/Shift manager/);
  await inspectState('late-record', 'Recorded by');
});

test('site history', async ({ phone, inspectState }) => {
  await phone.pressButton('Manage branch');
  await phone.openTab('Orders');
  await phone.getByRole('searchbox', /^Search/).fill('Alder');
  await phone.getByRole('button', /Alder/).first().click();
  await phone.pressButton(/^Site history/);
  await inspectState('site-trend', 'Totals by species');
  await phone.getByRole('radio', 'Points').click();
  await inspectState('site-points', 'Latest first');
  await phone.getByRole('radio', 'Visits').click();
  await inspectState('site-visits', 'Scheduled');
});

test('an unreachable server', async ({ phone, inspectState }) => {
  const failRequests = await suspendRequests(phone, /overview/);
  await phone.pressButton('Manage branch');
  await inspectState('overview-loading', 'Done today');
  failRequests();
  await inspectState('overview-error', 'Retry');
  await phone.setConditions({ isOffline: true });
  await phone.openTab('Orders');
  await inspectState('orders-offline', 'Retry');
});
