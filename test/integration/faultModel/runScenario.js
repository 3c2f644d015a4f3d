import { isWorkOrderOpen } from '../../../src/core/workOrders';
import { StorageWriteError } from '../../../src/store/userStorage';
import { selectReadOnlyReason } from '../../../src/store/workOrderSelectors';
import { generateId } from '../../../src/utils/ids';
import { EDIT_ACTIONS } from './editActions';
import { listViolations } from './invariants';
import { createLedger } from './ledger';
import ModelPhone from './ModelPhone';
import { COORDINATOR_ACTIONS, PHONE_ACTIONS } from './otherActions';
import { runWithClock } from './phoneClock';

function canEdit({ session, workOrderId }) {
  const today = new Date().toISOString().slice(0, 10);
  return !selectReadOnlyReason(session.store.getState(), workOrderId, today);
}

async function restartKilledApp(phone) {
  if (phone.injector.isKilled()) {
    await phone.startApp();
  }
}

/** The app reports a refused write to the user, so it is no violation. */
async function runAction(action, context) {
  try {
    await action(context);
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
  }
  await restartKilledApp(context.phone);
}

async function runStep(step, context) {
  const { phone, ledger } = context;
  phone.clock.errorMs = step.clockErrorMs ?? phone.clock.errorMs;
  phone.injector.setFault(step.fault);
  if (step.action in PHONE_ACTIONS) {
    await runAction(PHONE_ACTIONS[step.action], context);
  } else if (canEdit(phone)) {
    const action =
      EDIT_ACTIONS[step.action] ?? COORDINATOR_ACTIONS[step.action];
    await ledger.recordEdits(phone, () => runAction(action, context));
  }
  if (step.isSynced || step.action in COORDINATOR_ACTIONS) {
    await phone.requestSync();
    await restartKilledApp(phone);
  }
}

async function runOnEachPhone(phones, task) {
  for (const phone of phones) {
    await runWithClock(phone.clock, () => task(phone));
  }
}

/** The delayed requests arrive last, when they can do the most harm. */
async function endFaults(phones) {
  await runOnEachPhone(phones, async phone => {
    phone.injector.setFault(null);
    await phone.finishSync();
    await PHONE_ACTIONS.signIn({ phone });
    await phone.requestSync();
  });
  for (const sendRequest of phones.flatMap(phone => phone.delayedRequests)) {
    await sendRequest();
  }
  await runOnEachPhone(phones, phone => {
    phone.session.sync.watchWorkOrder(phone.workOrderId);
    return phone.requestSync();
  });
}

/** Otherwise the technician's phones would pull the work orders of all earlier runs. */
async function unassignOpenVisits({ coordinator, colleague }, visits) {
  const editedAt = new Date(Date.now() + 1).toISOString();
  for (const visit of visits.filter(isWorkOrderOpen)) {
    await coordinator.sendRequest('PATCH', `/work-orders/${visit.id}`, {
      assigneeId: { value: colleague.id, editedAt },
      licenseId: { value: colleague.license.id, editedAt },
    });
  }
}

/** Runs `steps` on a new recurring work order, with two phones of its technician and a coordinator's. */
export async function runScenario(branch, steps) {
  const { apiBaseUrl, coordinator, technician, technicianAccount } = branch;
  const workOrder = await branch.addWorkOrder(technician, {
    clientName: generateId(),
    repeatInterval: 'week',
  });
  const createPhone = account =>
    new ModelPhone({ account, apiBaseUrl, workOrderId: workOrder.id });
  const phonesByName = {
    first: createPhone(technicianAccount),
    second: createPhone(technicianAccount),
    coordinator: createPhone(coordinator),
  };
  const phones = Object.values(phonesByName);
  const ledger = createLedger();
  await runOnEachPhone(phones, async phone => {
    await phone.startApp();
    await phone.requestSync();
  });

  for (const [index, step] of steps.entries()) {
    const phoneName =
      step.action in COORDINATOR_ACTIONS ? 'coordinator' : step.phoneName;
    const phone = phonesByName[phoneName];
    const { selector } = step;
    await runWithClock(phone.clock, () =>
      runStep(step, {
        branch,
        ledger,
        phone,
        selector,
        uniqueNumber: index + 1,
      }),
    );
  }
  await endFaults(phones);

  const snapshot = await branch.getSnapshot(workOrder);
  const { items: visits } = await coordinator.sendRequest(
    'GET',
    `/work-orders?search=${workOrder.clientName}`,
  );
  await unassignOpenVisits(branch, visits);
  const { edits } = ledger;
  return {
    status: snapshot.status,
    editCount: edits.length,
    violations: listViolations({
      edits,
      phones,
      snapshot,
      visitCount: visits.length,
    }),
  };
}
