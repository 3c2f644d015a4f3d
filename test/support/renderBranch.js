import { EDIT_DEBOUNCE_MS } from '../../src/controllers/sync/syncController';
import { COORDINATOR, TYPE_WITHOUT_PLAN } from './factories';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from './renderApp';

/** Renders the app for COORDINATOR, on the branch tab `tabName`. */
export async function renderBranch(tabName, serverData) {
  const app = await renderApp({ user: COORDINATOR, ...serverData });
  await pressButton('Manage branch');
  await openTab(tabName);
  // A pull in the same millisecond as the first one would not invalidate the queries.
  await advanceTime(1);
  return app;
}

/** Fills in what a new order needs when the branch has one licensed technician. */
export async function fillOrderForm(clientName = 'Millbrook Foods') {
  await enterText('Client', clientName);
  await enterText('Address', '4 Mill Lane');
  await selectOption('Treatment', TYPE_WITHOUT_PLAN.name);
}

/** Lets the queued edits reach the server and the lists load again. */
export function waitForSync() {
  return advanceTime(2 * EDIT_DEBOUNCE_MS);
}
