import { pushMutations, uploadPhoto } from '../../../src/api/syncApi';
import { buildPatch } from '../../../src/core/patches';
import { findById } from '../../../src/utils/arrays';
import { generateId } from '../../../src/utils/ids';
import { computeUuidV5 } from '../../../src/utils/uuidV5';
import { DECODABLE_PHOTO_URI } from '../support/photo';
import { COORDINATOR_CASES, MUTATION_CASES } from './mutationCases';

const RECORD_TYPES = [
  'license',
  'pestEntry',
  'photo',
  'point',
  'productApplication',
  'reading',
  'treatmentRun',
];
const BRANCH_RECORD_TYPES = ['device', 'license'];

/** Sends the cases of MUTATION_CASES for one work order, which has one id per type of record. */
export function prepareOrder(branch) {
  const id = generateId();
  const serial = generateId();
  const ids = {
    ...Object.fromEntries(RECORD_TYPES.map(type => [type, generateId()])),
    device: computeUuidV5(branch.referenceData.branch.id, serial),
  };

  /** `changes` replace values of the case's payload. */
  function buildMutation(type, { changes, editedAtMs = Date.now() } = {}) {
    const [recordType, operation] = type.split('.');
    const { buildPayload, values } = MUTATION_CASES[type];
    const payload = values
      ? buildPatch({ ...values, ...changes }, null, editedAtMs)
      : {
          ...(operation === 'create' && { id: ids[recordType] ?? id }),
          ...buildPayload?.({ branch, ids, serial }),
          ...changes,
        };
    return {
      mutationId: generateId(),
      type,
      workOrderId: BRANCH_RECORD_TYPES.includes(recordType) ? null : id,
      recordId: ids[recordType] ?? null,
      editedAt: new Date(editedAtMs).toISOString(),
      payload,
    };
  }

  function getDefaultUser(type) {
    return type in COORDINATOR_CASES ? branch.coordinator : branch.technician;
  }

  /** Resolves with the result of the mutation's REST route. */
  async function sendMutation(
    mutation,
    { api } = getDefaultUser(mutation.type),
  ) {
    return mutation.type === 'photo.create'
      ? uploadPhoto(api, mutation, DECODABLE_PHOTO_URI)
      : (await pushMutations(api, [mutation]))[0];
  }

  function sendCase(type, { user, ...options } = {}) {
    return sendMutation(buildMutation(type, options), user);
  }

  async function pushBatch(mutations) {
    const { api } = getDefaultUser(mutations[0].type);
    const body = { mutations };
    return (await api.sendRequest('POST', '/sync/push', { body })).results;
  }

  async function applyCases(types) {
    for (const type of types) {
      expect(await sendCase(type)).toMatchObject({ error: null });
    }
  }

  function reassignToColleague() {
    const { id: assigneeId, license } = branch.colleague;
    return sendCase('workOrder.update', {
      changes: { assigneeId, licenseId: license.id },
    });
  }

  async function getState() {
    const { snapshots, referenceData } =
      await branch.coordinator.api.sendRequest('POST', '/sync/pull', {
        body: { requestedWorkOrderIds: [id] },
      });
    return {
      ...findById(snapshots, id),
      license: findById(referenceData.licenses, ids.license),
      device: findById(referenceData.devices, ids.device),
    };
  }

  return {
    id,
    ids,
    buildMutation,
    sendMutation,
    sendCase,
    pushBatch,
    applyCases,
    reassignToColleague,
    getState,
  };
}

/** Creates a work order of the technician, and applies the cases of `types` to it. */
export async function createOrder(branch, types = []) {
  const order = prepareOrder(branch);
  await order.applyCases(['workOrder.create', ...types]);
  return order;
}

export function buildRejection(statusCode, code) {
  return { statusCode, error: { code } };
}
