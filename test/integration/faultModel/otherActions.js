/** What users do besides field work. */
import {
  isPending,
  isPendingCompletion,
  isUnsent,
} from '../../../src/core/outboxRules';

function listBlockedEntries(phone) {
  return phone
    .getEntries()
    .filter(entry => isUnsent(entry) && !isPending(entry));
}

async function discardEntries({ phone, ledger }, entries) {
  if (entries.length > 0) {
    ledger.releaseEntries(entries);
    phone.screen.allowRollback();
    await phone.session.outbox.dismissEntries(entries);
  }
}

export const PHONE_ACTIONS = {
  doNothing: () => {},
  restartApp: ({ phone }) => phone.injector.killProcess(),
  expireToken: ({ phone }) => {
    phone.isTokenExpired = true;
  },
  signIn: ({ phone }) => phone.isTokenExpired && phone.signIn(),
  resendEntries: ({ phone }) =>
    phone.session.outbox.resendEntries(listBlockedEntries(phone)),
  dismissEntry: context =>
    discardEntries(context, listBlockedEntries(context.phone).slice(0, 1)),
  withdrawCompletion: context =>
    discardEntries(
      context,
      context.phone.getEntries().filter(isPendingCompletion),
    ),
};

export const COORDINATOR_ACTIONS = {
  /** Gives the work order to the colleague, or back to the technician. */
  reassignOrder({ phone, branch: { technician, colleague } }) {
    const record = phone.getView();
    const assignee =
      record.assigneeId === colleague.id ? technician : colleague;
    return phone.session.edits.saveEdit({
      type: 'workOrder.update',
      workOrderId: record.id,
      record,
      values: { assigneeId: assignee.id, licenseId: assignee.license.id },
    });
  },
  async cancelOrder({ phone }) {
    const { id, status } = phone.getView();
    if (status === 'pending') {
      await phone.session.edits.saveEdit({
        type: 'workOrder.cancel',
        workOrderId: id,
      });
    }
  },
};
