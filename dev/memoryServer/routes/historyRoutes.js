import { buildWorkOrderView } from '../../../src/core/workOrderView';
import { findById } from '../../../src/utils/arrays';
import { generateId } from '../../../src/utils/ids';
import { requireCoordinator } from '../access';
import HttpError from '../HttpError';
import { buildServerFields, putWorkOrder } from '../mutations';
import { buildPage } from '../pagination';

const ORDER_PATH = '/work-orders/{work_order_id}';
const LATE_RECORD_CODES = [
  'license_expired',
  'work_order_cancelled',
  'work_order_completed',
  'work_order_reassigned',
];

function getLateRecordState({ decision = 'open', result }) {
  return LATE_RECORD_CODES.includes(result.error?.code) ? decision : null;
}

/** Returns a work order's accepted mutations and late field records, oldest first. */
function listLogEntries({ data, user, params }) {
  requireCoordinator(user);
  return data.mutationLog.filter(
    entry =>
      entry.workOrderId === params.work_order_id &&
      (!entry.result.error || getLateRecordState(entry)),
  );
}

function listHistoryEntries(context) {
  const entries = listLogEntries(context);
  const completionIndex = entries.findLastIndex(
    ({ type, result }) => type === 'workOrder.complete' && !result.error,
  );
  return entries.map((entry, index) => ({
    id: entry.mutationId,
    type: entry.type,
    recordId: entry.recordId ?? null,
    payload: entry.payload,
    authorId: entry.userId,
    authorName: findById(context.data.users, entry.userId).displayName,
    editedAt: entry.editedAt,
    receivedAt: entry.editedAt,
    isAfterCompletion: completionIndex >= 0 && index > completionIndex,
    lateRecordState: getLateRecordState(entry),
    lateRecordCode: entry.result.error?.code ?? null,
  }));
}

function listSelectedEntries(context) {
  return listLogEntries(context).filter(
    entry =>
      getLateRecordState(entry) === 'open' &&
      context.body.ids.includes(entry.mutationId),
  );
}

function logDecision({ data, user, params }, type, recordCount) {
  if (recordCount > 0) {
    data.mutationLog.push({
      mutationId: generateId(),
      type,
      workOrderId: params.work_order_id,
      userId: user.id,
      editedAt: new Date().toISOString(),
      payload: { recordCount },
      result: { error: null },
    });
  }
}

function addLateRecords(context) {
  const { data } = context;
  const result = { addedIds: [], refused: [] };
  for (const entry of listSelectedEntries(context)) {
    const workOrder = findById(data.workOrders, entry.workOrderId);
    const { pointId } = entry.payload;
    if (pointId && !findById(workOrder.points, pointId)) {
      const error = new HttpError(404, 'record_not_found').body;
      result.refused.push({ id: entry.mutationId, error });
      continue;
    }
    const user = findById(data.users, entry.userId);
    const localFields = buildServerFields({
      data,
      user,
      workOrder,
      mutation: entry,
    });
    putWorkOrder(
      data,
      buildWorkOrderView(workOrder, [{ ...entry, localFields }]),
    );
    entry.decision = 'added';
    result.addedIds.push(entry.mutationId);
  }
  logDecision(context, 'lateRecords.add', result.addedIds.length);
  return result;
}

function dismissLateRecords(context) {
  const entries = listSelectedEntries(context);
  for (const entry of entries) {
    entry.decision = 'dismissed';
  }
  logDecision(context, 'lateRecords.dismiss', entries.length);
  return new Response(null, { status: 204 });
}

function getLatePhoto(context) {
  const entry = findById(listHistoryEntries(context), context.params.record_id);
  if (entry?.type !== 'photo.create' || entry.lateRecordState !== 'open') {
    throw new HttpError(404, 'not_found');
  }
  return new Response(context.data.photoFiles[entry.payload.id]);
}

export const historyRoutes = {
  [`GET ${ORDER_PATH}/history`]: context =>
    buildPage(listHistoryEntries(context).reverse(), context.query),
  [`GET ${ORDER_PATH}/late-records`]: context =>
    buildPage(
      listHistoryEntries(context).filter(
        entry => entry.lateRecordState === 'open',
      ),
      context.query,
    ),
  [`POST ${ORDER_PATH}/late-records/add`]: addLateRecords,
  [`POST ${ORDER_PATH}/late-records/dismiss`]: dismissLateRecords,
  [`GET ${ORDER_PATH}/late-records/{record_id}/content`]: getLatePhoto,
  [`GET ${ORDER_PATH}/late-records/{record_id}/thumbnail`]: getLatePhoto,
};
