import { isLicenseExpired } from '../../src/core/licenses';
import { isWorkOrderOpen } from '../../src/core/workOrders';
import { findById } from '../../src/utils/arrays';
import { getCalendarDate } from '../../src/utils/dates';

function getBranchDate(data, instant = Date.now()) {
  return getCalendarDate(instant, data.branch.timeZone);
}

function isLicenseExpiredAt(workOrder, data, instant) {
  return isLicenseExpired(
    findById(data.licenses, workOrder.licenseId),
    getBranchDate(data, instant),
  );
}

function isAssignmentInvalid(workOrder, data) {
  const expiresBeforeVisit =
    !isLicenseExpiredAt(workOrder, data) &&
    isLicenseExpiredAt(workOrder, data, workOrder.scheduledAt);
  return (
    expiresBeforeVisit || !findById(data.users, workOrder.assigneeId).isActive
  );
}

/** By AttentionKind, most urgent first. The two kinds that come from late records are absent. */
export const ATTENTION_RULES = {
  under_gas: workOrder => Boolean(workOrder.underGasSince),
  problem_reported: workOrder =>
    isWorkOrderOpen(workOrder) && Boolean(workOrder.problemReportedAt),
  overdue: (workOrder, data) =>
    isWorkOrderOpen(workOrder) &&
    !workOrder.underGasSince &&
    getBranchDate(data, workOrder.scheduledAt) < getBranchDate(data),
  expired_license: (workOrder, data) =>
    isWorkOrderOpen(workOrder) && isLicenseExpiredAt(workOrder, data),
  invalid_assignment: (workOrder, data) =>
    isWorkOrderOpen(workOrder) && isAssignmentInvalid(workOrder, data),
  unreviewed: workOrder =>
    Boolean(workOrder.completedAt) && !workOrder.reviewedAt,
  completed_today: ({ completedAt }, data) =>
    Boolean(completedAt) &&
    getBranchDate(data, completedAt) === getBranchDate(data),
};

export function listAttentionOrders(data, kind) {
  return data.workOrders.filter(workOrder =>
    ATTENTION_RULES[kind]?.(workOrder, data),
  );
}
