import { joinDetails } from '../utils/text';
import { isLicenseExpired } from './licenses';

export const STATUS_LABELS = {
  pending: 'Pending',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** Returns "WO-1042 · Northfield Grain". */
export function formatWorkOrderName({ code, clientName }) {
  return joinDetails([code, clientName]);
}

export function isWorkOrderOpen({ status }) {
  return status === 'pending' || status === 'in_progress';
}

/** A work order counts as in progress until the server has accepted its Complete. */
export function getConfirmedStatus({ status, isCompletionPending }) {
  return isCompletionPending ? 'in_progress' : status;
}

export function getStatusLabel({ status, isCompletionPending }) {
  return isCompletionPending ? 'Waiting to send' : STATUS_LABELS[status];
}

/**
 * Returns why `user` cannot change the field data of `workOrder`, or null if they can.
 *
 * @returns {'reassigned' | 'cancelled' | 'completionPending' | 'completed' | 'licenseExpired' | null}
 */
export function getReadOnlyReason({ workOrder, license, user, today }) {
  if (workOrder.isRemoved) {
    return 'reassigned';
  }
  if (workOrder.status === 'cancelled') {
    return 'cancelled';
  }
  if (workOrder.isCompletionPending) {
    return 'completionPending';
  }
  if (workOrder.status === 'completed') {
    return user.role === 'coordinator' ? null : 'completed';
  }
  if (
    workOrder.assigneeId === user.id &&
    license &&
    isLicenseExpired(license, today)
  ) {
    return 'licenseExpired';
  }
  return null;
}

export function canDeleteRecord(record, user) {
  return record.createdBy === user.id || user.role === 'coordinator';
}
