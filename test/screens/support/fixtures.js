import path from 'node:path';
import accounts from '../../../dev/accounts.json';
import { test as baseTest } from '../../e2e/support/fixtures';

export const [COORDINATOR, TECHNICIAN, , NEWCOMER] = accounts;

/**
 * Each test walks through screen states. The tests share the demo branch, so one that edits a work
 * order either stays offline or uses the `branch` fixture.
 */
export const test = baseTest.extend({
  isSeeded: [true, { scope: 'worker' }],

  /** accessibility.js or screenshots.js, as the Playwright configuration chooses. */
  inspector: [null, { option: true }],

  /** Provides `(stateName, expectedText)`, which inspects the screen once it shows `expectedText`. */
  inspectState: async ({ phone, inspector }, provide, testInfo) => {
    const areaName = path.basename(testInfo.file, '.spec.js');
    await provide(async (stateName, expectedText) => {
      await phone.getByText(expectedText).first().waitFor();
      await inspector.inspectPage(phone.page, `${areaName}/${stateName}`);
    });
  },
});
