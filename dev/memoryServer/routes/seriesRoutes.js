import { buildEmptySnapshot } from '../../../src/core/emptySnapshot';
import { isWorkOrderOpen } from '../../../src/core/workOrders';
import { findById } from '../../../src/utils/arrays';
import { sortByTime } from '../../../src/utils/dates';
import { generateId } from '../../../src/utils/ids';
import { getRecord, requireCoordinator } from '../access';
import HttpError from '../HttpError';
import { putWorkOrder } from '../mutations';
import { buildTrend } from '../trend';

const COPIED_FIELDS = [
  'addressLabel',
  'assigneeId',
  'branchId',
  'clientName',
  'exposureTarget',
  'licenseId',
  'seriesId',
  'treatmentTypeId',
];
const COPIED_SITE_FIELDS = [
  'accessNotes',
  'areaM2',
  'siteContactRole',
  'volumeM3',
];
const OPEN_VISIT_FIELDS = ['id', 'code', 'scheduledAt', 'repeatInterval'];

function pickFields(record, names) {
  return Object.fromEntries(names.map(name => [name, record[name]]));
}

/** Returns the requested work order, with the `seriesId` that its next visit would give it. */
function getSeriesVisit({ data, user, params }) {
  requireCoordinator(user);
  const workOrder = getRecord(data.workOrders, params.work_order_id);
  return { ...workOrder, seriesId: workOrder.seriesId ?? workOrder.id };
}

function buildNextVisit(source, body) {
  const visit = buildEmptySnapshot({
    ...pickFields(source, COPIED_FIELDS),
    ...body,
  });
  const copyRecord = record => ({
    ...record,
    id: generateId(),
    createdBy: visit.assigneeId,
  });
  const photos = source.photos
    .filter(photo => photo.id === source.plan?.backgroundPhotoId)
    .map(photo => ({ ...copyRecord(photo), isInherited: true }));

  return {
    ...visit,
    siteData: {
      ...visit.siteData,
      ...pickFields(source.siteData, COPIED_SITE_FIELDS),
    },
    plan: source.plan && {
      ...source.plan,
      id: visit.id,
      workOrderId: visit.id,
      backgroundPhotoId: photos[0]?.id ?? null,
    },
    points: source.points.map(copyRecord),
    photos,
  };
}

export const seriesRoutes = {
  'POST /work-orders/{work_order_id}/follow-up': context => {
    const { data, body } = context;
    const source = getSeriesVisit(context);
    if (source.status !== 'completed') {
      throw new HttpError(409, 'invalid_status');
    }
    if (!findById(data.workOrders, body.id)) {
      putWorkOrder(data, source);
      putWorkOrder(data, buildNextVisit(source, body));
    }
    return Response.json(findById(data.workOrders, body.id), { status: 201 });
  },

  'GET /work-orders/{work_order_id}/trend': context => {
    const { seriesId } = getSeriesVisit(context);
    const visits = context.data.workOrders.filter(
      visit => (visit.seriesId ?? visit.id) === seriesId,
    );
    const completedVisits = sortByTime(
      visits.filter(visit => visit.status === 'completed'),
      'completedAt',
    );
    const openVisits = sortByTime(
      visits.filter(isWorkOrderOpen),
      'scheduledAt',
    ).map(visit => pickFields(visit, OPEN_VISIT_FIELDS));
    return { ...buildTrend(completedVisits), openVisits };
  },
};
