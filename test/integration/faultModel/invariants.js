/** What must hold once every fault has ended and every phone has synced. */
import { isDeepStrictEqual } from 'node:util';
import { isPendingCompletion, isUnsent } from '../../../src/core/outboxRules';
import { isSameEdit } from './ledger';
import { getFieldKey, getViewValues, listRecords } from './viewValues';

function isStillListed(edit) {
  return edit.phone
    .getEntries()
    .some(entry => isUnsent(entry) && isSameEdit(entry, edit));
}

function isDeleted(edits, recordId) {
  return edits.some(
    ({ mutation }) =>
      mutation.type.endsWith('.delete') && mutation.recordId === recordId,
  );
}

/** Returns the edits of the same phone, type and record as `edit`, itself included. */
function listRelatedEdits(edits, { phone, mutation }) {
  return edits.filter(
    other =>
      other.phone === phone &&
      other.mutation.type === mutation.type &&
      other.mutation.recordId === mutation.recordId,
  );
}

/** An edit may lose to another phone's, but never to a value that its author had replaced. */
function isPatchKept({ edits, serverValues }, edit) {
  const { recordId, payload } = edit.mutation;
  const [name] = Object.keys(payload);
  const key = getFieldKey(recordId, name);
  const replacedValues = listRelatedEdits(edits, edit)
    .flatMap(other => [
      other.displayedValues[key],
      other.mutation.payload[name].value,
    ])
    .filter(value => value !== payload[name].value);
  return key in serverValues
    ? !replacedValues.includes(serverValues[key])
    : isDeleted(edits, recordId);
}

function isEditKept(outcome, edit) {
  const { edits, snapshot, serverValues } = outcome;
  const { type, recordId, payload } = edit.mutation;
  switch (type) {
    case 'workOrder.start':
      return snapshot.startedAt !== null;
    case 'workOrder.complete':
      return snapshot.status === 'completed';
    case 'workOrder.cancel':
      return snapshot.status === 'cancelled';
    case 'workOrder.update':
      return snapshot.assigneeId === payload.assigneeId.value;
  }
  if (type.endsWith('.update')) {
    return isPatchKept(outcome, edit);
  }
  if (type.endsWith('.delete')) {
    return !(recordId in serverValues);
  }
  return (
    recordId in serverValues ||
    isDeleted(edits, recordId) ||
    isDeleted(edits, payload.pointId)
  );
}

/** Returns the edits that the server must have: not given up, listed or edited again. */
function listFinalEdits(edits) {
  return edits.filter(
    edit =>
      !edit.isReleased &&
      !isStillListed(edit) &&
      edit === listRelatedEdits(edits, edit).at(-1),
  );
}

function listLostEdits(outcome) {
  return listFinalEdits(outcome.edits)
    .filter(edit => !isEditKept(outcome, edit))
    .map(edit => `An edit was lost: ${JSON.stringify(edit.mutation)}`);
}

function listOvertakenEdits({ edits }) {
  return listFinalEdits(edits)
    .filter(edit => edit.mutation.type === 'workOrder.complete')
    .flatMap(completion =>
      edits
        .slice(0, edits.indexOf(completion))
        .filter(edit => edit.phone === completion.phone && isStillListed(edit)),
    )
    .map(edit => `Complete overtook ${edit.mutation.type}`);
}

function listDuplicates({ edits, snapshot, visitCount }) {
  const createdIds = new Set(edits.map(edit => edit.mutation.payload.id));
  const violations = listRecords(snapshot)
    .filter(record => !createdIds.delete(record.id))
    .map(record => `The server has an extra record with id=${record.id}`);
  const expectedVisitCount = snapshot.status === 'completed' ? 2 : 1;
  if (visitCount !== expectedVisitCount) {
    violations.push(
      `Expected visitCount=${expectedVisitCount}, got visitCount=${visitCount}`,
    );
  }
  return violations;
}

/** A time in the future would make the server ignore the edits of every correct clock. */
function listFutureEditTimes({ snapshot }) {
  return [snapshot, snapshot.siteData, ...listRecords(snapshot)]
    .flatMap(record => Object.values(record.fieldEditedAt ?? {}))
    .filter(editedAt => Date.parse(editedAt) > Date.now())
    .map(editedAt => `The server stored the future editedAt=${editedAt}`);
}

/** Behind entries that wait for the user, only Complete and a removed order's work may remain. */
function listStuckEntries({ phones }) {
  const isBlocked = ({ state }) => state === 'rejected' || state === 'failed';
  function canRemain(phone, entry) {
    const isRetained =
      entry.state === 'acknowledged' && phone.getView()?.isRemoved;
    return (
      phone.getEntries().some(isBlocked) &&
      (isBlocked(entry) || isPendingCompletion(entry) || isRetained)
    );
  }
  return phones
    .flatMap(phone =>
      phone.getEntries().filter(entry => !canRemain(phone, entry)),
    )
    .map(({ mutation, state }) => `${mutation.type} stayed ${state}`);
}

/** Omits the effect of a waiting Complete, which has none behind a rejected Start. */
function getSyncedStatus({ status, isCompletionPending }) {
  return isCompletionPending && status === 'completed' ? 'in_progress' : status;
}

function listDivergentViews({ phones, snapshot, serverValues }) {
  function hasConverged(phone) {
    const { id, role } = phone.account.user;
    const workOrder = phone.getView();
    if (role !== 'coordinator' && id !== snapshot.assigneeId) {
      return !workOrder || workOrder.isRemoved;
    }
    return (
      !workOrder.isRemoved &&
      isDeepStrictEqual(
        { ...getViewValues(workOrder), status: getSyncedStatus(workOrder) },
        serverValues,
      )
    );
  }
  return phones
    .filter(phone => !hasConverged(phone))
    .map(
      phone =>
        `A phone differs from the server: ${JSON.stringify(phone.getView())}`,
    );
}

const INVARIANTS = [
  listLostEdits,
  listOvertakenEdits,
  listDuplicates,
  listFutureEditTimes,
  listStuckEntries,
  listDivergentViews,
];

/** Returns a message for each broken invariant. */
export function listViolations({ edits, phones, snapshot, visitCount }) {
  const serverValues = getViewValues(snapshot);
  const outcome = { edits, phones, snapshot, serverValues, visitCount };
  return [
    ...phones.flatMap(phone => phone.violations),
    ...INVARIANTS.flatMap(listMessages => listMessages(outcome)),
  ];
}
