import Fuse from 'fuse.js';
import { groupByKey } from '../../utils/arrays';
import {
  countDaysBetween,
  formatRelativeDay,
  formatWeekday,
} from '../../utils/dates';

const EXACT_MATCH_OPTIONS = {
  keys: ['code', 'clientName'],
  threshold: 0,
  ignoreDiacritics: true,
  ignoreLocation: true,
  shouldSort: false,
};
// Codes differ by one digit, so only the client's name tolerates typing errors.
const FUZZY_MATCH_OPTIONS = {
  ...EXACT_MATCH_OPTIONS,
  keys: ['clientName'],
  threshold: 0.3,
};

/** Returns the work orders whose code or client matches `searchText`, in their given order. */
export function searchWorkOrders(workOrders, searchText) {
  const pattern = searchText
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^wo\W*(?=\d)/i, 'WO-');
  if (pattern === '') {
    return workOrders;
  }
  const findMatches = options =>
    new Fuse(workOrders, options).search(pattern).map(match => match.item);
  const exactMatches = findMatches(EXACT_MATCH_OPTIONS);
  return exactMatches.length > 0
    ? exactMatches
    : findMatches(FUZZY_MATCH_OPTIONS);
}

/** Returns a title row per day, each followed by its work orders. Earlier days are one group. */
export function buildListRows(workOrders, nowMs) {
  const isOverdue = workOrder =>
    countDaysBetween(nowMs, workOrder.scheduledAt) < 0;
  const groups = groupByKey(workOrders, workOrder =>
    isOverdue(workOrder)
      ? 'Overdue'
      : formatRelativeDay(workOrder.scheduledAt, nowMs, formatWeekday),
  );
  return [...groups].flatMap(([title, group]) => [
    { key: title, title, isOverdue: isOverdue(group[0]) },
    ...group.map(workOrder => ({
      key: workOrder.id,
      workOrder,
      isOverdue: isOverdue(workOrder),
    })),
  ]);
}
