import { expect } from '@playwright/test';
import { COORDINATOR, TECHNICIAN, test } from './support/fixtures';
import { suspendRequests } from './support/requests';

/** Each reconnection event starts the next attempt without its backoff delay. */
function exhaustUploadAttempts(phone) {
  return expect(async () => {
    await phone.setConditions({ isOffline: false });
    expect(await phone.getByText('Failed').count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 60000 });
}

test('unreadable storage', async ({ phone, inspectState }) => {
  await phone.page.addInitScript(() => {
    window.IDBObjectStore.prototype.get = () => {
      throw new Error('database is locked');
    };
  });
  await phone.openApp();
  await inspectState('startup', 'Your saved work could not be opened');
});

test('failed requests of a technician', async ({ phone, inspectState }) => {
  await phone.page.route(/\/photos$/, route =>
    route.fulfill({
      status: 503,
      json: { code: 'media_storage_unavailable', details: {} },
    }),
  );
  await phone.signInWithPassword(TECHNICIAN);
  await phone.openWorkOrder('Northfield');
  await phone.openTab('Photos');
  await phone.takePhoto();
  await exhaustUploadAttempts(phone);
  await inspectState('upload', /^1 photo did not upload/);
  await phone.pressButton(/^Sync:/);
  await inspectState('upload-in-sync', /^Failed photos/);
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  const failRequests = await suspendRequests(phone, /work-orders\?/);
  await phone.pressButton(/^Completed orders/);
  await inspectState('completed-loading', 'Completed orders');
  failRequests();
  await inspectState('completed-error', /could not be loaded$/);
});

test('a failed request for the site history', async ({
  phone,
  inspectState,
}) => {
  const failRequests = await suspendRequests(phone, /\/trend$/);
  await phone.signInWithPassword(COORDINATOR);
  await phone.pressButton('Manage branch');
  await phone.openTab('Orders');
  await phone.getByRole('searchbox', /^Search/).fill('Alder');
  await phone.getByRole('button', /Alder/).first().click();
  await phone.pressButton(/^Site history/);
  await inspectState('site-history-loading', 'Site history');
  failRequests();
  await inspectState('site-history-error', /could not be loaded$/);
});

test('failed requests of a coordinator', async ({ phone, inspectState }) => {
  const failRequests = await suspendRequests(
    phone,
    /\/(history|late-records|users|time-zones)(\?|$)/,
  );
  await phone.signInWithPassword(COORDINATOR);
  await phone.pressButton('Manage branch');
  await phone.pressButton(/late field records/);
  await phone.pressButton('History');
  await inspectState('history-loading', 'History');
  failRequests();
  await inspectState('history-error', 'The history could not be loaded');
  await phone.pressButton('Back');
  await inspectState('late-records-error', /^Could not check for late/);
  await phone.pressButton('Back');

  await phone.openTab('Team');
  await inspectState('team-error', 'Retry');
  await phone.openTab('Setup');
  await phone.pressButton(/^Branch details/);
  await phone.pressButton(/^Time zone:/);
  await inspectState('time-zones-error', /could not be loaded$/);
});

test('a render error', async ({ phone, inspectState }) => {
  // The overview throws on a response that lacks its required fields.
  await phone.page.route(/\/overview$/, route => route.fulfill({ json: {} }));
  await phone.signInWithPassword(COORDINATOR);
  await phone.pressButton('Manage branch');
  await inspectState('render-error', 'This screen ran into a problem');
});
