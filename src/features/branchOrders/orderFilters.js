import dayjs from 'dayjs';
import { STATUS_LABELS } from '../../core/workOrders';

/**
 * @typedef {object} OrderFilters The route parameters of the Orders tab.
 * @property {string} [category] A key of STATUS_CATEGORIES or ATTENTION_CATEGORIES.
 * @property {string} [searchText]
 * @property {string} [assigneeId]
 * @property {string} [fromDate] YYYY-MM-DD, inclusive.
 * @property {string} [toDate] YYYY-MM-DD, inclusive.
 */

const STATUS_CATEGORIES = {
  all: { label: 'All orders', isDescending: true },
  open: { label: 'Open', statuses: ['pending', 'in_progress'] },
  pending: { label: STATUS_LABELS.pending, statuses: ['pending'] },
  in_progress: { label: STATUS_LABELS.in_progress, statuses: ['in_progress'] },
  completed: {
    label: STATUS_LABELS.completed,
    statuses: ['completed'],
    isDescending: true,
  },
  cancelled: {
    label: STATUS_LABELS.cancelled,
    statuses: ['cancelled'],
    isDescending: true,
  },
};

/** By the API's AttentionKind. */
const ATTENTION_CATEGORIES = {
  unreviewed: { label: 'To review', isDescending: true },
  completed_today: { label: 'Done today', isDescending: true },
  overdue: { label: 'Overdue' },
  under_gas: { label: 'Under gas' },
  possibly_under_gas: { label: 'May be under gas' },
  problem_reported: { label: 'Problem reported' },
  late_records: { label: 'Late field records' },
  expired_license: { label: 'Expired license' },
  invalid_assignment: { label: 'Needs another technician or license' },
};

export const ORDER_CATEGORIES = {
  ...STATUS_CATEGORIES,
  ...ATTENTION_CATEGORIES,
};

/** Until a category is chosen, the list shows the open orders and a search covers all. */
export function getOrderCategory({ category, searchText = '' }) {
  return category ?? (searchText.trim() === '' ? 'open' : 'all');
}

/**
 * Returns the query of GET /work-orders. Days are those of the phone, like the displayed dates.
 *
 * @param {OrderFilters} filters
 */
export function buildOrderQuery(filters) {
  const { searchText = '', assigneeId, fromDate, toDate } = filters;
  const category = getOrderCategory(filters);
  const { statuses, isDescending } = ORDER_CATEGORIES[category];
  return {
    attention: category in ATTENTION_CATEGORIES ? category : null,
    status: statuses ?? null,
    search: searchText.trim(),
    assigneeId: assigneeId ?? null,
    scheduledFrom: fromDate ? dayjs(fromDate).toISOString() : null,
    scheduledTo: toDate
      ? dayjs(toDate).add(1, 'day').startOf('day').toISOString()
      : null,
    direction: isDescending ? 'descending' : 'ascending',
  };
}
