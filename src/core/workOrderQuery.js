import { containsAllWords } from '../utils/search';

/** Applies the filters of GET /work-orders, except `attention`, which only the server can judge. */
export function matchesOrderQuery(
  workOrder,
  { status, assigneeId, search, scheduledFrom, scheduledTo },
) {
  const { code, clientName, addressLabel } = workOrder;
  const scheduledAtMs = Date.parse(workOrder.scheduledAt);
  return (
    (!status || status.includes(workOrder.status)) &&
    (!assigneeId || workOrder.assigneeId === assigneeId) &&
    (!scheduledFrom || scheduledAtMs >= Date.parse(scheduledFrom)) &&
    (!scheduledTo || scheduledAtMs < Date.parse(scheduledTo)) &&
    (!search ||
      containsAllWords([code, clientName, addressLabel].join(' '), search))
  );
}
