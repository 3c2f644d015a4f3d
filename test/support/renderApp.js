import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import FakeDateTimePicker from '../../dev/fakes/FakeDateTimePicker';
import { createFakePhotoCamera } from '../../dev/fakes/fakePhotoCamera';
import FakeQrScanner from '../../dev/fakes/FakeQrScanner';
import { POLL_INTERVAL_MS } from '../../src/controllers/sync/syncController';
import { writeCurrentUser } from '../../src/store/phoneStorage';
import { LICENSE, PHOTO_URI, TECHNICIAN } from './factories';
import { createTestPhone } from './testPhone';

/** What the camera and the gallery return. */
export const IMAGE = { sourceUri: PHOTO_URI, width: 2048, height: 1536 };

/** Advances the fake clock, and lets the promises and renders that it causes finish. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressElement('button', name);
}

export function openTab(name) {
  return pressElement('tab', name);
}

/** Focuses a field and replaces its text. The field stays focused. */
export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await advanceTime(0);
}

export async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${label}:`));
  await pressElement('radio', optionName);
}

/** `text` is "YYYY-MM-DD", or "YYYY-MM-DD HH:mm" for a field with a time. */
export async function pickDate(label, text) {
  await pressButton(new RegExp(`^${label}:`));
  await enterText('Picked date', text);
  await pressButton('Done');
}

/**
 * Renders the whole app on an in-memory server that holds `serverData`. `user` is signed in,
 * unless it is null.
 */
export async function renderApp({ user = TECHNICIAN, ...serverData } = {}) {
  const phone = await createTestPhone(serverData);
  const { server, simulator } = phone;
  const services = {
    ...phone.services,
    gallery: { pickImages: async () => [IMAGE] },
    PhotoCamera: createFakePhotoCamera(() => IMAGE),
    QrScanner: FakeQrScanner,
    dateTimePicker: { InlinePicker: FakeDateTimePicker },
  };
  if (user) {
    await services.keychain.setCredentials({
      userId: user.id,
      token: server.issueToken(user),
    });
    await writeCurrentUser(services.storage, user);
  }

  async function startApp() {
    render(<App services={services} />);
    await advanceTime(0);
  }

  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  /** Sets simulator switches, such as `{ isOffline: true }`. */
  function setConditions(conditions) {
    return act(async () => simulator.setState(conditions));
  }

  await startApp();
  return { server, simulator, services, restartApp, setConditions };
}

/** Goes from the license picker to a work order under LICENSE. */
export async function openWorkOrder(workOrder, tabName = 'Info') {
  await pressButton(new RegExp(LICENSE.number));
  await pressButton(new RegExp(workOrder.clientName));
  await openTab(tabName);
}

/** Renders the app with `workOrder` open on the tab `tabName`. */
export async function renderWorkOrder(workOrder, tabName, serverData) {
  const app = await renderApp({ workOrders: [workOrder], ...serverData });
  await openWorkOrder(workOrder, tabName);

  /** Resolves with the server's copy after the next sync. */
  async function syncWorkOrder() {
    await advanceTime(POLL_INTERVAL_MS);
    return app.server.getWorkOrder(workOrder.id);
  }

  return { ...app, workOrder, syncWorkOrder };
}
