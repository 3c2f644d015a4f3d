import Fuse from 'fuse.js';
import { groupByKey } from '../../utils/arrays';
import {
  countDaysBetween,
  formatRelativeDay,
  formatWeekday,
} from '../../utils/dates';

const OVERDUE_TITLE = 'Overdue';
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

function getGroupTitle({ scheduledAt, underGasSince }, nowMs) {
  if (countDaysBetween(nowMs, scheduledAt) >= 0) {
    return formatRelativeDay(scheduledAt, nowMs, formatWeekday);
  }
  // A fumigation is meant to stay under gas for days.
  return underGasSince ? 'Ongoing' : OVERDUE_TITLE;
}

/** Returns a title row per group, the overdue one first, each followed by its work orders. */
export function buildListRows(workOrders, nowMs) {
  const groups = groupByKey(workOrders, workOrder =>
    getGroupTitle(workOrder, nowMs),
  );
  return [...groups]
    .map(([title, group]) => ({
      title,
      group,
      isOverdue: title === OVERDUE_TITLE,
    }))
    .sort((a, b) => b.isOverdue - a.isOverdue)
    .flatMap(({ title, group, isOverdue }) => [
      { key: title, title, isOverdue },
      ...group.map(workOrder => ({
        key: workOrder.id,
        workOrder,
        isFromEarlierDay: countDaysBetween(nowMs, workOrder.scheduledAt) < 0,
      })),
    ]);
}
