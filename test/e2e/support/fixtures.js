import { test as baseTest, expect } from '@playwright/test';
import { createApiBranch } from '../../support/apiBranch';
import { startApiServer } from '../../support/apiServer';
import Phone from './Phone';

export const test = baseTest.extend({
  isSeeded: [false, { option: true, scope: 'worker' }],

  apiServer: [
    async ({ isSeeded }, provide) => {
      const apiServer = await startApiServer({ isSeeded });
      await provide(apiServer);
      await apiServer.stopServer();
    },
    { scope: 'worker' },
  ],

  branch: async ({ apiServer }, provide) => {
    await provide(await createApiBranch(apiServer));
  },

  /** Each phone has its own storage. An uncaught error on any of them fails the test. */
  createPhone: async ({ browser, apiServer }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      return new Phone(page, apiServer);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  phone: async ({ createPhone }, provide) => {
    await provide(await createPhone());
  },
});
