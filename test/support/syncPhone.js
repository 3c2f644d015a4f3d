import { selectAllEntries } from '../../src/store/outboxSelectors';
import { selectWorkOrder } from '../../src/store/workOrderSelectors';
import { generateId } from '../../src/utils/ids';
import {
  buildPestEntry,
  buildPhoto,
  buildPoint,
  buildWorkOrder,
  PHOTO_URI,
} from './factories';
import { interceptRequests } from './networkFaults';
import { openTestSession } from './testPhone';

const TIME_STEP_MS = 250;

/** A started work order with one point, which meets every requirement of Complete. */
export function buildCompletableOrder(overrides) {
  const point = buildPoint();
  return buildWorkOrder({
    status: 'in_progress',
    siteData: { areaM2: 1 },
    photos: [buildPhoto()],
    points: [point],
    pestEntries: [buildPestEntry({ pointId: point.id })],
    ...overrides,
  });
}

/** A test session with shorthands for one work order. */
export class SyncPhone {
  constructor({
    server,
    services,
    simulator,
    session,
    restartSession,
    workOrder,
  }) {
    Object.assign(this, {
      server,
      services,
      simulator,
      session,
      restartSession,
      workOrder,
    });
  }

  getState() {
    return this.session.store.getState();
  }

  getView() {
    return selectWorkOrder(this.getState(), this.workOrder.id);
  }

  getServerOrder() {
    return this.server.getWorkOrder(this.workOrder.id);
  }

  getEntries() {
    return selectAllEntries(this.getState());
  }

  getEntryStates() {
    return this.getEntries().map(entry => entry.state);
  }

  saveEdit(edit) {
    return this.session.edits.saveEdit({
      workOrderId: this.workOrder.id,
      ...edit,
    });
  }

  saveSiteData(values) {
    const record = this.getView().siteData;
    return this.saveEdit({ type: 'siteData.update', record, values });
  }

  addReadings(readingCount) {
    return this.session.edits.saveEdits(
      Array.from({ length: readingCount }, (_, value) => ({
        type: 'reading.create',
        workOrderId: this.workOrder.id,
        payload: {
          id: generateId(),
          pointId: this.workOrder.points[0].id,
          source: 'manual',
          mode: 'instant',
          quantity: 'temperature',
          unit: '°C',
          value,
        },
      })),
    );
  }

  addPhoto() {
    return this.session.photos.addPhoto({
      workOrderId: this.workOrder.id,
      sourceUri: PHOTO_URI,
    });
  }

  completeOrder() {
    return this.saveEdit({ type: 'workOrder.complete' });
  }

  assignOrder(user) {
    this.server.updateWorkOrder(this.workOrder.id, { assigneeId: user.id });
  }

  async restartApp() {
    await this.session.closeSession();
    this.session = await this.restartSession();
  }

  runSync() {
    return this.session.sync.requestSync();
  }

  /** For a sync that waits on timers. */
  async runSyncWhileTimePasses() {
    let isFinished = false;
    this.runSync().then(() => (isFinished = true));
    while (!isFinished) {
      await jest.advanceTimersByTimeAsync(TIME_STEP_MS);
    }
  }

  /** Syncs once, with `handleRequest` in front of the requests that `isMatch` accepts. */
  async runFaultySync(isMatch, handleRequest) {
    const { restoreNetwork } = interceptRequests(
      this.server,
      isMatch,
      handleRequest,
    );
    await this.runSyncWhileTimePasses();
    restoreNetwork();
  }
}

/** The shorthands concern the first of `serverData.workOrders`, by default a completable one. */
export async function openSyncPhone(serverData = {}) {
  const workOrder = serverData.workOrders?.[0] ?? buildCompletableOrder();
  const testSession = await openTestSession({
    workOrders: [workOrder],
    ...serverData,
  });
  return new SyncPhone({ ...testSession, workOrder });
}

export async function repeatTask(count, task) {
  for (let index = 0; index < count; index++) {
    await task(index);
  }
}
