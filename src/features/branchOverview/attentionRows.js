import { formatWorkOrderName } from '../../core/workOrders';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { formatCount } from '../../utils/text';

// The server stops counting here.
const MAX_COUNT = 1000;

/** By the API's AttentionKind. `labels` are the singular and the plural. */
const ATTENTION_KINDS = {
  under_gas: {
    icon: 'alert-octagon',
    tone: 'danger',
    labels: ['site under gas', 'sites under gas'],
  },
  possibly_under_gas: {
    icon: 'alert-octagon-outline',
    tone: 'danger',
    labels: ['site may be under gas', 'sites may be under gas'],
  },
  problem_reported: {
    icon: 'flag-outline',
    tone: 'danger',
    labels: ['problem reported', 'problems reported'],
  },
  late_records: {
    icon: 'tray-arrow-down',
    tone: 'warning',
    labels: ['order has late field records', 'orders have late field records'],
  },
  overdue: {
    icon: 'calendar-alert-outline',
    tone: 'warning',
    labels: ['order overdue', 'orders overdue'],
  },
  expired_license: {
    icon: 'lock-alert-outline',
    tone: 'warning',
    labels: [
      'order under an expired license',
      'orders under an expired license',
    ],
  },
  invalid_assignment: {
    icon: 'account-alert-outline',
    tone: 'warning',
    labels: [
      'order needs another technician or license',
      'orders need another technician or license',
    ],
  },
};

export function formatCappedCount(count, singular, plural) {
  return count < MAX_COUNT
    ? formatCount(count, singular, plural)
    : `${formatNumber(count)}+ ${plural}`;
}

function describeExamples({ count, examples }, fieldName) {
  const text = examples.map(example => example[fieldName]).join(', ');
  return count > examples.length ? `${text} and more` : text;
}

function buildOrdersRow(summary) {
  const { kind, count, examples } = summary;
  const { icon, tone, labels } = ATTENTION_KINDS[kind];
  const row = { icon, tone, title: formatCappedCount(count, ...labels) };
  if (count === 1) {
    const [workOrder] = examples;
    return {
      ...row,
      subtitle: formatWorkOrderName(workOrder),
      routeName: 'WorkOrder',
      params: { workOrderId: workOrder.id },
    };
  }
  return {
    ...row,
    subtitle:
      kind === 'overdue'
        ? `Oldest from ${formatDate(examples[0].scheduledAt)}`
        : describeExamples(summary, 'code'),
    routeName: 'Orders',
    params: { category: kind },
  };
}

function buildLicensesRow(summary) {
  const expiryDate = formatDate(summary.examples[0].expiresAt);
  const numbers = describeExamples(summary, 'number');
  return {
    icon: 'card-account-details-outline',
    tone: 'warning',
    title: formatCappedCount(
      summary.count,
      'license expires soon',
      'licenses expire soon',
    ),
    subtitle: summary.count === 1 ? `${numbers}, on ${expiryDate}` : numbers,
    routeName: 'Licenses',
    params: { category: 'expiring' },
  };
}

function buildDeletionRequestsRow(summary) {
  return {
    icon: 'account-remove-outline',
    tone: 'warning',
    title: formatCappedCount(
      summary.count,
      'data deletion request',
      'data deletion requests',
    ),
    subtitle: describeExamples(summary, 'userName'),
    routeName: 'Team',
  };
}

/**
 * Returns what needs the coordinator, most urgent first, each with the tab that lists it.
 *
 * @param {import('../../api/schema').Overview} overview
 */
export function listAttentionRows({
  attention,
  expiringLicenses,
  deletionRequests,
}) {
  return [
    ...attention.map(buildOrdersRow),
    expiringLicenses.count > 0 && buildLicensesRow(expiringLicenses),
    deletionRequests.count > 0 && buildDeletionRequestsRow(deletionRequests),
  ].filter(Boolean);
}
