import { listMissingRequirements } from '../../src/core/completion';
import { isLicenseExpired } from '../../src/core/licenses';
import { applyPatch } from '../../src/core/patches';
import { countRemainingPhotos } from '../../src/core/photos';
import { findById } from '../../src/utils/arrays';
import { getCalendarDate } from '../../src/utils/dates';
import { computeUuidV5 } from '../../src/utils/uuidV5';
import { getRecord, requireReference } from './access';
import { CLEARANCE_RULES } from './clearanceRules';
import HttpError from './HttpError';
import { checkRecordRules } from './recordRules';

const COORDINATOR_TYPES = [
  'license.create',
  'license.update',
  'workOrder.cancel',
  'workOrder.create',
  'workOrder.resolveProblem',
  'workOrder.review',
  'workOrder.update',
];

function requireStatus(workOrder, expectedStatus) {
  if (workOrder.status !== expectedStatus) {
    throw new HttpError(409, 'invalid_status');
  }
}

function checkAssignment(data, { assigneeId, licenseId, scheduledAt }) {
  const assignee = findById(data.users, assigneeId);
  const license = findById(data.licenses, licenseId);
  if (!assignee || !license) {
    throw new HttpError(422, 'unknown_reference');
  }
  if (!assignee.isActive) {
    throw new HttpError(422, 'assignee_inactive');
  }
  if (license.holderId !== assigneeId) {
    throw new HttpError(422, 'license_not_held');
  }
  const scheduledDate = getCalendarDate(scheduledAt, data.branch.timeZone);
  if (isLicenseExpired(license, scheduledDate)) {
    throw new HttpError(422, 'license_expires_before_visit');
  }
}

const RULES = {
  'workOrder.create': ({ data, mutation: { payload } }) => {
    requireReference(data.treatmentTypes, payload.treatmentTypeId);
    checkAssignment(data, payload);
  },
  'workOrder.update': ({ data, workOrder, mutation: { payload } }) => {
    if (payload.assigneeId || payload.licenseId || payload.scheduledAt) {
      checkAssignment(data, applyPatch(workOrder, payload));
    }
  },
  'license.create': ({ data, mutation }) =>
    requireReference(data.users, mutation.payload.holderId),
  'license.update': ({ data, mutation }) =>
    getRecord(data.licenses, mutation.recordId),
  'device.update': ({ data, mutation }) =>
    getRecord(data.devices, mutation.recordId),
  'device.create': ({ data, mutation: { payload } }) => {
    if (payload.id !== computeUuidV5(data.branch.id, payload.serial)) {
      throw new HttpError(422, 'invalid_device_id');
    }
  },
  'reading.create': ({ data, mutation: { payload } }) => {
    if (payload.deviceId) {
      requireReference(data.devices, payload.deviceId);
    }
  },
  'treatmentRun.create': ({ workOrder, data, mutation: { payload } }) => {
    if (workOrder.status === 'pending') {
      throw new HttpError(409, 'invalid_status');
    }
    requireReference(data.devices, payload.deviceId);
    requireReference(data.treatmentProfiles, payload.profileId);
  },
  ...CLEARANCE_RULES,
  'workOrder.cancel': ({ workOrder }) => requireStatus(workOrder, 'pending'),
  'workOrder.review': ({ workOrder }) => requireStatus(workOrder, 'completed'),
  'workOrder.complete': ({ workOrder, data }) => {
    requireStatus(workOrder, 'in_progress');
    const missing = listMissingRequirements(
      workOrder,
      findById(data.treatmentTypes, workOrder.treatmentTypeId),
    );
    if (missing.length > 0) {
      throw new HttpError(409, 'work_order_incomplete', { missing });
    }
  },
  'photo.create': ({ workOrder }) => {
    if (countRemainingPhotos(workOrder.photos) === 0) {
      throw new HttpError(409, 'too_many_photos');
    }
  },
};

function checkTechnicianAccess({ data, user, workOrder, mutation }) {
  if (COORDINATOR_TYPES.includes(mutation.type)) {
    throw new HttpError(403, 'coordinator_only');
  }
  if (!workOrder) {
    return;
  }
  if (workOrder.assigneeId !== user.id) {
    throw new HttpError(403, 'work_order_reassigned');
  }
  if (workOrder.status === 'completed') {
    throw new HttpError(409, 'work_order_completed');
  }
  const editDate = getCalendarDate(mutation.editedAt, data.branch.timeZone);
  if (
    isLicenseExpired(findById(data.licenses, workOrder.licenseId), editDate)
  ) {
    throw new HttpError(403, 'license_expired');
  }
}

/** Throws the HttpError with which the API rejects `context.mutation`. */
export function checkMutation(context) {
  if (context.user.role === 'technician') {
    checkTechnicianAccess(context);
  }
  if (context.workOrder?.status === 'cancelled') {
    throw new HttpError(409, 'work_order_cancelled');
  }
  if (context.workOrder) {
    checkRecordRules(context);
  }
  RULES[context.mutation.type]?.(context);
}
