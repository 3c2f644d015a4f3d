import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createSimulator } from '../../../dev/simulator/simulator';
import { openUserSession } from '../../../src/controllers/userSession';
import { selectAllEntries } from '../../../src/store/outboxSelectors';
import { selectWorkOrder } from '../../../src/store/workOrderSelectors';
import { createFaultInjector } from './faultInjector';
import { createModelFetch } from './modelNetwork';
import { createResultMonitor } from './resultMonitor';
import { createScreenMonitor } from './screenMonitor';

/** The app's real session on fake storage, which outlives each app process. */
export default class ModelPhone {
  clock = { errorMs: 0 };
  isTokenExpired = false;
  storage = createMemoryStorage();
  fileStorage = createMemoryStorage();
  // Requests that the phone gave up on, and that the server has yet to receive.
  delayedRequests = [];
  deliverResponse = () => {};
  violations = [];
  screen = createScreenMonitor(message => this.violations.push(message));
  observeResponse = createResultMonitor(message =>
    this.violations.push(message),
  );

  constructor({ account, apiBaseUrl, workOrderId }) {
    this.account = account;
    this.apiBaseUrl = apiBaseUrl;
    this.workOrderId = workOrderId;
  }

  getView() {
    return selectWorkOrder(this.session.store.getState(), this.workOrderId);
  }

  getEntries() {
    return selectAllEntries(this.session.store.getState());
  }

  /** Kills the running app, if any, and starts it from what storage holds. */
  async startApp() {
    this.injector?.killProcess();
    await this.finishSync();
    this.injector = createFaultInjector({
      onDelayedRequest: sendRequest => this.delayedRequests.push(sendRequest),
      onDelayedResponse: () => this.delayResponse(),
    });
    const { user, token } = this.account;
    const services = await this.createServices();
    this.session = await openUserSession({ services, user, token });
    if (user.role === 'coordinator') {
      this.session.sync.watchWorkOrder(this.workOrderId);
    }
    const observeScreen = () =>
      this.screen.observeView(this.getView(), this.getEntries());
    this.session.store.subscribe(observeScreen);
    observeScreen();
  }

  createServices() {
    return createFakeServices({
      simulator: createSimulator(),
      apiBaseUrl: this.apiBaseUrl,
      storage: this.injector.wrapStorage(this.storage),
      fileStorage: this.injector.wrapStorage(this.fileStorage),
      fetch: createModelFetch({
        injector: this.injector,
        isTokenExpired: () => this.isTokenExpired,
        onResponse: this.observeResponse,
        onViolation: message => this.violations.push(message),
      }),
    });
  }

  async signIn() {
    this.isTokenExpired = false;
    await this.startApp();
    await this.session.outbox.requeueAcknowledgedEntries();
  }

  /** Delivers a delayed response. Resolves when the loop is idle or waits for another one. */
  requestSync() {
    return new Promise(resolve => {
      this.handleSyncPause = resolve;
      this.runningSync = this.session.sync.requestSync().then(resolve);
      // Deferred, so that a second loop would overlap the first.
      setImmediate(this.deliverResponse);
    });
  }

  delayResponse() {
    return new Promise(resolve => {
      this.deliverResponse = resolve;
      this.handleSyncPause();
    });
  }

  async finishSync() {
    this.deliverResponse();
    await this.runningSync;
  }
}
