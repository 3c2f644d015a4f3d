import { isLicenseExpiring } from '../../../src/core/licenses';
import { matchesOrderQuery } from '../../../src/core/workOrderQuery';
import { findById, groupByKey } from '../../../src/utils/arrays';
import { getCalendarDate, sortByTime } from '../../../src/utils/dates';
import { restrictToCoordinators } from '../access';
import { ATTENTION_RULES, listAttentionOrders } from '../attention';
import { serializeRequest } from './deletionRequestRoutes';

const COMPLETED_KINDS = ['unreviewed', 'completed_today'];
const EXAMPLE_COUNT = 3;
const MAX_SUGGESTION_COUNT = 8;

function summarizeRecords(records) {
  return { count: records.length, examples: records.slice(0, EXAMPLE_COUNT) };
}

function getOverview({ data }) {
  const { branch, users, licenses, workOrders, deletionRequests } = data;
  const today = getCalendarDate(Date.now(), branch.timeZone);
  const countStatus = status =>
    workOrders.filter(workOrder => workOrder.status === status).length;

  return {
    counts: {
      pending: countStatus('pending'),
      inProgress: countStatus('in_progress'),
      completedToday: listAttentionOrders(data, 'completed_today').length,
    },
    attention: Object.keys(ATTENTION_RULES)
      .map(kind => ({
        kind,
        ...summarizeRecords(
          sortByTime(listAttentionOrders(data, kind), 'scheduledAt'),
        ),
      }))
      .filter(
        ({ kind, count }) => !COMPLETED_KINDS.includes(kind) && count > 0,
      ),
    expiringLicenses: summarizeRecords(
      licenses.filter(
        license =>
          isLicenseExpiring(license, today) &&
          findById(users, license.holderId).isActive,
      ),
    ),
    deletionRequests: summarizeRecords(
      deletionRequests
        .filter(request => request.state === 'open')
        .map(request => serializeRequest(data, request)),
    ),
    unreviewed: summarizeRecords(
      sortByTime(
        listAttentionOrders(data, 'unreviewed'),
        'completedAt',
        'descending',
      ).map(workOrder => ({
        ...workOrder,
        pointCount: workOrder.points.length,
      })),
    ),
    setup: {
      hasInvitedUser: users.length > 1,
      hasLicense: licenses.length > 0,
      hasWorkOrder: workOrders.length > 0,
    },
  };
}

function listSiteSuggestions({ data, query }) {
  const sites = sortByTime(data.workOrders, 'scheduledAt', 'descending')
    .filter(workOrder =>
      matchesOrderQuery(workOrder, { search: query.get('search') }),
    )
    .map(({ clientName, addressLabel }) => ({ clientName, addressLabel }));
  const distinctSites = [...groupByKey(sites, JSON.stringify).values()].map(
    ([site]) => site,
  );
  return {
    items: distinctSites.slice(0, MAX_SUGGESTION_COUNT),
    nextCursor: null,
  };
}

export const overviewRoutes = restrictToCoordinators({
  'GET /overview': getOverview,
  'GET /site-suggestions': listSiteSuggestions,
});
