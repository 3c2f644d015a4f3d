import {
  hasLockedReading,
  isApplicationLocked,
  listClearanceBlockers,
  listFumigantApplications,
} from '../../src/core/clearance';
import { findById } from '../../src/utils/arrays';
import { requireReference } from './access';
import HttpError from './HttpError';

function checkReadingsDeletable(workOrder, isDeleted) {
  if (hasLockedReading(workOrder, workOrder.readings.filter(isDeleted))) {
    throw new HttpError(409, 'locked_by_aeration');
  }
}

export const CLEARANCE_RULES = {
  'aeration.start': ({ workOrder }) => {
    if (listFumigantApplications(workOrder).length === 0) {
      throw new HttpError(409, 'not_under_gas');
    }
  },
  'clearance.issue': ({ workOrder, user, mutation }) => {
    if (user.id !== workOrder.assigneeId) {
      throw new HttpError(403, 'not_license_holder');
    }
    const blockers = listClearanceBlockers(
      workOrder,
      Date.parse(mutation.editedAt),
    );
    if (!workOrder.clearedAt && blockers.length > 0) {
      throw new HttpError(409, 'clearance_blocked', { blockers });
    }
  },
  'point.delete': ({ workOrder, mutation }) =>
    checkReadingsDeletable(
      workOrder,
      reading => reading.pointId === mutation.recordId,
    ),
  'reading.delete': ({ workOrder, mutation }) =>
    checkReadingsDeletable(
      workOrder,
      reading => reading.id === mutation.recordId,
    ),
  'productApplication.create': ({ data, workOrder, mutation }) => {
    if (workOrder.status === 'pending') {
      throw new HttpError(409, 'invalid_status');
    }
    requireReference(data.products, mutation.payload.productId);
  },
  'productApplication.delete': ({ workOrder, mutation }) => {
    const application = findById(
      workOrder.productApplications,
      mutation.recordId,
    );
    if (application && isApplicationLocked(workOrder, application)) {
      throw new HttpError(409, 'locked_by_aeration');
    }
  },
};
