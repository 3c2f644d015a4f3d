/** The rules that all field records share: a create never overwrites and a delete always wins. */
import { isRunOpen } from '../../src/core/treatmentRuns';
import { canDeleteRecord } from '../../src/core/workOrders';
import { findById } from '../../src/utils/arrays';
import HttpError from './HttpError';

const COLLECTION_NAMES = [
  'pestEntries',
  'photos',
  'points',
  'productApplications',
  'readings',
  'treatmentRuns',
];

function findRecord(workOrder, id) {
  return findById(
    COLLECTION_NAMES.flatMap(name => workOrder[name]),
    id,
  );
}

function requireRecord({ data, workOrder }, id) {
  if (data.tombstoneIds.includes(id)) {
    throw new HttpError(409, 'record_deleted');
  }
  if (!findRecord(workOrder, id)) {
    throw new HttpError(404, 'record_not_found');
  }
}

/** Returns whether the API accepts `mutation` and changes nothing. */
export function hasNoEffect({ data, workOrder, mutation }) {
  const { type, recordId, payload } = mutation;
  if (type === 'treatmentRun.update' && payload.state) {
    return (
      !isRunOpen(findRecord(workOrder, recordId)) &&
      isRunOpen({ state: payload.state.value })
    );
  }
  return type.endsWith('.create') && data.tombstoneIds.includes(payload.id);
}

export function checkRecordRules(context) {
  const { user, workOrder, mutation } = context;
  const { type, recordId, payload } = mutation;
  if (payload.pointId) {
    requireRecord(context, payload.pointId);
  }
  if (type.endsWith('.update') && recordId && recordId !== workOrder.id) {
    requireRecord(context, recordId);
  }
  const deletedRecord =
    type.endsWith('.delete') && findRecord(workOrder, recordId);
  if (deletedRecord && !canDeleteRecord(deletedRecord, user)) {
    throw new HttpError(403, 'not_record_owner');
  }
}
